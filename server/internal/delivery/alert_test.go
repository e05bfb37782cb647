package delivery_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestQueuedAlertArrivesAfterARelease(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	warnedAt := trip.AdvanceClock(time.Minute)
	trip.AdvanceClock(time.Minute)
	trip.MustRelease(t)
	params := apitypes.AlertParams{Warning: new(apitypes.WeatherWarningIceRisk), TemperatureC: new(-2.0)}

	response := recordAlert(t, trip, apitypes.AlertCommand{Type: apitypes.AlertTypeWeather, Params: params, OccurredAt: &warnedAt})

	alert := apitest.Decode[apitypes.AlertEvent](t, response)
	assert.Equal(t, []apitypes.AlertEvent{alert}, trip.ListAlerts(t))
	assert.Equal(t, params, alert.Params)
	assert.Equal(t, warnedAt, alert.OccurredAt)
}

func TestPhoneCannotRaiseTheServersAlertTypes(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	for _, alertType := range []apitypes.AlertType{apitypes.AlertTypeStatus, apitypes.AlertTypeProblem} {
		apitest.RequireError(t, recordAlert(t, trip, apitypes.AlertCommand{Type: alertType}), apitypes.ErrorCodeInvalidRequest)
	}
}

func recordAlert(t *testing.T, trip *apitest.Delivery, command apitypes.AlertCommand) apitest.Response {
	t.Helper()
	command.ClientID = uuid.New()
	return trip.Driver.Post(t, trip.Path+"/alerts", command)
}
