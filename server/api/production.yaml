openapi: 3.0.3
info: { title: production, version: '' }
paths:
  /work-orders:
    get:
      operationId: listWorkOrders
      summary: List work orders with their operations and components
      description: Open orders come by due date; other lists come newest first.
      x-permission: wo.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/WorkOrderStatusFilter' } }
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
        - { name: so_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of work orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrderPage' } } }
    post:
      operationId: createWorkOrder
      summary: Plan a work order from the item's released BOM
      x-permission: wo.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrderInput' } } }
      responses:
        '201':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
  /work-orders/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getWorkOrder
      summary: Read a work order
      x-permission: wo.read
      responses:
        '200':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
    put:
      operationId: updateWorkOrder
      summary: Replace an open work order
      description: The site and item cannot change. A new qty is accepted only while the order is planned, and copies the released BOM again.
      x-permission: wo.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrderInput' } } }
      responses:
        '200':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
    delete:
      operationId: deleteWorkOrder
      summary: Delete a planned work order
      x-permission: wo.write
      responses:
        '204': { description: The work order is deleted. }
  /work-orders/{id}/release:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: releaseWorkOrder
      summary: Release a planned work order and issue its materials
      description: Without allow_shortage, a 409 insufficient_stock lists every shortage and nothing is issued.
      x-permission: wo.write
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrderReleaseInput' } } }
      responses:
        '200':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
  /work-orders/{id}/issue:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: issueWorkOrderMaterial
      summary: Issue more material
      x-permission: [wo.write, stock.write]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaterialIssueInput' } } }
      responses:
        '200':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
  /work-orders/{id}/return:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: returnWorkOrderMaterial
      summary: Return material to the lots it came from
      description: Material that booked output has consumed gets 409 over_return.
      x-permission: [wo.write, stock.write]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaterialReturnInput' } } }
      responses:
        '200':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
  /work-orders/{id}/reroute:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: rerouteWorkOrder
      summary: Move an unfinished operation to another work centre
      x-permission: wo.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RerouteInput' } } }
      responses:
        '200':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
  /work-orders/{id}/close:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: closeWorkOrder
      summary: Close a completed work order, after which no booking can be reversed
      x-permission: wo.write
      responses:
        '200':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
  /work-orders/{id}/cancel:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: cancelWorkOrder
      summary: Cancel an open work order and return its unused material
      x-permission: wo.write
      responses:
        '200':
          description: The work order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkOrder' } } }
  /work-order-operations:
    get:
      operationId: listQueuedOperations
      summary: List the unfinished operations of released work orders in schedule order
      x-permission: wo.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: work_centre_id, in: query, schema: { type: string, format: uuid } }
        - { name: mine, in: query, description: Only running and paused operations that the caller booked last., schema: { type: boolean } }
      responses:
        '200':
          description: A page of operations.
          content: { application/json: { schema: { $ref: '#/components/schemas/QueuedOperationPage' } } }
  /operation-logs:
    get:
      operationId: listOperationLogs
      summary: List bookings in the reverse order of their arrival
      x-permission: wo.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: wo_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of bookings.
          content: { application/json: { schema: { $ref: '#/components/schemas/OperationLogPage' } } }
    post:
      operationId: createOperationLog
      summary: Start, pause or complete an operation
      description: Good quantity on the last operation is posted to stock, and completing that operation completes the order.
      x-permission: wo.complete
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OperationLogInput' } } }
      responses:
        '201':
          description: The booking.
          content: { application/json: { schema: { $ref: '#/components/schemas/OperationLog' } } }
  /operation-logs/{id}/reverse:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reverseOperationLog
      summary: Reverse the quantities of a booking
      x-permission: [wo.write, stock.reverse]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/components/schemas/StockReversalInput' } } }
      responses:
        '200':
          description: The booking.
          content: { application/json: { schema: { $ref: '#/components/schemas/OperationLog' } } }
