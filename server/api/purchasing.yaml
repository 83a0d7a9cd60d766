openapi: 3.0.3
info: { title: purchasing, version: '' }
paths:
  /purchase-orders:
    get:
      operationId: listPurchaseOrders
      summary: List purchase orders with their lines
      description: Orders that still expect goods are listed by next_expected_date, and any other list newest first.
      x-permission: po.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PurchaseOrderStatusFilter' } }
        - { name: supplier_id, in: query, schema: { type: string, format: uuid } }
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of purchase orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderPage' } } }
    post:
      operationId: createPurchaseOrder
      summary: Create a draft purchase order
      x-permission: po.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderInput' } } }
      responses:
        '201':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
  /purchase-orders/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getPurchaseOrder
      summary: Read a purchase order with its receipts
      x-permission: po.read
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
    put:
      operationId: updatePurchaseOrder
      summary: Replace a draft or amend a sent order
      x-permission: po.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
    delete:
      operationId: deletePurchaseOrder
      summary: Delete a draft
      x-permission: po.write
      responses:
        '204': { description: The order is deleted. }
  /purchase-orders/{id}/send:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: sendPurchaseOrder
      summary: Mark a draft as sent, and optionally mail its PDF
      description: With an email, it also mails an order that was sent before.
      x-permission: po.write
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderSendInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
  /purchase-orders/{id}/close-short:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: closePurchaseOrderShort
      summary: Stop expecting the open quantity of some or all lines
      x-permission: po.write
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderCloseInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
  /purchase-orders/{id}/cancel:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: cancelPurchaseOrder
      summary: Cancel an order and keep what was received
      x-permission: po.write
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
  /purchase-orders/{id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getPurchaseOrderPdf
      summary: Render a purchase order, without prices for callers without cost.read
      x-permission: po.read
      responses:
        '200':
          description: The document.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
  /supplier-prices:
    get:
      operationId: listSupplierPrices
      summary: List the price of each item on the last order sent to a supplier
      x-permission: po.read
      parameters:
        - { name: supplier_id, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: All of the supplier's last prices.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupplierPricePage' } } }
  /receipts:
    get:
      operationId: listReceipts
      summary: List receipts, newest first
      x-permission: po.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: purchase_order_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of receipts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptPage' } } }
    post:
      operationId: createReceipt
      summary: Receive goods against a purchase order
      description: A line whose total would exceed 110% of its ordered quantity gives 409 over_receipt.
      x-permission: receipt.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptInput' } } }
      responses:
        '201':
          description: The receipt.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
  /receipts/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getReceipt
      summary: Read a receipt
      x-permission: po.read
      responses:
        '200':
          description: The receipt.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
  /receipts/{id}/reverse:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reverseReceipt
      summary: Reverse a wrong receipt
      x-permission: stock.reverse
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/components/schemas/StockReversalInput' } } }
      responses:
        '200':
          description: The receipt.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
  /supplier-returns:
    post:
      operationId: createSupplierReturn
      summary: Return the stock of a non-conformance to its supplier and reopen the purchase line
      x-permission: [quality.write, po.write]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SupplierReturnInput' } } }
      responses:
        '201':
          description: What was returned.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupplierReturn' } } }
