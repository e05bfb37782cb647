package report_test

import (
	"bytes"
	"encoding/xml"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func startDelivery(t *testing.T, title string) *apitest.Delivery {
	t.Helper()
	return apitest.NewServer(t).MustStartDelivery(t, func(input *apitypes.DeliveryInput) {
		input.Title, input.Code = title, new("WAW7K4M9")
	})
}

func mustDownload(t *testing.T, client *apitest.Client, path string) apitest.Response {
	t.Helper()
	response := client.Get(t, path)
	apitest.RequireSuccess(t, response)
	return response
}

func TestDriverDownloadsTheReportWithItsPhotoAfterUnloading(t *testing.T) {
	t.Parallel()
	delivery := startDelivery(t, "Steel coils")
	delivery.MustSendFixes(t, delivery.Server.NewTruck().Drive(5*time.Minute, 80)...)
	message := apitypes.MessageCommand{ClientID: uuid.New(), ImageURL: new(delivery.Driver.MustUploadPhoto(t, delivery.ID).URL)}
	apitest.RequireSuccess(t, delivery.Driver.Post(t, delivery.Path+"/messages", message))
	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusUnloaded)

	response := mustDownload(t, delivery.Driver, delivery.Path+"/report.pdf")

	assert.Equal(t, `attachment; filename="kilopost-WAW7K4M9.pdf"`, response.Header.Get("Content-Disposition"))
	assert.Equal(t, 1, bytes.Count(response.Body, []byte("/Subtype /Image")))
}

func TestReportDefaultsToTheLanguageOfTheAccount(t *testing.T) {
	t.Parallel()
	delivery := startDelivery(t, "Steel coils")
	apitest.RequireSuccess(t, delivery.Driver.Patch(t, "/me", apitypes.ProfileUpdate{Language: new(apitypes.LanguagePl)}))

	response := mustDownload(t, delivery.Driver, delivery.Path+"/report.pdf")

	assert.Equal(t, 1, bytes.Count(response.Body, []byte("/Lang (pl)")))
}

func TestUnknownTimeZoneIsRejected(t *testing.T) {
	t.Parallel()
	delivery := startDelivery(t, "Steel coils")

	for _, timeZone := range []string{"Europe/Poznan", "Europe", "Local"} {
		response := delivery.Operator.Get(t, delivery.Path+"/report.pdf?timeZone="+timeZone)

		assert.Equal(t, new("timeZone"), apitest.RequireError(t, response, apitypes.ErrorCodeInvalidRequest).Field)
	}
}

func TestGPXHasTheTitleAndEveryFixInTimeOrder(t *testing.T) {
	t.Parallel()
	type trackPoint struct {
		Lon  string `xml:"lon,attr"`
		Time string `xml:"time"`
	}
	delivery := startDelivery(t, "Nuts & <bolts>")
	first := apitest.NewFix(orb.Point{0.00001, 51}, delivery.AdvanceClock(time.Minute))
	second := apitest.NewFix(orb.Point{0.01, 51}, delivery.AdvanceClock(time.Minute))
	delivery.MustSendFixes(t, second, first)

	var actual struct {
		Name   string       `xml:"trk>name"`
		Points []trackPoint `xml:"trk>trkseg>trkpt"`
	}
	require.NoError(t, xml.Unmarshal(mustDownload(t, delivery.Operator, delivery.Path+"/track.gpx").Body, &actual))

	assert.Equal(t, "Nuts & <bolts>", actual.Name)
	assert.Equal(t, []trackPoint{{"0.00001", *first.At}, {"0.01", *second.At}}, actual.Points)
}

func TestCSVHasTheFilteredDeliveriesWithFormulasAsText(t *testing.T) {
	t.Parallel()
	delivery := startDelivery(t, "=1+1")
	delivery.Server.MustCreateDelivery(t)

	response := mustDownload(t, delivery.Operator, "/deliveries.csv?view=active")

	expected := "\uFEFFDelivery code,Title,Status,Vehicle,Driver,Dispatcher," +
		"Created (UTC),Started (UTC),Unloaded (UTC),Distance (km),Expected delay (min)\r\n" +
		"WAW7K4M9,'=1+1,In transit,,Dana Driver,Olga Operator,2026-03-02 08:00,2026-03-02 08:00,,0.0,\r\n"
	assert.Equal(t, expected, string(response.Body))
}

func TestCSVFollowsTheLanguageAndTimeZone(t *testing.T) {
	t.Parallel()
	delivery := startDelivery(t, "Köln; Tor 4")

	response := mustDownload(t, delivery.Operator, "/deliveries.csv?language=de&timeZone=Europe/Berlin")

	expected := `WAW7K4M9;"Köln; Tor 4";Unterwegs;;Dana Driver;Olga Operator;2026-03-02 09:00;2026-03-02 09:00;;0,0;`
	assert.Contains(t, string(response.Body), expected)
}
