openapi: 3.0.3
info: { title: planning, version: '' }
paths:
  /mrp-runs:
    get:
      operationId: listMrpRuns
      summary: List MRP runs, newest first
      x-permission: mrp.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: A page of runs. Each site keeps its last 10.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpRunPage' } } }
    post:
      operationId: createMrpRun
      summary: Run MRP for one site
      x-permission: mrp.write
      x-idempotency: handler
      parameters:
        - { name: Idempotency-Key, in: header, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MrpRunInput' } } }
      responses:
        '201':
          description: The finished run, which supersedes the open suggestions of the site.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpRun' } } }
  /mrp-runs/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getMrpRun
      summary: Read an MRP run
      x-permission: mrp.read
      responses:
        '200':
          description: The run.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpRun' } } }
  /mrp-runs/{id}/accept:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: acceptMrpRun
      summary: Accept every open suggestion of a run in one transaction
      x-permission: mrp.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MrpRunAcceptanceInput' } } }
      responses:
        '200':
          description: The orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpAcceptance' } } }
  /mrp-runs/{id}/expedite-notices:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: listExpediteNotices
      summary: List the open orders that arrive after the demand that they cover
      x-permission: mrp.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notices. limit counts items, and an item can have several notices.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpediteNoticePage' } } }
  /mrp-suggestions:
    get:
      operationId: listMrpSuggestions
      summary: List suggestions, with buys first and grouped by supplier
      x-permission: mrp.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: run_id, in: query, description: The default is the current run of each site., schema: { type: string, format: uuid } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MrpSuggestionState' } }
        - { name: action, in: query, schema: { $ref: '#/components/schemas/MrpSuggestionAction' } }
        - { name: is_overdue, in: query, description: Whether need_by lies before the date of the run., schema: { type: boolean } }
      responses:
        '200':
          description: A page of suggestions.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpSuggestionPage' } } }
  /mrp-suggestions/accept:
    post:
      operationId: acceptMrpSuggestions
      summary: Turn suggestions into draft purchase orders and planned work orders, in one transaction
      description: A buy without a supplier gets 409 supplier_required, and a superseded suggestion 409 run_superseded.
      x-permission: mrp.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MrpAcceptanceInput' } } }
      responses:
        '200':
          description: The orders, including those of suggestions that were accepted before.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpAcceptance' } } }
  /mrp-suggestions/dismiss:
    post:
      operationId: dismissMrpSuggestions
      summary: Dismiss suggestions
      x-permission: mrp.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MrpDismissalInput' } } }
      responses:
        '200':
          description: The suggestions are dismissed.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpDismissal' } } }
  /mrp-suggestions/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getMrpSuggestion
      summary: Read a suggestion with its demand, supply and projected stock
      x-permission: mrp.read
      responses:
        '200':
          description: The explained suggestion.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpExplanation' } } }
    put:
      operationId: updateMrpSuggestion
      summary: Change the quantity and supplier of an open suggestion
      x-permission: mrp.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MrpSuggestionInput' } } }
      responses:
        '200':
          description: The explained suggestion.
          content: { application/json: { schema: { $ref: '#/components/schemas/MrpExplanation' } } }
  /sales-orders/{id}/work-orders:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: createShortageWorkOrders
      summary: Create a linked work order for each line that stock and open orders do not cover
      x-permission: [so.write, wo.write]
      responses:
        '200':
          description: The new work orders. A repeat creates none.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShortageWorkOrders' } } }
  /delivery-estimates:
    post:
      operationId: estimateDelivery
      summary: Compute the earliest delivery date of order lines
      x-permission: [quote.read, so.read]
      x-idempotency: handler
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeliveryEstimateInput' } } }
      responses:
        '200':
          description: The estimate. Nothing is stored.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeliveryEstimate' } } }
  /schedule:
    get:
      operationId: getSchedule
      summary: Read the load of each work centre and day
      x-permission: wo.read
      parameters:
        - { name: site_id, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: from, in: query, description: The default is today., schema: { $ref: './common.yaml#/components/schemas/Date' } }
        - { name: day_count, in: query, schema: { type: integer, minimum: 1, maximum: 31, default: 7 } }
      responses:
        '200':
          description: The schedule.
          content: { application/json: { schema: { $ref: '#/components/schemas/Schedule' } } }
  /schedule/reorder:
    post:
      operationId: reorderSchedule
      summary: Set the order of the operations of one work centre and day
      x-permission: wo.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleOrderInput' } } }
      responses:
        '204': { description: The order is stored. }
  /schedule/move:
    post:
      operationId: moveScheduledOrder
      summary: Change the start date of a work order and put all of its minutes on that day
      x-permission: wo.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleMoveInput' } } }
      responses:
        '204': { description: The work order is moved. }
  /schedule/levelling:
    get:
      operationId: previewLevelling
      summary: Compute a finite-capacity plan without applying it
      x-permission: wo.read
      parameters:
        - { name: site_id, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/LevellingPlan' } } }
    post:
      operationId: applyLevelling
      summary: Apply the previewed plan
      description: If the plan no longer has the given fingerprint, the response is 409 schedule_changed.
      x-permission: wo.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LevellingInput' } } }
      responses:
        '200':
          description: The applied plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/LevellingPlan' } } }
  /sites/{id}/calendar:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getSiteCalendar
      summary: Read the working days and holidays of a site
      x-permission: wo.read
      responses:
        '200':
          description: The calendar.
          content: { application/json: { schema: { $ref: '#/components/schemas/SiteCalendar' } } }
    put:
      operationId: updateSiteCalendar
      summary: Replace the working days and holidays of a site
      x-permission: wo.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteCalendarInput' } } }
      responses:
        '200':
          description: The calendar.
          content: { application/json: { schema: { $ref: '#/components/schemas/SiteCalendar' } } }
components:
  schemas:
    MrpSuggestionAction: { type: string, enum: [buy, make] }
    MrpSuggestionState: { type: string, enum: [open, accepted, dismissed, superseded] }
    MrpSuggestionCommand: { type: string, enum: [accept, dismiss, edit] }
    MrpSourceType: { type: string, enum: [sales_order, purchase_order, work_order, suggestion, inspection] }
    DeliveryConstraintType: { type: string, enum: [stock, open_order, lead_time, work_centre] }
    MrpRunInput:
      type: object
      additionalProperties: false
      required: [site_id, horizon_days]
      properties:
        site_id: { type: string, format: uuid }
        horizon_days: { $ref: './common.yaml#/components/schemas/Days' }
    MrpRun:
      type: object
      required:
        [id, site_id, horizon_days, run_date, created_at, is_current, suggestion_count, open_buy_count, open_make_count,
         open_overdue_count, missing_supplier_count, beyond_horizon_line_count,
         expedite_item_count, draft_bom_items]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        horizon_days: { type: integer, format: int32 }
        run_date: { $ref: './common.yaml#/components/schemas/Date' }
        created_at: { type: string, format: date-time }
        is_current: { type: boolean }
        suggestion_count: { type: integer }
        open_buy_count: { type: integer }
        open_make_count: { type: integer }
        open_overdue_count: { type: integer }
        open_buy_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        missing_supplier_count: { description: Open buys without a supplier., type: integer }
        beyond_horizon_line_count: { description: Order lines promised after the horizon., type: integer }
        expedite_item_count: { description: Items with an expedite notice., type: integer }
        draft_bom_items: { description: Items that have only a draft BOM. At most 50., type: array, items: { $ref: './common.yaml#/components/schemas/RecordLink' } }
    MrpRunPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/MrpRun' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    MrpSuggestion:
      description: net_qty = gross_qty − stock_qty − supply_qty + safety_stock. suggested_qty is qty before any edit.
      type: object
      required:
        [id, run_id, site_id, item_id, sku, item_name, unit, has_integer_qty, action, state, qty, suggested_qty,
         gross_qty, stock_qty, supply_qty, safety_stock, net_qty, min_order_qty, order_multiple, demand_date, need_by,
         lead_time_days, overdue_days, version, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        run_id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        action: { $ref: '#/components/schemas/MrpSuggestionAction' }
        state: { $ref: '#/components/schemas/MrpSuggestionState' }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        suggested_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        gross_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        stock_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        supply_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        safety_stock: { $ref: './common.yaml#/components/schemas/Decimal' }
        net_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        min_order_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        order_multiple: { $ref: './common.yaml#/components/schemas/Decimal' }
        demand_date: { $ref: './common.yaml#/components/schemas/Date' }
        need_by: { $ref: './common.yaml#/components/schemas/Date' }
        lead_time_days: { type: integer }
        overdue_days: { description: Days from need_by to today. 0 if need_by has not passed., type: integer }
        supplier_id: { type: string, format: uuid }
        supplier_name: { type: string }
        unit_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        total_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        order: { $ref: './common.yaml#/components/schemas/RecordLink' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/MrpSuggestionCommand' } }
    MrpSuggestionPage:
      description: The first page has run if the filters select one run.
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/MrpSuggestion' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        run: { $ref: '#/components/schemas/MrpRun' }
    MrpSuggestionInput:
      type: object
      additionalProperties: false
      required: [qty]
      properties:
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        supplier_id: { type: string, format: uuid }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    MrpAcceptanceInput:
      type: object
      additionalProperties: false
      required: [ids]
      properties:
        ids: { type: array, minItems: 1, maxItems: 20000, items: { type: string, format: uuid } }
        supplier_id: { description: The supplier of buys that have none., type: string, format: uuid }
    MrpRunAcceptanceInput:
      type: object
      additionalProperties: false
      properties:
        action: { $ref: '#/components/schemas/MrpSuggestionAction' }
        supplier_id: { description: The supplier of buys that have none., type: string, format: uuid }
    MrpAcceptance:
      type: object
      required: [accepted_count, purchase_orders, work_orders]
      properties:
        accepted_count: { description: Suggestions that this request accepted., type: integer }
        purchase_orders: { type: array, items: { $ref: './common.yaml#/components/schemas/RecordLink' } }
        work_orders: { type: array, items: { $ref: './common.yaml#/components/schemas/RecordLink' } }
    MrpDismissalInput:
      type: object
      additionalProperties: false
      required: [ids]
      properties:
        ids: { type: array, minItems: 1, maxItems: 20000, items: { type: string, format: uuid } }
    MrpDismissal:
      type: object
      required: [dismissed_count]
      properties:
        dismissed_count: { type: integer }
    MrpSource:
      description: One demand for an item, or one supply of it.
      type: object
      required: [type, label, description, date, qty]
      properties:
        type: { $ref: '#/components/schemas/MrpSourceType' }
        id: { description: The order or the parent suggestion., type: string, format: uuid }
        label: { description: The order number or the SKU of the parent., type: string }
        description: { description: The name of the partner or the item., type: string }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    MrpCustomerOrder:
      description: A sales order that demand leads to. path is empty if it orders the item itself.
      type: object
      required: [id, number, customer_name, promised_date, path]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        customer_name: { type: string }
        promised_date: { $ref: './common.yaml#/components/schemas/Date' }
        path: { description: Item names from the direct parent up to the ordered item., type: array, items: { type: string } }
    ProjectedStock:
      description: The stock at the end of a day.
      type: object
      required: [date, qty, qty_if_accepted]
      properties:
        date: { $ref: './common.yaml#/components/schemas/Date' }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        qty_if_accepted: { $ref: './common.yaml#/components/schemas/Decimal' }
    MrpExplanation:
      type: object
      required: [suggestion, demands, supplies, projection, customer_orders]
      properties:
        suggestion: { $ref: '#/components/schemas/MrpSuggestion' }
        demands: { type: array, items: { $ref: '#/components/schemas/MrpSource' } }
        supplies: { type: array, items: { $ref: '#/components/schemas/MrpSource' } }
        projection: { type: array, items: { $ref: '#/components/schemas/ProjectedStock' } }
        customer_orders: { type: array, items: { $ref: '#/components/schemas/MrpCustomerOrder' } }
    ExpediteNotice:
      type: object
      required: [item_id, sku, item_name, unit, supply, late_qty, need_date, customer_orders]
      properties:
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        supply: { $ref: '#/components/schemas/MrpSource' }
        late_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        need_date: { $ref: './common.yaml#/components/schemas/Date' }
        customer_orders: { type: array, items: { $ref: '#/components/schemas/MrpCustomerOrder' } }
    ExpediteNoticePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/ExpediteNotice' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    ShortageWorkOrders:
      type: object
      required: [work_orders, items_without_bom]
      properties:
        work_orders: { type: array, items: { $ref: './common.yaml#/components/schemas/RecordLink' } }
        items_without_bom: { description: Short items that have to be bought., type: array, items: { $ref: './common.yaml#/components/schemas/RecordLink' } }
    DeliveryEstimateLineInput:
      type: object
      additionalProperties: false
      required: [item_id, qty]
      properties:
        item_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
    DeliveryEstimateInput:
      type: object
      additionalProperties: false
      required: [site_id, lines]
      properties:
        site_id: { type: string, format: uuid }
        sales_order_id: { description: The order that the lines belong to. It does not compete with itself., type: string, format: uuid }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/DeliveryEstimateLineInput' } }
    DeliveryEstimate:
      description: The date and what limits it. date is absent if a work centre has no capacity for the work.
      type: object
      required: [constraint]
      properties:
        date: { $ref: './common.yaml#/components/schemas/Date' }
        constraint: { $ref: '#/components/schemas/DeliveryConstraintType' }
        item_id: { type: string, format: uuid }
        item_name: { type: string }
        work_centre_id: { type: string, format: uuid }
        work_centre_name: { type: string }
    ScheduleEntry:
      description: minutes is the part of the total_minutes of an operation that falls on one day.
      type: object
      required:
        [operation_id, wo_id, number, item_name, seq, operation_name, remaining_qty, minutes_per_unit, minutes,
         total_minutes, start_date, due_date, is_late]
      properties:
        operation_id: { type: string, format: uuid }
        wo_id: { type: string, format: uuid }
        number: { type: string }
        item_name: { type: string }
        seq: { type: integer, format: int32 }
        operation_name: { type: string }
        remaining_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        minutes_per_unit: { $ref: './common.yaml#/components/schemas/Decimal' }
        minutes: { $ref: './common.yaml#/components/schemas/Decimal' }
        total_minutes: { $ref: './common.yaml#/components/schemas/Decimal' }
        start_date: { $ref: './common.yaml#/components/schemas/Date' }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        is_late: { description: Whether the order ends after its due date., type: boolean }
    ScheduleLoad:
      description: One work centre on one day. capacity_min is net of downtime, and 0 on a day off.
      type: object
      required: [work_centre_id, work_centre_name, capacity_min, downtime_min, load_min, is_overloaded, entries]
      properties:
        work_centre_id: { type: string, format: uuid }
        work_centre_name: { type: string }
        capacity_min: { type: integer }
        downtime_min: { type: integer }
        load_min: { $ref: './common.yaml#/components/schemas/Decimal' }
        is_overloaded: { type: boolean }
        entries: { type: array, items: { $ref: '#/components/schemas/ScheduleEntry' } }
    ScheduleDay:
      type: object
      required: [date, is_working_day, loads]
      properties:
        date: { $ref: './common.yaml#/components/schemas/Date' }
        is_working_day: { type: boolean }
        holiday_name: { type: string }
        loads: { type: array, items: { $ref: '#/components/schemas/ScheduleLoad' } }
    Schedule:
      type: object
      required: [today, days, backlog_order_count, can_edit]
      properties:
        today: { $ref: './common.yaml#/components/schemas/Date' }
        days: { type: array, items: { $ref: '#/components/schemas/ScheduleDay' } }
        backlog_order_count: { description: Orders with unfinished work on days before today., type: integer }
        first_backlog_date: { $ref: './common.yaml#/components/schemas/Date' }
        can_edit: { type: boolean }
    ScheduleOrderInput:
      type: object
      additionalProperties: false
      required: [site_id, work_centre_id, date, operation_ids]
      properties:
        site_id: { type: string, format: uuid }
        work_centre_id: { type: string, format: uuid }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        operation_ids: { type: array, minItems: 1, maxItems: 5000, uniqueItems: true, items: { type: string, format: uuid } }
    ScheduleMoveInput:
      type: object
      additionalProperties: false
      required: [wo_id, start_date]
      properties:
        wo_id: { type: string, format: uuid }
        start_date: { $ref: './common.yaml#/components/schemas/Date' }
    LevellingInput:
      type: object
      additionalProperties: false
      required: [site_id]
      properties:
        site_id: { type: string, format: uuid }
        fingerprint: { $ref: './common.yaml#/components/schemas/ShortText' }
    LevelledOrder:
      type: object
      required:
        [wo_id, number, item_name, due_date, previous_start_date, start_date, end_date, late_days, is_moved]
      properties:
        wo_id: { type: string, format: uuid }
        number: { type: string }
        item_name: { type: string }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        previous_start_date: { $ref: './common.yaml#/components/schemas/Date' }
        start_date: { $ref: './common.yaml#/components/schemas/Date' }
        end_date: { $ref: './common.yaml#/components/schemas/Date' }
        late_days: { type: integer }
        is_moved: { type: boolean }
        blocking_work_centre_name: { description: The work centre that has no capacity for the order. The order stays as it is., type: string }
    LevellingPlan:
      type: object
      required: [fingerprint, order_count, moved_count, late_count, blocked_count, overload_count, orders]
      properties:
        fingerprint: { type: string }
        order_count: { type: integer }
        moved_count: { type: integer }
        late_count: { type: integer }
        blocked_count: { type: integer }
        overload_count: { description: Overloaded work centre days before levelling., type: integer }
        end_date: { $ref: './common.yaml#/components/schemas/Date' }
        orders: { description: The orders that move or end late or are blocked., type: array, items: { $ref: '#/components/schemas/LevelledOrder' } }
    Holiday:
      type: object
      additionalProperties: false
      required: [date, name]
      properties:
        date: { $ref: './common.yaml#/components/schemas/Date' }
        name: { $ref: './common.yaml#/components/schemas/Name' }
    Weekday: { type: integer, format: int32, minimum: 0, maximum: 6 }
    SiteCalendarInput:
      type: object
      additionalProperties: false
      required: [working_weekdays, holidays]
      properties:
        working_weekdays: { description: 0 is Sunday., type: array, minItems: 1, maxItems: 7, uniqueItems: true, items: { $ref: '#/components/schemas/Weekday' } }
        holidays: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Holiday' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    SiteCalendar:
      type: object
      required: [working_weekdays, holidays, version]
      properties:
        working_weekdays: { description: 0 is Sunday., type: array, items: { $ref: '#/components/schemas/Weekday' } }
        holidays: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
