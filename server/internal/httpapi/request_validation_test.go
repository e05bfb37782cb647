package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func newRawJSON(text string) apitest.RawBody {
	return apitest.RawBody{ContentType: "application/json; charset=UTF-8", Content: strings.NewReader(text)}
}

// newChunkedJSON hides the length of text, so that the request has no Content-Length.
func newChunkedJSON(text string) apitest.RawBody {
	return apitest.RawBody{ContentType: "application/json", Content: io.MultiReader(strings.NewReader(text))}
}

func TestMalformedBodyIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)

	for expectedDetail, body := range map[string]apitest.RawBody{
		"not JSON":      newRawJSON(`{"displayName":`),
		"not UTF-8":     newRawJSON("{\"displayName\": \"J\xFCrgen\"}"),
		"U+0000":        newRawJSON(`{"displayName": "Jan\u0000"}`),
		"nested deeper": newRawJSON(`{"unknown":` + strings.Repeat("[", 30_000)),
		"not nullable":  newRawJSON(`null`),
		"Content-Type":  {ContentType: "text/plain", Content: strings.NewReader(`{}`)},
	} {
		details := apitest.RequireError(t, driver.Patch(t, "/me", body), apitypes.ErrorCodeInvalidRequest)

		assert.Contains(t, details.Detail, expectedDetail)
	}
}

func TestTextThatResemblesRefusedSyntaxIsStored(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)
	displayName := `\u0000 " ` + strings.Repeat("[", 40)

	response := driver.Patch(t, "/me", apitypes.ProfileUpdate{DisplayName: &displayName})

	assert.Equal(t, displayName, apitest.Decode[apitypes.User](t, response).DisplayName)
}

func TestMaxLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)

	atLimit := driver.Patch(t, "/me", apitypes.ProfileUpdate{DisplayName: new(strings.Repeat("🚚", 120))})
	overLimit := driver.Patch(t, "/me", apitypes.ProfileUpdate{DisplayName: new(strings.Repeat("🚚", 121))})

	apitest.RequireSuccess(t, atLimit)
	apitest.RequireError(t, overLimit, apitypes.ErrorCodeInvalidRequest)
}

func TestMemberNameInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)

	response := driver.Patch(t, "/me", newRawJSON(`{"LANGUAGE": "xx"}`))

	assert.Equal(t, apitypes.LanguageEn, apitest.Decode[apitypes.User](t, response).Language)
}

func TestFixBatchIgnoresAMemberNameInAnotherCase(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	apitest.RequireSuccess(t, trip.Driver.Post(t, trip.Path+"/fixes", newRawJSON(`{"fixes": [{"Heading": "north"}]}`)))
}

func TestFixBatchThatViolatesItsSchemaIsRefused(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	for _, body := range []string{
		`null`, `[]`, `{}`, `{"FIXES": []}`, `{"fixes": []} trailing`, `{"fixes": [7]}`,
		`{"fixes": [{"lat": "52"}]}`, `{"fixes": [], "device": {"charging": 1}}`,
	} {
		apitest.RequireError(t, trip.Driver.Post(t, trip.Path+"/fixes", newRawJSON(body)), apitypes.ErrorCodeInvalidRequest)
	}
}

func TestNullMemberCountsAsOmitted(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)

	response := operator.Post(t, "/deliveries", newRawJSON(`{"title": "Steel", "checklist": null, "routeLine": null,
		"points": [{"name": "Dock", "type": "task", "lat": 52, "lon": 21, "radiusM": null}]}`))

	assert.Equal(t, 200, apitest.Decode[apitypes.Delivery](t, response).Points[0].RadiusM)
}

func TestPatchRefusesANullMember(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)

	response := driver.Patch(t, "/me", newRawJSON(`{"phone": null}`))

	assert.Equal(t, new("/phone"), apitest.RequireError(t, response, apitypes.ErrorCodeInvalidRequest).Field)
}

func TestEmptyQueryParameterCountsAsOmitted(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t)

	response := trip.Operator.Get(t, "/deliveries?query&status=&cursor=&limit=")

	assert.Len(t, apitest.Decode[apitypes.DeliveryListPage](t, response).Items, 1)
}

func TestSchemaViolationNamesItsField(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)

	for field, value := range map[string]any{
		"clientId":   "not a UUID",
		"to":         "PARKED",
		"note":       7,
		"occurredAt": "yesterday",
		"stopUntil":  "9999-12-31T23:59:59-10:00",
	} {
		command := map[string]any{"clientId": uuid.New(), "to": "STOPPED", field: value}

		response := driver.Post(t, "/deliveries/"+uuid.NewString()+"/status", command)

		assert.Equal(t, new("/"+field), apitest.RequireError(t, response, apitypes.ErrorCodeInvalidRequest).Field)
	}
}

func TestInvalidParameterIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)

	for _, path := range []string{
		"/users",
		"/users?role=customer",
		"/users?role=driver&limit=201",
		"/users?role=driver&limit=1&limit=-5",
		"/users?role=driver&cursor=x",
		"/users?role=driver&query=%00",
		"/users?role=driver&query=%FC",
		"/deliveries/not-a-uuid",
	} {
		apitest.RequireError(t, operator.Get(t, path), apitypes.ErrorCodeInvalidRequest)
	}
}

func TestBodyIsLimitedTo64KiB(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)
	bodyAtLimit := "{}" + strings.Repeat(" ", 64<<10-2)

	for _, newBody := range []func(string) apitest.RawBody{newRawJSON, newChunkedJSON} {
		apitest.RequireError(t, driver.Patch(t, "/me", newBody(bodyAtLimit+" ")), apitypes.ErrorCodeRequestTooLarge)
		apitest.RequireSuccess(t, driver.Patch(t, "/me", newBody(bodyAtLimit)))
	}
}

func TestLargeUploadWithoutATokenGets401(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	response := client.UploadPhoto(t, uuid.New(), uuid.New(), make([]byte, 8<<20))

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}
