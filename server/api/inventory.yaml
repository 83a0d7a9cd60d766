openapi: 3.0.3
info: { title: inventory, version: '' }
paths:
  /locations:
    get:
      operationId: listLocations
      summary: List locations by code
      x-permission: stock.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/LocationStatusFilter' } }
      responses:
        '200':
          description: A page of locations.
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationPage' } } }
    post:
      operationId: createLocation
      summary: Create a location
      x-permission: location.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationInput' } } }
      responses:
        '201':
          description: The location.
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
  /locations/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getLocation
      summary: Read a location
      x-permission: stock.read
      responses:
        '200':
          description: The location.
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
    put:
      operationId: updateLocation
      summary: Replace a location
      x-permission: location.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationInput' } } }
      responses:
        '200':
          description: The location.
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
    delete:
      operationId: deleteLocation
      summary: Delete a location that nothing references
      x-permission: location.write
      responses:
        '204': { description: The location is deleted. }
  /locations/{id}/archive:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: archiveLocation
      summary: Hide an empty location from lists and pickers
      x-permission: location.write
      responses:
        '200':
          description: The location.
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
  /locations/{id}/restore:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: restoreLocation
      summary: Restore an archived location
      x-permission: location.write
      responses:
        '200':
          description: The location.
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
  /stock-lots:
    get:
      operationId: listStockLots
      summary: List stock by item name, oldest lot first
      x-permission: stock.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
        - { name: location_id, in: query, schema: { type: string, format: uuid } }
        - { name: lot, in: query, schema: { type: string, maxLength: 200 } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/StockLotStatus' } }
      responses:
        '200':
          description: A page of stock rows.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockLotPage' } } }
  /stock-moves:
    get:
      operationId: listStockMoves
      summary: List stock moves, last recorded first
      x-permission: stock.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
        - { name: location_id, in: query, schema: { type: string, format: uuid } }
        - { name: ref_id, in: query, schema: { type: string, format: uuid } }
        - { name: lot, in: query, schema: { type: string, maxLength: 200 } }
        - { name: reason, in: query, schema: { $ref: '#/components/schemas/StockMoveReason' } }
      responses:
        '200':
          description: A page of moves.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMovePage' } } }
  /stock-moves/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getStockMove
      summary: Read a stock move
      x-permission: stock.read
      responses:
        '200':
          description: The move.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMove' } } }
  /stock-transfers:
    post:
      operationId: createStockTransfer
      summary: Move stock between two locations
      x-permission: stock.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StockTransferInput' } } }
      responses:
        '201':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockTransfer' } } }
  /stock-transfers/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getStockTransfer
      summary: Read a transfer
      x-permission: stock.read
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockTransfer' } } }
  /stock-transfers/{id}/reverse:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reverseStockTransfer
      summary: Reverse a transfer
      x-permission: stock.reverse
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/components/schemas/StockReversalInput' } } }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockTransfer' } } }
  /stock-counts:
    get:
      operationId: listStockCounts
      summary: List counts, last recorded first
      x-permission: stock.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: location_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockCountPage' } } }
    post:
      operationId: createStockCount
      summary: Post counted quantities of one location
      x-permission: stock.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StockCountInput' } } }
      responses:
        '201':
          description: The count.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockCount' } } }
  /stock-counts/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getStockCount
      summary: Read a count
      x-permission: stock.read
      responses:
        '200':
          description: The count.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockCount' } } }
  /stock-counts/{id}/reverse:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reverseStockCount
      summary: Reverse a count
      x-permission: stock.reverse
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/components/schemas/ReversalInput' } } }
      responses:
        '200':
          description: The count.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockCount' } } }