components:
  schemas:
    PurchaseOrderStatus: { type: string, enum: [draft, sent, partial, received, cancelled] }
    PurchaseOrderStatusFilter:
      description: receivable is sent or partial, and open adds drafts. late and due_today are subsets of receivable.
      type: string
      enum: [open, receivable, late, due_today, draft, sent, partial, received, cancelled]
    PurchaseOrderAction: { type: string, enum: [edit, amend, send, resend, receive, close_short, cancel, delete] }
    PurchaseOrderInput:
      type: object
      additionalProperties: false
      required: [site_id, supplier_id, expected_date, lines]
      properties:
        site_id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        expected_date: { $ref: './common.yaml#/components/schemas/Date' }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/PurchaseOrderLineInput' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    PurchaseOrderLineInput:
      description: >-
        price defaults to the line's stored price, then the supplier's last price, then the item's cost.
        expected_date defaults to the order's.
      type: object
      additionalProperties: false
      required: [item_id, qty]
      properties:
        id: { description: The line to keep. Absent for a new line., type: string, format: uuid }
        item_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        price: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        expected_date: { $ref: './common.yaml#/components/schemas/Date' }
    PurchaseOrderSendInput:
      type: object
      additionalProperties: false
      properties:
        email: { $ref: './common.yaml#/components/schemas/Email' }
    PurchaseOrderCloseInput:
      type: object
      additionalProperties: false
      properties:
        line_ids:
          { description: The default is every open line., type: array, minItems: 1, maxItems: 500, items: { type: string, format: uuid } }
    PurchaseOrder:
      type: object
      required:
        [id, number, site_id, supplier_id, supplier_name, status, expected_date, next_expected_date, late_days, notes,
         version, created_at, lines, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        supplier_name: { type: string }
        supplier_email: { description: The email of the supplier's first contact that has one., type: string }
        status: { $ref: '#/components/schemas/PurchaseOrderStatus' }
        expected_date: { $ref: './common.yaml#/components/schemas/Date' }
        next_expected_date: { $ref: './common.yaml#/components/schemas/Date' }
        late_days: { description: Days since the earliest open line of a sent order was expected; 0 if none is late., type: integer }
        notes: { type: string }
        total: { $ref: './common.yaml#/components/schemas/Cost' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        created_at: { type: string, format: date-time }
        sent_at: { type: string, format: date-time }
        lines: { type: array, items: { $ref: '#/components/schemas/PurchaseOrderLine' } }
        receipts: { description: Absent in lists., type: array, items: { $ref: '#/components/schemas/Receipt' } }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/PurchaseOrderAction' } }
    PurchaseOrderLine:
      type: object
      required:
        [id, item_id, sku, item_name, unit, has_integer_qty, is_service, qty, qty_received, qty_open, expected_date,
         closed, has_receipts]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        barcode: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        is_service: { type: boolean }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_received: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_open: { $ref: './common.yaml#/components/schemas/Decimal' }
        price: { $ref: './common.yaml#/components/schemas/Cost' }
        net_amount: { $ref: './common.yaml#/components/schemas/Cost' }
        expected_date: { $ref: './common.yaml#/components/schemas/Date' }
        closed: { description: Whether the line was closed short or cancelled., type: boolean }
        has_receipts: { description: 'Whether a receipt references the line, which then cannot be removed.', type: boolean }
        suggested_location_id: { description: Where the item's newest stock at the site is., type: string, format: uuid }
        suggested_location_code: { type: string }
    PurchaseOrderSummary:
      description: The orders that still expect goods, whatever the list's status and search.
      type: object
      required: [open_count, draft_count, receivable_count, partial_count, due_today_count, late_count]
      properties:
        open_value: { $ref: './common.yaml#/components/schemas/Cost' }
        open_count: { type: integer }
        draft_count: { type: integer }
        receivable_count: { type: integer }
        partial_count: { type: integer }
        due_today_count: { type: integer }
        late_count: { type: integer }
    PurchaseOrderPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/PurchaseOrder' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/PurchaseOrderSummary' }
    SupplierPrice:
      type: object
      required: [item_id]
      properties:
        item_id: { type: string, format: uuid }
        price: { $ref: './common.yaml#/components/schemas/Cost' }
    SupplierPricePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/SupplierPrice' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    ReceiptAction: { type: string, enum: [reverse] }
    ReceiptInput:
      type: object
      additionalProperties: false
      required: [purchase_order_id, lines]
      properties:
        purchase_order_id: { type: string, format: uuid }
        confirm_over_receipt: { type: boolean }
        occurred_at: { type: string, format: date-time }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/ReceiptLineInput' } }
    ReceiptLineInput:
      description: lot defaults to the receipt's number, and location_id to the site's default location.
      type: object
      additionalProperties: false
      required: [purchase_order_line_id, qty]
      properties:
        purchase_order_line_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        lot: { $ref: './common.yaml#/components/schemas/ShortText' }
        location_id: { type: string, format: uuid }
        request_inspection: { type: boolean }
    Receipt:
      type: object
      required:
        [id, number, site_id, purchase_order_id, purchase_order_number, supplier_id, supplier_name, at, lines,
         allowed_actions]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        site_id: { type: string, format: uuid }
        purchase_order_id: { type: string, format: uuid }
        purchase_order_number: { type: string }
        supplier_id: { type: string, format: uuid }
        supplier_name: { type: string }
        at: { type: string, format: date-time }
        user_name: { type: string }
        reversed_at: { type: string, format: date-time }
        reversal_reason: { type: string }
        lines: { type: array, items: { $ref: '#/components/schemas/ReceiptLine' } }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/ReceiptAction' } }
    ReceiptLine:
      type: object
      required: [id, purchase_order_line_id, item_id, sku, item_name, unit, qty, qty_returned, location_id, location_code]
      properties:
        id: { type: string, format: uuid }
        purchase_order_line_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_returned: { $ref: './common.yaml#/components/schemas/Decimal' }
        lot: { description: Absent for a service item., type: string }
        location_id: { type: string, format: uuid }
        location_code: { type: string }
        inspection_id: { description: The line's latest inspection., type: string, format: uuid }
        inspection_status: { $ref: './quality.yaml#/components/schemas/InspectionStatus' }
    ReceiptPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Receipt' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    SupplierReturnInput:
      type: object
      additionalProperties: false
      required: [non_conformance_id]
      properties:
        non_conformance_id: { type: string, format: uuid }
        note: { $ref: './common.yaml#/components/schemas/LongText' }
    SupplierReturn:
      type: object
      required: [non_conformance_id, qty, purchase_order_ids]
      properties:
        non_conformance_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        purchase_order_ids: { type: array, items: { type: string, format: uuid } }
