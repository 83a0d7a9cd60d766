openapi: 3.0.3
info: { title: reporting, version: '' }
paths:
  /dashboard:
    get:
      operationId: getDashboard
      summary: Read the figures of Home that the caller's role may see
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: The dashboard.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
  /work-counts:
    get:
      operationId: getWorkCounts
      summary: Count the work waiting in each area that the caller's role may see
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkCounts' } } }
  /reports/{name}:
    get:
      operationId: getReport
      summary: Compute a report, or export it as CSV
      description: stock-value and margins also need cost.read.
      x-permission: report.read
      parameters:
        - { name: name, in: path, required: true, schema: { $ref: '#/components/schemas/ReportName' } }
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - name: from
          in: query
          description: The first day. The default gives 12 calendar months, and for stock-value a comparison with 30 days before.
          schema: { $ref: './common.yaml#/components/schemas/Date' }
        - { name: to, in: query, description: The last day. The default is today., schema: { $ref: './common.yaml#/components/schemas/Date' } }
        - { name: group_by, in: query, schema: { $ref: '#/components/schemas/ReportGrouping' } }
        - { name: format, in: query, schema: { type: string, enum: [json, csv] } }
      responses:
        '200':
          description: The report with a page of its rows, or all rows as CSV.
          content:
            application/json: { schema: { $ref: '#/components/schemas/Report' } }
            text/csv: { schema: { type: string, format: binary } }
  /search-results:
    get:
      operationId: listSearchResults
      summary: Search items, partners, orders, invoices, lots and assets
      x-permission: authenticated
      parameters:
        - { name: q, in: query, required: true, schema: { $ref: './common.yaml#/components/schemas/Name' } }
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: At most 10 matches of each kind, exact ones first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchResultPage' } } }
components:
  schemas:
    Dashboard:
      description: A figure is absent if the caller may not read the list behind it.
      type: object
      required: [attention, attention_count]
      properties:
        open_orders_value: { $ref: './common.yaml#/components/schemas/Decimal' }
        open_order_count: { type: integer }
        late_work_order_count: { type: integer }
        below_reorder_point_count: { type: integer }
        open_non_conformance_count: { type: integer }
        overdue_maintenance_count: { type: integer }
        output:
          description: The good output of the last 30 days, oldest first.
          type: array
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/DailyOutput' }
        attention: { description: The most urgent entries of each kind., type: array, items: { $ref: '#/components/schemas/AttentionEntry' } }
        attention_count: { type: integer }
        setup: { $ref: '#/components/schemas/SetupProgress' }
    DailyOutput:
      type: object
      required: [date, qty]
      properties:
        date: { $ref: './common.yaml#/components/schemas/Date' }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    AttentionKind:
      type: string
      enum: [late_work_order, late_sales_order, material_shortage, low_stock, late_purchase_order, non_conformance, overdue_maintenance]
    AttentionEntry:
      type: object
      required: [kind, record_type, record_id, title, reference, day_count, qty, limit_qty]
      properties:
        kind: { $ref: '#/components/schemas/AttentionKind' }
        record_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        record_id: { type: string, format: uuid }
        title: { type: string }
        reference: { type: string }
        day_count: { description: 'Days late, or days open for a non-conformance.', type: integer, format: int32 }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        limit_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    SetupProgress:
      description: Present for callers with settings.manage.
      type: object
      required: [has_item, has_partner, has_bom, has_stock, has_colleague]
      properties:
        has_item: { type: boolean }
        has_partner: { type: boolean }
        has_bom: { type: boolean }
        has_stock: { type: boolean }
        has_colleague: { type: boolean }
    WorkCounts:
      description: A count is absent if the caller may not read the list behind it.
      type: object
      properties:
        open_quotes: { type: integer }
        open_sales_orders: { type: integer }
        customers: { type: integer }
        open_suggestions: { type: integer }
        overloaded_days: { type: integer }
        released_boms: { type: integer }
        open_purchase_orders: { type: integer }
        suppliers: { type: integer }
        late_work_orders: { type: integer }
        running_operations: { type: integer }
        overdue_maintenance_jobs: { type: integer }
        low_stock_items: { type: integer }
        due_receipts: { type: integer }
        ready_sales_orders: { type: integer }
        pending_inspections: { type: integer }
        open_non_conformances: { type: integer }
        overdue_invoices: { type: integer }
    ReportName: { type: string, enum: [sales-by-month, on-time-delivery, scrap, stock-value, supplier-on-time, margins] }
    ReportGrouping:
      description: 'scrap takes reason (the default), item or work_centre; margins takes customer (the default) or item.'
      type: string
      enum: [reason, item, work_centre, customer]
    ReportFigure:
      description: |
        | Report | amount | base | value |
        | --- | --- | --- | --- |
        | sales-by-month | invoiced net less credit notes | 0 | amount |
        | on-time-delivery, supplier-on-time | lines on time | lines due | amount ÷ base, in percent |
        | scrap | scrap | final good + scrap | amount ÷ base, in percent |
        | stock-value | value | quantity | amount |
        | margins | margin | invoiced net | amount |
      type: object
      required: [amount, base]
      properties:
        amount: { $ref: './common.yaml#/components/schemas/Decimal' }
        base: { $ref: './common.yaml#/components/schemas/Decimal' }
        value: { $ref: './common.yaml#/components/schemas/Decimal' }
    ReportPoint:
      type: object
      required: [key, figure]
      properties:
        key: { description: 'The first day of a month, or an item type for stock-value.', type: string }
        figure: { $ref: '#/components/schemas/ReportFigure' }
    ReportRow:
      type: object
      required: [key, label, reference, figure]
      properties:
        key: { type: string }
        label: { description: Empty for scrap without a reason or a work centre., type: string }
        reference: { type: string }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        record_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        record_id: { type: string, format: uuid }
        figure: { $ref: '#/components/schemas/ReportFigure' }
    Report:
      type: object
      required: [name, unit, from, to, total, previous_total, points, row_count, data, next_cursor]
      properties:
        name: { $ref: '#/components/schemas/ReportName' }
        unit: { type: string, enum: [money, percent] }
        from: { $ref: './common.yaml#/components/schemas/Date' }
        to: { $ref: './common.yaml#/components/schemas/Date' }
        total: { $ref: '#/components/schemas/ReportFigure' }
        previous_total: { $ref: '#/components/schemas/ReportFigure' }
        work_in_progress_value: { $ref: './common.yaml#/components/schemas/Cost' }
        points: { type: array, items: { $ref: '#/components/schemas/ReportPoint' } }
        row_count: { type: integer }
        data: { type: array, items: { $ref: '#/components/schemas/ReportRow' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    SearchResult:
      type: object
      required: [record_type, record_id, title, reference]
      properties:
        record_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        record_id: { type: string, format: uuid }
        title: { type: string }
        reference: { type: string }
        lot: { description: Present for a lot. The record is then its item., type: string }
    SearchResultPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/SearchResult' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
