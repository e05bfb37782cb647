package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"kilopost/server/api"
	"kilopost/server/internal/apitypes"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// RequireSuccess requires a 2xx status.
func RequireSuccess(t testing.TB, response Response) {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](t testing.TB, response Response) Body {
	t.Helper()
	RequireSuccess(t, response)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires problem details with expectedCode, and returns them.
func RequireError(t testing.TB, response Response, expectedCode apitypes.ErrorCode) apitypes.ErrorDetails {
	t.Helper()
	require.GreaterOrEqual(t, response.Status, http.StatusBadRequest, "expected %s: %s", expectedCode, response.Body)
	var details apitypes.ErrorDetails
	require.NoError(t, json.Unmarshal(response.Body, &details))
	require.Equal(t, expectedCode, details.Code, details.Detail)
	return details
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// requireContractResponse validates the response of any request that the contract describes.
func requireContractResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	require.Equal(t, "1", response.Header.Get("Kilopost-Api"))
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return
	}
	isJSON := strings.Contains(response.Header.Get("Content-Type"), "json")
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}), "%s violates the contract", route.Operation.OperationID)
}
