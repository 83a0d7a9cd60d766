openapi: 3.0.3
info: { title: sales, version: '' }
paths:
  /quotes:
    get:
      operationId: listQuotes
      summary: List quotes, newest first
      x-permission: quote.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/QuoteStatusFilter' } }
        - { name: customer_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of quotes.
          content: { application/json: { schema: { $ref: '#/components/schemas/QuotePage' } } }
    post:
      operationId: createQuote
      summary: Create a draft quote
      x-permission: quote.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuoteInput' } } }
      responses:
        '201':
          description: The quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
  /quotes/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getQuote
      summary: Read a quote
      x-permission: quote.read
      responses:
        '200':
          description: The quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
    put:
      operationId: updateQuote
      summary: Replace a quote that is neither accepted nor rejected
      description: >-
        A sent quote becomes a draft again, since the customer has not seen the change.
      x-permission: quote.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuoteInput' } } }
      responses:
        '200':
          description: The quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
    delete:
      operationId: deleteQuote
      summary: Delete a quote that is not sent
      x-permission: quote.write
      responses:
        '204': { description: The quote is deleted. }
  /quotes/{id}/send:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: sendQuote
      summary: Mark a quote as sent, and optionally mail its PDF
      x-permission: quote.write
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/SalesSendInput' } } }
      responses:
        '200':
          description: The quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
  /quotes/{id}/accept:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: acceptQuote
      summary: Convert a quote to a sales order
      description: >-
        Also needs so.write. Accepting again changes nothing.
      x-permission: quote.write
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/QuoteAcceptanceInput' } } }
      responses:
        '200':
          description: The quote, with sales_order_id.
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
  /quotes/{id}/reject:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: rejectQuote
      summary: Record that the customer declined a quote
      x-permission: quote.write
      responses:
        '200':
          description: The quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
  /quotes/{id}/duplicate:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: duplicateQuote
      summary: Copy a quote into a new draft that is valid for 30 days
      x-permission: quote.write
      responses:
        '200':
          description: The new quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
  /quotes/{id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getQuotePdf
      summary: Render a quote
      x-permission: quote.read
      responses:
        '200':
          description: The PDF.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
  /sales-orders:
    get:
      operationId: listSalesOrders
      summary: List sales orders
      description: >-
        Filters that select only open orders sort by promised date. Any other list is newest first.
      x-permission: so.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/SalesOrderStatusFilter' } }
        - { name: customer_id, in: query, schema: { type: string, format: uuid } }
        - { name: quote_id, in: query, schema: { type: string, format: uuid } }
        - { name: item_id, in: query, description: Orders with a line of this item., schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of sales orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrderPage' } } }
    post:
      operationId: createSalesOrder
      summary: Create a draft sales order
      x-permission: so.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrderInput' } } }
      responses:
        '201':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
  /open-sales-orders:
    get:
      operationId: listOpenSalesOrders
      summary: List open sales orders in full, for dispatch without a connection
      x-permission: so.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: A page of sales orders, by promised date.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenSalesOrderPage' } } }
  /sales-orders/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getSalesOrder
      summary: Read a sales order
      x-permission: so.read
      responses:
        '200':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
    put:
      operationId: updateSalesOrder
      summary: Replace a draft, or amend an order that is not invoiced or cancelled
      description: >-
        A line with an id replaces that line; lines that are left out are removed. A line cannot go below its shipped
        quantity (409 below_shipped), and keeps its price, discount and tax rate once invoiced (409 line_invoiced).
      x-permission: so.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrderInput' } } }
      responses:
        '200':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
    delete:
      operationId: deleteSalesOrder
      summary: Delete a draft sales order
      x-permission: so.write
      responses:
        '204': { description: The sales order is deleted. }
  /sales-orders/{id}/confirm:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: confirmSalesOrder
      summary: Confirm a draft, which makes it demand
      x-permission: so.write
      responses:
        '200':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
  /sales-orders/{id}/reserve:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reserveSalesOrder
      summary: Reserve the open quantities as far as stock allows
      x-permission: so.write
      responses:
        '200':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
  /sales-orders/{id}/unreserve:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: unreserveSalesOrder
      summary: Release the order's reservations
      x-permission: so.write
      responses:
        '200':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
  /sales-orders/{id}/close:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: closeSalesOrder
      summary: Close lines short, so that their open quantity is no longer expected
      x-permission: so.write
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrderCloseInput' } } }
      responses:
        '200':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
  /sales-orders/{id}/cancel:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: cancelSalesOrder
      summary: Cancel an order that has shipped nothing
      x-permission: so.write
      responses:
        '200':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
  /sales-orders/{id}/send:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: sendSalesOrder
      summary: Mail the order confirmation
      x-permission: so.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SalesMailInput' } } }
      responses:
        '200':
          description: The sales order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesOrder' } } }
  /sales-orders/{id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getSalesOrderPdf
      summary: Render the order confirmation
      x-permission: so.read
      responses:
        '200':
          description: The PDF.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
  /shipments:
    get:
      operationId: listShipments
      summary: List shipments, newest first
      x-permission: so.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: sales_order_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of shipments.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShipmentPage' } } }
    post:
      operationId: createShipment
      summary: Dispatch quantities of a sales order
      description: >-
        More than a line's open quantity gets 409 over_shipment, and a shortage 409 insufficient_stock.
      x-permission: shipment.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShipmentInput' } } }
      responses:
        '201':
          description: The shipment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shipment' } } }
  /shipments/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getShipment
      summary: Read a shipment
      x-permission: so.read
      responses:
        '200':
          description: The shipment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shipment' } } }
    put:
      operationId: updateShipment
      summary: Replace a shipment's carrier and tracking reference
      x-permission: shipment.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShipmentTrackingInput' } } }
      responses:
        '200':
          description: The shipment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shipment' } } }
  /shipments/{id}/reverse:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reverseShipment
      summary: Reverse a shipment that is not invoiced
      x-permission: stock.reverse
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/components/schemas/StockReversalInput' } } }
      responses:
        '200':
          description: The shipment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shipment' } } }
  /shipments/{id}/send:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: sendShipment
      summary: Mail the delivery note
      x-permission: [shipment.write, so.write]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SalesMailInput' } } }
      responses:
        '200':
          description: The shipment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shipment' } } }
  /shipments/{id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getShipmentPdf
      summary: Render the delivery note
      x-permission: so.read
      responses:
        '200':
          description: The PDF.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
components:
  schemas:
    TaxAmount:
      description: The tax of one rate, computed on the summed net of its lines.
      type: object
      required: [rate_pct, net, tax]
      properties:
        rate_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        net: { $ref: './common.yaml#/components/schemas/Decimal' }
        tax: { $ref: './common.yaml#/components/schemas/Decimal' }
    SalesSendInput:
      description: With email, the PDF is mailed to that address.
      type: object
      additionalProperties: false
      properties:
        email: { $ref: './common.yaml#/components/schemas/Email' }
    SalesMailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: './common.yaml#/components/schemas/Email' }
    QuoteStatus: { type: string, enum: [draft, sent, accepted, rejected, expired] }
    QuoteStatusFilter:
      description: open selects draft and sent.
      type: string
      enum: [open, draft, sent, accepted, rejected, expired]
    QuoteAction: { type: string, enum: [edit, delete, send, accept, reject, duplicate] }
    QuoteLineInput:
      description: tax_rate_pct defaults to the customer's rate, else the company's.
      type: object
      additionalProperties: false
      required: [item_id, qty, price]
      properties:
        id: { description: 'The stored line that this one replaces.', type: string, format: uuid }
        item_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        price: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        discount_pct: { $ref: './common.yaml#/components/schemas/Percent' }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Percent' }
    QuoteInput:
      type: object
      additionalProperties: false
      required: [site_id, customer_id, valid_until, lines]
      properties:
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        valid_until: { $ref: './common.yaml#/components/schemas/Date' }
        customer_reference: { $ref: './common.yaml#/components/schemas/ShortText' }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/QuoteLineInput' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    QuoteAcceptanceInput:
      description: >-
        With promised_date the order is confirmed. Without it the order is a draft, promised after the longest lead
        time of its items.
      type: object
      additionalProperties: false
      properties:
        promised_date: { $ref: './common.yaml#/components/schemas/Date' }
        customer_reference: { $ref: './common.yaml#/components/schemas/ShortText' }
    QuoteLine:
      description: >-
        available_qty is the site's stock that is neither reserved nor quarantined. unit_cost is the site's average
        cost, else the item's cost.
      type: object
      required:
        [id, item_id, sku, item_name, unit, has_integer_qty, is_service, available_qty, qty, price, discount_pct,
         tax_rate_pct, net]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        is_service: { type: boolean }
        available_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        price: { $ref: './common.yaml#/components/schemas/Decimal' }
        discount_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        net: { $ref: './common.yaml#/components/schemas/Decimal' }
        unit_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        cost: { $ref: './common.yaml#/components/schemas/Cost' }
        margin: { $ref: './common.yaml#/components/schemas/Cost' }
    Quote:
      description: total is the sum of the line nets, before tax.
      type: object
      required:
        [id, number, site_id, customer_id, customer_name, customer_reference, notes, status, issue_date, valid_until,
         lead_time_days, lines, total, taxes, gross_total, version, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        customer_email: { type: string }
        customer_reference: { type: string }
        notes: { type: string }
        status: { $ref: '#/components/schemas/QuoteStatus' }
        issue_date: { $ref: './common.yaml#/components/schemas/Date' }
        valid_until: { $ref: './common.yaml#/components/schemas/Date' }
        lead_time_days: { description: 'The longest lead time of the items.', type: integer, format: int32 }
        lines: { type: array, items: { $ref: '#/components/schemas/QuoteLine' } }
        total: { $ref: './common.yaml#/components/schemas/Decimal' }
        taxes: { type: array, items: { $ref: '#/components/schemas/TaxAmount' } }
        gross_total: { $ref: './common.yaml#/components/schemas/Decimal' }
        cost: { $ref: './common.yaml#/components/schemas/Cost' }
        margin: { $ref: './common.yaml#/components/schemas/Cost' }
        sales_order_id: { type: string, format: uuid }
        sales_order_number: { type: string }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/QuoteAction' } }
    QuoteRow:
      type: object
      required: [id, number, site_id, customer_id, customer_name, status, valid_until, total]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        status: { $ref: '#/components/schemas/QuoteStatus' }
        valid_until: { $ref: './common.yaml#/components/schemas/Date' }
        total: { $ref: './common.yaml#/components/schemas/Decimal' }
    QuoteSummary:
      description: Covers the selected sites, whatever the other filters.
      type: object
      required: [open_value, draft_count, sent_count, expired_count, accepted_count, rejected_count]
      properties:
        open_value: { $ref: './common.yaml#/components/schemas/Decimal' }
        draft_count: { type: integer, format: int32 }
        sent_count: { type: integer, format: int32 }
        expired_count: { type: integer, format: int32 }
        accepted_count: { type: integer, format: int32 }
        rejected_count: { type: integer, format: int32 }
    QuotePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/QuoteRow' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/QuoteSummary' }
    SalesOrderStatus:
      type: string
      enum: [draft, confirmed, in_production, ready, partially_shipped, shipped, invoiced, cancelled]
    SalesOrderStatusFilter:
      description: open selects confirmed orders with open quantities, and late those with an overdue open line.
      type: string
      enum: [open, late, draft, confirmed, in_production, ready, partially_shipped, shipped, invoiced, cancelled]
    SalesOrderAction:
      type: string
      enum: [edit, delete, confirm, reserve, unreserve, create_work_orders, dispatch, close, cancel, send, invoice]
    SalesOrderLineInput:
      description: tax_rate_pct defaults to the customer's rate, else the company's, and promised_date to the order's.
      type: object
      additionalProperties: false
      required: [item_id, qty, price]
      properties:
        id: { description: 'The stored line that this one replaces.', type: string, format: uuid }
        item_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        price: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        discount_pct: { $ref: './common.yaml#/components/schemas/Percent' }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Percent' }
        promised_date: { $ref: './common.yaml#/components/schemas/Date' }
    SalesOrderInput:
      description: customer_reference is the customer's own order number.
      type: object
      additionalProperties: false
      required: [site_id, customer_id, promised_date, lines]
      properties:
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        promised_date: { $ref: './common.yaml#/components/schemas/Date' }
        customer_reference: { $ref: './common.yaml#/components/schemas/ShortText' }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/SalesOrderLineInput' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    SalesOrderCloseInput:
      description: Without line_ids, every open line is closed.
      type: object
      additionalProperties: false
      properties:
        line_ids: { type: array, minItems: 1, maxItems: 500, items: { type: string, format: uuid } }
    SalesOrderProgress:
      description: >-
        Sums over the lines that are not services. A line that is closed short counts as far as it shipped.
      type: object
      required: [qty, qty_shipped, qty_reserved, qty_in_production]
      properties:
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_shipped: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_reserved: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_in_production: { $ref: './common.yaml#/components/schemas/Decimal' }
    SalesOrderLine:
      description: >-
        available_qty and unit_cost are as on a quote line. cost is the value of the dispatched stock plus the open
        quantity at unit_cost, and margin is the net of those quantities less cost.
      type: object
      required:
        [id, item_id, sku, item_name, unit, has_integer_qty, is_service, available_qty, qty, price, discount_pct,
         tax_rate_pct, net, promised_date, qty_open, qty_reserved, qty_in_production, qty_shipped, qty_invoiced,
         closed]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        is_service: { type: boolean }
        available_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        price: { $ref: './common.yaml#/components/schemas/Decimal' }
        discount_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        net: { $ref: './common.yaml#/components/schemas/Decimal' }
        unit_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        cost: { $ref: './common.yaml#/components/schemas/Cost' }
        margin: { $ref: './common.yaml#/components/schemas/Cost' }
        barcode: { type: string }
        promised_date: { $ref: './common.yaml#/components/schemas/Date' }
        qty_open: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_reserved: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_in_production: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_shipped: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_invoiced: { $ref: './common.yaml#/components/schemas/Decimal' }
        closed: { description: 'True if the line was closed short or cancelled.', type: boolean }
    SalesOrderLink:
      description: The order's quote, or one of its work orders, shipments and invoices.
      type: object
      required: [type, id, number, status, date]
      properties:
        type: { $ref: './common.yaml#/components/schemas/RecordType' }
        id: { type: string, format: uuid }
        number: { type: string }
        status: { description: 'A status of that record type. A shipment is shipped or reversed.', type: string }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        item_name: { type: string }
    SalesOrder:
      description: total is the sum of the line nets, before tax.
      type: object
      required:
        [id, number, site_id, customer_id, customer_name, customer_reference, status, promised_date, days_late,
         shipping_address, notes, issue_date, lines, total, taxes, gross_total, linked_records, version,
         allowed_actions]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        customer_reference: { type: string }
        quote_id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/SalesOrderStatus' }
        promised_date: { $ref: './common.yaml#/components/schemas/Date' }
        days_late:
          { description: 'Days since the earliest promised date of an open line, or 0.', type: integer, format: int32 }
        customer_email: { type: string }
        shipping_address: { type: string }
        notes: { type: string }
        issue_date: { $ref: './common.yaml#/components/schemas/Date' }
        lines: { type: array, items: { $ref: '#/components/schemas/SalesOrderLine' } }
        total: { $ref: './common.yaml#/components/schemas/Decimal' }
        taxes: { type: array, items: { $ref: '#/components/schemas/TaxAmount' } }
        gross_total: { $ref: './common.yaml#/components/schemas/Decimal' }
        cost: { $ref: './common.yaml#/components/schemas/Cost' }
        margin: { $ref: './common.yaml#/components/schemas/Cost' }
        linked_records:
          { description: 'Those that the caller may read.', type: array, items: { $ref: '#/components/schemas/SalesOrderLink' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/SalesOrderAction' } }
    SalesOrderRow:
      type: object
      required:
        [id, number, site_id, customer_id, customer_name, customer_reference, status, promised_date, days_late, total,
         progress]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        customer_reference: { type: string }
        quote_id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/SalesOrderStatus' }
        promised_date: { $ref: './common.yaml#/components/schemas/Date' }
        days_late:
          { description: 'Days since the earliest promised date of an open line, or 0.', type: integer, format: int32 }
        total: { $ref: './common.yaml#/components/schemas/Decimal' }
        progress: { $ref: '#/components/schemas/SalesOrderProgress' }
    SalesOrderSummary:
      description: >-
        Covers the selected sites, whatever the other filters. open_value is the net value of the unshipped quantities
        on confirmed orders.
      type: object
      required:
        [open_value, open_count, confirmed_count, in_production_count, ready_count, partially_shipped_count,
         late_count, draft_count, shipped_count]
      properties:
        open_value: { $ref: './common.yaml#/components/schemas/Decimal' }
        open_count: { type: integer, format: int32 }
        confirmed_count: { type: integer, format: int32 }
        in_production_count: { type: integer, format: int32 }
        ready_count: { type: integer, format: int32 }
        partially_shipped_count: { type: integer, format: int32 }
        late_count: { type: integer, format: int32 }
        draft_count: { type: integer, format: int32 }
        shipped_count: { type: integer, format: int32 }
    SalesOrderPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/SalesOrderRow' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/SalesOrderSummary' }
    OpenSalesOrderPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/SalesOrder' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    ShipmentAction: { type: string, enum: [edit, reverse, send] }
    ShipmentLineInput:
      description: Without lot, the oldest usable lots are taken. An order line may appear once per lot.
      type: object
      additionalProperties: false
      required: [sales_order_line_id, qty]
      properties:
        sales_order_line_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        lot: { $ref: './common.yaml#/components/schemas/ShortText' }
        location_id: { type: string, format: uuid }
    ShipmentInput:
      type: object
      additionalProperties: false
      required: [sales_order_id, lines]
      properties:
        sales_order_id: { type: string, format: uuid }
        carrier: { $ref: './common.yaml#/components/schemas/ShortText' }
        tracking_reference: { $ref: './common.yaml#/components/schemas/ShortText' }
        occurred_at: { type: string, format: date-time }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/ShipmentLineInput' } }
    ShipmentTrackingInput:
      type: object
      additionalProperties: false
      properties:
        carrier: { $ref: './common.yaml#/components/schemas/ShortText' }
        tracking_reference: { $ref: './common.yaml#/components/schemas/ShortText' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    ShipmentLot:
      type: object
      required: [lot, location_code, qty]
      properties:
        lot: { type: string }
        location_code: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    ShipmentLine:
      type: object
      required: [id, sales_order_line_id, item_id, sku, item_name, unit, qty, lots]
      properties:
        id: { type: string, format: uuid }
        sales_order_line_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        lots: { description: 'Empty for a service.', type: array, items: { $ref: '#/components/schemas/ShipmentLot' } }
    Shipment:
      type: object
      required:
        [id, number, site_id, sales_order_id, sales_order_number, customer_id, customer_name, carrier,
         tracking_reference, at, reversal_reason, customer_reference, shipping_address, lines, version,
         allowed_actions]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        sales_order_id: { type: string, format: uuid }
        sales_order_number: { type: string }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        carrier: { type: string }
        tracking_reference: { type: string }
        at: { type: string, format: date-time }
        reversed_at: { type: string, format: date-time }
        reversal_reason: { type: string }
        customer_email: { type: string }
        customer_reference: { type: string }
        shipping_address: { type: string }
        invoice_id: { type: string, format: uuid }
        invoice_number: { type: string }
        lines: { type: array, items: { $ref: '#/components/schemas/ShipmentLine' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/ShipmentAction' } }
    ShipmentRow:
      type: object
      required:
        [id, number, site_id, sales_order_id, sales_order_number, customer_id, customer_name, carrier,
         tracking_reference, at]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        sales_order_id: { type: string, format: uuid }
        sales_order_number: { type: string }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        carrier: { type: string }
        tracking_reference: { type: string }
        at: { type: string, format: date-time }
        reversed_at: { type: string, format: date-time }
    ShipmentPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/ShipmentRow' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
