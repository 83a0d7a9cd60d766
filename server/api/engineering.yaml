openapi: 3.0.3
info: { title: engineering, version: '' }
paths:
  /work-centres:
    get:
      operationId: listWorkCentres
      summary: List work centres by name, with their queues
      x-permission: wo.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/WorkCentreStatusFilter' } }
      responses:
        '200':
          description: A page of work centres.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkCentrePage' } } }
    post:
      operationId: createWorkCentre
      summary: Create a work centre
      x-permission: bom.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkCentreInput' } } }
      responses:
        '201':
          description: The work centre.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkCentre' } } }
  /work-centres/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getWorkCentre
      summary: Read a work centre
      x-permission: wo.read
      responses:
        '200':
          description: The work centre.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkCentre' } } }
    put:
      operationId: updateWorkCentre
      summary: Replace a work centre; its site cannot change
      x-permission: bom.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkCentreInput' } } }
      responses:
        '200':
          description: The work centre.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkCentre' } } }
    delete:
      operationId: deleteWorkCentre
      summary: Delete a work centre that nothing references
      x-permission: bom.write
      responses:
        '204': { description: The work centre is deleted. }
  /work-centres/{id}/archive:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: archiveWorkCentre
      summary: Hide a work centre from lists and pickers
      x-permission: bom.write
      responses:
        '200':
          description: The work centre.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkCentre' } } }
  /work-centres/{id}/restore:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: restoreWorkCentre
      summary: Restore an archived work centre
      x-permission: bom.write
      responses:
        '200':
          description: The work centre.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkCentre' } } }
  /boms:
    get:
      operationId: listBoms
      summary: List BOM revisions by item name, newest revision first
      x-permission: bom.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/BomStatusFilter' } }
        - { name: item_id, in: query, description: The revisions of one item., schema: { type: string, format: uuid } }
        - name: component_id
          in: query
          description: Where used. The BOMs with a line of this item; each row then has component_qty_per.
          schema: { type: string, format: uuid }
        - { name: work_centre_id, in: query, description: The BOMs routed through it., schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of BOMs.
          content: { application/json: { schema: { $ref: '#/components/schemas/BomPage' } } }
    post:
      operationId: createBom
      summary: Create the item's next revision as a draft
      x-permission: bom.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BomInput' } } }
      responses:
        '201':
          description: The draft.
          content: { application/json: { schema: { $ref: '#/components/schemas/Bom' } } }
  /boms/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getBom
      summary: Read a BOM with all of its levels and its rolled-up cost
      x-permission: bom.read
      responses:
        '200':
          description: The BOM.
          content: { application/json: { schema: { $ref: '#/components/schemas/Bom' } } }
    put:
      operationId: updateBom
      summary: Replace a draft; its item cannot change
      x-permission: bom.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BomInput' } } }
      responses:
        '200':
          description: The draft.
          content: { application/json: { schema: { $ref: '#/components/schemas/Bom' } } }
    delete:
      operationId: deleteBom
      summary: Delete a draft
      x-permission: bom.write
      responses:
        '204': { description: The draft is deleted. }
  /boms/{id}/release:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: releaseBom
      summary: Release a draft and make the previous revision obsolete
      description: >-
        Refused with bom_cycle, whose value path lists the SKUs, with bom_too_deep above 100 levels, or with
        bom_superseded if a higher revision is released.
      x-permission: bom.write
      responses:
        '200':
          description: The BOM.
          content: { application/json: { schema: { $ref: '#/components/schemas/Bom' } } }
  /boms/{id}/differences:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getBomDifferences
      summary: Compare a revision with another revision of the same item
      x-permission: bom.read
      parameters:
        - name: base_id
          in: query
          description: The revision to compare with. The default is the previous one, or an empty BOM for the first.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: What changed from the base to this revision.
          content: { application/json: { schema: { $ref: '#/components/schemas/BomDifferences' } } }
components:
  schemas:
    WorkCentreStatusFilter: { description: The default is active., type: string, enum: [active, archived] }
    WorkCentreAction: { type: string, enum: [edit, archive, restore, delete] }
    WorkCentreInput:
      type: object
      additionalProperties: false
      required: [site_id, name, capacity_min_per_day]
      properties:
        site_id: { type: string, format: uuid }
        name: { $ref: './common.yaml#/components/schemas/Name' }
        capacity_min_per_day:
          description: May exceed 1440 when several people or machines work in parallel.
          type: integer
          format: int32
          minimum: 0
          maximum: 1000000
        hourly_rate: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    WorkCentre:
      type: object
      required:
        [id, site_id, site_name, name, capacity_min_per_day, archived, version, queued_operation_count,
         running_operation_count, queued_minutes, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        site_name: { type: string }
        name: { type: string }
        capacity_min_per_day: { type: integer, format: int32 }
        hourly_rate: { $ref: './common.yaml#/components/schemas/Cost' }
        archived: { type: boolean }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        queued_operation_count: { description: Unfinished operations of released work orders., type: integer, format: int32 }
        running_operation_count: { type: integer, format: int32 }
        queued_minutes: { $ref: './common.yaml#/components/schemas/Decimal' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/WorkCentreAction' } }
    WorkCentrePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/WorkCentre' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    BomStatus: { type: string, enum: [draft, released, obsolete] }
    BomStatusFilter:
      description: current is draft or released. The default is every status.
      type: string
      enum: [current, draft, released, obsolete]
    BomAction: { type: string, enum: [edit, release, delete, revise, create_work_order] }
    OperationSeq: { description: An operation's position in its routing., type: integer, format: int32, minimum: 1, maximum: 99999 }
    BomLineInput:
      type: object
      additionalProperties: false
      required: [item_id, qty_per]
      properties:
        item_id: { type: string, format: uuid }
        qty_per: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        scrap_pct: { $ref: './common.yaml#/components/schemas/Percent' }
    BomOperationInput:
      type: object
      additionalProperties: false
      required: [seq, work_centre_id, minutes_per_unit]
      properties:
        seq: { $ref: '#/components/schemas/OperationSeq' }
        name: { $ref: './common.yaml#/components/schemas/ShortText' }
        work_centre_id: { type: string, format: uuid }
        minutes_per_unit: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
    BomInput:
      description: A BOM needs at least one line or one operation.
      type: object
      additionalProperties: false
      required: [item_id, lines]
      properties:
        item_id: { type: string, format: uuid }
        lines: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/BomLineInput' } }
        operations:
          type: array
          maxItems: 100
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/BomOperationInput' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    BomLine:
      description: unit_cost is the component's rolled-up cost, or its item cost if it is bought. cost includes qty_per and scrap.
      type: object
      required: [id, item_id, sku, item_name, unit, qty_per, scrap_pct]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        qty_per: { $ref: './common.yaml#/components/schemas/Decimal' }
        scrap_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        bom_id: { description: The component's released BOM., type: string, format: uuid }
        unit_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        cost: { $ref: './common.yaml#/components/schemas/Cost' }
    BomOperation:
      type: object
      required: [id, seq, name, work_centre_id, work_centre_name, minutes_per_unit]
      properties:
        id: { type: string, format: uuid }
        seq: { type: integer, format: int32 }
        name: { description: Empty for an unnamed operation., type: string }
        work_centre_id: { type: string, format: uuid }
        work_centre_name: { type: string }
        minutes_per_unit: { $ref: './common.yaml#/components/schemas/Decimal' }
        cost: { $ref: './common.yaml#/components/schemas/Cost' }
    BomSubassembly:
      type: object
      required: [bom_id, lines]
      properties:
        bom_id: { type: string, format: uuid }
        lines: { type: array, items: { $ref: '#/components/schemas/BomLine' } }
    Bom:
      description: Costs are for one unit of the item.
      type: object
      required:
        [id, item_id, sku, item_name, unit, revision, next_revision, status, version, created_at, lines, operations,
         subassemblies, used_in_count, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        revision: { type: integer, format: int32 }
        next_revision: { description: The number that a new draft would get., type: integer, format: int32 }
        status: { $ref: '#/components/schemas/BomStatus' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        created_at: { type: string, format: date-time }
        released_at: { type: string, format: date-time }
        released_bom_id: { description: The item's released revision., type: string, format: uuid }
        draft_bom_id: { description: The item's newest draft., type: string, format: uuid }
        lines: { type: array, items: { $ref: '#/components/schemas/BomLine' } }
        operations: { type: array, items: { $ref: '#/components/schemas/BomOperation' } }
        subassemblies:
          description: Every released BOM below this one, each once. A line's bom_id links the levels.
          type: array
          items: { $ref: '#/components/schemas/BomSubassembly' }
        used_in_count: { description: The number of released BOMs that use the item., type: integer, format: int32 }
        material_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        routing_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        rolled_up_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/BomAction' } }
    BomRow:
      type: object
      required: [id, item_id, sku, item_name, revision, status, created_at, line_count, operation_count]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        revision: { type: integer, format: int32 }
        status: { $ref: '#/components/schemas/BomStatus' }
        created_at: { type: string, format: date-time }
        released_at: { type: string, format: date-time }
        line_count: { type: integer, format: int32 }
        operation_count: { type: integer, format: int32 }
        component_qty_per: { $ref: './common.yaml#/components/schemas/Decimal' }
    BomListSummary:
      description: The counts of the whole company, on the first page only.
      type: object
      required: [draft_count, released_count, obsolete_count]
      properties:
        draft_count: { type: integer, format: int32 }
        released_count: { type: integer, format: int32 }
        obsolete_count: { type: integer, format: int32 }
    BomPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/BomRow' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/BomListSummary' }
    BomLineChange:
      description: An added line has no before, and a removed line has no after.
      type: object
      properties:
        before: { $ref: '#/components/schemas/BomLine' }
        after: { $ref: '#/components/schemas/BomLine' }
    BomOperationChange:
      description: An added operation has no before, and a removed operation has no after.
      type: object
      properties:
        before: { $ref: '#/components/schemas/BomOperation' }
        after: { $ref: '#/components/schemas/BomOperation' }
    BomDifferences:
      description: Both revisions are costed at today's item costs and hourly rates.
      type: object
      required: [item_id, sku, item_name, revision, lines, operations]
      properties:
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        revision: { type: integer, format: int32 }
        base_id: { type: string, format: uuid }
        base_revision: { type: integer, format: int32 }
        lines: { type: array, items: { $ref: '#/components/schemas/BomLineChange' } }
        operations: { type: array, items: { $ref: '#/components/schemas/BomOperationChange' } }
        rolled_up_cost: { $ref: './common.yaml#/components/schemas/Cost' }
        base_rolled_up_cost: { $ref: './common.yaml#/components/schemas/Cost' }
