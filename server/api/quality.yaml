openapi: 3.0.3
info: { title: quality, version: '' }
paths:
  /inspection-templates:
    get:
      operationId: listInspectionTemplates
      summary: List inspection templates by item name
      x-permission: quality.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
      responses:
        '200':
          description: A page of templates.
          content: { application/json: { schema: { $ref: '#/components/schemas/InspectionTemplatePage' } } }
  /items/{id}/inspection-template:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getInspectionTemplate
      summary: Read an item's checks; an item without a template has none
      x-permission: quality.read
      responses:
        '200':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/InspectionTemplate' } } }
    put:
      operationId: updateInspectionTemplate
      summary: Replace an item's checks; existing inspections keep theirs
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionTemplateInput' } } }
      responses:
        '200':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/InspectionTemplate' } } }
  /inspections:
    get:
      operationId: listInspections
      summary: List inspections, newest first
      x-permission: quality.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/InspectionStatusFilter' } }
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
        - { name: ref_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of inspections.
          content: { application/json: { schema: { $ref: '#/components/schemas/InspectionPage' } } }
    post:
      operationId: createInspection
      summary: Quarantine stock of a lot and start its inspection
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionInput' } } }
      responses:
        '201':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
  /inspections/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getInspection
      summary: Read an inspection
      x-permission: quality.read
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
    put:
      operationId: updateInspection
      summary: Save the readings taken so far
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionDraftInput' } } }
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
  /inspections/{id}/complete:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: completeInspection
      summary: Release the accepted stock, and open a non-conformance for the rejected stock
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionCompletionInput' } } }
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
  /inspections/{id}/cancel:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: cancelInspection
      summary: Cancel an inspection that was started by hand, and release its stock
      x-permission: quality.write
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
  /non-conformances:
    get:
      operationId: listNonConformances
      summary: List non-conformances, newest first
      x-permission: quality.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/NonConformanceStatus' } }
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
        - { name: inspection_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of non-conformances.
          content: { application/json: { schema: { $ref: '#/components/schemas/NonConformancePage' } } }
    post:
      operationId: createNonConformance
      summary: Open a non-conformance, and quarantine its stock
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NonConformanceInput' } } }
      responses:
        '201':
          description: The non-conformance.
          content: { application/json: { schema: { $ref: '#/components/schemas/NonConformance' } } }
  /non-conformances/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getNonConformance
      summary: Read a non-conformance
      x-permission: quality.read
      responses:
        '200':
          description: The non-conformance.
          content: { application/json: { schema: { $ref: '#/components/schemas/NonConformance' } } }
  /non-conformances/{id}/scrap:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: scrapNonConformance
      summary: Move the held stock out as scrap
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DispositionInput' } } }
      responses:
        '200':
          description: The non-conformance.
          content: { application/json: { schema: { $ref: '#/components/schemas/NonConformance' } } }
  /non-conformances/{id}/use-as-is:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: acceptNonConformance
      summary: Release the held stock
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DispositionInput' } } }
      responses:
        '200':
          description: The non-conformance.
          content: { application/json: { schema: { $ref: '#/components/schemas/NonConformance' } } }
  /non-conformances/{id}/rework:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reworkNonConformance
      summary: Create a rework task, whose completion requests a new inspection
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReworkInput' } } }
      responses:
        '200':
          description: The non-conformance.
          content: { application/json: { schema: { $ref: '#/components/schemas/NonConformance' } } }
  /non-conformances/{id}/complete-rework:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: completeRework
      summary: Complete the rework task and request the new inspection
      x-permission: quality.write
      responses:
        '200':
          description: The non-conformance.
          content: { application/json: { schema: { $ref: '#/components/schemas/NonConformance' } } }
  /non-conformances/{id}/separate-lot:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: separateRecalledLot
      summary: Move one lot of a recall to a new non-conformance with its own disposition
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecalledLotInput' } } }
      responses:
        '200':
          description: The new non-conformance.
          content: { application/json: { schema: { $ref: '#/components/schemas/NonConformance' } } }
  /traceable-lots:
    get:
      operationId: listTraceableLots
      summary: List the lots that each site has ever held, newest first
      x-permission: [quality.read, stock.read]
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: in_stock, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: A page of lots.
          content: { application/json: { schema: { $ref: '#/components/schemas/TraceableLotPage' } } }
  /lot-traces:
    get:
      operationId: getLotTrace
      summary: Trace a lot back to its suppliers and forward to its customers
      x-permission: [quality.read, stock.read]
      parameters:
        - { name: item_id, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: lot, in: query, required: true, schema: { $ref: './common.yaml#/components/schemas/Name' } }
      responses:
        '200':
          description: The trace.
          content: { application/json: { schema: { $ref: '#/components/schemas/LotTrace' } } }
  /lot-traces/export:
    get:
      operationId: exportLotTrace
      summary: Export a lot trace as CSV
      x-permission: [quality.read, stock.read]
      parameters:
        - { name: item_id, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: lot, in: query, required: true, schema: { $ref: './common.yaml#/components/schemas/Name' } }
      responses:
        '200':
          description: One row per step.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { text/csv: { schema: { type: string, format: binary } } }
  /recalls:
    post:
      operationId: createRecall
      summary: Quarantine a lot and every lot made from it, at all sites
      x-permission: quality.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecallInput' } } }
      responses:
        '201':
          description: The recall.
          content: { application/json: { schema: { $ref: '#/components/schemas/Recall' } } }
components:
  schemas:
    CheckKind: { type: string, enum: [measurement, pass_fail] }
    InspectionCheck:
      description: A characteristic to inspect. Limits are inclusive, and only a measurement has them.
      type: object
      additionalProperties: false
      required: [name, kind]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/CheckKind' }
        unit: { $ref: './common.yaml#/components/schemas/ShortText' }
        min: { $ref: './common.yaml#/components/schemas/SignedDecimal' }
        max: { $ref: './common.yaml#/components/schemas/SignedDecimal' }
    InspectionTemplateInput:
      type: object
      additionalProperties: false
      required: [checks, version]
      properties:
        checks: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/InspectionCheck' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    InspectionTemplate:
      type: object
      required: [item_id, sku, item_name, unit, checks, version, allowed_actions]
      properties:
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        checks: { type: array, items: { $ref: '#/components/schemas/InspectionCheck' } }
        version: { type: integer, format: int32 }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/InspectionTemplateAction' } }
    InspectionTemplateAction: { type: string, enum: [edit] }
    InspectionTemplatePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/InspectionTemplate' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    InspectionStatus: { type: string, enum: [pending, passed, failed, cancelled] }
    InspectionStatusFilter: { description: 'done is passed or failed.', type: string, enum: [pending, done, passed, failed, cancelled] }
    InspectionAction: { type: string, enum: [complete, cancel] }
    InspectionInput:
      type: object
      additionalProperties: false
      required: [site_id, item_id, lot]
      properties:
        site_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        lot: { $ref: './common.yaml#/components/schemas/Name' }
        # The default is the lot's stock at the site.
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
    InspectionResultInput:
      description: The result of the check with this name, or an added check. The limits apply only where the inspection has none.
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        unit: { $ref: './common.yaml#/components/schemas/ShortText' }
        min: { $ref: './common.yaml#/components/schemas/SignedDecimal' }
        max: { $ref: './common.yaml#/components/schemas/SignedDecimal' }
        value: { $ref: './common.yaml#/components/schemas/SignedDecimal' }
        pass: { type: boolean }
    InspectionDraftInput:
      type: object
      additionalProperties: false
      required: [results, version]
      properties:
        results: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/InspectionResultInput' } }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    InspectionCompletionInput:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/InspectionResultInput' } }
        # The default is the whole quantity if a check fails.
        rejected_qty: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
    InspectionResult:
      type: object
      required: [name, kind, is_from_template]
      properties:
        name: { type: string }
        kind: { $ref: '#/components/schemas/CheckKind' }
        is_from_template: { type: boolean }
        unit: { type: string }
        min: { $ref: './common.yaml#/components/schemas/Decimal' }
        max: { $ref: './common.yaml#/components/schemas/Decimal' }
        value: { $ref: './common.yaml#/components/schemas/Decimal' }
        # Absent until the check has a result.
        pass: { type: boolean }
    Inspection:
      type: object
      required:
        [id, site_id, item_id, sku, item_name, unit, has_integer_qty, lot, qty, ref_type, ref_id, status, results,
         photos, rejected_qty, notes, created_at, version, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        lot: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        ref_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        ref_id: { type: string, format: uuid }
        # The number of the receipt, work order or non-conformance.
        ref_label: { type: string }
        status: { $ref: '#/components/schemas/InspectionStatus' }
        results: { type: array, items: { $ref: '#/components/schemas/InspectionResult' } }
        photos: { description: The ids of the linked image documents., type: array, items: { type: string, format: uuid } }
        rejected_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        notes: { type: string }
        inspector_id: { type: string, format: uuid }
        inspector_name: { type: string }
        non_conformance: { $ref: './common.yaml#/components/schemas/RecordLink' }
        created_at: { type: string, format: date-time }
        completed_at: { type: string, format: date-time }
        version: { type: integer, format: int32 }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/InspectionAction' } }
    InspectionSummary:
      type: object
      required: [pending_count, passed_count, failed_count]
      properties:
        pending_count: { type: integer, format: int64 }
        passed_count: { type: integer, format: int64 }
        failed_count: { type: integer, format: int64 }
    InspectionPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Inspection' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/InspectionSummary' }
    Disposition: { type: string, enum: [open, rework, scrap, use_as_is, return] }
    NonConformanceStatus: { description: 'open includes rework.', type: string, enum: [open, closed] }
    NonConformanceAction: { type: string, enum: [scrap, use_as_is, return, rework, complete_rework, separate_lot] }
    NonConformanceInput:
      type: object
      additionalProperties: false
      required: [site_id, description]
      properties:
        site_id: { type: string, format: uuid }
        description: { type: string, format: non-blank, maxLength: 5000 }
        item_id: { type: string, format: uuid }
        # Needs item_id. Without a lot no stock is held.
        lot: { $ref: './common.yaml#/components/schemas/ShortText' }
        # Needs lot. The default is the lot's stock at the site.
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
    DispositionInput:
      type: object
      additionalProperties: false
      properties:
        note: { $ref: './common.yaml#/components/schemas/LongText' }
    ReworkInput:
      type: object
      additionalProperties: false
      properties:
        note: { $ref: './common.yaml#/components/schemas/LongText' }
        # The default is the caller.
        assignee_id: { type: string, format: uuid }
        # The default is today.
        due: { $ref: './common.yaml#/components/schemas/Date' }
    RecalledLotInput:
      type: object
      additionalProperties: false
      required: [item_id, lot]
      properties:
        item_id: { type: string, format: uuid }
        lot: { $ref: './common.yaml#/components/schemas/Name' }
    HeldLot:
      type: object
      required: [item_id, sku, item_name, unit, lot, site_id, site_name, qty]
      properties:
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        site_id: { type: string, format: uuid }
        site_name: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    NonConformance:
      type: object
      required: [id, site_id, number, qty, description, is_recall, status, disposition, disposition_note, created_at]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        number: { type: string }
        inspection_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        description: { type: string }
        is_recall: { type: boolean }
        status: { $ref: '#/components/schemas/NonConformanceStatus' }
        disposition: { $ref: '#/components/schemas/Disposition' }
        disposition_note: { type: string }
        created_by_name: { type: string }
        created_at: { type: string, format: date-time }
        closed_at: { type: string, format: date-time }
        # The remaining fields are absent from lists.
        held_lots: { type: array, items: { $ref: '#/components/schemas/HeldLot' } }
        supplier_name: { type: string }
        rework_task_id: { type: string, format: uuid }
        reinspection_id: { type: string, format: uuid }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/NonConformanceAction' } }
    NonConformanceSummary:
      type: object
      required: [open_count, closed_count]
      properties:
        open_count: { type: integer, format: int64 }
        closed_count: { type: integer, format: int64 }
    NonConformancePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/NonConformance' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/NonConformanceSummary' }
    TraceableLot:
      type: object
      required: [id, site_id, item_id, sku, item_name, unit, lot, on_hand_qty, quarantine_qty]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        on_hand_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        quarantine_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    TraceableLotPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/TraceableLot' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    LotBalance:
      description: A lot's quantities at the caller's sites, net of reversals. received + produced + counted + transferred = on hand + consumed + shipped + scrapped + returned.
      type: object
      required:
        [received_qty, produced_qty, counted_qty, transferred_qty, consumed_qty, shipped_qty, scrapped_qty,
         returned_qty, on_hand_qty, quarantine_qty]
      properties:
        received_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        produced_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        # Count gains less count losses. Opening stock is a gain.
        counted_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        # Transfers from the sites that the caller cannot access, less transfers to them.
        transferred_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        consumed_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        shipped_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        scrapped_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        returned_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        on_hand_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        quarantine_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    TraceStepKind: { type: string, enum: [receipt, count, made_by, input_lot, used_by, output_lot, maintenance, shipment, scrap, return, stock, other_site] }
    TraceStep:
      type: object
      required: [kind, depth, item_id, sku, item_name, unit, lot, qty]
      properties:
        kind: { $ref: '#/components/schemas/TraceStepKind' }
        # The parent of a step is the nearest earlier step with a lower depth.
        depth: { type: integer, format: int32 }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        at: { type: string, format: date-time }
        record: { $ref: './common.yaml#/components/schemas/RecordLink' }
        # The purchase or sales order.
        order_number: { type: string }
        partner_name: { type: string }
        site_name: { type: string }
        quarantine_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        # The children are listed under an earlier step.
        is_repeat: { type: boolean }
    AffectedLot:
      type: object
      required: [item_id, sku, item_name, unit, lot, on_hand_qty, shipped_qty]
      properties:
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        on_hand_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        shipped_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    AffectedShipment:
      type: object
      required: [shipment_id, shipment_number, at, item_id, sku, item_name, unit, lot, qty]
      properties:
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        shipment_id: { type: string, format: uuid }
        shipment_number: { type: string }
        at: { type: string, format: date-time }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    RecallScope:
      description: What a recall of the lot reaches at the caller's sites.
      type: object
      required: [lots, shipments, customer_count, open_work_orders]
      properties:
        lots: { type: array, items: { $ref: '#/components/schemas/AffectedLot' } }
        shipments: { type: array, items: { $ref: '#/components/schemas/AffectedShipment' } }
        customer_count: { type: integer, format: int32 }
        # Their later output is quarantined too.
        open_work_orders: { type: array, items: { $ref: './common.yaml#/components/schemas/RecordLink' } }
    LotTraceAction: { type: string, enum: [recall, inspect, open_non_conformance] }
    LotTrace:
      type: object
      required: [item_id, sku, item_name, unit, lot, balance, backward, forward, recall_scope, allowed_actions]
      properties:
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        lot: { type: string }
        balance: { $ref: '#/components/schemas/LotBalance' }
        backward: { type: array, items: { $ref: '#/components/schemas/TraceStep' } }
        forward: { type: array, items: { $ref: '#/components/schemas/TraceStep' } }
        recall_scope: { $ref: '#/components/schemas/RecallScope' }
        open_recall: { $ref: './common.yaml#/components/schemas/RecordLink' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/LotTraceAction' } }
    RecallInput:
      type: object
      additionalProperties: false
      required: [item_id, lot, reason]
      properties:
        item_id: { type: string, format: uuid }
        lot: { $ref: './common.yaml#/components/schemas/Name' }
        reason: { type: string, format: non-blank, maxLength: 5000 }
    Recall:
      type: object
      required: [id, number, scope]
      properties:
        # The id of the non-conformance.
        id: { type: string, format: uuid }
        number: { type: string }
        scope: { $ref: '#/components/schemas/RecallScope' }
