openapi: 3.1.0
info:
  title: Keyglot API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      description: Returns the signed-in account.
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteAccount
      description: Deletes the account with its usage, purchases and sessions.
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /ai:
    post:
      operationId: runAi
      description: Translates, corrects, rewrites or answers a text. Only a success
        counts as used.
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AiRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AiResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mails a reset code if the address has an account. The response
        does not tell.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Sets a new password, revokes every session and starts a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Issues new tokens. The request can be repeated if its response
        is lost.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/resend:
    post:
      operationId: resendCode
      description: Mails a new verification code, which replaces the previous one.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResendResult'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/signin:
    post:
      operationId: signIn
      description: Starts a session. A wrong address or password is a 400.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/signout:
    post:
      operationId: signOut
      description: Revokes every token of this session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/signup:
    post:
      operationId: signUp
      description: Creates an unverified account, signs it in and mails a verification
        code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: verifyEmail
      description: Verifies the address with the mailed code. A wrong code is a 400.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /billing/purchases:
    post:
      operationId: redeemPurchase
      description: Verifies a purchase, renewal or restored purchase, and sets the
        plan.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountState'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Reports whether this worker can reach the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /usage:
    get:
      operationId: getUsage
      description: Returns the plan, with the used counts and limits of the current
        period.
      tags:
      - usage
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Account:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
        verified:
          type: boolean
        plan:
          $ref: '#/components/schemas/Plan'
        periodEnd:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - email
      - periodEnd
      - plan
      - userId
      - verified
    AccountState:
      type: object
      description: The result of a purchase, and each message of /ws/account.
      properties:
        account:
          $ref: '#/components/schemas/Account'
        usage:
          $ref: '#/components/schemas/Usage'
      required:
      - account
      - usage
    AiRequest:
      type: object
      properties:
        feature:
          $ref: '#/components/schemas/Feature'
        text:
          type: string
          description: The length is counted in code points.
          maxLength: 4000
        sourceLang:
          oneOf:
          - $ref: '#/components/schemas/LanguageCode'
          - $ref: '#/components/schemas/Null'
        targetLang:
          description: Required for translate.
          oneOf:
          - $ref: '#/components/schemas/LanguageCode'
          - $ref: '#/components/schemas/Null'
        tone:
          description: Required for rewrite.
          oneOf:
          - $ref: '#/components/schemas/Tone'
          - $ref: '#/components/schemas/Null'
        strength:
          description: For rewrite; 2 if omitted.
          oneOf:
          - $ref: '#/components/schemas/Strength'
          - $ref: '#/components/schemas/Null'
        formality:
          description: For translate; auto if omitted.
          oneOf:
          - $ref: '#/components/schemas/Formality'
          - $ref: '#/components/schemas/Null'
      required:
      - feature
      - text
    AiResult:
      type: object
      properties:
        requestId:
          type: string
          format: uuid
        output:
          type: string
        detectedLang:
          description: Null for ask, an unsupported language or a text that is too
            short to tell.
          oneOf:
          - $ref: '#/components/schemas/LanguageCode'
          - $ref: '#/components/schemas/Null'
        remaining:
          type: integer
          description: Requests left for this feature.
        limits:
          $ref: '#/components/schemas/Limits'
      required:
      - detectedLang
      - limits
      - output
      - remaining
      - requestId
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        retryAfterSeconds:
          type: integer
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ErrorCode:
      enum:
      - validation_failed
      - invalid_request
      - body_too_large
      - not_found
      - unauthenticated
      - invalid_credentials
      - email_taken
      - invalid_code
      - expired_code
      - unverified
      - quota_exceeded
      - rate_limited
      - model_error
      - model_unavailable
      - model_timeout
      - invalid_purchase
      - purchase_in_use
      - billing_unavailable
      - server_error
      type: string
    Feature:
      enum:
      - translate
      - grammar
      - rewrite
      - ask
      type: string
    Formality:
      enum:
      - auto
      - informal
      - formal
      type: string
    Health:
      type: object
      properties:
        ok:
          type: boolean
      required:
      - ok
    LanguageCode:
      enum:
      - ar
      - bg
      - bn
      - ca
      - cs
      - da
      - de
      - el
      - en
      - es
      - et
      - fa
      - fi
      - fil
      - fr
      - gu
      - he
      - hi
      - hr
      - hu
      - id
      - it
      - ja
      - kn
      - ko
      - lt
      - lv
      - ml
      - mr
      - ms
      - nb
      - nl
      - pa
      - pl
      - pt
      - ro
      - ru
      - sk
      - sl
      - sr
      - sv
      - sw
      - ta
      - te
      - th
      - tr
      - uk
      - ur
      - vi
      - zh
      type: string
    Limits:
      type: object
      properties:
        translate:
          type: integer
        grammar:
          type: integer
        rewrite:
          type: integer
        ask:
          type: integer
      required:
      - ask
      - grammar
      - rewrite
      - translate
    'Null':
      type: 'null'
    PasswordResetConfirmRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 256
        code:
          type: string
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    Plan:
      enum:
      - free
      - proMonthly
      - proAnnual
      type: string
    ProductId:
      enum:
      - proMonthly
      - proAnnual
      type: string
    PurchaseRequest:
      type: object
      properties:
        productId:
          $ref: '#/components/schemas/ProductId'
        purchaseToken:
          type: string
          maxLength: 4096
      required:
      - productId
      - purchaseToken
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
      required:
      - refresh
    ResendResult:
      type: object
      properties:
        retryAfterSeconds:
          type: integer
      required:
      - retryAfterSeconds
    Session:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - access
      - account
      - refresh
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 256
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 256
      required:
      - email
      - password
    Strength:
      enum:
      - 1
      - 2
      - 3
      type: integer
    Tokens:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    Tone:
      enum:
      - professional
      - friendly
      - friendlyFirm
      - shortDirect
      type: string
    Usage:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        periodStart:
          type: string
          format: date-time
        resetsAt:
          type: string
          format: date-time
        translateUsed:
          type: integer
        grammarUsed:
          type: integer
        rewriteUsed:
          type: integer
        askUsed:
          type: integer
        limits:
          $ref: '#/components/schemas/Limits'
      required:
      - askUsed
      - grammarUsed
      - limits
      - periodStart
      - plan
      - resetsAt
      - rewriteUsed
      - translateUsed
    VerifyRequest:
      type: object
      properties:
        code:
          type: string
      required:
      - code
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
