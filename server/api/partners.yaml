openapi: 3.0.3
info: { title: partners, version: '' }
paths:
  /partners:
    get:
      operationId: listPartners
      summary: List partners by name
      x-permission: partner.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - name: kind
          in: query
          description: customer and supplier each include the partners that are both.
          schema: { $ref: '#/components/schemas/PartnerKind' }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PartnerStatusFilter' } }
      responses:
        '200':
          description: A page of partners.
          content: { application/json: { schema: { $ref: '#/components/schemas/PartnerPage' } } }
    post:
      operationId: createPartner
      summary: Create a customer or supplier
      x-permission: partner.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PartnerInput' } } }
      responses:
        '201':
          description: The partner.
          content: { application/json: { schema: { $ref: '#/components/schemas/Partner' } } }
  /partners/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getPartner
      summary: Read a partner with its open orders and balance
      x-permission: partner.read
      responses:
        '200':
          description: The partner.
          content: { application/json: { schema: { $ref: '#/components/schemas/Partner' } } }
    put:
      operationId: updatePartner
      summary: Replace a partner
      x-permission: partner.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PartnerInput' } } }
      responses:
        '200':
          description: The partner.
          content: { application/json: { schema: { $ref: '#/components/schemas/Partner' } } }
    delete:
      operationId: deletePartner
      summary: Delete a partner that nothing references
      x-permission: partner.write
      responses:
        '204': { description: The partner is deleted. }
  /partners/{id}/archive:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: archivePartner
      summary: Hide a partner from lists and refuse new documents for it
      x-permission: partner.write
      responses:
        '200':
          description: The partner.
          content: { application/json: { schema: { $ref: '#/components/schemas/Partner' } } }
  /partners/{id}/restore:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: restorePartner
      summary: Restore an archived partner
      x-permission: partner.write
      responses:
        '200':
          description: The partner.
          content: { application/json: { schema: { $ref: '#/components/schemas/Partner' } } }
  /partners/{id}/notes:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: listPartnerNotes
      summary: List a partner's notes, newest first
      x-permission: partner.read
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notes.
          content: { application/json: { schema: { $ref: '#/components/schemas/PartnerNotePage' } } }
    post:
      operationId: createPartnerNote
      summary: Append a note to a partner's log
      x-permission: partner.write
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PartnerNoteInput' } } }
      responses:
        '201':
          description: The note.
          content: { application/json: { schema: { $ref: '#/components/schemas/PartnerNote' } } }
components:
  schemas:
    PartnerKind: { type: string, enum: [customer, supplier, both] }
    PartnerStatusFilter:
      description: The default is active.
      type: string
      enum: [active, archived]
    PartnerAction:
      type: string
      enum: [edit, archive, restore, delete, add_note, create_quote, create_sales_order, create_purchase_order]
    PartnerContact:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        role: { $ref: './common.yaml#/components/schemas/ShortText' }
        email: { $ref: './common.yaml#/components/schemas/Email' }
        phone: { $ref: './common.yaml#/components/schemas/ShortText' }
    PartnerInput:
      description: terms_days defaults to 30. Without tax_rate_pct the company's rate applies.
      type: object
      additionalProperties: false
      required: [name, kind]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/PartnerKind' }
        terms_days: { $ref: './common.yaml#/components/schemas/Days' }
        contacts: { type: array, minItems: 0, maxItems: 50, items: { $ref: '#/components/schemas/PartnerContact' } }
        billing_address: { $ref: './common.yaml#/components/schemas/LongText' }
        shipping_address: { $ref: './common.yaml#/components/schemas/LongText' }
        tax_id: { $ref: './common.yaml#/components/schemas/ShortText' }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Percent' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Partner:
      description: >-
        Lists omit open_orders and the balances. These cover the caller's sites and the documents that the caller may
        read. balance is the open invoices less the customer's credit.
      type: object
      required:
        [id, name, kind, terms_days, contacts, billing_address, shipping_address, tax_id, archived, version,
         allowed_actions]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/PartnerKind' }
        terms_days: { type: integer, format: int32 }
        contacts: { type: array, items: { $ref: '#/components/schemas/PartnerContact' } }
        billing_address: { type: string }
        shipping_address: { description: 'Empty if goods go to the billing address.', type: string }
        tax_id: { type: string }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        archived: { type: boolean }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        open_orders:
          { description: 'The 50 that are due first.', type: array, items: { $ref: '#/components/schemas/PartnerOrder' } }
        balance: { $ref: './common.yaml#/components/schemas/Decimal' }
        overdue_balance: { $ref: './common.yaml#/components/schemas/Decimal' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/PartnerAction' } }
    PartnerOrder:
      description: A sales or purchase order with open quantities. A purchase total needs cost.read.
      type: object
      required: [type, id, number, due_date, is_late]
      properties:
        type: { $ref: './common.yaml#/components/schemas/RecordType' }
        id: { type: string, format: uuid }
        number: { type: string }
        due_date: { $ref: './common.yaml#/components/schemas/Date' }
        is_late: { type: boolean }
        total: { $ref: './common.yaml#/components/schemas/Decimal' }
    PartnerPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Partner' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    PartnerNoteInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, format: non-blank, maxLength: 5000 }
    PartnerNote:
      type: object
      required: [id, text, user_name, created_at]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        user_name: { type: string }
        created_at: { type: string, format: date-time }
    PartnerNotePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/PartnerNote' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
