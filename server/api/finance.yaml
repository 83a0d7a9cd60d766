openapi: 3.0.3
info: { title: finance, version: '' }
paths:
  /invoices:
    get:
      operationId: listInvoices
      summary: List invoices, newest first, with the aging of what is owed
      x-permission: invoice.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/InvoiceStatusFilter' } }
        - { name: aging_bucket, in: query, description: Selects unpaid invoices., schema: { $ref: '#/components/schemas/AgingBucket' } }
        - { name: customer_id, in: query, schema: { type: string, format: uuid } }
        - { name: so_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of invoices.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvoicePage' } } }
    post:
      operationId: createInvoice
      summary: Invoice the shipped, uninvoiced quantities of a sales order
      x-permission: invoice.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvoiceInput' } } }
      responses:
        '201':
          description: The invoice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invoice' } } }
  /invoices/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getInvoice
      summary: Read an invoice with its payments and credit notes
      x-permission: invoice.read
      responses:
        '200':
          description: The invoice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invoice' } } }
  /invoices/{id}/apply-credit:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: applyCustomerCredit
      summary: Settle an invoice from the customer's credit at its site, oldest payment first
      x-permission: invoice.write
      responses:
        '200':
          description: The invoice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invoice' } } }
  /invoices/{id}/send:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: sendInvoice
      summary: Mail an invoice
      x-permission: invoice.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FinanceMailInput' } } }
      responses:
        '200':
          description: The invoice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invoice' } } }
  /invoices/{id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getInvoicePdf
      summary: Render an invoice
      x-permission: invoice.read
      responses:
        '200':
          description: The document.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
  /uninvoiced-orders:
    get:
      operationId: listUninvoicedOrders
      summary: List the sales orders that have shipped, uninvoiced quantities, oldest first
      x-permission: invoice.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: A page of orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/UninvoicedOrderPage' } } }
  /order-margins:
    get:
      operationId: listOrderMargins
      summary: List the margin of each invoiced sales order, newest first
      x-permission: invoice.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: so_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of margins.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderMarginPage' } } }
  /credit-notes:
    get:
      operationId: listCreditNotes
      summary: List credit notes, newest first
      x-permission: invoice.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: invoice_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of credit notes.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreditNotePage' } } }
    post:
      operationId: createCreditNote
      summary: Credit all or part of an invoice
      description: What was paid beyond the corrected amount becomes customer credit.
      x-permission: invoice.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreditNoteInput' } } }
      responses:
        '201':
          description: The credit note.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreditNote' } } }
  /credit-notes/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getCreditNote
      summary: Read a credit note
      x-permission: invoice.read
      responses:
        '200':
          description: The credit note.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreditNote' } } }
  /credit-notes/{id}/send:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: sendCreditNote
      summary: Mail a credit note
      x-permission: invoice.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FinanceMailInput' } } }
      responses:
        '200':
          description: The credit note.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreditNote' } } }
  /credit-notes/{id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getCreditNotePdf
      summary: Render a credit note
      x-permission: invoice.read
      responses:
        '200':
          description: The document.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
  /payments:
    get:
      operationId: listPayments
      summary: List payments, newest first
      x-permission: invoice.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PaymentStatus' } }
        - { name: customer_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of payments.
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentPage' } } }
    post:
      operationId: createPayment
      summary: Record a customer's payment and allocate it to invoices
      x-permission: invoice.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PaymentInput' } } }
      responses:
        '201':
          description: The payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
  /payments/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getPayment
      summary: Read a payment
      x-permission: invoice.read
      responses:
        '200':
          description: The payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
  /payments/{id}/reverse:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reversePayment
      summary: Reverse a payment and reopen the invoices that it settled
      description: A payment with refunds gets 409 payment_refunded until they are reversed.
      x-permission: invoice.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/components/schemas/ReversalInput' } } }
      responses:
        '200':
          description: The payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
  /payments/{id}/refunds:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: refundPayment
      summary: Record that customer credit of a payment was paid back
      x-permission: invoice.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefundInput' } } }
      responses:
        '200':
          description: The payment, with the new refund last.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
  /refunds/{id}/reverse:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reverseRefund
      summary: Reverse a refund and restore the customer credit
      x-permission: invoice.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/components/schemas/ReversalInput' } } }
      responses:
        '200':
          description: The refund's payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
  /finance-exports:
    get:
      operationId: exportFinance
      summary: Export invoices and credit notes, or payments, as CSV
      x-permission: invoice.read
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/FinanceExportType' } }
        - { name: from, in: query, description: The first date to include., schema: { $ref: './common.yaml#/components/schemas/Date' } }
        - { name: to, in: query, description: The last date to include., schema: { $ref: './common.yaml#/components/schemas/Date' } }
      responses:
        '200':
          description: The file.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { text/csv: { schema: { type: string, format: binary } } }
components:
  schemas:
    InvoiceStatus: { description: paid also covers an invoice that credit notes have settled., type: string, enum: [open, partial, paid] }
    InvoiceStatusFilter: { description: unpaid is open or partial., type: string, enum: [unpaid, open, partial, paid] }
    AgingBucket:
      description: Days past due_date at the invoice's site. An invoice that is due today is in days_0_to_30.
      type: string
      enum: [not_due, days_0_to_30, days_31_to_60, days_61_to_90, over_90_days]
    InvoiceAction: { type: string, enum: [record_payment, apply_credit, credit, send] }
    CreditNoteAction: { type: string, enum: [send] }
    PaymentStatus: { description: unallocated holds customer credit., type: string, enum: [allocated, unallocated, reversed] }
    PaymentAction: { type: string, enum: [refund, reverse] }
    RefundAction: { type: string, enum: [reverse] }
    FinanceExportType: { type: string, enum: [invoices, payments] }
    FinanceMailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: './common.yaml#/components/schemas/Email' }
    InvoiceInput:
      type: object
      additionalProperties: false
      required: [so_id]
      properties:
        so_id: { type: string, format: uuid }
    InvoiceRow:
      type: object
      required:
        [id, number, site_id, so_id, customer_id, customer_name, issue_date, due_date, days_past_due, status, amount,
         paid_amount, credited_amount, open_amount]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        so_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        issue_date: { $ref: './common.yaml#/components/schemas/Date' }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        days_past_due: { description: Negative before due_date., type: integer }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        paid_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        credited_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        open_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
    Invoice:
      description: amount is gross. open_amount is amount less paid_amount and credited_amount.
      type: object
      required:
        [id, number, site_id, so_id, so_number, customer_id, customer_name, customer_reference, billing_address,
         issue_date, due_date, days_past_due, status, net_amount, taxes, tax_amount, amount, paid_amount,
         credited_amount, open_amount, customer_credit, lines, settlements, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        so_id: { type: string, format: uuid }
        so_number: { type: string }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        customer_email: { type: string }
        customer_reference: { type: string }
        billing_address: { type: string }
        issue_date: { $ref: './common.yaml#/components/schemas/Date' }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        days_past_due: { description: Negative before due_date., type: integer }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        net_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        taxes: { type: array, items: { $ref: './sales.yaml#/components/schemas/TaxAmount' } }
        tax_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        paid_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        credited_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        open_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        customer_credit: { $ref: './common.yaml#/components/schemas/Decimal' }
        order_margin: { $ref: '#/components/schemas/OrderMargin' }
        lines: { type: array, items: { $ref: '#/components/schemas/InvoiceLine' } }
        settlements: { type: array, items: { $ref: '#/components/schemas/InvoiceSettlement' } }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/InvoiceAction' } }
    InvoiceLine:
      type: object
      required:
        [id, sales_order_line_id, item_id, sku, item_name, unit, has_integer_qty, qty, price, discount_pct, tax_rate_pct,
         net_amount, qty_credited, credited_net_amount]
      properties:
        id: { type: string, format: uuid }
        sales_order_line_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        price: { $ref: './common.yaml#/components/schemas/Decimal' }
        discount_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        net_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_credited: { $ref: './common.yaml#/components/schemas/Decimal' }
        credited_net_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
    InvoiceSettlement:
      description: A payment or credit note and the amount by which it reduced the invoice.
      type: object
      required: [type, id, reference, date, amount, is_reversed]
      properties:
        type: { type: string, enum: [payment, credit_note] }
        id: { type: string, format: uuid }
        reference: { description: The payment's reference or the credit note's number., type: string }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        is_reversed: { type: boolean }
    AgingTotal:
      type: object
      required: [bucket, amount, invoice_count]
      properties:
        bucket: { $ref: '#/components/schemas/AgingBucket' }
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        invoice_count: { type: integer }
    InvoiceSummary:
      description: It follows site_id and customer_id, and no other filter.
      type: object
      required: [open_amount, aging, customer_credit, uninvoiced_order_count]
      properties:
        open_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        aging: { description: 'Every bucket, in order.', type: array, items: { $ref: '#/components/schemas/AgingTotal' } }
        customer_credit: { $ref: './common.yaml#/components/schemas/Decimal' }
        uninvoiced_order_count: { type: integer }
    InvoicePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/InvoiceRow' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/InvoiceSummary' }
    UninvoicedOrder:
      type: object
      required: [so_id, so_number, site_id, customer_id, customer_name, is_fully_shipped, line_count, net_amount]
      properties:
        so_id: { type: string, format: uuid }
        so_number: { type: string }
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        is_fully_shipped: { type: boolean }
        line_count: { type: integer }
        net_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
    UninvoicedOrderPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/UninvoicedOrder' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    OrderMargin:
      description: >-
        net_amount is the invoiced net less credit notes, and cost the value of the invoiced shipments' moves.
        margin_pct is absent when net_amount is 0.
      type: object
      required: [so_id, so_number, customer_name, net_amount]
      properties:
        so_id: { type: string, format: uuid }
        so_number: { type: string }
        customer_name: { type: string }
        net_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        cost: { $ref: './common.yaml#/components/schemas/Cost' }
        margin: { $ref: './common.yaml#/components/schemas/Cost' }
        margin_pct: { $ref: './common.yaml#/components/schemas/Cost' }
    OrderMarginPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/OrderMargin' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    CreditNoteInput:
      type: object
      additionalProperties: false
      required: [invoice_id, reason]
      properties:
        invoice_id: { type: string, format: uuid }
        reason: { $ref: './common.yaml#/components/schemas/Name' }
        reopens_order:
          description: Makes the credited quantities uninvoiced, so they can be invoiced again or their shipment reversed.
          type: boolean
        lines:
          description: The default is all that is not yet credited.
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/CreditNoteLineInput' }
    CreditNoteLineInput:
      description: Takes either qty, or net_amount for a price reduction.
      type: object
      additionalProperties: false
      required: [invoice_line_id]
      properties:
        invoice_line_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        net_amount: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
    CreditNote:
      description: Its amounts are positive.
      type: object
      required:
        [id, number, site_id, invoice_id, invoice_number, customer_id, customer_name, issue_date, reason, reopens_order,
         net_amount, taxes, tax_amount, amount, lines, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        invoice_id: { type: string, format: uuid }
        invoice_number: { type: string }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        customer_email: { type: string }
        issue_date: { $ref: './common.yaml#/components/schemas/Date' }
        reason: { type: string }
        reopens_order: { type: boolean }
        net_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        taxes: { type: array, items: { $ref: './sales.yaml#/components/schemas/TaxAmount' } }
        tax_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        lines: { type: array, items: { $ref: '#/components/schemas/CreditNoteLine' } }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/CreditNoteAction' } }
    CreditNoteLine:
      description: qty is 0 for a price reduction.
      type: object
      required: [id, invoice_line_id, item_id, sku, item_name, unit, qty, tax_rate_pct, net_amount]
      properties:
        id: { type: string, format: uuid }
        invoice_line_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        net_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
    CreditNotePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/CreditNote' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    PaymentInput:
      description: >-
        received_date defaults to today. An allocation counts up to its invoice's open amount, and whatever
        is not allocated stays as customer credit.
      type: object
      additionalProperties: false
      required: [customer_id, site_id, amount]
      properties:
        customer_id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        amount: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        received_date: { $ref: './common.yaml#/components/schemas/Date' }
        reference: { $ref: './common.yaml#/components/schemas/ShortText' }
        allocations:
          type: array
          maxItems: 500
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/PaymentAllocationInput' }
    PaymentAllocationInput:
      type: object
      additionalProperties: false
      required: [invoice_id, amount]
      properties:
        invoice_id: { type: string, format: uuid }
        amount: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
    Payment:
      type: object
      required:
        [id, site_id, customer_id, customer_name, received_date, reference, status, amount, unallocated_amount,
         refunded_amount, allocations, refunds, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        received_date: { $ref: './common.yaml#/components/schemas/Date' }
        reference: { type: string }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        unallocated_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        refunded_amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        reversed_at: { type: string, format: date-time }
        reversal_reason: { type: string }
        allocations: { type: array, items: { $ref: '#/components/schemas/PaymentAllocation' } }
        refunds: { type: array, items: { $ref: '#/components/schemas/Refund' } }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/PaymentAction' } }
    PaymentAllocation:
      type: object
      required: [invoice_id, invoice_number, amount]
      properties:
        invoice_id: { type: string, format: uuid }
        invoice_number: { type: string }
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
    RefundInput:
      description: amount is at most the payment's unallocated_amount. paid_date defaults to today.
      type: object
      additionalProperties: false
      required: [amount]
      properties:
        amount: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        paid_date: { $ref: './common.yaml#/components/schemas/Date' }
        reference: { $ref: './common.yaml#/components/schemas/ShortText' }
    Refund:
      type: object
      required: [id, paid_date, reference, amount, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        paid_date: { $ref: './common.yaml#/components/schemas/Date' }
        reference: { type: string }
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        reversed_at: { type: string, format: date-time }
        reversal_reason: { type: string }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/RefundAction' } }
    PaymentPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
