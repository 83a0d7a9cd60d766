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
  /roles:
    get:
      operationId: listRoles
      summary: List the roles by name
      x-permission: [user.manage, integration.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
      responses:
        '200':
          description: A page of roles.
          content: { application/json: { schema: { $ref: '#/components/schemas/RolePage' } } }
    post:
      operationId: createRole
      summary: Create a role from permissions that the caller has
      x-permission: user.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoleInput' } } }
      responses:
        '201':
          description: The role.
          content: { application/json: { schema: { $ref: '#/components/schemas/Role' } } }
  /roles/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getRole
      summary: Read a role
      x-permission: user.manage
      responses:
        '200':
          description: The role.
          content: { application/json: { schema: { $ref: '#/components/schemas/Role' } } }
    put:
      operationId: updateRole
      summary: Replace a role
      x-permission: user.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoleInput' } } }
      responses:
        '200':
          description: The role.
          content: { application/json: { schema: { $ref: '#/components/schemas/Role' } } }
    delete:
      operationId: deleteRole
      summary: Delete a role that no user or API key has
      x-permission: user.manage
      responses:
        '204': { description: The role is deleted. }
  /users:
    get:
      operationId: listUsers
      summary: List the users of the caller's sites by name
      x-permission: user.manage
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/UserStatus' } }
      responses:
        '200':
          description: A page of users.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserPage' } } }
    post:
      operationId: createUser
      summary: Create a user, and send an invitation unless a password is given
      x-permission: user.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserInput' } } }
      responses:
        '201':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
  /users/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getUser
      summary: Read a user
      x-permission: user.manage
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    put:
      operationId: updateUser
      summary: Replace a user; a new email or password ends their sign-ins
      x-permission: user.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserInput' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
  /users/{id}/deactivate:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: deactivateUser
      summary: Refuse a user's requests from now on
      x-permission: user.manage
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
  /users/{id}/activate:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: activateUser
      summary: Let a deactivated user sign in again
      x-permission: user.manage
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
  /colleagues:
    get:
      operationId: listColleagues
      summary: List the names of the users of the caller's sites
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
        - { name: includes_deactivated, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: A page of colleagues.
          content: { application/json: { schema: { $ref: '#/components/schemas/ColleaguePage' } } }
  /auth/magic:
    post:
      operationId: requestLink
      summary: Mail a link with a one-time code, if the email belongs to an active user
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LinkRequestInput' } } }
      responses:
        '202': { description: The same response for any email. }
  /auth/magic/verify:
    post:
      operationId: verifyLink
      summary: Exchange a link's code for tokens, and optionally set the password
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LinkCodeInput' } } }
      responses:
        '200':
          description: The tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/link:
    get:
      operationId: getLinkPage
      summary: Show the page that passes a mailed code to the app, without using the code
      security: []
      parameters:
        - { name: code, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - { name: purpose, in: query, required: true, schema: { $ref: '#/components/schemas/LinkPurpose' } }
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
  /me/profile:
    put:
      operationId: updateProfile
      summary: Change the caller's name
      x-permission: authenticated
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileInput' } } }
      responses:
        '200':
          description: The caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
  /me/password:
    put:
      operationId: changePassword
      summary: Change the caller's password and end their sign-ins
      x-permission: authenticated
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } } }
      responses:
        '200':
          description: The tokens of a new sign-in.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /users/{id}/invite:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: inviteUser
      summary: Mail a new invitation
      x-permission: user.manage
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
  /company:
    get:
      operationId: getCompany
      summary: Read the company's details
      x-permission: settings.manage
      responses:
        '200':
          description: The company.
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
    put:
      operationId: updateCompany
      summary: Replace the company's details
      x-permission: settings.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyInput' } } }
      responses:
        '200':
          description: The company.
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
  /company/logo:
    get:
      operationId: getCompanyLogo
      summary: Read the logo that documents show
      x-permission: settings.manage
      responses:
        '200':
          description: The logo.
          content: { application/json: { schema: { $ref: '#/components/schemas/CompanyLogo' } } }
    put:
      operationId: updateCompanyLogo
      summary: Replace the logo
      x-permission: settings.manage
      x-body-limit: 2097152
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyLogoInput' } } }
      responses:
        '200':
          description: The stored logo.
          content: { application/json: { schema: { $ref: '#/components/schemas/CompanyLogo' } } }
    delete:
      operationId: deleteCompanyLogo
      summary: Remove the logo
      x-permission: settings.manage
      responses:
        '204': { description: The logo is removed. }
  /sites:
    get:
      operationId: listSites
      summary: List the caller's sites
      x-permission: authenticated
      responses:
        '200':
          description: All of the sites.
          content: { application/json: { schema: { $ref: '#/components/schemas/SitePage' } } }
  /sites/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getSite
      summary: Read a site
      x-permission: authenticated
      responses:
        '200':
          description: The site.
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
    put:
      operationId: updateSite
      summary: Replace a site
      x-permission: settings.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteInput' } } }
      responses:
        '200':
          description: The site.
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
  /departments:
    get:
      operationId: listDepartments
      summary: List departments by name
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: A page of departments.
          content: { application/json: { schema: { $ref: '#/components/schemas/DepartmentPage' } } }
    post:
      operationId: createDepartment
      summary: Create a department
      x-permission: settings.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DepartmentInput' } } }
      responses:
        '201':
          description: The department.
          content: { application/json: { schema: { $ref: '#/components/schemas/Department' } } }
  /departments/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    get:
      operationId: getDepartment
      summary: Read a department
      x-permission: authenticated
      responses:
        '200':
          description: The department.
          content: { application/json: { schema: { $ref: '#/components/schemas/Department' } } }
    put:
      operationId: updateDepartment
      summary: Rename a department
      x-permission: settings.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DepartmentInput' } } }
      responses:
        '200':
          description: The department.
          content: { application/json: { schema: { $ref: '#/components/schemas/Department' } } }
    delete:
      operationId: deleteDepartment
      summary: Delete a department that no task or workflow names
      x-permission: settings.manage
      responses:
        '204': { description: The department is deleted. }
  /number-sequences:
    get:
      operationId: listNumberSequences
      summary: List this year's next document numbers
      x-permission: settings.manage
      responses:
        '200':
          description: All of the sequences.
          content: { application/json: { schema: { $ref: '#/components/schemas/NumberSequencePage' } } }
  /number-sequences/{prefix}:
    parameters:
      - { name: prefix, in: path, required: true, schema: { $ref: '#/components/schemas/NumberPrefix' } }
    put:
      operationId: updateNumberSequence
      summary: Set this year's next number
      x-permission: settings.manage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NumberSequenceInput' } } }
      responses:
        '200':
          description: The sequence.
          content: { application/json: { schema: { $ref: '#/components/schemas/NumberSequence' } } }
  /api-keys:
    get:
      operationId: listApiKeys
      summary: List API keys from the newest
      x-permission: integration.manage
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of keys.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApiKeyPage' } } }
    post:
      operationId: createApiKey
      summary: Create an API key
      x-permission: integration.manage
      description: Ignores Idempotency-Key, because a stored response would hold the secret.
      x-idempotency: handler
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApiKeyInput' } } }
      responses:
        '201':
          description: The key with its secret.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApiKey' } } }
  /api-keys/{id}/revoke:
    parameters:
      - $ref: './common.yaml#/components/parameters/ID'
    post:
      operationId: revokeApiKey
      summary: Refuse a key's requests from now on
      x-permission: integration.manage
      responses:
        '200':
          description: The key.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApiKey' } } }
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
        is_passwordless: { description: Present for a user who has not chosen a password., type: boolean }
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
    RoleAction: { type: string, enum: [edit, delete] }
    RoleInput:
      type: object
      additionalProperties: false
      required: [name, permissions]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        permissions: { type: array, maxItems: 100, items: { $ref: './common.yaml#/components/schemas/Permission' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Role:
      type: object
      required: [id, name, permissions, user_count, version, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        permissions: { type: array, items: { $ref: './common.yaml#/components/schemas/Permission' } }
        user_count: { description: The active users of the caller's sites., type: integer, format: int32 }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/RoleAction' } }
    RolePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Role' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    UserStatus: { type: string, enum: [active, deactivated] }
    UserAction: { type: string, enum: [edit, deactivate, activate, invite] }
    UserInput:
      type: object
      additionalProperties: false
      required: [email, name, site_ids]
      properties:
        email: { $ref: './common.yaml#/components/schemas/Email' }
        name: { $ref: './common.yaml#/components/schemas/Name' }
        role_id: { type: string, format: uuid }
        site_ids: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        department_ids: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        password: { $ref: '#/components/schemas/Password' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    User:
      type: object
      required: [id, email, name, site_ids, site_names, department_ids, department_names, active, has_password, version, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string }
        role_id: { type: string, format: uuid }
        role_name: { type: string }
        site_ids: { type: array, items: { type: string, format: uuid } }
        site_names: { type: array, items: { type: string } }
        department_ids: { type: array, items: { type: string, format: uuid } }
        department_names: { type: array, items: { type: string } }
        active: { type: boolean }
        has_password: { type: boolean }
        version: { $ref: './common.yaml#/components/schemas/Version' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/UserAction' } }
    UserPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/User' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    Colleague:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role_name: { type: string }
    ColleaguePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Colleague' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    LinkPurpose: { type: string, enum: [sign_in, invitation, password_reset] }
    LinkRequestInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: './common.yaml#/components/schemas/Email' }
        is_password_reset: { description: Words the mail as a password reset., type: boolean }
    LinkCodeInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, maxLength: 200 }
        password: { $ref: '#/components/schemas/Password' }
    ProfileInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        current_password: { description: Required if the caller has a password., type: string, maxLength: 200 }
        password: { $ref: '#/components/schemas/Password' }
    CompanyInput:
      type: object
      additionalProperties: false
      required: [name, scrap_reasons, version]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Percent' }
        address: { $ref: './common.yaml#/components/schemas/LongText' }
        tax_id: { $ref: './common.yaml#/components/schemas/ShortText' }
        email: { $ref: './common.yaml#/components/schemas/Email' }
        phone: { $ref: './common.yaml#/components/schemas/ShortText' }
        payment_instructions: { $ref: './common.yaml#/components/schemas/LongText' }
        scrap_reasons: { type: array, minItems: 1, maxItems: 50, items: { $ref: './common.yaml#/components/schemas/Name' } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Company:
      type: object
      required: [id, name, currency, tax_rate_pct, address, tax_id, email, phone, payment_instructions, scrap_reasons, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        currency: { type: string }
        tax_rate_pct: { $ref: './common.yaml#/components/schemas/Decimal' }
        address: { type: string }
        tax_id: { type: string }
        email: { type: string }
        phone: { type: string }
        payment_instructions: { type: string }
        scrap_reasons: { type: array, items: { type: string } }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    CompanyLogoInput:
      type: object
      additionalProperties: false
      required: [png]
      properties:
        png: { description: A PNG of at most 1200 by 1200 pixels in base64., type: string, format: byte }
    CompanyLogo:
      type: object
      properties:
        png: { description: A PNG in base64. Absent without a logo., type: string, format: byte }
    SitePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Site' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    DepartmentInput:
      type: object
      additionalProperties: false
      required: [site_id, name]
      properties:
        site_id: { description: Cannot change., type: string, format: uuid }
        name: { $ref: './common.yaml#/components/schemas/Name' }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    Department:
      type: object
      required: [id, site_id, site_name, name, user_count, version]
      properties:
        id: { type: string, format: uuid }
        site_id: { type: string, format: uuid }
        site_name: { type: string }
        name: { type: string }
        user_count: { type: integer, format: int32 }
        version: { $ref: './common.yaml#/components/schemas/Version' }
    DepartmentPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Department' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    NumberPrefix: { type: string, enum: [QT, SO, DN, PO, GR, WO, INV, CN, NC, MJ] }
    NumberSequenceInput:
      type: object
      additionalProperties: false
      required: [next_sequence]
      properties:
        next_sequence: { type: integer, format: int32, minimum: 1, maximum: 99999999 }
    NumberSequence:
      type: object
      required: [prefix, next_sequence, next_number, is_editable]
      properties:
        prefix: { $ref: '#/components/schemas/NumberPrefix' }
        next_sequence: { type: integer, format: int32 }
        next_number: { type: string }
        is_editable: { description: False for INV and CN after the year's first document., type: boolean }
    NumberSequencePage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/NumberSequence' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
    ApiKeyAction: { type: string, enum: [revoke] }
    ApiKeyInput:
      type: object
      additionalProperties: false
      required: [name, role_id, site_ids]
      properties:
        name: { $ref: './common.yaml#/components/schemas/Name' }
        role_id: { type: string, format: uuid }
        site_ids: { type: array, minItems: 1, maxItems: 200, items: { type: string, format: uuid } }
    ApiKey:
      type: object
      required: [id, name, site_names, suffix, active, created_at, allowed_actions]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role_name: { type: string }
        site_names: { type: array, items: { type: string } }
        suffix: { description: The last characters of the secret., type: string }
        secret: { description: The bearer token. Only the response of the creation has it., type: string }
        active: { type: boolean }
        created_at: { type: string, format: date-time }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/ApiKeyAction' } }
    ApiKeyPage:
      type: object
      required: [data, next_cursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/ApiKey' } }
        next_cursor: { $ref: './common.yaml#/components/schemas/NextCursor' }
