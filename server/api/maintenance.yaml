openapi: 3.0.3
info: { title: maintenance, version: '' }
paths:
  /assets:
    get:
      operationId: listAssets
      summary: List assets by name
      x-permission: maintenance.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/AssetStatusFilter' } }
        - { name: work_centre_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of assets.
          content: { application/json: { schema: { $ref: '#/components/schemas/AssetPage' } } }
    post:
      operationId: createAsset
      summary: Create an asset
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssetInput' } } }
      responses:
        '201':
          description: The asset.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
  /assets/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getAsset
      summary: Read an asset; any user of its site may, in order to report a breakdown
      x-permission: authenticated
      responses:
        '200':
          description: The asset.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
    put:
      operationId: updateAsset
      summary: Replace an asset; site_id and run_hours are ignored
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssetInput' } } }
      responses:
        '200':
          description: The asset.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
  /assets/{id}/archive:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: archiveAsset
      summary: Archive an asset without open jobs, which stops its plans
      x-permission: maintenance.write
      responses:
        '200':
          description: The asset.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
  /assets/{id}/restore:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: restoreAsset
      summary: Restore an archived asset
      x-permission: maintenance.write
      responses:
        '200':
          description: The asset.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
  /assets/{id}/report-breakdown:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reportBreakdown
      summary: Open a breakdown job, or add the report to the open one
      x-permission: authenticated
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BreakdownInput' } } }
      responses:
        '200':
          description: The asset.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
  /meter-readings:
    get:
      operationId: listMeterReadings
      summary: List meter readings, newest first
      x-permission: maintenance.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - { name: asset_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of readings.
          content: { application/json: { schema: { $ref: '#/components/schemas/MeterReadingPage' } } }
    post:
      operationId: createMeterReading
      summary: Set an asset's run_hours and evaluate its plans
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MeterReadingInput' } } }
      responses:
        '201':
          description: The reading.
          content: { application/json: { schema: { $ref: '#/components/schemas/MeterReading' } } }
  /maintenance-plans:
    get:
      operationId: listMaintenancePlans
      summary: List active plans, newest first
      x-permission: maintenance.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: asset_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of plans.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenancePlanPage' } } }
    post:
      operationId: createMaintenancePlan
      summary: Create a plan, and open its job if it is due
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaintenancePlanInput' } } }
      responses:
        '201':
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenancePlan' } } }
  /maintenance-plans/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getMaintenancePlan
      summary: Read a plan
      x-permission: maintenance.read
      responses:
        '200':
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenancePlan' } } }
    put:
      operationId: updateMaintenancePlan
      summary: Replace a plan, and open its job if it is due; asset_id is ignored
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaintenancePlanInput' } } }
      responses:
        '200':
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenancePlan' } } }
  /maintenance-plans/{id}/archive:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: archiveMaintenancePlan
      summary: Stop a plan, and cancel its job unless work has started
      x-permission: maintenance.write
      responses:
        '200':
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenancePlan' } } }
  /maintenance-jobs:
    get:
      operationId: listMaintenanceJobs
      summary: List the jobs of stopped assets, then other open jobs by due date, then closed jobs
      x-permission: maintenance.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MaintenanceJobStatusFilter' } }
        - { name: asset_id, in: query, schema: { type: string, format: uuid } }
        - { name: plan_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of jobs.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceJobPage' } } }
    post:
      operationId: createMaintenanceJob
      summary: Open a repair job, or a plan's job before it is due
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceJobInput' } } }
      responses:
        '201':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceJob' } } }
  /maintenance-jobs/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getMaintenanceJob
      summary: Read a job
      x-permission: maintenance.read
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceJob' } } }
    put:
      operationId: updateMaintenanceJob
      summary: Save an open job's title, due date and work so far
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceWorkInput' } } }
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceJob' } } }
  /maintenance-jobs/{id}/start:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: startMaintenanceJob
      summary: Start a job, and assign it and its task to the caller
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceStartInput' } } }
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceJob' } } }
  /maintenance-jobs/{id}/complete:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: completeMaintenanceJob
      summary: Save the work, issue the parts and reset the plan's baselines
      x-permission: maintenance.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceWorkInput' } } }
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceJob' } } }
  /maintenance-jobs/{id}/cancel:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: cancelMaintenanceJob
      summary: Cancel a job; a plan that is due keeps its job
      x-permission: maintenance.write
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/MaintenanceJob' } } }
components:
  schemas:
    AssetStatus: { description: 'due means that the asset runs and has an open job.', type: string, enum: [running, due, down, archived] }
    AssetStatusFilter: { description: 'The default is active.', type: string, enum: [active, running, due, down, archived] }
    AssetAction: { type: string, enum: [edit, archive, restore, add_reading, add_plan, add_job, report_breakdown] }
    AssetInput:
      type: object
      additionalProperties: false
      required: [site_id, name]
      properties:
        site_id: { type: string, format: uuid }
        name: { $ref: './common.yaml#/components/schemas/Name' }
        barcode: { $ref: './common.yaml#/components/schemas/ShortText' }
        work_centre_id: { type: string, format: uuid }
        run_hours: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        # The default is true for an asset with a work centre.
        counts_operation_time: { type: boolean }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Asset:
      type: object
      required:
        [id, site_id, name, run_hours, counts_operation_time, status, open_job_count, archived, version,
         allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        name: { type: string }
        barcode: { type: string }
        work_centre_id: { type: string, format: uuid }
        work_centre_name: { type: string }
        run_hours: { $ref: './common.yaml#/components/schemas/Decimal' }
        counts_operation_time: { type: boolean }
        status: { $ref: '#/components/schemas/AssetStatus' }
        down_since: { type: string, format: date-time }
        open_job_count: { type: integer, format: int64 }
        archived: { type: boolean }
        version: { type: integer, format: int32 }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/AssetAction' } }
    AssetSummary:
      type: object
      required: [running_count, due_count, down_count]
      properties:
        running_count: { type: integer, format: int64 }
        due_count: { type: integer, format: int64 }
        down_count: { type: integer, format: int64 }
    AssetPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Asset' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/AssetSummary' }
    BreakdownInput:
      type: object
      additionalProperties: false
      required: [description]
      properties:
        description: { type: string, format: non-blank, maxLength: 1000 }
        # Whether the asset has stopped. The default is true.
        is_down: { type: boolean }
    MeterReadingInput:
      type: object
      additionalProperties: false
      required: [asset_id, run_hours]
      properties:
        asset_id: { type: string, format: uuid }
        run_hours: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        # Accepts a reading below the asset's run_hours, such as a correction.
        confirm_lower: { type: boolean }
    MeterReading:
      type: object
      required: [id, asset_id, run_hours, at]
      properties:
        id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        run_hours: { $ref: './common.yaml#/components/schemas/Decimal' }
        user_name: { type: string }
        at: { type: string, format: date-time }
    MeterReadingPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/MeterReading' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    MaintenancePlanAction: { type: string, enum: [edit, archive, open_job] }
    MaintenancePlanInput:
      description: At least one interval is required. The plan is due when either has passed.
      type: object
      additionalProperties: false
      required: [asset_id]
      properties:
        asset_id: { type: string, format: uuid }
        title: { $ref: './common.yaml#/components/schemas/Name' }
        interval_days: { type: integer, format: int32, minimum: 1, maximum: 3650 }
        interval_hours: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
        # The default is now, or the stored value.
        last_done: { type: string, format: date-time }
        # Replaces last_done with the start of this day at the asset's site.
        last_done_date: { $ref: './common.yaml#/components/schemas/Date' }
        # The default is the asset's run_hours, or the stored value.
        last_done_run_hours: { $ref: './common.yaml#/components/schemas/NonNegativeDecimal' }
        checklist: { type: array, maxItems: 100, items: { $ref: './common.yaml#/components/schemas/Name' } }
        assignee_id: { type: string, format: uuid }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    MaintenancePlan:
      type: object
      required:
        [id, site_id, asset_id, asset_name, title, last_done, last_done_run_hours, checklist, is_due, archived,
         version, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        asset_name: { type: string }
        title: { type: string }
        interval_days: { type: integer, format: int32 }
        interval_hours: { $ref: './common.yaml#/components/schemas/Decimal' }
        last_done: { type: string, format: date-time }
        last_done_run_hours: { $ref: './common.yaml#/components/schemas/Decimal' }
        checklist: { type: array, items: { type: string } }
        assignee_id: { type: string, format: uuid }
        assignee_name: { type: string }
        next_due_date: { $ref: './common.yaml#/components/schemas/Date' }
        remaining_hours: { $ref: './common.yaml#/components/schemas/Decimal' }
        is_due: { type: boolean }
        open_job_id: { type: string, format: uuid }
        archived: { type: boolean }
        version: { type: integer, format: int32 }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/MaintenancePlanAction' } }
    MaintenancePlanPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/MaintenancePlan' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    MaintenanceJobKind: { type: string, enum: [planned, breakdown, repair] }
    MaintenanceJobStatus: { type: string, enum: [open, in_progress, done, cancelled] }
    MaintenanceJobStatusFilter: { description: 'active is open or in_progress.', type: string, enum: [active, overdue, open, in_progress, done, cancelled] }
    MaintenanceJobAction: { type: string, enum: [edit, start, complete, cancel] }
    ChecklistEntry:
      type: object
      additionalProperties: false
      required: [title, done]
      properties:
        title: { $ref: './common.yaml#/components/schemas/Name' }
        done: { type: boolean }
    MaintenanceJobInput:
      type: object
      additionalProperties: false
      required: [asset_id]
      properties:
        asset_id: { type: string, format: uuid }
        # Supplies the checklist, and the defaults of title and assignee_id.
        plan_id: { type: string, format: uuid }
        # Required without plan_id.
        title: { $ref: './common.yaml#/components/schemas/Name' }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
        # The default is today.
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        assignee_id: { type: string, format: uuid }
    MaintenanceStartInput:
      type: object
      additionalProperties: false
      properties:
        # Whether the asset stops until the job is done.
        is_down: { type: boolean }
    MaintenancePartInput:
      type: object
      additionalProperties: false
      required: [item_id, qty]
      properties:
        item_id: { type: string, format: uuid }
        qty: { $ref: './common.yaml#/components/schemas/PositiveDecimal' }
    MaintenanceWorkInput:
      description: An absent field keeps its stored value, except that saving clears downtime_min and expected_up_date.
      type: object
      additionalProperties: false
      properties:
        title: { $ref: './common.yaml#/components/schemas/Name' }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        checklist: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ChecklistEntry' } }
        parts: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/MaintenancePartInput' } }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
        # On completion the default is the saved value, or else the time since the asset stopped.
        downtime_min: { type: integer, format: int32, minimum: 0, maximum: 5256000 }
        # The day on which the schedule expects a stopped asset to run again.
        expected_up_date: { $ref: './common.yaml#/components/schemas/Date' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    MaintenancePart:
      type: object
      required: [item_id, sku, item_name, unit, has_integer_qty, qty, available_qty]
      properties:
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        has_integer_qty: { type: boolean }
        qty: { $ref: './common.yaml#/components/schemas/Decimal' }
        available_qty: { $ref: './common.yaml#/components/schemas/Decimal' }
    MaintenanceJob:
      type: object
      required:
        [id, site_id, number, asset_id, asset_name, kind, title, notes, status, due_date, is_overdue, checklist,
         parts, downtime_min, created_at, version, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        number: { type: string }
        asset_id: { type: string, format: uuid }
        asset_name: { type: string }
        plan_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MaintenanceJobKind' }
        title: { type: string }
        notes: { type: string }
        status: { $ref: '#/components/schemas/MaintenanceJobStatus' }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        is_overdue: { type: boolean }
        checklist: { type: array, items: { $ref: '#/components/schemas/ChecklistEntry' } }
        parts: { type: array, items: { $ref: '#/components/schemas/MaintenancePart' } }
        downtime_min: { type: integer, format: int32 }
        down_since: { type: string, format: date-time }
        expected_up_date: { $ref: './common.yaml#/components/schemas/Date' }
        assignee_id: { type: string, format: uuid }
        assignee_name: { type: string }
        reported_by_name: { type: string }
        created_at: { type: string, format: date-time }
        completed_at: { type: string, format: date-time }
        version: { type: integer, format: int32 }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/MaintenanceJobAction' } }
    MaintenanceJobSummary:
      type: object
      required: [active_count, overdue_count, done_count]
      properties:
        active_count: { type: integer, format: int64 }
        overdue_count: { type: integer, format: int64 }
        done_count: { type: integer, format: int64 }
    MaintenanceJobPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/MaintenanceJob' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/MaintenanceJobSummary' }
