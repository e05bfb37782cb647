package weather_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/config"
)

const poznanWeatherPath = "/weather?lat=52.41&lon=16.93"

func startDeliveryInPoznan(t *testing.T, upstream fakeUpstream) *apitest.Delivery {
	t.Helper()
	server := apitest.NewServer(t, func(settings *config.Config) { settings.WeatherURL = upstream.url })
	delivery := server.MustStartDelivery(t)
	delivery.MustSendFixes(t, apitest.NewFix(poznan, server.Clock.Now()))
	return delivery
}

func TestWeatherIsUnavailableWithoutAServiceURL(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)

	details := apitest.RequireError(t, driver.Get(t, poznanWeatherPath), apitypes.ErrorCodeWeatherUnavailable)

	assert.Equal(t, http.StatusServiceUnavailable, details.Status)
}

func TestRefreshCachesTheCellOfAnActiveTruck(t *testing.T) {
	t.Parallel()
	delivery := startDeliveryInPoznan(t, startUpstream(t, http.StatusOK, rainForecast))
	refreshedAt := delivery.Server.Clock.Now()

	require.NoError(t, delivery.Server.Weather.RefreshActiveCells(t.Context()))

	delivery.AdvanceClock(time.Minute)
	snapshot := apitest.Decode[apitypes.WeatherSnapshot](t, delivery.Driver.Get(t, poznanWeatherPath))
	assert.Equal(t, refreshedAt, snapshot.FetchedAt)
}

func TestRefreshSkipsAnUnloadedDelivery(t *testing.T) {
	t.Parallel()
	upstream := startUpstream(t, http.StatusOK, rainForecast)
	delivery := startDeliveryInPoznan(t, upstream)
	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusUnloaded)

	require.NoError(t, delivery.Server.Weather.RefreshActiveCells(t.Context()))

	assert.Empty(t, upstream.requests)
}
