package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/api"
	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

// protectedOperation is an operation of openapi.yaml that inherits the Bearer requirement.
type protectedOperation struct {
	*openapi3.Operation
	method, pathTemplate string
}

func runForProtectedOperations(t *testing.T, test func(*testing.T, protectedOperation)) {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	for pathTemplate, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security == nil {
				t.Run(operation.OperationID, func(t *testing.T) { test(t, protectedOperation{operation, method, pathTemplate}) })
			}
		}
	}
}

// sendRequest sends the smallest valid request. Path parameters that resources does not replace get unknown IDs.
func (o protectedOperation) sendRequest(t *testing.T, client *apitest.Client, resources ...string) apitest.Response {
	t.Helper()
	path := strings.NewReplacer(resources...).Replace(o.pathTemplate)
	path = regexp.MustCompile(`{\w+}`).ReplaceAllString(path, uuid.NewString())
	if o.RequestBody == nil {
		return client.Send(t, o.method, path, nil)
	}
	if mediaType := o.RequestBody.Value.Content["application/json"]; mediaType != nil {
		return client.Send(t, o.method, path, buildSmallestValue(mediaType.Schema.Value))
	}
	return client.Send(t, o.method, path, apitest.EncodePhotoForm(t, uuid.New(), apitest.EncodeJPEG(t, 8, 8)))
}

func buildSmallestValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Type.Is(openapi3.TypeString):
		return strings.Repeat("x", int(schema.MinLength))
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeArray):
		items := make([]any, schema.MinItems)
		for index := range items {
			items[index] = buildSmallestValue(schema.Items.Value)
		}
		return items
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for _, name := range schema.Required {
			object[name] = buildSmallestValue(schema.Properties[name].Value)
		}
		return object
	default:
		return 0
	}
}

// mustStartDeliveryWithResources also returns the pairs of path template and path of everything in the delivery.
func mustStartDeliveryWithResources(t *testing.T, server *apitest.Server) (*apitest.Delivery, []string) {
	t.Helper()
	started := server.MustCreateDelivery(t,
		apitest.WithChecklist(apitypes.ChecklistItemInput{Label: "Tyres"}),
		apitest.WithPoints(apitypes.PointInput{Name: "Depot", Type: apitypes.PointTypeTask, Lat: 52, Lon: 21}),
	).MustJoin(t)
	itemPath := started.Path + "/checklist/" + started.Checklist[0].ID.String()
	apitest.RequireSuccess(t, started.Driver.Post(t, itemPath, apitypes.ChecklistItemCommand{ClientID: uuid.New(), Done: true}))
	started.MustChangeStatus(t, started.Driver, apitypes.DeliveryStatusInTransit)
	return started, []string{
		"/deliveries/{id}/checklist/{itemId}", itemPath,
		"/deliveries/{id}/photos/{photoId}", started.Driver.MustUploadPhoto(t, started.ID).URL,
		"/deliveries/{id}", started.Path,
		"/points/{id}", "/points/" + started.Points[0].ID.String(),
	}
}

func TestEveryProtectedOperationRefusesAMissingToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	runForProtectedOperations(t, func(t *testing.T, operation protectedOperation) {
		apitest.RequireError(t, operation.sendRequest(t, client), apitypes.ErrorCodeUnauthorized)
	})
}

func TestHeadRequestNeedsATokenLikeItsGetOperation(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).NewAnonymousClient().Send(t, http.MethodHead, "/fleet/positions", nil)

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}

func TestEveryOperationRefusesExactlyTheRoleThatItExcludes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clients := []*apitest.Client{server.MustCreateDriver(t), server.MustCreateOperator(t)}

	runForProtectedOperations(t, func(t *testing.T, operation protectedOperation) {
		requiredRole, isRestricted := operation.Extensions["x-role"]
		for _, client := range clients {
			response := operation.sendRequest(t, client)

			if isRestricted && requiredRole != string(client.User.Role) {
				apitest.RequireError(t, response, apitypes.ErrorCodeForbidden)
			} else {
				assert.NotRegexp(t, `"code":"(unauthorized|forbidden|internal_error)"`, string(response.Body))
			}
		}
	})
}

func TestEveryOperationOnAResourceRefusesAnotherDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	started, resources := mustStartDeliveryWithResources(t, server)
	otherDriver := server.MustStartDelivery(t).Driver

	runForProtectedOperations(t, func(t *testing.T, operation protectedOperation) {
		if !strings.Contains(operation.pathTemplate, "{") || operation.Extensions["x-role"] == "operator" {
			return
		}
		apitest.RequireError(t, operation.sendRequest(t, otherDriver, resources...), apitypes.ErrorCodeNotFound)

		ownerStatus := operation.sendRequest(t, started.Driver, resources...).Status
		assert.NotContains(t, []int{http.StatusNotFound, http.StatusInternalServerError}, ownerStatus,
			"the same request must reach the resource for its own driver")
	})
}