components:
  schemas:
    WorkOrderStatus: { type: string, enum: [planned, released, in_progress, paused, completed, closed, cancelled] }
    WorkOrderStatusFilter:
      description: active is open and released; finished is completed or closed. The default is every status.
      type: string
      enum: [open, late, active, finished, planned, released, in_progress, paused, completed, closed, cancelled]
    WorkOrderAction: { type: string, enum: [edit, delete, release, book, issue, return, reroute, close, cancel] }
    OperationStatus: { type: string, enum: [waiting, running, paused, done] }
    OperationEvent: { type: string, enum: [start, pause, complete] }
    OperationLogAction: { type: string, enum: [reverse] }
    WorkOrderInput:
      type: object
      additionalProperties: false
      required: [site_id, item_id, qty, start_date, due_date]
      properties:
        site_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        start_date: { $ref: './common.yaml#/components/schemas/Date' }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        so_id: { description: Links the first open line of the item on this sales order., type: string, format: uuid }
        sales_order_line_id: { description: The line that output is reserved for., type: string, format: uuid }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    WorkOrderReleaseInput:
      type: object
      additionalProperties: false
      properties:
        allow_shortage: { description: Issue what is in stock and leave the rest for later., type: boolean }
    MaterialIssueLineInput:
      description: Without a lot, the oldest usable lots are issued.
      type: object
      additionalProperties: false
      required: [item_id, qty]
      properties:
        item_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        lot: { $ref: './common.yaml#/components/schemas/ShortText' }
        location_id: { type: string, format: uuid }
    MaterialIssueInput:
      type: object
      additionalProperties: false
      required: [lines]
      properties:
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/MaterialIssueLineInput' } }
    MaterialReturnLineInput:
      type: object
      additionalProperties: false
      required: [item_id, qty]
      properties:
        item_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
    MaterialReturnInput:
      type: object
      additionalProperties: false
      required: [lines]
      properties:
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/MaterialReturnLineInput' } }
    RerouteInput:
      type: object
      additionalProperties: false
      required: [seq, work_centre_id]
      properties:
        seq: { $ref: './engineering.yaml#/components/schemas/OperationSeq' }
        work_centre_id: { type: string, format: uuid }
    OperationLogInput:
      description: Quantities are increments. Output goes to lot and location_id, by default the order's number and the site's default location.
      type: object
      additionalProperties: false
      required: [wo_id, seq, event]
      properties:
        wo_id: { type: string, format: uuid }
        seq: { $ref: './engineering.yaml#/components/schemas/OperationSeq' }
        event: { $ref: '#/components/schemas/OperationEvent' }
        good_qty: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        scrap_qty: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        scrap_reason: { $ref: './common.yaml#/components/schemas/ShortText' }
        occurred_at: { description: When the work happened. The default is now., type: string, format: date-time }
        lot: { $ref: './common.yaml#/components/schemas/ShortText' }
        location_id: { type: string, format: uuid }
        request_inspection: { description: Quarantine the output until it passes an inspection., type: boolean }
        return_unused_material: { description: Applies when the booking completes the order., type: boolean }
    WorkOrderComponent:
      description: >-
        short_qty is what is neither issued nor available. unused_qty is what no started unit needs, which cancelling
        returns. returnable_qty is what booked output has not consumed.
      type: object
      required:
        [id, item_id, sku, item_name, unit, has_integer_qty, qty_per, scrap_pct, required_qty, issued_qty,
         available_qty, short_qty, unused_qty, returnable_qty]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        qty_per: { $ref: './common.yaml#/components/schemas/Decimal' }
        scrap_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        required_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        issued_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        available_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        short_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        unused_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        returnable_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        planned_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        issued_value: { $ref: './common.yaml#/components/schemas/Cost' }
    WorkOrderOperation:
      type: object
      required: [id, seq, name, status, minutes_per_unit, planned_minutes, good_qty, scrap_qty, worked_seconds]
      properties:
        id: { type: string, format: uuid }
        seq: { type: integer, format: int32 }
        name: { description: Empty for an unnamed operation., type: string }
        work_centre_id: { type: string, format: uuid }
        work_centre_name: { type: string }
        status: { $ref: '#/components/schemas/OperationStatus' }
        minutes_per_unit: { $ref: './common.yaml#/components/schemas/Decimal' }
        planned_minutes: { $ref: './common.yaml#/components/schemas/Decimal' }
        good_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        scrap_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        worked_seconds: { description: Without the time since running_since., type: integer, format: int32 }
        running_since: { type: string, format: date-time }
        operator_id: { description: Who booked last., type: string, format: uuid }
        operator_name: { type: string }
    WorkOrder:
      description: >-
        good_qty is the last operation's, and scrap_qty is that of all operations. actual_routing_cost prices the
        measured time where there is any, while output_value always uses the routing's minutes.
      type: object
      required:
        [id, site_id, number, status, item_id, sku, item_name, unit, has_integer_qty, bom_id, bom_revision, qty,
         good_qty, scrap_qty, start_date, due_date, days_late, notes, version, operations, components, scrap_reasons,
         allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        number: { type: string }
        status: { $ref: '#/components/schemas/WorkOrderStatus' }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        bom_id: { type: string, format: uuid }
        bom_revision: { type: integer, format: int32 }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        good_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        scrap_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        start_date: { $ref: './common.yaml#/components/schemas/Date' }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        days_late: { description: 0 unless the order is open and past due_date., type: integer, format: int32 }
        so_id: { type: string, format: uuid }
        so_number: { type: string }
        sales_order_line_id: { type: string, format: uuid }
        notes: { type: string }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        released_at: { type: string, format: date-time }
        ended_at: { type: string, format: date-time }
        operations: { type: array, items: { $ref: '#/components/schemas/WorkOrderOperation' } }
        components: { type: array, items: { $ref: '#/components/schemas/WorkOrderComponent' } }
        scrap_reasons: { description: The company's list., type: array, items: { type: string } }
        planned_material_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        planned_routing_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        actual_material_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        actual_routing_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        output_value: { $ref: './common.yaml#/components/schemas/Cost' }
        wip_value: { $ref: './common.yaml#/components/schemas/Cost' }
        scrap_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/WorkOrderAction' } }
    WorkOrderListSummary:
      description: The counts of the selected sites, on the first page only.
      type: object
      required: [open_count, planned_count, active_count, late_count]
      properties:
        open_count: { type: integer, format: int32 }
        planned_count: { type: integer, format: int32 }
        active_count: { type: integer, format: int32 }
        late_count: { type: integer, format: int32 }
    WorkOrderPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/WorkOrder' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/WorkOrderListSummary' }
    QueuedOperation:
      type: object
      required: [wo_id, number, item_name, unit, qty, scheduled_date, due_date, days_late, is_ready, operation]
      properties:
        wo_id: { type: string, format: uuid }
        number: { type: string }
        item_name: { type: string }
        unit: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        scheduled_date: { $ref: './common.yaml#/components/schemas/Date' }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        days_late: { type: integer, format: int32 }
        is_ready: { description: False until the previous operation has booked good quantity., type: boolean }
        operation: { $ref: '#/components/schemas/WorkOrderOperation' }
    QueueWorkCentre:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    QueuedOperationPage:
      type: object
      required: [data, next_cursor, work_centres]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/QueuedOperation' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        work_centres:
          description: The active work centres by name, which are the choices for work_centre_id. Only site_id narrows them.
          type: array
          items: { $ref: '#/components/schemas/QueueWorkCentre' }
    OperationLog:
      type: object
      required:
        [id, wo_id, wo_number, wo_status, seq, user_id, user_name, event, good_qty, scrap_qty, scrap_reason, lot, at,
         reversal_reason, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        wo_id: { type: string, format: uuid }
        wo_number: { type: string }
        wo_status: { $ref: '#/components/schemas/WorkOrderStatus' }
        seq: { type: integer, format: int32 }
        user_id: { type: string, format: uuid }
        user_name: { type: string }
        event: { $ref: '#/components/schemas/OperationEvent' }
        good_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        scrap_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        scrap_reason: { type: string }
        lot: { description: The lot of the output. Empty without output., type: string }
        at: { type: string, format: date-time }
        reversed_at: { type: string, format: date-time }
        reversal_reason: { type: string }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/OperationLogAction' } }
    OperationLogPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/OperationLog' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
