openapi: 3.0.3
info: { title: identity, version: '' }
paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Exchange an email and password for tokens
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200':
          description: The tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate a refresh token
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } } }
      responses:
        '200':
          description: The new tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/logout:
    post:
      operationId: signOut
      summary: End the sign-in that a refresh token belongs to
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } } }
      responses:
        '204': { description: The sign-in has ended. }
  /me:
    get:
      operationId: getMe
      summary: Read the caller's profile, permissions and sites
      x-permission: authenticated
      responses:
        '200':
          description: The caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
components:
  schemas:
    Password: { description: 8 characters to 72 bytes., type: string, minLength: 8, maxLength: 72 }
    SignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: './common.yaml#/components/schemas/Email' }
        password: { type: string, maxLength: 200 }
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required: [refresh_token]
      properties:
        refresh_token: { type: string, maxLength: 200 }
    Tokens:
      type: object
      required: [access_token, refresh_token]
      properties:
        access_token: { type: string }
        refresh_token: { type: string }
    Me:
      type: object
      required: [id, name, email, permissions, sites, company]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        role_name: { description: Absent for a user without a role., type: string }
        permissions: { type: array, items: { $ref: './common.yaml#/components/schemas/Permission' } }
        sites: { type: array, items: { $ref: '#/components/schemas/MeSite' } }
        company: { $ref: '#/components/schemas/MeCompany' }
    MeSite:
      type: object
      required: [id, name, timezone, default_location_id]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        default_location_id: { type: string, format: uuid }
    MeCompany:
      type: object
      required: [id, name, currency, currency_digits, tax_rate_pct, scrap_reasons]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        currency: { type: string }
        currency_digits: { description: The decimal places of the currency's minor unit., type: integer, format: int32 }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        scrap_reasons: { type: array, items: { type: string } }
    SiteInput:
      type: object
      additionalProperties: false
      required: [name, timezone]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        address: { $ref: './common.yaml#/components/schemas/LongText' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Site:
      type: object
      required: [id, name, timezone, address, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        address: { type: string }
        version: { $ref: './common.yaml#/components/schemas/Version' }
