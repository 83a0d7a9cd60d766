openapi: 3.0.3
info: { title: scanning, version: '' }
paths:
  /scan-events:
    post:
      operationId: postScanEvent
      summary: Post a queued event exactly once
      description: >-
        The caller needs the permission of the payload's own route. Field errors name the payload's fields.
        A client_uuid that was posted with another payload gets 409 idempotency_key_reused.
      x-permission: [wo.complete, receipt.write, shipment.write, stock.write]
      x-idempotency: handler
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScanEventInput' } } }
      responses:
        '200':
          description: The event was posted before, and nothing changed.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScanEvent' } } }
        '201':
          description: The event is posted.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScanEvent' } } }
  /scan-results:
    get:
      operationId: resolveScan
      summary: Find the records that a scanned or typed code names
      description: Only records that the caller may read match. Case and surrounding spaces are ignored.
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - name: code
          in: query
          description: A label's content, SKU, barcode, location code, lot, order number, or work order number/operation.
          schema: { type: string, maxLength: 2000 }
        - name: gtin
          in: query
          description: Matches an item whose barcode is the same GTIN, with 8, 12, 13 or 14 digits.
          schema: { type: string, pattern: '^\d{8,14}$' }
      responses:
        '200':
          description: The matches.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScanResult' } } }
  /scan-codes:
    get:
      operationId: listScanCodes
      summary: List the codes in use, 2,000 a page, for scanning offline
      description: It omits archived records, finished orders, lots without stock and types that the caller may not read.
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - { name: type, in: query, description: The default is item., schema: { $ref: '#/components/schemas/ScanType' } }
      responses:
        '200':
          description: A page of codes.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScanCodePage' } } }
  /labels:
    get:
      operationId: renderLabels
      summary: Render QR labels as a PDF
      description: The caller must be allowed to read the labelled records. A PDF holds at most 2,000 labels.
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: type, in: query, description: The default is item., schema: { $ref: '#/components/schemas/LabelType' } }
        - name: id
          in: query
          description: One record, or for lots their item. The default is every record of the type that is in use.
          schema: { type: string, format: uuid }
        - { name: lot, in: query, description: One lot of the item., schema: { type: string, maxLength: 200 } }
        - { name: layout, in: query, schema: { $ref: '#/components/schemas/LabelLayout' } }
        - { name: copies, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 1 } }
      responses:
        '200':
          description: The PDF.
          content: { application/pdf: { schema: { type: string, format: binary } } }
  /work-orders/{id}/traveller:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: renderTraveller
      summary: Render a work order's traveller, with a QR code for each operation
      x-permission: wo.read
      responses:
        '200':
          description: The PDF.
          content: { application/pdf: { schema: { type: string, format: binary } } }
components:
  schemas:
    ScanEventType: { type: string, enum: [operation_log, receipt, shipment, stock_transfer, stock_count] }
    ScanEventInput:
      type: object
      additionalProperties: false
      required: [client_uuid, occurred_at, type, payload]
      properties:
        client_uuid: { type: string, format: uuid }
        occurred_at: { description: When the work happened., type: string, format: date-time }
        type: { $ref: '#/components/schemas/ScanEventType' }
        payload:
          description: The body of POST /operation-logs, /receipts, /shipments, /stock-transfers or /stock-counts.
          type: object
          additionalProperties: true
    ScanEvent:
      type: object
      required: [client_uuid, type, id]
      properties:
        client_uuid: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ScanEventType' }
        id: { description: The record that the event created., type: string, format: uuid }
    ScanType: { type: string, enum: [item, location, lot, work_order, operation, purchase_order, sales_order, asset] }
    LabelType: { type: string, enum: [item, location, lot, work_order, asset] }
    LabelLayout:
      description: single (the default) is one 50 × 30 mm page a label. sheet is 36 labels on an A4 page.
      type: string
      enum: [single, sheet]
    ScanMatch:
      type: object
      required: [type, id, code, name]
      properties:
        type: { $ref: '#/components/schemas/ScanType' }
        id: { description: "For a lot, its item's id; for an operation, its work order's.", type: string, format: uuid }
        code: { description: 'The SKU, location code, order number or asset barcode.', type: string }
        name: { description: 'The item, partner or asset. Empty for a location.', type: string }
        site_id: { type: string, format: uuid }
        barcode: { type: string }
        lot: { type: string }
        seq: { description: The operation., type: integer, format: int32 }
        unit: { description: For an item or lot., type: string }
        has_integer_qty: { description: For an item or lot., type: boolean }
    ScanResult:
      type: object
      required: [matches]
      properties:
        matches: { type: array, items: { $ref: '#/components/schemas/ScanMatch' } }
    ScanCodePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/ScanMatch' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
