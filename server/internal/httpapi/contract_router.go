package httpapi

import (
	"context"
	"regexp"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/validation"
)

// handlerTimeout bounds a request's work, because Fiber cancels no context when the client disconnects.
const handlerTimeout = 20 * time.Second

var fiberParameterPattern = regexp.MustCompile(`:(\w+)`)

// contractRouter puts an operationGuard before each handler that the generated code registers.
type contractRouter struct {
	fiber.Router
	contract   *openapi3.T
	handlers   *Handlers
	bodyBudget *bodyBudget
}

func (r contractRouter) Get(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodGet, path, handler)
}

func (r contractRouter) Post(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodPost, path, handler)
}

func (r contractRouter) Put(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodPut, path, handler)
}

func (r contractRouter) Patch(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodPatch, path, handler)
}

func (r contractRouter) Delete(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodDelete, path, handler)
}

func (r contractRouter) addOperation(method, path string, handler any) fiber.Router {
	operation := r.contract.Paths.Value(fiberParameterPattern.ReplaceAllString(path, "{$1}")).GetOperation(method)
	guard := operationGuard{operation: operation, handlers: r.handlers, bodyBudget: r.bodyBudget}
	return r.Add([]string{method}, path, guard.enforceContract, handler)
}

// isPublicOperation reports whether the contract lets operation be called without a token.
func isPublicOperation(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

// getRequiredRole returns the x-role of operation, or "" when both roles can call it.
func getRequiredRole(operation *openapi3.Operation) apitypes.Role {
	role, _ := operation.Extensions["x-role"].(string)
	return apitypes.Role(role)
}

// operationGuard enforces the security, role, size limit and schemas of one operation.
type operationGuard struct {
	operation  *openapi3.Operation
	handlers   *Handlers
	bodyBudget *bodyBudget
}

func (g operationGuard) enforceContract(c fiber.Ctx) error {
	ctx := context.WithValue(c.Context(), clientIPKey{}, c.IP())
	if !isPublicOperation(g.operation) {
		principal, err := g.authorizeCaller(c)
		if err != nil {
			return err
		}
		ctx = context.WithValue(ctx, principalKey{}, principal)
	}
	// The generated binding checks the path parameters.
	query, err := validation.NormalizeQuery(ctx, string(c.Request().URI().QueryString()), g.operation.Parameters)
	if err != nil {
		return err
	}
	c.Request().URI().SetQueryString(query)
	if byteCount := countBudgetedBytes(c, g.operation.OperationID); byteCount > 0 {
		release, err := g.bodyBudget.reserveBytes(ctx, getPrincipal(ctx).UserID, int64(byteCount))
		if err != nil {
			return err
		}
		defer release()
	}
	if err := g.validateBody(c); err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

func (g operationGuard) authorizeCaller(c fiber.Ctx) (account.Principal, error) {
	scheme, accessToken, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return account.Principal{}, apperror.New(apitypes.ErrorCodeUnauthorized, "Authorization has no Bearer token")
	}
	ctx, cancel := context.WithTimeout(c.Context(), handlerTimeout)
	defer cancel()
	principal, err := g.handlers.Accounts.Authenticate(ctx, accessToken)
	if err != nil {
		return account.Principal{}, err
	}
	if role := getRequiredRole(g.operation); role != "" && role != principal.Role {
		return account.Principal{}, apperror.New(apitypes.ErrorCodeForbidden,
			"%s requires role %s; the caller has role %s", g.operation.OperationID, role, principal.Role)
	}
	if g.operation.OperationID == "uploadPhoto" {
		return principal, g.handlers.authorizeUpload(ctx, principal, c.Params("id"))
	}
	return principal, nil
}

// validateBody buffers the body, and checks a JSON body against its schema.
func (g operationGuard) validateBody(c fiber.Ctx) error {
	if g.operation.RequestBody == nil {
		return nil
	}
	mediaTypeName := strings.ToLower(c.MediaType())
	mediaType := g.operation.RequestBody.Value.Content[mediaTypeName]
	if mediaType == nil {
		return apperror.New(apitypes.ErrorCodeInvalidRequest,
			"%s does not accept Content-Type %q", g.operation.OperationID, mediaTypeName)
	}
	body, err := bufferBody(c, g.operation.OperationID)
	if err != nil || mediaTypeName != fiber.MIMEApplicationJSON {
		return err
	}
	// A fix batch is the hot path, and its handler checks every value. Typed binding alone parses it in one pass.
	if g.operation.OperationID == "sendFixes" {
		return validation.ValidateJSONText(body)
	}
	validateJSON := validation.ValidateJSON
	if c.Method() == fiber.MethodPatch {
		validateJSON = validation.ValidatePatchJSON
	}
	value, err := validateJSON(body, mediaType.Schema.Value)
	if err != nil {
		return err
	}
	// The generated handler binds this value instead of parsing the body again.
	c.Locals(validatedBodyLocalsKey, value)
	return nil
}
