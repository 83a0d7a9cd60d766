openapi: 3.0.3
info: { title: catalog, version: '' }
paths:
  /items:
    get:
      operationId: listItems
      summary: List items by name, with their stock
      x-permission: item.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ItemStatusFilter' } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/ItemType' } }
        - { name: has_bom, in: query, description: Whether the item has a released BOM., schema: { type: boolean } }
      responses:
        '200':
          description: A page of items.
          content: { application/json: { schema: { $ref: '#/components/schemas/ItemPage' } } }
    post:
      operationId: createItem
      summary: Create an item
      x-permission: item.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemInput' } } }
      responses:
        '201':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
  /items/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getItem
      summary: Read an item
      x-permission: item.read
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
    put:
      operationId: updateItem
      summary: Replace an item
      x-permission: item.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemInput' } } }
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
    delete:
      operationId: deleteItem
      summary: Delete an item that nothing references
      x-permission: item.write
      responses:
        '204': { description: The item is deleted. }
  /items/{id}/supply:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getItemSupply
      summary: Read what is on order or suggested for an item
      x-permission: item.read
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: The supply.
          content: { application/json: { schema: { $ref: '#/components/schemas/ItemSupply' } } }
  /items/{id}/archive:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: archiveItem
      summary: Hide an item from lists and pickers
      x-permission: item.write
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
  /items/{id}/restore:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: restoreItem
      summary: Restore an archived item
      x-permission: item.write
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
components:
  schemas:
    ItemType: { type: string, enum: [raw, part, finished, service] }
    ItemStatusFilter: { description: The default is active., type: string, enum: [active, below_reorder_point, archived] }
    ItemAction: { type: string, enum: [edit, archive, restore, delete, count, transfer] }
    ItemInput:
      type: object
      additionalProperties: false
      required: [sku, name, type, unit]
      properties:
        sku: { $ref: './common.yaml#/components/schemas/Name' }
        name: { $ref: './common.yaml#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/ItemType' }
        unit: { $ref: './common.yaml#/components/schemas/Name' }
        has_integer_qty:
          description: 'The default is true for the units ea, each, pc, pcs, piece and set.'
          type: boolean
        reorder_point: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        safety_stock: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        lead_time_days: { $ref: './common.yaml#/components/schemas/Days' }
        barcode: { $ref: './common.yaml#/components/schemas/ShortText' }
        cost: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        price: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        supplier_id: { type: string, format: uuid }
        min_order_qty: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        order_multiple: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Item:
      description: Quantities are those of the requested site, or of all of the caller's sites.
      type: object
      required:
        [id, sku, name, type, unit, has_integer_qty, reorder_point, safety_stock, lead_time_days, price, min_order_qty,
         order_multiple, archived, version, on_hand_qty, reserved_qty, quarantine_qty, available_qty,
         is_below_reorder_point, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        sku: { type: string }
        name: { type: string }
        type: { $ref: '#/components/schemas/ItemType' }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        reorder_point: { $ref: './common.yaml#/components/schemas/Decimal' }
        safety_stock: { $ref: './common.yaml#/components/schemas/Decimal' }
        lead_time_days: { type: integer, format: int32 }
        barcode: { type: string }
        cost: { $ref: './common.yaml#/components/schemas/Cost' }
        price: { $ref: './common.yaml#/components/schemas/Decimal' }
        supplier_id: { type: string, format: uuid }
        supplier_name: { type: string }
        min_order_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        order_multiple: { $ref: './common.yaml#/components/schemas/Decimal' }
        archived: { type: boolean }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        bom_id: { description: The released BOM., type: string, format: uuid }
        on_hand_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        reserved_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        quarantine_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        available_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        is_below_reorder_point: { description: True if it holds at any one of the sites., type: boolean }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/ItemAction' } }
    ItemSupplyType: { type: string, enum: [purchase_order, work_order, buy_suggestion, make_suggestion] }
    ItemSupply:
      type: object
      required: [on_order_qty, entries]
      properties:
        on_order_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        entries:
          description: The first 20 sent purchase lines, open work orders and suggestions that the caller may read.
          type: array
          items: { $ref: '#/components/schemas/ItemSupplyEntry' }
    ItemSupplyEntry:
      type: object
      required: [type, id, label, date, qty]
      properties:
        type: { $ref: '#/components/schemas/ItemSupplyType' }
        id: { type: string, format: uuid }
        label: { description: The order's number. Empty for a suggestion., type: string }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    ItemPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Item' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
