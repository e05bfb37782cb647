package report_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/report"
)

// blockingPhotoReader signals each read on started, and fails it once unblocked is closed.
type blockingPhotoReader struct {
	started, unblocked chan struct{}
}

func (r blockingPhotoReader) ReadByURL(string) ([]byte, error) {
	r.started <- struct{}{}
	<-r.unblocked
	return nil, assert.AnError
}

func TestReportBeyondTheConcurrencyLimitWaits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	withPhoto, withoutPhoto := server.MustStartDelivery(t), server.MustStartDelivery(t)
	message := apitypes.MessageCommand{ClientID: uuid.New(), ImageURL: new(withPhoto.Driver.MustUploadPhoto(t, withPhoto.ID).URL)}
	apitest.RequireSuccess(t, withPhoto.Driver.Post(t, withPhoto.Path+"/messages", message))
	reader := blockingPhotoReader{started: make(chan struct{}), unblocked: make(chan struct{})}
	reports := report.NewService(server.DB, server.Clock, server.Fleet, reader)
	var renders sync.WaitGroup
	defer renders.Wait()
	defer close(reader.unblocked)
	for range report.MaxConcurrentReports {
		renders.Go(func() { assert.ErrorIs(t, renderReport(t, reports, withPhoto, apitest.WaitTimeout), assert.AnError) })
		<-reader.started
	}

	err := renderReport(t, reports, withoutPhoto, 500*time.Millisecond)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func renderReport(t *testing.T, reports *report.Service, trip *apitest.Delivery, timeout time.Duration) error {
	t.Helper()
	row, err := trip.Server.Deliveries.Find(t.Context(), trip.Operator.Principal, trip.ID)
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), timeout)
	defer cancel()
	_, err = reports.RenderTripReport(ctx, row, report.Locale{Language: apitypes.LanguageEn, Location: time.UTC, Units: apitypes.UnitsKm})
	return err
}
