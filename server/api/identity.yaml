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
      summary: List the names of the active users of the caller's sites
      x-permission: authenticated
      parameters:
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/SiteFilter'
      responses:
        '200':
          description: A page of colleagues.
          content: { application/json: { schema: { $ref: '#/components/schemas/ColleaguePage' } } }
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
