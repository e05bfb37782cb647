package httpapi_test

import (
	"bufio"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/config"
)

// sendRawRequest writes request, closes the sending side and returns the status of the response.
func sendRawRequest(t *testing.T, server *apitest.Server, request string) int {
	t.Helper()
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer conn.Close()
	_, err = io.WriteString(conn, request)
	require.NoError(t, err)
	require.NoError(t, conn.(*net.TCPConn).CloseWrite())

	response, err := http.ReadResponse(bufio.NewReader(conn), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, "1", response.Header.Get("Kilopost-Api"))
	return response.StatusCode
}

func formatPartialLogin(declaredBytes, sentBytes int) string {
	return fmt.Sprintf("POST /auth/login HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"+
		"Content-Length: %d\r\n\r\n%s", declaredBytes, strings.Repeat(" ", sentBytes))
}

func TestHugeBodyIsRefusedBeforeItArrives(t *testing.T) {
	t.Parallel()

	status := sendRawRequest(t, apitest.NewServer(t), formatPartialLogin(1<<30, 8<<10))

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
}

func TestInterruptedBodyGetsAStatusThatClientsRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, sentBytes := range []int{100, 20_000} {
		status := sendRawRequest(t, server, formatPartialLogin(30_000, sentBytes))

		assert.Equal(t, http.StatusServiceUnavailable, status, "after %d bytes", sentBytes)
	}
}

func TestUploadToAnotherDriversDeliveryIsRefusedBeforeItIsBuffered(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	request := fmt.Sprintf("POST %s/photos HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: multipart/form-data; boundary=part\r\nContent-Length: 5000000\r\n\r\n%s",
		trip.Path, trip.Server.MustCreateDriver(t).GetAccessToken(t), strings.Repeat(" ", 20_000))

	assert.Equal(t, http.StatusNotFound, sendRawRequest(t, trip.Server, request))
}

func TestMalformedHTTPGets400(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusBadRequest, sendRawRequest(t, apitest.NewServer(t), "GET /\r\n\r\n"))
}

func TestUnknownRouteGetsProblemDetails(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	apitest.RequireError(t, client.Get(t, "/unknown"), apitypes.ErrorCodeNotFound)
	apitest.RequireError(t, client.Delete(t, "/healthz"), apitypes.ErrorCodeNotFound)
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	const allowedOrigin = "https://desk.example"
	client := apitest.NewServer(t, func(settings *config.Config) {
		settings.AllowedOrigins = []string{allowedOrigin}
	}).NewAnonymousClient()

	client.Header.Set("Origin", allowedOrigin)
	allowed := client.Get(t, "/me").Header
	client.Header.Set("Origin", "https://other.example")
	refused := client.Get(t, "/me").Header

	assert.Equal(t, allowedOrigin, allowed.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Date, Kilopost-Api, Content-Disposition", allowed.Get("Access-Control-Expose-Headers"))
	assert.Empty(t, refused.Get("Access-Control-Allow-Origin"))
}

func TestForwardedAddressCountsOnlyFromATrustedProxy(t *testing.T) {
	t.Parallel()
	for trustedProxy, expectedCode := range map[string]apitypes.ErrorCode{
		"127.0.0.0/8":  apitypes.ErrorCodeInvalidCredentials,
		"198.51.100.1": apitypes.ErrorCodeRateLimited,
	} {
		client := apitest.NewServer(t, func(settings *config.Config) {
			settings.TrustedProxies = []string{trustedProxy}
		}).NewAnonymousClient()

		var lastResponse apitest.Response
		for index := range 101 {
			client.Header.Set("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
			request := apitypes.LoginRequest{Email: fmt.Sprintf("user%d@example.com", index), Password: "wrong"}
			lastResponse = client.Post(t, "/auth/login", request)
		}

		apitest.RequireError(t, lastResponse, expectedCode)
	}
}

func TestLogHoldsRoutePatternsAndNoSecrets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(settings *config.Config) { settings.LogLevel = slog.LevelDebug })
	driver := server.MustCreateDriver(t)

	driver.Get(t, "/tracking/link-secret")
	driver.Get(t, "/desk/track/link-secret")

	assert.Contains(t, server.Log.String(), "route=/tracking/:token")
	for _, secret := range []string{"link-secret", driver.GetAccessToken(t), driver.RefreshToken, apitest.Password} {
		assert.NotContains(t, server.Log.String(), secret)
	}
}

func TestRequestsGet503OnlyDuringADatabaseOutage(t *testing.T) {
	t.Parallel()
	var postgres *apitest.Proxy
	driver := apitest.NewServer(t, func(settings *config.Config) {
		postgres = apitest.NewProxy(t, settings.DatabaseURL, "5432")
		settings.DatabaseURL = postgres.URL
	}).MustCreateDriver(t)

	postgres.StartOutage()
	for _, response := range []apitest.Response{
		driver.Get(t, "/me"),
		driver.Get(t, "/readyz"),
		driver.Post(t, "/auth/refresh", apitypes.RefreshTokenRequest{RefreshToken: driver.RefreshToken}),
	} {
		apitest.RequireError(t, response, apitypes.ErrorCodeServiceUnavailable)
	}
	apitest.RequireSuccess(t, driver.Get(t, "/healthz"))

	postgres.EndOutage()
	apitest.RequireSuccess(t, driver.Get(t, "/readyz"))
	apitest.RequireSuccess(t, driver.Get(t, "/me"))
}

func TestPublicConfigReflectsTheSettings(t *testing.T) {
	t.Parallel()
	const styleURL = "https://maps.example/style.json"
	client := apitest.NewServer(t, func(settings *config.Config) { settings.MapStyleURL = styleURL }).NewAnonymousClient()

	actual := apitest.Decode[apitypes.PublicConfig](t, client.Get(t, "/config"))

	assert.Equal(t, apitypes.PublicConfig{MapStyleURL: new(styleURL), MailEnabled: false, WeatherEnabled: false}, actual)
}
