openapi: 3.0.3
info: { title: dataexchange, version: '' }
paths:
  /imports:
    post:
      operationId: createImport
      summary: Import a CSV or xlsx file, all or nothing
      description: >-
        Also needs the write permission of the type. A file has at most 20 MB and 100,000 rows. A dry run lists the
        errors in its report; otherwise they are a 422 whose fields have the form rows.<row number>.<field>.
      x-permission: [item.write, partner.write, bom.write, stock.write, so.write]
      x-body-limit: 21100000
      parameters:
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/ImportType' } }
        - name: site_id
          in: query
          description: Needed for the types that belong to a site, unless the caller has only one.
          schema: { type: string, format: uuid }
        - { name: dry_run, in: query, schema: { type: boolean } }
        - name: encoding
          in: query
          description: The encoding of a CSV file that is not UTF-8 and has no byte order mark.
          schema: { $ref: '#/components/schemas/ImportEncoding' }
        - name: decimal_separator
          in: query
          description: How to read a number such as 1,234 when nothing in the file settles it.
          schema: { $ref: '#/components/schemas/ImportDecimalSeparator' }
        - name: date_order
          in: query
          description: How to read a date such as 03/04/2027 when nothing in the file settles it.
          schema: { $ref: '#/components/schemas/ImportDateOrder' }
        - name: parent_sku
          in: query
          description: The parent of BOM rows that name none.
          schema: { $ref: './common.yaml#/components/schemas/Name' }
        - name: merge_repeated_keys
          in: query
          description: Keep the first row of each key, with the sum of the quantities.
          schema: { type: boolean }
        - { name: skip_rows_without_key, in: query, schema: { type: boolean } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } }
      responses:
        '200':
          description: The report of a dry run, which changes nothing.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } }
        '201':
          description: The report of a committed import.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } }
  /import-templates:
    get:
      operationId: getImportTemplate
      summary: Download the header row of an import type
      x-permission: [item.write, partner.write, bom.write, stock.write, so.write]
      parameters:
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/ImportType' } }
      responses:
        '200':
          description: The template.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { text/csv: { schema: { type: string, format: binary } } }
  /exports:
    get:
      operationId: getExport
      summary: Download the records of an import type, in a form that imports back
      description: Also needs the read permission of the type.
      x-permission: [item.read, partner.read, bom.read, wo.read, stock.read, so.read]
      parameters:
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/ImportType' } }
        - name: site_id
          in: query
          description: Needed for the types that belong to a site, unless the caller has only one.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The records.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { text/csv: { schema: { type: string, format: binary } } }
components:
  schemas:
    ImportType:
      type: string
      enum: [partners, items, work_centres, bom_lines, bom_operations, opening_stock, sales_order_lines]
    ImportEncoding: { type: string, enum: [windows-1252, windows-1250, windows-1251] }
    ImportDecimalSeparator: { type: string, enum: [point, comma] }
    ImportDateOrder: { type: string, enum: [day_first, month_first] }
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
        column_mapping:
          description: >-
            A JSON object from field name to column header. It overrides the suggested mapping, and an empty header
            leaves a field out.
          type: string
    ImportColumn:
      type: object
      required: [header, sample]
      properties:
        header: { description: Unique within the file., type: string }
        sample: { description: The first value of the column., type: string }
    ImportField:
      type: object
      required: [name, is_required]
      properties:
        name: { type: string }
        is_required: { type: boolean }
        header: { description: The column that the field is read from., type: string }
    ImportError:
      type: object
      required: [code, detail]
      properties:
        row: { description: The row number as a spreadsheet shows it. Absent for the whole file., type: integer }
        field: { type: string }
        header: { type: string }
        value: { description: The text of the cell., type: string }
        code: { type: string }
        detail: { type: string }
        values:
          description: The names and numbers that a message about this code needs.
          type: object
          x-go-type-skip-optional-pointer: true
          additionalProperties: { type: string }
    ImportReport:
      description: The counts are rows of the file. created, updated and unchanged are 0 while there are errors.
      type: object
      required:
        [row_count, created_count, updated_count, unchanged_count, merged_count, skipped_count, columns, fields,
         error_count, error_codes, errors]
      properties:
        row_count: { type: integer }
        created_count: { type: integer }
        updated_count: { type: integer }
        unchanged_count: { type: integer }
        merged_count: { type: integer }
        skipped_count: { description: Rows without a key and a row of totals., type: integer }
        qty_total: { $ref: './common.yaml#/components/schemas/Decimal' }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        fields: { type: array, items: { $ref: '#/components/schemas/ImportField' } }
        error_count: { type: integer }
        error_codes: { description: Every code that occurs., type: array, items: { type: string } }
        errors: { description: The first 100., type: array, items: { $ref: '#/components/schemas/ImportError' } }
