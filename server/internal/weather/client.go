package weather

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

const (
	forecastPath     = "/v1/forecast"
	currentVariables = "temperature_2m,precipitation,wind_speed_10m,visibility,weather_code"
	maxResponseBytes = 64 << 10
)

// currentConditions is the `current` object of an Open-Meteo forecast in its default units.
type currentConditions struct {
	IntervalSeconds float64  `json:"interval"`
	TemperatureC    *float64 `json:"temperature_2m"`
	// PrecipitationMm is the sum over IntervalSeconds.
	PrecipitationMm *float64 `json:"precipitation"`
	WindKmh         *float64 `json:"wind_speed_10m"`
	VisibilityM     *float64 `json:"visibility"`
	WeatherCode     *int     `json:"weather_code"`
}

func fetchConditions(ctx context.Context, serviceURL string, position orb.Point) (currentConditions, error) {
	request, err := buildForecastRequest(ctx, serviceURL, position)
	if err != nil {
		return currentConditions{}, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		// The wrapping *url.Error would log the query string, which can hold an API key.
		return currentConditions{}, fmt.Errorf("request forecast: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return currentConditions{}, fmt.Errorf("forecast response has status %d, expected 200", response.StatusCode)
	}
	return decodeConditions(io.LimitReader(response.Body, maxResponseBytes))
}

// buildForecastRequest accepts serviceURL with or without the forecast path, and keeps its query parameters.
func buildForecastRequest(ctx context.Context, serviceURL string, position orb.Point) (*http.Request, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, serviceURL, http.NoBody)
	if err != nil {
		return nil, fmt.Errorf("build forecast request: %w", err)
	}
	query := request.URL.Query()
	query.Set("latitude", strconv.FormatFloat(position.Lat(), 'f', -1, 64))
	query.Set("longitude", strconv.FormatFloat(position.Lon(), 'f', -1, 64))
	query.Set("timeformat", "unixtime")
	query.Set("current", currentVariables)
	request.URL.RawQuery = query.Encode()
	request.URL.Path = strings.TrimSuffix(strings.TrimRight(request.URL.Path, "/"), forecastPath) + forecastPath
	return request, nil
}

func decodeConditions(body io.Reader) (currentConditions, error) {
	var forecast struct {
		Current currentConditions `json:"current"`
	}
	if err := json.NewDecoder(body).Decode(&forecast); err != nil {
		return currentConditions{}, fmt.Errorf("decode forecast: %w", err)
	}
	if forecast.Current.IntervalSeconds < 1 {
		return currentConditions{}, fmt.Errorf("current.interval is %v, expected at least 1", forecast.Current.IntervalSeconds)
	}
	return forecast.Current, nil
}

func (c currentConditions) toSnapshot() apitypes.WeatherSnapshot {
	snapshot := apitypes.WeatherSnapshot{TemperatureC: c.TemperatureC, WindKmh: c.WindKmh, WeatherCode: c.WeatherCode}
	if c.PrecipitationMm != nil {
		snapshot.PrecipitationMmH = new(*c.PrecipitationMm * (3600 / c.IntervalSeconds))
	}
	if c.VisibilityM != nil {
		snapshot.VisibilityKm = new(*c.VisibilityM / geo.MetersPerKilometer)
	}
	return snapshot
}
