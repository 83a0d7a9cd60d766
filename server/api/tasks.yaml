openapi: 3.0.3
info: { title: tasks, version: '' }
paths:
  /tasks:
    get:
      operationId: listTasks
      summary: List open tasks by due date, then done tasks from the latest
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TaskStatus' } }
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/TaskScope' } }
        - { name: ref_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of tasks.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskPage' } } }
    post:
      operationId: createTask
      summary: Create a task
      x-permission: authenticated
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskInput' } } }
      responses:
        '201':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
  /tasks/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getTask
      summary: Read a task
      x-permission: authenticated
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
    put:
      operationId: updateTask
      summary: Replace an open task that a user created; its site and record stay
      x-permission: authenticated
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskInput' } } }
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
    delete:
      operationId: deleteTask
      summary: Delete an open task that a user created
      x-permission: authenticated
      responses:
        '204': { description: The task is deleted. }
  /tasks/{id}/complete:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: completeTask
      summary: Complete a task, and create its workflow's next step
      description: A maintenance job's own task gets 409 completed_with_job; complete the job instead.
      x-permission: authenticated
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
  /tasks/{id}/reopen:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reopenTask
      summary: Undo the completion of a task that a user created
      x-permission: authenticated
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
  /tasks/{id}/reassign:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: reassignTask
      summary: Give an open task to another user or department
      x-permission: authenticated
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskAssignmentInput' } } }
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
  /workflows:
    get:
      operationId: listWorkflows
      summary: List workflows by name
      x-permission: settings.manage
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
      responses:
        '200':
          description: A page of workflows.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkflowPage' } } }
    post:
      operationId: createWorkflow
      summary: Create a workflow
      x-permission: settings.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkflowInput' } } }
      responses:
        '201':
          description: The workflow.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workflow' } } }
  /workflows/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getWorkflow
      summary: Read a workflow
      x-permission: settings.manage
      responses:
        '200':
          description: The workflow.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workflow' } } }
    put:
      operationId: updateWorkflow
      summary: Replace a workflow
      x-permission: settings.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkflowInput' } } }
      responses:
        '200':
          description: The workflow.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workflow' } } }
    delete:
      operationId: deleteWorkflow
      summary: Delete a workflow; its open tasks stay and lead to no further step
      x-permission: settings.manage
      responses:
        '204': { description: The workflow is deleted. }
components:
  schemas:
    EventName:
      description: An event that can start a workflow or a webhook delivery.
      type: string
      enum:
        [quote.created, quote.sent, quote.accepted, quote.rejected, sales_order.created, sales_order.confirmed,
         sales_order.shipped, sales_order.cancelled, shipment.created, shipment.reversed, purchase_order.created, purchase_order.sent,
         purchase_order.cancelled, receipt.created, receipt.reversed, stock_transfer.created, stock_count.created,
         bom.released, work_order.created, work_order.released, work_order.completed, inspection.created,
         inspection.passed, inspection.failed, non_conformance.created, non_conformance.closed, asset.broke_down,
         maintenance_job.created, maintenance_job.completed, invoice.created, credit_note.created, payment.created,
         item.created, item.updated, partner.created, partner.updated, document.created]
    TaskStatus: { type: string, enum: [open, done] }
    TaskScope:
      description: >-
        mine is assigned to the caller, or unassigned and theirs to take. department belongs to one of the caller's
        departments or to a member of one. The default is all that the caller may read.
      type: string
      enum: [mine, department, all]
    TaskAction: { type: string, enum: [complete, reopen, reassign, edit, delete, open_record] }
    TaskInput:
      description: Without an assignee or a department, the task is assigned to the caller.
      type: object
      additionalProperties: false
      required: [title, due]
      properties:
        title: { $ref: './common.yaml#/components/schemas/Name' }
        notes: { $ref: './common.yaml#/components/schemas/LongText' }
        due: { $ref: './common.yaml#/components/schemas/Date' }
        site_id: { description: Ignored if the linked record has a site., type: string, format: uuid }
        assignee_id: { type: string, format: uuid }
        department_id: { type: string, format: uuid }
        ref_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        ref_id: { type: string, format: uuid }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    TaskAssignmentInput:
      description: Needs one of its fields.
      type: object
      additionalProperties: false
      properties:
        assignee_id: { type: string, format: uuid }
        department_id: { type: string, format: uuid }
    Task:
      type: object
      required: [id, title, notes, due, due_in_days, status, version, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        notes: { type: string }
        due: { $ref: './common.yaml#/components/schemas/Date' }
        due_in_days: { description: Counted from today at the task's site. Negative after the due date., type: integer, format: int32 }
        status: { $ref: '#/components/schemas/TaskStatus' }
        site_id: { type: string, format: uuid }
        assignee_id: { type: string, format: uuid }
        assignee_name: { type: string }
        department_id: { type: string, format: uuid }
        department_name: { type: string }
        workflow_name: { type: string }
        workflow_step: { type: integer, format: int32 }
        workflow_step_count: { type: integer, format: int32 }
        ref_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        ref_id: { type: string, format: uuid }
        ref_label: { type: string }
        created_by: { type: string, format: uuid }
        created_by_name: { type: string }
        completed_by_name: { type: string }
        completed_at: { type: string, format: date-time }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/TaskAction' } }
    TaskSummary:
      description: The open tasks of each scope. A first page has it, unless ref_id is given.
      type: object
      required: [mine_count, department_count]
      properties:
        mine_count: { type: integer, format: int32 }
        department_count: { type: integer, format: int32 }
    TaskPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Task' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/TaskSummary' }
    WorkflowStepInput:
      description: Needs an assignee or a department.
      type: object
      additionalProperties: false
      required: [title, days_allowed]
      properties:
        title: { $ref: './common.yaml#/components/schemas/Name' }
        assignee_id: { type: string, format: uuid }
        department_id: { type: string, format: uuid }
        days_allowed: { $ref: './common.yaml#/components/schemas/Days' }
    WorkflowInput:
      type: object
      additionalProperties: false
      required: [name, trigger_event, steps]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        trigger_event: { $ref: '#/components/schemas/EventName' }
        active: { description: The default is true., type: boolean }
        steps: { type: array, minItems: 1, maxItems: 20, items: { $ref: '#/components/schemas/WorkflowStepInput' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    WorkflowStep:
      type: object
      required: [title, days_allowed]
      properties:
        title: { type: string }
        assignee_id: { type: string, format: uuid }
        assignee_name: { type: string }
        department_id: { type: string, format: uuid }
        department_name: { type: string }
        days_allowed: { type: integer, format: int32 }
    Workflow:
      type: object
      required: [id, name, trigger_event, active, steps, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        trigger_event: { $ref: '#/components/schemas/EventName' }
        active: { type: boolean }
        steps: { type: array, items: { $ref: '#/components/schemas/WorkflowStep' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    WorkflowPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Workflow' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
