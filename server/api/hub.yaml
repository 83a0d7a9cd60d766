openapi: 3.0.3
info: { title: hub, version: '' }
paths:
  /hub:
    get:
      operationId: connectHub
      summary: Open a WebSocket that announces changes
      description: >-
        The client's first message is a HubGreeting. The server answers with a HubMessage of type ready, and then
        announces the changes that the user may read. It closes with 4401 when the token is invalid, when it expires
        and when the user is deactivated, and with 1013 when the client may have missed a message.
      security: []
      responses:
        '101': { description: The connection is now a WebSocket. }
components:
  schemas:
    HubGreeting:
      type: object
      required: [access_token]
      properties:
        access_token: { type: string }
    HubMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, record.changed, dashboard.changed] }
        record_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        id: { description: Absent when many records changed at once or a task left some lists., type: string, format: uuid }
        site_id: { description: Absent for a company-wide change., type: string, format: uuid }
