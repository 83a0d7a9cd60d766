openapi: 3.0.3
info: { title: provisioning, version: '' }
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Check the database connection and read the server's capabilities
      security: []
      responses:
        '200':
          description: The database answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
  /onboarding:
    post:
      operationId: createCompany
      summary: Create a company with its first site and admin
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OnboardingInput' } } }
      responses:
        '201':
          description: The admin's tokens.
          content: { application/json: { schema: { $ref: './identity.yaml#/components/schemas/Tokens' } } }
  /sites:
    post:
      operationId: createSite
      summary: Create a site with its default location, assigned to the caller
      x-permission: settings.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './identity.yaml#/components/schemas/SiteInput' } } }
      responses:
        '201':
          description: The site.
          content: { application/json: { schema: { $ref: './identity.yaml#/components/schemas/Site' } } }
components:
  schemas:
    Health:
      type: object
      required: [is_onboarding_open, is_mail_configured]
      properties:
        is_onboarding_open: { type: boolean }
        is_mail_configured: { type: boolean }
    OnboardingInput:
      type: object
      additionalProperties: false
      required: [company_name, currency, site_name, timezone, name, email, password]
      properties:
        company_name: { $ref: './common.yaml#/components/schemas/Name' }
        currency: { description: An ISO 4217 code., type: string, format: currency }
        site_name: { $ref: './common.yaml#/components/schemas/Name' }
        timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        name: { $ref: './common.yaml#/components/schemas/Name' }
        email: { $ref: './common.yaml#/components/schemas/Email' }
        password: { $ref: './identity.yaml#/components/schemas/Password' }
