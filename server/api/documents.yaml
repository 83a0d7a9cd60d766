openapi: 3.0.3
info: { title: documents, version: '' }
paths:
  /documents:
    get:
      operationId: listDocuments
      summary: List the current revisions of documents whose record the caller may read, newest first
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: ref_type, in: query, schema: { $ref: './common.yaml#/components/schemas/RecordType' } }
        - { name: ref_id, in: query, schema: { type: string, format: uuid } }
        - { name: status, in: query, description: The default is current., schema: { $ref: '#/components/schemas/DocumentStatus' } }
      responses:
        '200':
          description: A page of documents.
          content: { application/json: { schema: { $ref: '#/components/schemas/DocumentPage' } } }
    post:
      operationId: uploadDocument
      summary: Upload a new document, or the next revision of one
      description: The caller must also be allowed to read the linked record. The file may have up to 50 MB.
      x-permission: document.write
      # 50 MB, and 64 kB for the other parts.
      x-body-limit: 52494336
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/DocumentUpload' } } }
      responses:
        '201':
          description: The new revision.
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
  /documents/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getDocument
      summary: Read a revision
      x-permission: authenticated
      responses:
        '200':
          description: The revision.
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
  /documents/{id}/revisions:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: listDocumentRevisions
      summary: List all revisions of the document that a revision belongs to, newest first
      x-permission: authenticated
      responses:
        '200':
          description: The revisions, on one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/DocumentPage' } } }
  /documents/{id}/file:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: downloadDocument
      summary: Download a revision's file
      x-permission: authenticated
      responses:
        '200':
          description: The file, as an attachment.
          content: { '*/*': { schema: { type: string, format: binary } } }
components:
  schemas:
    DocumentStatus: { type: string, enum: [current, superseded] }
    DocumentAction: { type: string, enum: [revise] }
    DocumentUpload:
      description: Either ref_type and ref_id for a new document, or document_id for the next revision.
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
        title: { description: The default is the previous revision's title or else the file name., type: string, maxLength: 200 }
        ref_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        ref_id: { type: string, format: uuid }
        document_id: { description: The id of any revision., type: string, format: uuid }
    Document:
      type: object
      required:
        [id, ref_type, ref_id, ref_label, title, revision, status, file_name, content_type, size_bytes, uploaded_by,
         uploaded_by_name, uploaded_at, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        ref_type: { $ref: './common.yaml#/components/schemas/RecordType' }
        ref_id: { type: string, format: uuid }
        ref_label: { type: string }
        title: { type: string }
        revision: { type: integer, format: int32 }
        status: { $ref: '#/components/schemas/DocumentStatus' }
        file_name: { type: string }
        content_type: { description: Detected from the content., type: string }
        size_bytes: { type: integer, format: int32 }
        uploaded_by: { type: string, format: uuid }
        uploaded_by_name: { type: string }
        uploaded_at: { type: string, format: date-time }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/DocumentAction' } }
    DocumentPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Document' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