components:
  schemas:
    LocationStatusFilter: { description: The default is active., type: string, enum: [active, archived] }
    LocationAction: { type: string, enum: [edit, archive, restore, delete, count, transfer] }
    StockLotStatus: { type: string, enum: [available, quarantine, reserved] }
    StockMoveReason: { type: string, enum: [receipt, issue, output, dispatch, transfer, count, scrap, return] }
    StockPostingAction: { type: string, enum: [reverse] }
    LocationInput:
      type: object
      additionalProperties: false
      required: [site_id, code]
      properties:
        site_id: { type: string, format: uuid }
        code: { $ref: './common.yaml#/components/schemas/Name' }
        barcode: { $ref: './common.yaml#/components/schemas/ShortText' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Location:
      type: object
      required:
        [id, site_id, site_name, code, is_default, archived, version, item_count, lot_count, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        site_name: { type: string }
        code: { type: string }
        barcode: { type: string }
        is_default: { type: boolean }
        archived: { type: boolean }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        item_count: { type: integer, format: int32 }
        lot_count: { type: integer, format: int32 }
        last_counted_at: { type: string, format: date-time }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/LocationAction' } }
    LocationPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Location' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    StockLot:
      description: The quantity of one lot at one location in one status. Reservations are shown on the oldest usable lots.
      type: object
      required:
        [id, item_id, sku, item_name, unit, has_integer_qty, site_id, site_name, location_id, location_code, lot, qty,
         status, received_at]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        site_id: { type: string, format: uuid }
        site_name: { type: string }
        location_id: { type: string, format: uuid }
        location_code: { type: string }
        lot: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        status: { $ref: '#/components/schemas/StockLotStatus' }
        received_at: { type: string, format: date-time }
    StockLotPage:
      type: object
      required: [data, next_cursor]
      properties:
        summary: { $ref: '#/components/schemas/StockSummary' }
        data: { type: array, items: { $ref: '#/components/schemas/StockLot' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    StockSummary:
      description: All stock of the requested sites. Only on the first page, and without item_id and location_id.
      type: object
      required: [item_count, reserved_item_count, quarantine_item_count]
      properties:
        item_count: { type: integer, format: int32 }
        reserved_item_count: { type: integer, format: int32 }
        quarantine_item_count: { type: integer, format: int32 }
        value: { $ref: './common.yaml#/components/schemas/Cost' }
    StockMove:
      description: A reversal has reversed_move_id, and keeps the reason and reference of that move.
      type: object
      required:
        [id, item_id, sku, item_name, unit, lot, qty, reason, ref_type, ref_id, ref_label, is_reversed, at,
         recorded_at]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        from_location: { type: string, format: uuid }
        from_location_code: { type: string }
        from_site_id: { type: string, format: uuid }
        from_site_name: { type: string }
        to_location: { type: string, format: uuid }
        to_location_code: { type: string }
        to_site_id: { type: string, format: uuid }
        to_site_name: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        value: { $ref: './common.yaml#/components/schemas/Cost' }
        valuation_variance: { $ref: './common.yaml#/components/schemas/Cost' }
        reason: { $ref: '#/components/schemas/StockMoveReason' }
        ref_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        ref_id: { type: string, format: uuid }
        ref_label: { type: string }
        reversed_move_id: { type: string, format: uuid }
        is_reversed: { type: boolean }
        at: { type: string, format: date-time }
        recorded_at: { type: string, format: date-time }
        user_id: { type: string, format: uuid }
        user_name: { type: string }
    StockMovePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/StockMove' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    StockTransferInput:
      type: object
      additionalProperties: false
      required: [item_id, from_location_id, to_location_id, qty]
      properties:
        item_id: { type: string, format: uuid }
        from_location_id: { type: string, format: uuid }
        to_location_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        lot: { $ref: './common.yaml#/components/schemas/ShortText' }
        quarantine_first: { description: Whether quarantined stock moves before usable stock., type: boolean }
        occurred_at: { description: When the work happened. The default is now., type: string, format: date-time }
    StockTransfer:
      type: object
      required:
        [id, item_id, sku, item_name, unit, site_id, site_name, from_location_id, from_location_code, to_site_id,
         to_site_name, to_location_id, to_location_code, qty, lots, at, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        site_id: { type: string, format: uuid }
        site_name: { type: string }
        from_location_id: { type: string, format: uuid }
        from_location_code: { type: string }
        to_site_id: { type: string, format: uuid }
        to_site_name: { type: string }
        to_location_id: { type: string, format: uuid }
        to_location_code: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        lots: { type: array, items: { $ref: '#/components/schemas/StockTransferLot' } }
        at: { type: string, format: date-time }
        user_name: { type: string }
        reversed_at: { type: string, format: date-time }
        reversal_reason: { type: string }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/StockPostingAction' } }
    StockTransferLot:
      type: object
      required: [lot, qty]
      properties:
        lot: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    StockCountInput:
      type: object
      additionalProperties: false
      required: [location_id, lines]
      properties:
        location_id: { type: string, format: uuid }
        occurred_at: { description: When the work happened. The default is now., type: string, format: date-time }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/StockCountLineInput' } }
    StockCountLineInput:
      description: A blank lot is the lot OPENING.
      type: object
      additionalProperties: false
      required: [item_id, counted_qty]
      properties:
        item_id: { type: string, format: uuid }
        lot: { $ref: './common.yaml#/components/schemas/ShortText' }
        counted_qty: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
    StockCount:
      type: object
      required: [id, site_id, location_id, location_code, lines, at, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        location_code: { type: string }
        lines: { type: array, items: { $ref: '#/components/schemas/StockCountLine' } }
        at: { type: string, format: date-time }
        user_name: { type: string }
        reversed_at: { type: string, format: date-time }
        reversal_reason: { type: string }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/StockPostingAction' } }
    StockCountLine:
      type: object
      required: [id, item_id, sku, item_name, unit, lot, book_qty, counted_qty, variance_qty]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        book_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        counted_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        variance_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    StockCountSummary:
      type: object
      required: [id, site_id, location_id, location_code, line_count, variance_line_count, at]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        location_code: { type: string }
        line_count: { type: integer, format: int32 }
        variance_line_count: { type: integer, format: int32 }
        at: { type: string, format: date-time }
        user_name: { type: string }
        reversed_at: { type: string, format: date-time }
    StockCountPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/StockCountSummary' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
