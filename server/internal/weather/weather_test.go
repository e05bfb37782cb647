package weather_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/weather"
)

const rainForecast = `{"current": {"time": 1800000000, "interval": 900, "temperature_2m": -2, "precipitation": 2,
	"wind_speed_10m": 64, "visibility": 800, "weather_code": 67}}`

var poznan = orb.Point{16.93, 52.41}

// fakeUpstream answers every request alike and records it.
type fakeUpstream struct {
	url      string
	requests chan *http.Request
}

func startUpstream(t *testing.T, status int, body string) fakeUpstream {
	t.Helper()
	requests := make(chan *http.Request, 100)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requests <- request
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}))
	t.Cleanup(server.Close)
	return fakeUpstream{url: server.URL, requests: requests}
}

func createService(serviceURL string) (*weather.Service, *clockwork.FakeClock) {
	clock := clockwork.NewFakeClockAt(time.Date(2027, 1, 9, 12, 0, 0, 0, time.UTC))
	return weather.NewService(nil, clock, serviceURL), clock
}

func mustGetSnapshot(t *testing.T, service *weather.Service, position orb.Point) apitypes.WeatherSnapshot {
	t.Helper()
	snapshot, err := service.GetSnapshot(t.Context(), position)
	require.NoError(t, err)
	return snapshot
}

func assertUnavailable(t *testing.T, service *weather.Service) {
	t.Helper()
	_, err := service.GetSnapshot(t.Context(), poznan)
	assert.True(t, apperror.HasCode(err, apitypes.ErrorCodeWeatherUnavailable), "actual error: %v", err)
}

func TestSnapshotHasPrecipitationPerHourAndVisibilityInKilometers(t *testing.T) {
	service, clock := createService(startUpstream(t, http.StatusOK, rainForecast).url)

	assert.Equal(t, apitypes.WeatherSnapshot{
		Lat: 52.41, Lon: 16.93, FetchedAt: clock.Now(),
		TemperatureC: new(-2.0), PrecipitationMmH: new(8.0), WindKmh: new(64.0), VisibilityKm: new(0.8), WeatherCode: new(67),
	}, mustGetSnapshot(t, service, poznan))
}

func TestNullMeasurementsStayNull(t *testing.T) {
	body := `{"current": {"interval": 900, "precipitation": null, "visibility": null}}`
	service, clock := createService(startUpstream(t, http.StatusOK, body).url)

	expected := apitypes.WeatherSnapshot{Lat: 52.41, Lon: 16.93, FetchedAt: clock.Now()}
	assert.Equal(t, expected, mustGetSnapshot(t, service, poznan))
}

func TestRequestExtendsTheServiceURLWithTheCellCenter(t *testing.T) {
	for _, path := range []string{"/meteo", "/meteo/", "/meteo/v1/forecast"} {
		t.Run(path, func(t *testing.T) {
			upstream := startUpstream(t, http.StatusOK, rainForecast)
			service, _ := createService(upstream.url + path + "?apikey=secret")

			mustGetSnapshot(t, service, poznan)

			assert.Regexp(t, `^/meteo/v1/forecast\?apikey=secret&.*latitude=52\.4&longitude=16\.9&`, (<-upstream.requests).URL)
		})
	}
}

func TestInvalidUpstreamResponseIsUnavailable(t *testing.T) {
	testCases := map[string]struct {
		status int
		body   string
	}{
		"error status":       {http.StatusBadRequest, `{"error": true, "reason": "invalid"}`},
		"HTML page":          {http.StatusOK, "<html></html>"},
		"no current object":  {http.StatusOK, "{}"},
		"text for a number":  {http.StatusOK, `{"current": {"interval": 900, "visibility": "far"}}`},
		"oversized response": {http.StatusOK, strings.Repeat(" ", 1<<17) + rainForecast},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			service, _ := createService(startUpstream(t, testCase.status, testCase.body).url)

			assertUnavailable(t, service)
		})
	}
}

func TestRequestTimesOutWithoutLoggingTheAPIKey(t *testing.T) {
	clock := clockwork.NewFakeClock()
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		clock.Advance(5 * time.Second)
		<-request.Context().Done()
	}))
	t.Cleanup(server.Close)

	_, err := weather.NewService(nil, clock, server.URL+"?apikey=secret").GetSnapshot(t.Context(), poznan)

	require.ErrorContains(t, err, "deadline exceeded")
	assert.NotContains(t, err.Error(), "secret")
}

func TestPositionsInOneCellShareARequest(t *testing.T) {
	upstream := startUpstream(t, http.StatusOK, rainForecast)
	service, _ := createService(upstream.url)

	for _, position := range []orb.Point{poznan, {16.88, 52.38}, {17.1, 52.41}} {
		mustGetSnapshot(t, service, position)
	}

	assert.Len(t, upstream.requests, 2)
}

func TestSnapshotExpiresAfter15Minutes(t *testing.T) {
	service, clock := createService(startUpstream(t, http.StatusOK, rainForecast).url)
	mustGetSnapshot(t, service, poznan)

	clock.Advance(15 * time.Minute)

	assert.Equal(t, clock.Now(), mustGetSnapshot(t, service, poznan).FetchedAt)
}

func TestConcurrentCallersShareARequest(t *testing.T) {
	upstream := startUpstream(t, http.StatusOK, rainForecast)
	service, _ := createService(upstream.url)

	var callers sync.WaitGroup
	for range 50 {
		callers.Go(func() {
			_, err := service.GetSnapshot(t.Context(), poznan)
			assert.NoError(t, err)
		})
	}
	callers.Wait()

	assert.Len(t, upstream.requests, 1)
}
