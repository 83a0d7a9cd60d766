openapi: 3.0.3
info: { title: webhooks, version: '' }
paths:
  /webhooks:
    get:
      operationId: listWebhooks
      summary: List webhooks from the newest
      x-permission: integration.manage
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of webhooks.
          content: { application/json: { schema: { $ref: '#/components/schemas/WebhookPage' } } }
    post:
      operationId: createWebhook
      summary: Create a webhook with a new signing secret
      x-permission: integration.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WebhookInput' } } }
      responses:
        '201':
          description: The webhook.
          content: { application/json: { schema: { $ref: '#/components/schemas/Webhook' } } }
  /webhooks/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getWebhook
      summary: Read a webhook
      x-permission: integration.manage
      responses:
        '200':
          description: The webhook.
          content: { application/json: { schema: { $ref: '#/components/schemas/Webhook' } } }
    put:
      operationId: updateWebhook
      summary: Replace a webhook
      x-permission: integration.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WebhookInput' } } }
      responses:
        '200':
          description: The webhook.
          content: { application/json: { schema: { $ref: '#/components/schemas/Webhook' } } }
    delete:
      operationId: deleteWebhook
      summary: Delete a webhook and its deliveries
      x-permission: integration.manage
      responses:
        '204': { description: The webhook is deleted. }
  /webhooks/{id}/secret:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getWebhookSecret
      summary: Read a webhook's signing secret
      x-permission: integration.manage
      responses:
        '200':
          description: The secret.
          content: { application/json: { schema: { $ref: '#/components/schemas/WebhookSecret' } } }
  /webhooks/{id}/test:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: testWebhook
      summary: Queue a delivery of the event webhook.test
      x-permission: integration.manage
      responses:
        '200':
          description: The webhook.
          content: { application/json: { schema: { $ref: '#/components/schemas/Webhook' } } }
  /webhook-deliveries:
    get:
      operationId: listWebhookDeliveries
      summary: List the deliveries of the last 30 days from the newest
      x-permission: integration.manage
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - { name: webhook_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of deliveries.
          content: { application/json: { schema: { $ref: '#/components/schemas/WebhookDeliveryPage' } } }
  /webhook-deliveries/{id}/redeliver:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: redeliverWebhookDelivery
      summary: Queue a finished delivery again, under the same webhook-id
      x-permission: integration.manage
      responses:
        '200':
          description: The delivery.
          content: { application/json: { schema: { $ref: '#/components/schemas/WebhookDelivery' } } }
components:
  schemas:
    WebhookInput:
      type: object
      additionalProperties: false
      required: [url, events]
      properties:
        url: { description: An http or https URL., type: string, format: non-blank, maxLength: 2000 }
        events: { type: array, minItems: 1, maxItems: 100, items: { $ref: './tasks.yaml#/components/schemas/EventName' } }
        active: { description: The default is true., type: boolean }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Webhook:
      type: object
      required: [id, url, events, active, version]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        events: { type: array, items: { $ref: './tasks.yaml#/components/schemas/EventName' } }
        active: { type: boolean }
        last_status: { description: The HTTP status of the latest finished delivery. 0 means no response., type: integer, format: int32 }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    WebhookPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Webhook' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    WebhookSecret:
      type: object
      required: [secret]
      properties:
        secret: { description: A Standard Webhooks secret., type: string }
    WebhookDeliveryStatus: { type: string, enum: [pending, delivered, failed] }
    WebhookFailure: { type: string, enum: [rejected, unreachable, timeout, address_refused, webhook_inactive] }
    WebhookDeliveryAction: { type: string, enum: [redeliver] }
    WebhookDelivery:
      type: object
      required: [id, webhook_id, event, status, attempt_count, created_at, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        webhook_id: { type: string, format: uuid }
        event: { description: An EventName or webhook.test., type: string }
        record: { $ref: './common.yaml#/components/schemas/RecordLink' }
        status: { $ref: '#/components/schemas/WebhookDeliveryStatus' }
        attempt_count: { type: integer, format: int32 }
        response_status: { type: integer, format: int32 }
        failure: { $ref: '#/components/schemas/WebhookFailure' }
        created_at: { type: string, format: date-time }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/WebhookDeliveryAction' } }
    WebhookDeliveryPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/WebhookDelivery' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
