openapi: 3.0.3
info: { title: audit, version: '' }
paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: List changes from the newest
      x-permission: authenticated
      description: Needs audit.read, or a record_id that the caller may read. q searches the records' numbers and names.
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: record_id, in: query, schema: { type: string, format: uuid } }
        - { name: record_type, in: query, schema: { $ref: './common.yaml#/components/schemas/RecordType' } }
        - { name: user_id, in: query, schema: { type: string, format: uuid } }
        - { name: from_date, in: query, schema: { $ref: './common.yaml#/components/schemas/Date' } }
        - { name: to_date, in: query, schema: { $ref: './common.yaml#/components/schemas/Date' } }
      responses:
        '200':
          description: A page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } } }
components:
  schemas:
    AuditAction: { type: string, enum: [create, update, delete] }
    AuditValueKind:
      description: A list has one element a line. A secret has no values.
      type: string
      enum: [text, number, boolean, date, timestamp, list, secret]
    AuditChange:
      description: An id is replaced by the name of its record. An empty value is absent.
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/AuditValueKind' }
        from: { type: string }
        to: { type: string }
    AuditEntry:
      type: object
      required: [id, table, record_type, record_id, record_label, is_record_deleted, is_part, action, diff, at]
      properties:
        id: { type: string }
        user_id: { description: Absent for background work., type: string, format: uuid }
        user_name: { type: string }
        table: { type: string }
        record_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        record_id: { type: string, format: uuid }
        record_label: { type: string }
        is_record_deleted: { type: boolean }
        is_part: { description: True if the row is a line or another part of the record., type: boolean }
        part_label: { type: string }
        action: { $ref: '#/components/schemas/AuditAction' }
        diff: { description: The changes by column name., type: object, additionalProperties: { $ref: '#/components/schemas/AuditChange' } }
        at: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
