openapi: 3.0.3

info:
  title: Kilopost API
  version: 1.0.0
  description: |
    The contract between the Kilopost server, the phone app and the desk.

    **Access.** An operation needs a Bearer token unless its `security` is empty. `x-role` limits it to one
    role (403 `forbidden` for the other). A driver reaches only their own delivery; any other is 404.

    **Requests.** An empty query parameter counts as omitted. So does a null member of a body or frame,
    except in a PATCH. A request with a `clientId` can be repeated; it gets the first result and changes
    nothing.

    **Responses.** Every response carries the header `Kilopost-Api: 1`, by which a client tells this API from
    a captive portal or proxy. Errors are problem details with a stable `code`.

    **Socket.** `GET /ws` carries JSON frames `{event, data, ackId?}`, where `ackId` is a string or a number.
    The client sends `handshake` first, then `room:join`, `room:leave`, `message:send` or `ping`. The server
    answers each frame that has an `ackId` with `ack`, and sends each DeliveryEvent of a joined room as the
    `data` of a frame named after its `event`. It closes with code 4401 when the token is invalid, expired
    or revoked.

security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [system]
      summary: The process is running
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Error" }

  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: PostgreSQL answers
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Error" }

  /config:
    get:
      operationId: getPublicConfig
      tags: [system]
      summary: Settings that clients need
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PublicConfig" }
        default: { $ref: "#/components/responses/Error" }

  /auth/register:
    post:
      operationId: registerDriver
      tags: [account]
      summary: Create a driver account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RegisterRequest" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/login:
    post:
      operationId: logIn
      tags: [account]
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LoginRequest" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [account]
      summary: Get a new access token
      description: Safe to repeat after a lost response.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RefreshTokenRequest" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/logout:
    post:
      operationId: logOut
      tags: [account]
      summary: Revoke a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RefreshTokenRequest" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /auth/desk/login:
    post:
      operationId: logInToDesk
      tags: [account]
      summary: Sign an operator in with a cookie
      description: A driver gets 403 `forbidden`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LoginRequest" }
      responses:
        "200":
          description: OK
          headers: { Set-Cookie: { required: true, schema: { type: string } } }
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeskSession" }
        default: { $ref: "#/components/responses/Error" }

  /auth/desk/refresh:
    post:
      operationId: refreshDeskSession
      tags: [account]
      summary: Get a new access token from the cookie
      security: []
      parameters: [{ $ref: "#/components/parameters/RefreshCookie" }]
      responses:
        "200":
          description: OK
          headers: { Set-Cookie: { required: true, schema: { type: string } } }
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeskSession" }
        default: { $ref: "#/components/responses/Error" }

  /auth/desk/logout:
    post:
      operationId: logOutOfDesk
      tags: [account]
      summary: Revoke and clear the cookie
      security: []
      parameters: [{ $ref: "#/components/parameters/RefreshCookie" }]
      responses:
        "204":
          description: Done
          headers: { Set-Cookie: { required: true, schema: { type: string } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      summary: E-mail a reset code
      description: The response is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetRequest" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [account]
      summary: Set a new password with the code
      description: Revokes every refresh token of the account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetConfirmation" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /auth/invitation/accept:
    post:
      operationId: acceptInvitation
      tags: [account]
      summary: Set an invited operator's password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InvitationAcceptance" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }

  /me:
    get:
      operationId: getProfile
      tags: [account]
      summary: The signed-in user
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateProfile
      tags: [account]
      summary: Change name, phone or language
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProfileUpdate" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }

  /me/password:
    post:
      operationId: changePassword
      tags: [account]
      summary: Change the password
      description: Revokes the account's other refresh tokens. A wrong `currentPassword` is 403 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordChange" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /me/deletion:
    post:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account
      description: 409 `active_delivery_exists` during a delivery.
      x-role: driver
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AccountDeletion" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /me/active-delivery:
    get:
      operationId: getActiveDelivery
      tags: [delivery]
      summary: The joined delivery that has not ended
      x-role: driver
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ActiveDelivery" }
        default: { $ref: "#/components/responses/Error" }

  /me/past-deliveries:
    get:
      operationId: listPastDeliveries
      tags: [delivery]
      summary: The driver's unloaded deliveries, newest first
      x-role: driver
      parameters:
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeliveryHeaderPage" }
        default: { $ref: "#/components/responses/Error" }

  /users:
    get:
      operationId: listUsers
      tags: [team]
      summary: Drivers or operators, by name
      x-role: operator
      parameters:
        - name: role
          in: query
          required: true
          schema: { $ref: "#/components/schemas/Role" }
        - { $ref: "#/components/parameters/Query" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UserPage" }
        default: { $ref: "#/components/responses/Error" }

  /invitations:
    post:
      operationId: inviteOperator
      tags: [team]
      summary: Invite an operator by e-mail
      description: Inviting an invited address again sends a new link.
      x-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InvitationRequest" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }

  /users/{id}/deactivate:
    post:
      operationId: deactivateUser
      tags: [team]
      summary: End a user's access, open sockets included
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }

  /users/{id}/reactivate:
    post:
      operationId: reactivateUser
      tags: [team]
      summary: Restore a user's access
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries:
    get:
      operationId: listDeliveries
      tags: [delivery]
      summary: Search deliveries
      description: Those that need attention come first, then the newest. `query` matches code, title, plate or driver.
      x-role: operator
      parameters:
        - { $ref: "#/components/parameters/Query" }
        - { $ref: "#/components/parameters/Status" }
        - { $ref: "#/components/parameters/View" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeliveryListPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createDelivery
      tags: [delivery]
      summary: Create a delivery
      x-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeliveryInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Delivery" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries.csv:
    get:
      operationId: exportDeliveries
      tags: [report]
      summary: The filtered list as CSV
      x-role: operator
      parameters:
        - { $ref: "#/components/parameters/Query" }
        - { $ref: "#/components/parameters/Status" }
        - { $ref: "#/components/parameters/View" }
        - { $ref: "#/components/parameters/OutputLanguage" }
        - { $ref: "#/components/parameters/TimeZone" }
      responses:
        "200":
          description: OK
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/join:
    post:
      operationId: joinDelivery
      tags: [delivery]
      summary: Join or resume a delivery by its code
      description: 404 `code_not_found`; 409 `code_in_use`, `delivery_ended` or `active_delivery_exists`.
      x-role: driver
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/JoinRequest" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Delivery" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}:
    get:
      operationId: getDelivery
      tags: [delivery]
      summary: A consistent snapshot of a delivery
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Delivery" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateDelivery
      tags: [delivery]
      summary: Edit a delivery
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeliveryUpdate" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Delivery" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/cancel:
    post:
      operationId: cancelDelivery
      tags: [delivery]
      summary: Cancel before Start
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/release:
    post:
      operationId: releaseDelivery
      tags: [delivery]
      summary: Free the code for a relief driver
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/leave:
    post:
      operationId: leaveDelivery
      tags: [delivery]
      summary: Leave before Start
      x-role: driver
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LeaveCommand" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/code-emails:
    post:
      operationId: emailDeliveryCode
      tags: [delivery]
      summary: E-mail the code to a driver
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeEmailRequest" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/checklist/{itemId}:
    post:
      operationId: setChecklistItem
      tags: [delivery]
      summary: Check or uncheck a checklist item
      x-role: driver
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - name: itemId
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChecklistItemCommand" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChecklistItem" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/status:
    post:
      operationId: changeStatus
      tags: [delivery]
      summary: Change the status
      description: 409 `status_conflict` when the transition is not allowed; its note and photo stay in the timeline.
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StatusCommand" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StatusChange" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/updates:
    get:
      operationId: listUpdates
      tags: [delivery]
      summary: Events after a sequence
      description: A former driver gets 409 `assignment_ended`.
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - name: since
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeliveryUpdates" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/fixes:
    post:
      operationId: sendFixes
      tags: [tracking]
      summary: Store a batch of fixes
      x-role: driver
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FixBatch" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FixBatchResult" }
        default: { $ref: "#/components/responses/Error" }
    get:
      operationId: listFixes
      tags: [tracking]
      summary: Fixes in time order, 1,000 a page
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - { $ref: "#/components/parameters/Cursor" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PositionFixPage" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/track:
    get:
      operationId: getTrack
      tags: [tracking]
      summary: The simplified driven track
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - { $ref: "#/components/parameters/Cursor" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Track" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/progress:
    get:
      operationId: getProgress
      tags: [tracking]
      summary: Position, distance, device state and arrival times
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeliveryProgress" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/location-reports:
    post:
      operationId: reportLocationAccess
      tags: [problem]
      summary: Report that location went off or on
      x-role: driver
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LocationReportCommand" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/points:
    post:
      operationId: addPoint
      tags: [point]
      summary: Add a point
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PointInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Point" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/point-order:
    put:
      operationId: reorderPoints
      tags: [point]
      summary: Reorder the points
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PointOrder" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /points/{id}:
    put:
      operationId: updatePoint
      tags: [point]
      summary: Edit a point
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PointInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Point" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: removePoint
      tags: [point]
      summary: Remove a point
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /points/{id}/state:
    post:
      operationId: setPointState
      tags: [point]
      summary: Set a point's state
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PointStateCommand" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Point" }
        default: { $ref: "#/components/responses/Error" }

  /points/{id}/departure:
    post:
      operationId: recordPointDeparture
      tags: [point]
      summary: Record that the truck left a point
      x-role: driver
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PointDepartureCommand" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Point" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/alerts:
    get:
      operationId: listAlerts
      tags: [alert]
      summary: Alerts, newest first
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AlertEventPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: recordAlert
      tags: [alert]
      summary: Record an alert that the phone raised
      x-role: driver
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AlertCommand" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AlertEvent" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/photos:
    post:
      operationId: uploadPhoto
      tags: [photo]
      summary: Upload a JPEG, PNG or WebP photo of at most 5 MB
      description: A full disk is 507 `storage_full`, which a client retries.
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [clientId, file]
              properties:
                clientId: { type: string, format: uuid }
                file: { type: string, format: binary }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Photo" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/photos/{photoId}:
    get:
      operationId: getPhoto
      tags: [photo]
      summary: A photo
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - { $ref: "#/components/parameters/PhotoId" }
      responses:
        "200":
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/photos/{photoId}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      tags: [photo]
      summary: A photo's thumbnail
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - { $ref: "#/components/parameters/PhotoId" }
      responses:
        "200":
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/messages:
    get:
      operationId: listMessages
      tags: [chat]
      summary: Messages, newest first
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChatMessagePage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: sendMessage
      tags: [chat]
      summary: Send a message
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MessageCommand" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChatMessage" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/read-marks:
    post:
      operationId: markMessagesRead
      tags: [chat]
      summary: Mark messages as read
      parameters: [{ $ref: "#/components/parameters/Id" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ReadMarkCommand" }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/report.pdf:
    get:
      operationId: getTripReport
      tags: [report]
      summary: The trip report
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - { $ref: "#/components/parameters/OutputLanguage" }
        - { $ref: "#/components/parameters/TimeZone" }
        - name: units
          in: query
          schema: { $ref: "#/components/schemas/Units" }
      responses:
        "200":
          description: OK
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/track.gpx:
    get:
      operationId: exportTrack
      tags: [report]
      summary: Every fix as GPX
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "200":
          description: OK
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/gpx+xml: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/tracking-links:
    get:
      operationId: listTrackingLinks
      tags: [link]
      summary: Customer links that are in force
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TrackingLinkPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createTrackingLink
      tags: [link]
      summary: Create a customer link
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TrackingLink" }
        default: { $ref: "#/components/responses/Error" }

  /deliveries/{id}/tracking-links/{linkId}:
    delete:
      operationId: revokeTrackingLink
      tags: [link]
      summary: Revoke a customer link
      x-role: operator
      parameters:
        - { $ref: "#/components/parameters/Id" }
        - name: linkId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /tracking/{token}:
    get:
      operationId: getPublicTracking
      tags: [link]
      summary: The customer's view
      description: An unknown, revoked or expired token, or a cancelled delivery, is 404.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PublicTracking" }
        default: { $ref: "#/components/responses/Error" }

  /fleet/counts:
    get:
      operationId: getFleetCounts
      tags: [fleet]
      summary: Counts for the desk's filters and badges
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Query" }]
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FleetCounts" }
        default: { $ref: "#/components/responses/Error" }

  /fleet/positions:
    get:
      operationId: listFleetPositions
      tags: [fleet]
      summary: The last position of every active delivery, in one page
      x-role: operator
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FleetPositionPage" }
        default: { $ref: "#/components/responses/Error" }

  /problems:
    get:
      operationId: listProblems
      tags: [problem]
      summary: Problems across deliveries, newest first
      x-role: operator
      parameters:
        - name: state
          in: query
          schema: { $ref: "#/components/schemas/ProblemState" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FleetProblemPage" }
        default: { $ref: "#/components/responses/Error" }

  /problems/{id}/acknowledge:
    post:
      operationId: acknowledgeProblem
      tags: [problem]
      summary: Acknowledge a problem
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Problem" }
        default: { $ref: "#/components/responses/Error" }

  /weather:
    get:
      operationId: getWeather
      tags: [weather]
      summary: Current weather at a position
      description: 503 `weather_unavailable` without a weather server, or when it fails.
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/WeatherSnapshot" }
        default: { $ref: "#/components/responses/Error" }

  /route-previews:
    post:
      operationId: previewRoute
      tags: [planning]
      summary: The cities and borders that a route line yields
      x-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RoutePreviewRequest" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RoutePreview" }
        default: { $ref: "#/components/responses/Error" }

  /checklist-templates:
    get:
      operationId: listChecklistTemplates
      tags: [planning]
      summary: Every checklist template, by name
      x-role: operator
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChecklistTemplatePage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createChecklistTemplate
      tags: [planning]
      summary: Create a checklist template, or replace the one of that name
      x-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChecklistTemplateInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChecklistTemplate" }
        default: { $ref: "#/components/responses/Error" }

  /checklist-templates/{id}:
    delete:
      operationId: deleteChecklistTemplate
      tags: [planning]
      summary: Delete a checklist template
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

  /saved-locations:
    get:
      operationId: listSavedLocations
      tags: [planning]
      summary: Every saved location, by name
      x-role: operator
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedLocationPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createSavedLocation
      tags: [planning]
      summary: Create a saved location, or replace the one of that name
      x-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SavedLocationInput" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedLocation" }
        default: { $ref: "#/components/responses/Error" }

  /saved-locations/{id}:
    delete:
      operationId: deleteSavedLocation
      tags: [planning]
      summary: Delete a saved location
      x-role: operator
      parameters: [{ $ref: "#/components/parameters/Id" }]
      responses:
        "204":
          description: Done
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The cursor of the previous response.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: 50 when omitted.
      schema: { type: integer, minimum: 1, maximum: 200 }
    Query:
      name: query
      in: query
      description: Search text; case and accents are ignored.
      schema: { type: string, maxLength: 120 }
    Status:
      name: status
      in: query
      schema: { $ref: "#/components/schemas/DeliveryStatus" }
    View:
      name: view
      in: query
      schema: { $ref: "#/components/schemas/DeliveryView" }
    OutputLanguage:
      name: language
      in: query
      description: The account's language when omitted.
      schema: { $ref: "#/components/schemas/Language" }
    TimeZone:
      name: timeZone
      in: query
      description: IANA name; UTC when omitted.
      schema: { type: string, maxLength: 64 }
    PhotoId:
      name: photoId
      in: path
      required: true
      schema: { type: string, format: uuid }
    RefreshCookie:
      name: kilopost_refresh
      in: cookie
      schema: { type: string, maxLength: 1000 }
  responses:
    Error:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/ErrorDetails" }
  schemas:
    ErrorCode:
      type: string
      description: Stable identifier that clients translate.
      enum:
        - invalid_request
        - unauthorized
        - invalid_credentials
        - account_deactivated
        - forbidden
        - not_found
        - request_too_large
        - rate_limited
        - email_invalid
        - email_taken
        - phone_invalid
        - password_too_long
        - wrong_password
        - reset_code_invalid
        - invitation_invalid
        - last_operator
        - active_delivery_exists
        - code_invalid
        - code_taken
        - code_not_found
        - code_in_use
        - assignment_ended
        - delivery_started
        - delivery_ended
        - driver_missing
        - checklist_incomplete
        - photo_required
        - status_conflict
        - point_generated
        - too_many_points
        - message_empty
        - message_too_long
        - photo_too_large
        - photo_not_image
        - photo_too_many_pixels
        - photo_url_invalid
        - storage_full
        - mail_unavailable
        - weather_unavailable
        - service_unavailable
        - internal_error

    ErrorDetails:
      type: object
      description: RFC 9457 problem details.
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { $ref: "#/components/schemas/ErrorCode" }
        detail:
          type: string
          description: Technical English, not for display.
        field:
          type: string
          description: JSON pointer or parameter name of the invalid value.
        assignmentEndReason: { $ref: "#/components/schemas/AssignmentEndReason" }

    AssignmentEndReason:
      type: string
      enum: [released, cancelled, left]

    Health:
      type: object
      required: [status]
      properties: { status: { type: string } }

    PublicConfig:
      type: object
      required: [mapStyleUrl, mailEnabled, weatherEnabled]
      properties:
        mapStyleUrl: { type: string, nullable: true }
        mailEnabled: { type: boolean }
        weatherEnabled: { type: boolean }

    Role:
      type: string
      enum: [driver, operator]

    Actor:
      type: string
      enum: [driver, operator, system]

    Language:
      type: string
      enum: [en, de, pl, es, uk]

    Units:
      type: string
      enum: [km, mi]

    UserState:
      type: string
      enum: [invited, active, deactivated]

    User:
      type: object
      required: [id, email, role, displayName, phone, language, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        displayName: { type: string }
        phone: { type: string, nullable: true }
        language: { $ref: "#/components/schemas/Language" }
        state: { $ref: "#/components/schemas/UserState" }
        createdAt: { type: string, format: date-time }

    UserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/User" } }
        nextCursor: { type: string, nullable: true }

    Contact:
      type: object
      required: [id, displayName, phone]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        phone: { type: string, nullable: true }

    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: "#/components/schemas/User" }

    DeskSession:
      type: object
      description: The refresh token travels in an HttpOnly cookie.
      required: [accessToken, user]
      properties:
        accessToken: { type: string }
        user: { $ref: "#/components/schemas/User" }

    RegisterRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 300
          description: Case and surrounding spaces are ignored.
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes in UTF-8.
        displayName: { type: string, minLength: 1, maxLength: 120 }
        phone: { type: string, maxLength: 40, nullable: true }
        language: { $ref: "#/components/schemas/Language" }

    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 300
          description: Case and surrounding spaces are ignored.
        password: { type: string, minLength: 1, maxLength: 200 }

    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties: { refreshToken: { type: string, maxLength: 1000 } }

    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 300
          description: Case and surrounding spaces are ignored.

    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 300
          description: Case and surrounding spaces are ignored.
        code:
          type: string
          maxLength: 40
          description: 8 digits; spaces and hyphens are ignored.
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes in UTF-8.

    InvitationRequest:
      type: object
      required: [email, displayName]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 300
          description: Case and surrounding spaces are ignored.
        displayName: { type: string, minLength: 1, maxLength: 120 }
        language: { $ref: "#/components/schemas/Language" }

    InvitationAcceptance:
      type: object
      required: [token, password]
      properties:
        token:
          type: string
          maxLength: 200
          description: From the e-mailed link `/desk/invitation#<token>`.
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes in UTF-8.

    ProfileUpdate:
      type: object
      description: An omitted field keeps its value; an empty `phone` removes the number.
      properties:
        displayName: { type: string, minLength: 1, maxLength: 120 }
        phone: { type: string, maxLength: 40 }
        language: { $ref: "#/components/schemas/Language" }

    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes in UTF-8.

    AccountDeletion:
      type: object
      required: [password]
      properties: { password: { type: string, minLength: 1, maxLength: 200 } }

    DeliveryStatus:
      type: string
      enum:
        - ASSIGNED
        - CHECKLIST_DONE
        - IN_TRANSIT
        - STOPPED
        - DELAYED
        - PROBLEM
        - BORDER_CROSSING
        - UNLOADED

    DeliveryView:
      type: string
      description: "`active` is started and not unloaded."
      enum: [active, not_started, unloaded, cancelled]

    StopReason:
      type: string
      enum: [break, rest, fuel, loading]

    Coordinate:
      type: array
      description: "`[lon, lat]`"
      minItems: 2
      maxItems: 2
      items: { type: number, format: double }

    RouteLine:
      type: array
      description: Empty, or at least two vertices.
      maxItems: 20000
      items: { $ref: "#/components/schemas/Coordinate" }

    ChecklistItem:
      type: object
      required: [id, label, requiresPhoto, done, photoUrl, doneAt]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        requiresPhoto: { type: boolean }
        done: { type: boolean }
        photoUrl: { type: string, nullable: true }
        doneAt: { type: string, format: date-time, nullable: true }

    ChecklistItemInput:
      type: object
      required: [label]
      properties:
        id:
          type: string
          format: uuid
          description: In an update, the existing item to keep with its state.
        label: { type: string, minLength: 1, maxLength: 200 }
        requiresPhoto: { type: boolean }

    ChecklistItemCommand:
      type: object
      required: [clientId, done]
      properties:
        clientId: { type: string, format: uuid }
        done: { type: boolean }
        photoUrl: { type: string, maxLength: 200, nullable: true }
        occurredAt:
          type: string
          format: date-time
          description: When the user acted. Capped at the server's time, which is also the default.
          nullable: true

    PointType:
      type: string
      enum: [poi, task, city, border]

    PointState:
      type: string
      enum: [pending, arrived, done]

    Point:
      type: object
      required:
        - id
        - deliveryId
        - name
        - type
        - lat
        - lon
        - radiusM
        - state
        - note
        - dueAt
        - generated
        - sortIndex
        - routeOffsetKm
        - fromCountry
        - toCountry
        - arrivedAt
        - departedAt
        - doneAt
        - late
      properties:
        id: { type: string, format: uuid }
        deliveryId: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: "#/components/schemas/PointType" }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        radiusM: { type: integer }
        state: { $ref: "#/components/schemas/PointState" }
        note: { type: string, nullable: true }
        dueAt: { type: string, format: date-time, nullable: true }
        generated:
          type: boolean
          description: True for a city or border that the server added.
        sortIndex:
          type: integer
          description: Position in route order among all points of the delivery.
        routeOffsetKm:
          type: number
          format: double
          description: Distance along `routeLine` to the point. Null without a route line, or when the point is not on it.
          nullable: true
        fromCountry:
          type: string
          description: ISO 3166-1 alpha-2 code, on generated border points.
          nullable: true
        toCountry:
          type: string
          description: ISO 3166-1 alpha-2 code, on generated border points.
          nullable: true
        arrivedAt: { type: string, format: date-time, nullable: true }
        departedAt: { type: string, format: date-time, nullable: true }
        doneAt: { type: string, format: date-time, nullable: true }
        late:
          type: boolean
          description: The state was queued on the phone and received after the delivery or assignment ended.

    PointInput:
      type: object
      required: [name, type, lat, lon]
      properties:
        id:
          type: string
          format: uuid
          description: In a delivery update, the existing point to keep with its state.
        name: { type: string, minLength: 1, maxLength: 120 }
        type: { $ref: "#/components/schemas/PointType" }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM:
          type: integer
          minimum: 50
          maximum: 50000
          description: 200 when omitted.
        note: { type: string, maxLength: 1000, nullable: true }
        dueAt: { type: string, format: date-time, nullable: true }

    PointOrder:
      type: object
      required: [pointIds]
      properties:
        pointIds:
          type: array
          description: Every point that is not generated, in its new order.
          maxItems: 500
          items: { type: string, format: uuid }

    PointStateCommand:
      type: object
      required: [clientId, state]
      properties:
        clientId: { type: string, format: uuid }
        state: { $ref: "#/components/schemas/PointState" }
        byGeofence:
          type: boolean
          description: A geofence only moves `pending` to `arrived`; it never changes a done point.
        occurredAt:
          type: string
          format: date-time
          description: When the user acted. Capped at the server's time, which is also the default.
          nullable: true

    PointDepartureCommand:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        occurredAt:
          type: string
          format: date-time
          description: When the user acted. Capped at the server's time, which is also the default.
          nullable: true

    RoutePreviewRequest:
      type: object
      required: [routeLine]
      properties: { routeLine: { $ref: "#/components/schemas/RouteLine" } }

    RoutePreviewPoint:
      type: object
      required: [name, type, lat, lon, radiusM, routeOffsetKm, fromCountry, toCountry]
      properties:
        name: { type: string }
        type: { $ref: "#/components/schemas/PointType" }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        radiusM: { type: integer }
        routeOffsetKm: { type: number, format: double }
        fromCountry:
          type: string
          description: ISO 3166-1 alpha-2 code, on generated border points.
          nullable: true
        toCountry:
          type: string
          description: ISO 3166-1 alpha-2 code, on generated border points.
          nullable: true

    RoutePreview:
      type: object
      required: [lengthKm, points]
      properties:
        lengthKm: { type: number, format: double }
        points:
          type: array
          items: { $ref: "#/components/schemas/RoutePreviewPoint" }

    StatusOutcome:
      type: string
      description:
        Only `applied` changed the status. The others keep a note or photo in the timeline; `repeated`
        also updates the stop reason.
      enum: [applied, repeated, rejected]

    StatusChange:
      type: object
      required:
        - id
        - clientId
        - deliveryId
        - from
        - to
        - by
        - actorName
        - outcome
        - note
        - photoUrl
        - stopReason
        - stopUntil
        - at
        - occurredAt
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        deliveryId: { type: string, format: uuid }
        from: { $ref: "#/components/schemas/DeliveryStatus" }
        to: { $ref: "#/components/schemas/DeliveryStatus" }
        by: { $ref: "#/components/schemas/Actor" }
        actorName: { type: string, nullable: true }
        outcome: { $ref: "#/components/schemas/StatusOutcome" }
        note: { type: string, nullable: true }
        photoUrl: { type: string, nullable: true }
        stopReason: { nullable: true, allOf: [{ $ref: "#/components/schemas/StopReason" }] }
        stopUntil: { type: string, format: date-time, nullable: true }
        at: { type: string, format: date-time }
        occurredAt: { type: string, format: date-time }

    StatusCommand:
      type: object
      required: [clientId, to]
      properties:
        clientId: { type: string, format: uuid }
        to: { $ref: "#/components/schemas/DeliveryStatus" }
        note: { type: string, maxLength: 1000, nullable: true }
        photoUrl: { type: string, maxLength: 200, nullable: true }
        stopReason: { $ref: "#/components/schemas/StopReason" }
        stopUntil: { type: string, format: date-time, nullable: true }
        occurredAt:
          type: string
          format: date-time
          description: When the user acted. Capped at the server's time, which is also the default.
          nullable: true

    Position:
      type: object
      required: [lat, lon, speedKmh, heading, accuracyM, at]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        speedKmh: { type: number, format: double, nullable: true }
        heading: { type: number, format: double, nullable: true }
        accuracyM: { type: number, format: double, nullable: true }
        at: { type: string, format: date-time }

    PositionFix:
      type: object
      required: [clientId, lat, lon, speedKmh, heading, accuracyM, at]
      properties:
        clientId: { type: string, format: uuid }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        speedKmh: { type: number, format: double, nullable: true }
        heading: { type: number, format: double, nullable: true }
        accuracyM: { type: number, format: double, nullable: true }
        at: { type: string, format: date-time }

    FixInput:
      type: object
      description:
        "A PositionFix without constraints: the handler skips an invalid fix, so that it never fails its
        batch."
      properties:
        clientId: { type: string, nullable: true }
        lat: { type: number, format: double, nullable: true }
        lon: { type: number, format: double, nullable: true }
        speedKmh: { type: number, format: double, nullable: true }
        heading: { type: number, format: double, nullable: true }
        accuracyM: { type: number, format: double, nullable: true }
        at: { type: string, nullable: true }

    DeviceReport:
      type: object
      description: Null or omitted means unknown.
      properties:
        batteryPercent: { type: number, format: double, nullable: true }
        charging: { type: boolean, nullable: true }
        locationEnabled: { type: boolean, nullable: true }

    DeviceState:
      type: object
      required: [batteryPercent, charging, locationEnabled, reportedAt]
      properties:
        batteryPercent: { type: integer, nullable: true }
        charging: { type: boolean, nullable: true }
        locationEnabled: { type: boolean, nullable: true }
        reportedAt: { type: string, format: date-time }

    FixBatch:
      type: object
      required: [fixes]
      properties:
        fixes:
          type: array
          maxItems: 50
          items: { $ref: "#/components/schemas/FixInput" }
        device: { $ref: "#/components/schemas/DeviceReport" }

    FixBatchResult:
      type: object
      required: [storedCount, skippedCount, distanceKm]
      properties:
        storedCount: { type: integer }
        skippedCount: { type: integer }
        distanceKm: { type: number, format: double }

    PositionFixPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PositionFix" } }
        nextCursor: { type: string, nullable: true }

    TrackSegment:
      type: object
      description: Each segment starts at the last vertex of the one before it.
      required: [coordinates, isGap, startedAt, endedAt]
      properties:
        coordinates: { type: array, items: { $ref: "#/components/schemas/Coordinate" } }
        isGap:
          type: boolean
          description: True for the straight line across a period without fixes.
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }

    Track:
      type: object
      required: [segments, cursor, replacesPrevious]
      properties:
        segments: { type: array, items: { $ref: "#/components/schemas/TrackSegment" } }
        cursor:
          type: string
          description: Pass it back to get only what was added.
        replacesPrevious:
          type: boolean
          description: True when `segments` is the whole track, as after late fixes; false when it extends it.

    LocationOffReason:
      type: string
      enum: [permission_revoked, foreground_only, approximate, services_off]

    LocationReportCommand:
      type: object
      required: [clientId, enabled]
      properties:
        clientId: { type: string, format: uuid }
        enabled: { type: boolean }
        reason: { $ref: "#/components/schemas/LocationOffReason" }
        occurredAt:
          type: string
          format: date-time
          description: When the user acted. Capped at the server's time, which is also the default.
          nullable: true

    ProblemKind:
      type: string
      enum: [signal_lost, unplanned_stop, stop_near_city_or_border, low_battery, location_off]

    Problem:
      type: object
      required:
        - id
        - deliveryId
        - kind
        - startedAt
        - openedAt
        - acknowledgedAt
        - acknowledgedByName
        - resolvedAt
        - device
        - locationOffReason
        - pointName
        - lateFixCount
      properties:
        id: { type: string, format: uuid }
        deliveryId: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/ProblemKind" }
        startedAt:
          type: string
          format: date-time
          description: When the condition began, such as the time of the last fix.
        openedAt: { type: string, format: date-time }
        acknowledgedAt: { type: string, format: date-time, nullable: true }
        acknowledgedByName: { type: string, nullable: true }
        resolvedAt: { type: string, format: date-time, nullable: true }
        device:
          description: The last device state when the problem opened.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/DeviceState" }]
        locationOffReason:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/LocationOffReason" }]
        pointName:
          type: string
          description: The city or border of a `stop_near_city_or_border`.
          nullable: true
        lateFixCount:
          type: integer
          description: Fixes dated within a resolved `signal_lost` that arrived afterwards.
          nullable: true

    FleetProblem:
      type: object
      required: [problem, deliveryTitle, deliveryCode, vehiclePlate, driver]
      properties:
        problem: { $ref: "#/components/schemas/Problem" }
        deliveryTitle: { type: string }
        deliveryCode: { type: string }
        vehiclePlate: { type: string, nullable: true }
        driver: { nullable: true, allOf: [{ $ref: "#/components/schemas/Contact" }] }

    FleetProblemPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FleetProblem" } }
        nextCursor: { type: string, nullable: true }

    ProblemState:
      type: string
      enum: [open, resolved]

    AlertType:
      type: string
      enum: [weather, city, border, poi, task, status, problem]

    WeatherWarning:
      type: string
      enum: [ice_risk, low_visibility, strong_wind, heavy_rain]

    AlertParams:
      type: object
      description:
        Values from which a client renders the alert. `weather` has `warning`, the known measurements
        and, for weather ahead, `distanceKm`. `city`, `border`, `poi` and `task` have `pointId`, `pointName`,
        `distanceKm`, and any `note` or countries. `status` has `status`, `by`, and any `actorName` or `note`.
        `problem` has `problemId`, `problemKind`, and any `batteryPercent`.
      properties:
        warning: { $ref: "#/components/schemas/WeatherWarning" }
        temperatureC: { type: number, format: double }
        precipitationMmH: { type: number, format: double }
        windKmh: { type: number, format: double }
        visibilityKm: { type: number, format: double }
        weatherCode: { type: integer }
        distanceKm: { type: number, format: double }
        pointId: { type: string, format: uuid }
        pointName: { type: string, maxLength: 200 }
        fromCountry: { type: string, maxLength: 2 }
        toCountry: { type: string, maxLength: 2 }
        note: { type: string, maxLength: 1000 }
        status: { $ref: "#/components/schemas/DeliveryStatus" }
        by: { $ref: "#/components/schemas/Actor" }
        actorName: { type: string, maxLength: 120 }
        problemId: { type: string, format: uuid }
        problemKind: { $ref: "#/components/schemas/ProblemKind" }
        batteryPercent: { type: integer }

    AlertEvent:
      type: object
      required: [id, clientId, deliveryId, type, params, at, occurredAt]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        deliveryId: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/AlertType" }
        params: { $ref: "#/components/schemas/AlertParams" }
        at: { type: string, format: date-time }
        occurredAt: { type: string, format: date-time }

    AlertEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AlertEvent" } }
        nextCursor: { type: string, nullable: true }

    AlertCommand:
      type: object
      description: Only the server raises `status` and `problem` alerts.
      required: [clientId, type, params]
      properties:
        clientId: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/AlertType" }
        params: { $ref: "#/components/schemas/AlertParams" }
        occurredAt:
          type: string
          format: date-time
          description: When the user acted. Capped at the server's time, which is also the default.
          nullable: true

    PhraseKey:
      type: string
      description: A one-tap phrase, which each reader sees in their own language.
      enum:
        - ok
        - thanks
        - call_me
        - traffic_jam
        - waiting_to_load
        - waiting_to_unload
        - border_queue
        - taking_break
        - running_late
        - arrived
        - address_not_found
        - breakdown
        - send_documents_photo
        - send_cargo_photo
        - when_arriving
        - all_well
        - customer_informed
        - wait_for_instructions
        - stops_changed
        - plug_in_phone
        - drive_safely

    ChatMessage:
      type: object
      required:
        - id
        - clientId
        - deliveryId
        - sequence
        - senderRole
        - senderName
        - text
        - phraseKey
        - imageUrl
        - sentAt
        - occurredAt
        - late
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        deliveryId: { type: string, format: uuid }
        sequence:
          type: integer
          format: int64
          description: The sequence of its `message:new` event. It orders the thread.
        senderRole: { $ref: "#/components/schemas/Role" }
        senderName: { type: string, nullable: true }
        text: { type: string, nullable: true }
        phraseKey: { nullable: true, allOf: [{ $ref: "#/components/schemas/PhraseKey" }] }
        imageUrl: { type: string, nullable: true }
        sentAt: { type: string, format: date-time }
        occurredAt: { type: string, format: date-time }
        late:
          type: boolean
          description: Queued on the phone and received after the delivery or assignment ended.

    ChatMessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ChatMessage" } }
        nextCursor: { type: string, nullable: true }

    MessageCommand:
      type: object
      description: Needs `text`, `phraseKey` or `imageUrl`.
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        text:
          type: string
          description: At most 2,000 Unicode code points, or `message_too_long`.
          nullable: true
        phraseKey: { $ref: "#/components/schemas/PhraseKey" }
        imageUrl: { type: string, maxLength: 200, nullable: true }
        occurredAt:
          type: string
          format: date-time
          description: When the user acted. Capped at the server's time, which is also the default.
          nullable: true

    ReadMarkCommand:
      type: object
      description: The caller's role has read every message up to `sequence`. The mark never moves back.
      required: [sequence]
      properties: { sequence: { type: integer, format: int64, minimum: 0 } }

    Photo:
      type: object
      description: Paths relative to the server's address. `thumbnailUrl` is always `url` + `/thumbnail`.
      required: [url, thumbnailUrl]
      properties: { url: { type: string }, thumbnailUrl: { type: string } }

    ArrivalEstimateState:
      type: string
      enum: [available, not_started, no_position, stale_position, ended]

    PointArrival:
      type: object
      required: [pointId, arrivesAt, distanceKm, alongRoute, lateByMinutes]
      properties:
        pointId: { type: string, format: uuid }
        arrivesAt: { type: string, format: date-time }
        distanceKm: { type: number, format: double }
        alongRoute:
          type: boolean
          description: False when `distanceKm` is based on straight lines.
        lateByMinutes:
          type: integer
          description: 0 when on time; null without a due time.
          nullable: true

    ArrivalEstimate:
      type: object
      required: [state, estimatedAt, arrivals]
      properties:
        state: { $ref: "#/components/schemas/ArrivalEstimateState" }
        estimatedAt: { type: string, format: date-time }
        arrivals:
          type: array
          description: The remaining stops in route order. Empty unless `state` is `available`.
          items: { $ref: "#/components/schemas/PointArrival" }

    DeliveryHeader:
      type: object
      description: The fields of a delivery that events replace as a whole.
      required:
        - id
        - code
        - title
        - vehiclePlate
        - status
        - statusSince
        - stopReason
        - stopUntil
        - driverId
        - driver
        - operator
        - createdAt
        - startedAt
        - endedAt
        - cancelledAt
        - distanceKm
        - lastPositionAt
        - routeVersion
        - driverReadSequence
        - operatorReadSequence
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        title: { type: string }
        vehiclePlate: { type: string, nullable: true }
        status: { $ref: "#/components/schemas/DeliveryStatus" }
        statusSince: { type: string, format: date-time }
        stopReason: { nullable: true, allOf: [{ $ref: "#/components/schemas/StopReason" }] }
        stopUntil: { type: string, format: date-time, nullable: true }
        driverId: { type: string, format: uuid, nullable: true }
        driver: { nullable: true, allOf: [{ $ref: "#/components/schemas/Contact" }] }
        operator:
          description: The operator who created the delivery.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Contact" }]
        createdAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time, nullable: true }
        endedAt: { type: string, format: date-time, nullable: true }
        cancelledAt: { type: string, format: date-time, nullable: true }
        distanceKm: { type: number, format: double }
        lastPositionAt: { type: string, format: date-time, nullable: true }
        routeVersion:
          type: integer
          description: Increases when `routeLine` changes; the client then gets the delivery again.
        driverReadSequence: { type: integer, format: int64 }
        operatorReadSequence: { type: integer, format: int64 }

    Delivery:
      allOf:
        - { $ref: "#/components/schemas/DeliveryHeader" }
        - type: object
          required: [checklist, points, routeLine, statusChanges, problems, lastPosition, device, eventCursor]
          properties:
            checklist: { type: array, items: { $ref: "#/components/schemas/ChecklistItem" } }
            points:
              type: array
              description: In `sortIndex` order.
              items: { $ref: "#/components/schemas/Point" }
            routeLine: { $ref: "#/components/schemas/RouteLine" }
            statusChanges:
              type: array
              description: Oldest first.
              items: { $ref: "#/components/schemas/StatusChange" }
            problems:
              type: array
              description: Open and resolved, oldest first.
              items: { $ref: "#/components/schemas/Problem" }
            lastPosition: { nullable: true, allOf: [{ $ref: "#/components/schemas/Position" }] }
            device: { nullable: true, allOf: [{ $ref: "#/components/schemas/DeviceState" }] }
            eventCursor:
              type: integer
              format: int64
              description: The sequence of the last event that this snapshot includes.

    DeliveryListItem:
      allOf:
        - { $ref: "#/components/schemas/DeliveryHeader" }
        - type: object
          required: [needsAttention, openProblems, statusNote, unreadMessageCount, lateByMinutes]
          properties:
            needsAttention:
              type: boolean
              description: An open problem, the PROBLEM status, an unread message, an overrun stop or a late arrival.
            openProblems: { type: array, items: { $ref: "#/components/schemas/Problem" } }
            statusNote: { type: string, nullable: true }
            unreadMessageCount: { type: integer }
            lateByMinutes: { type: integer, nullable: true }

    DeliveryListPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/DeliveryListItem" }
        nextCursor: { type: string, nullable: true }

    DeliveryHeaderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/DeliveryHeader" } }
        nextCursor: { type: string, nullable: true }

    ActiveDelivery:
      type: object
      required: [delivery]
      properties:
        delivery: { nullable: true, allOf: [{ $ref: "#/components/schemas/Delivery" }] }

    DeliveryInput:
      type: object
      required: [title]
      properties:
        title: { type: string, minLength: 1, maxLength: 120 }
        code:
          type: string
          maxLength: 40
          description: 6 to 12 letters and digits; case, spaces and hyphens are ignored. Generated when omitted.
          nullable: true
        vehiclePlate: { type: string, maxLength: 20, nullable: true }
        checklist:
          type: array
          maxItems: 50
          items: { $ref: "#/components/schemas/ChecklistItemInput" }
        points:
          type: array
          maxItems: 500
          items: { $ref: "#/components/schemas/PointInput" }
        routeLine: { $ref: "#/components/schemas/RouteLine" }

    DeliveryUpdate:
      type: object
      description:
        An omitted field keeps its value; an empty `vehiclePlate` or `routeLine` removes it. `checklist`
        can change only before Start. `points` replaces the points that are not generated.
      properties:
        title: { type: string, minLength: 1, maxLength: 120 }
        vehiclePlate: { type: string, maxLength: 20 }
        checklist:
          type: array
          maxItems: 50
          items: { $ref: "#/components/schemas/ChecklistItemInput" }
        points:
          type: array
          maxItems: 500
          items: { $ref: "#/components/schemas/PointInput" }
        routeLine: { $ref: "#/components/schemas/RouteLine" }

    JoinRequest:
      type: object
      required: [code]
      properties: { code: { type: string, minLength: 1, maxLength: 40 } }

    LeaveCommand:
      type: object
      required: [clientId]
      properties: { clientId: { type: string, format: uuid } }

    CodeEmailRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 300
          description: Case and surrounding spaces are ignored.
        language: { $ref: "#/components/schemas/Language" }

    DeliveryEventName:
      type: string
      enum:
        - status:changed
        - point:changed
        - alert:new
        - message:new
        - problem:changed
        - checklist:changed
        - delivery:changed

    DeliveryEvent:
      type: object
      description:
        One entry of a delivery's event log. `sequence` has no gaps. `status:changed` has `statusChange`
        and `delivery`; `point:changed` has `points` to add or replace and `removedPointIds`; `alert:new` has
        `alert`; `message:new` has `message`; `problem:changed` has `problem`; `checklist:changed` has the
        whole `checklist`; `delivery:changed` (edit, join, leave, release, cancellation, read mark) has
        `delivery`.
      required: [deliveryId, sequence, event, at]
      properties:
        deliveryId: { type: string, format: uuid }
        sequence: { type: integer, format: int64 }
        event: { $ref: "#/components/schemas/DeliveryEventName" }
        at: { type: string, format: date-time }
        delivery: { $ref: "#/components/schemas/DeliveryHeader" }
        statusChange: { $ref: "#/components/schemas/StatusChange" }
        points: { type: array, items: { $ref: "#/components/schemas/Point" } }
        removedPointIds: { type: array, items: { type: string, format: uuid } }
        alert: { $ref: "#/components/schemas/AlertEvent" }
        message: { $ref: "#/components/schemas/ChatMessage" }
        problem: { $ref: "#/components/schemas/Problem" }
        checklist: { type: array, items: { $ref: "#/components/schemas/ChecklistItem" } }

    DeliveryUpdates:
      type: object
      required: [events, nextCursor, hasMore]
      properties:
        events: { type: array, items: { $ref: "#/components/schemas/DeliveryEvent" } }
        nextCursor: { type: integer, format: int64 }
        hasMore: { type: boolean }

    FleetCounts:
      type: object
      description: "`query` filters the delivery counts, not `openProblems` or `unreadMessages`."
      required:
        - active
        - needsAttention
        - notStarted
        - unloaded
        - cancelled
        - openProblems
        - unacknowledgedProblems
        - unreadMessages
        - unreadNotStarted
        - unreadUnloaded
        - unreadCancelled
      properties:
        active: { type: integer }
        needsAttention:
          type: integer
          description: Among the active deliveries.
        notStarted: { type: integer }
        unloaded: { type: integer }
        cancelled: { type: integer }
        openProblems: { type: integer }
        unacknowledgedProblems: { type: integer }
        unreadMessages: { type: integer }
        unreadNotStarted:
          type: integer
          description: The part of `unreadMessages` in that view.
        unreadUnloaded:
          type: integer
          description: The part of `unreadMessages` in that view.
        unreadCancelled:
          type: integer
          description: The part of `unreadMessages` in that view.

    FleetPosition:
      type: object
      required: [deliveryId, title, vehiclePlate, status, hasOpenProblem, lat, lon, heading, at]
      properties:
        deliveryId: { type: string, format: uuid }
        title: { type: string }
        vehiclePlate: { type: string, nullable: true }
        status: { $ref: "#/components/schemas/DeliveryStatus" }
        hasOpenProblem: { type: boolean }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        heading: { type: number, format: double, nullable: true }
        at: { type: string, format: date-time }

    FleetPositionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FleetPosition" } }
        nextCursor: { type: string, nullable: true }

    DeliveryProgress:
      type: object
      description: The values that change with each fix and have no event.
      required: [distanceKm, lastPosition, device, arrivalEstimate]
      properties:
        distanceKm: { type: number, format: double }
        lastPosition: { nullable: true, allOf: [{ $ref: "#/components/schemas/Position" }] }
        device: { nullable: true, allOf: [{ $ref: "#/components/schemas/DeviceState" }] }
        arrivalEstimate: { $ref: "#/components/schemas/ArrivalEstimate" }

    ChecklistTemplateItem:
      type: object
      required: [label, requiresPhoto]
      properties:
        label: { type: string, minLength: 1, maxLength: 200 }
        requiresPhoto: { type: boolean }

    ChecklistTemplateInput:
      type: object
      required: [name, items]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        items:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: "#/components/schemas/ChecklistTemplateItem" }

    ChecklistTemplate:
      type: object
      required: [id, name, items]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        items:
          type: array
          items: { $ref: "#/components/schemas/ChecklistTemplateItem" }

    ChecklistTemplatePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/ChecklistTemplate" }
        nextCursor: { type: string, nullable: true }

    SavedLocationInput:
      type: object
      required: [name, lat, lon]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM:
          type: integer
          minimum: 50
          maximum: 50000
          description: 200 when omitted.
        note: { type: string, maxLength: 1000, nullable: true }

    SavedLocation:
      type: object
      required: [id, name, lat, lon, radiusM, note]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        radiusM: { type: integer }
        note: { type: string, nullable: true }

    SavedLocationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/SavedLocation" } }
        nextCursor: { type: string, nullable: true }

    TrackingLink:
      type: object
      required: [id, token, url, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        token: { type: string }
        url:
          type: string
          description: "`<PUBLIC_URL>/desk/track/<token>`"
        createdAt: { type: string, format: date-time }
        expiresAt:
          type: string
          format: date-time
          description: 48 hours after UNLOADED; null before it.
          nullable: true

    TrackingLinkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TrackingLink" } }
        nextCursor: { type: string, nullable: true }

    PublicPosition:
      type: object
      required: [lat, lon, heading, at]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        heading: { type: number, format: double, nullable: true }
        at: { type: string, format: date-time }

    PublicDestination:
      type: object
      required: [name, lat, lon, dueAt, arrivedAt, arrivesAt, distanceKm, lateByMinutes]
      properties:
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        dueAt: { type: string, format: date-time, nullable: true }
        arrivedAt: { type: string, format: date-time, nullable: true }
        arrivesAt: { type: string, format: date-time, nullable: true }
        distanceKm: { type: number, format: double, nullable: true }
        lateByMinutes: { type: integer, nullable: true }

    PublicTracking:
      type: object
      description: "What a customer sees: no code, driver, plate, chat, note or photo."
      required:
        - title
        - status
        - startedAt
        - endedAt
        - expiresAt
        - position
        - routeLine
        - estimateState
        - destination
      properties:
        title: { type: string }
        status: { $ref: "#/components/schemas/DeliveryStatus" }
        startedAt: { type: string, format: date-time, nullable: true }
        endedAt: { type: string, format: date-time, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true }
        position:
          description: Null before Start and from UNLOADED on.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/PublicPosition" }]
        routeLine: { $ref: "#/components/schemas/RouteLine" }
        estimateState: { $ref: "#/components/schemas/ArrivalEstimateState" }
        destination:
          description: The last task.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/PublicDestination" }]

    WeatherSnapshot:
      type: object
      description: A null measurement is unknown. The phone applies the warning rules.
      required: [lat, lon, fetchedAt, temperatureC, precipitationMmH, windKmh, visibilityKm, weatherCode]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        fetchedAt: { type: string, format: date-time }
        temperatureC: { type: number, format: double, nullable: true }
        precipitationMmH: { type: number, format: double, nullable: true }
        windKmh: { type: number, format: double, nullable: true }
        visibilityKm: { type: number, format: double, nullable: true }
        weatherCode: { type: integer, nullable: true }

    SocketHandshake:
      type: object
      description: "`data` of the first frame, `handshake`."
      required: [auth]
      properties:
        auth:
          type: object
          required: [token]
          properties: { token: { type: string } }

    SocketRoomRequest:
      type: object
      description: "`data` of `room:join` and `room:leave`."
      required: [room]
      properties:
        room:
          type: string
          maxLength: 60
          description: "`delivery:<id>`, or `fleet` for an operator."
        since:
          type: integer
          format: int64
          minimum: 0
          description: Events after this sequence are replayed first. `fleet` has no replay.

    SocketMessageSend:
      description: "`data` of `message:send`."
      allOf:
        - { $ref: "#/components/schemas/MessageCommand" }
        - type: object
          properties:
            deliveryId:
              type: string
              format: uuid
              description: Optional when the socket is in exactly one delivery room.

    SocketAck:
      type: object
      description: "`data` of `ack`. `message` answers `message:send`."
      required: [ok]
      properties:
        ok: { type: boolean }
        error: { $ref: "#/components/schemas/ErrorDetails" }
        message: { $ref: "#/components/schemas/ChatMessage" }

    SocketRoomClosed:
      type: object
      description: "`data` of `room:closed`, sent when a driver's assignment ends."
      required: [room, error]
      properties:
        room: { type: string }
        error: { $ref: "#/components/schemas/ErrorDetails" }
