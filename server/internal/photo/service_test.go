package photo_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/photo"
)

const retention = 30 * 24 * time.Hour

func listStoredFiles(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Config.PhotoDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func downloadWidth(t *testing.T, client *apitest.Client, url string) int {
	t.Helper()
	response := client.Get(t, url)
	apitest.RequireSuccess(t, response)
	header, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return header.Width
}

func TestOperatorGetsTheDriversPhotoAndThumbnail(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	stored := apitest.Decode[apitypes.Photo](t, trip.Driver.UploadPhoto(t, trip.ID, uuid.New(), apitest.EncodeJPEG(t, 800, 60)))

	assert.Equal(t, 800, downloadWidth(t, trip.Operator, stored.URL))
	assert.Equal(t, 480, downloadWidth(t, trip.Operator, stored.ThumbnailURL))
}

func TestRepeatedClientIDKeepsTheFirstPhoto(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	clientID := uuid.New()

	first := apitest.Decode[apitypes.Photo](t, trip.Driver.UploadPhoto(t, trip.ID, clientID, apitest.EncodeJPEG(t, 16, 16)))
	second := apitest.Decode[apitypes.Photo](t, trip.Driver.UploadPhoto(t, trip.ID, clientID, apitest.EncodeJPEG(t, 32, 32)))

	assert.Equal(t, first, second)
	assert.Equal(t, 16, downloadWidth(t, trip.Driver, second.URL))
}

func TestFileOfExactly5MiBIsAccepted(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	file := make([]byte, photo.MaxFileBytes)
	copy(file, apitest.EncodeJPEG(t, 16, 16))

	apitest.RequireSuccess(t, trip.Driver.UploadPhoto(t, trip.ID, uuid.New(), file))
}

func TestRefusedUploadNamesItsCauseAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	for fileBytes, expectedCode := range map[int]apitypes.ErrorCode{
		100:                    apitypes.ErrorCodePhotoNotImage,
		photo.MaxFileBytes + 1: apitypes.ErrorCodePhotoTooLarge,
		3 * photo.MaxFileBytes: apitypes.ErrorCodePhotoTooLarge,
	} {
		apitest.RequireError(t, trip.Driver.UploadPhoto(t, trip.ID, uuid.New(), make([]byte, fileBytes)), expectedCode)
	}

	assert.Empty(t, listStoredFiles(t, trip.Server))
}

func TestConcurrentUploadsBeyondTheMemoryBudgetAreAllProcessed(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	file := make([]byte, photo.MaxFileBytes)

	responses := make([]apitest.Response, 16)
	var uploads sync.WaitGroup
	for index := range responses {
		uploads.Go(func() { responses[index] = trip.Driver.UploadPhoto(t, trip.ID, uuid.New(), file) })
	}
	uploads.Wait()

	for _, response := range responses {
		apitest.RequireError(t, response, apitypes.ErrorCodePhotoNotImage)
	}
}

func TestUploadSucceedsOnRetryAfterAWriteFailure(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	clientID, file := uuid.New(), apitest.EncodeJPEG(t, 16, 16)
	blockingFile := filepath.Join(trip.Server.Config.PhotoDirectory, trip.ID.String())
	require.NoError(t, os.WriteFile(blockingFile, nil, 0o600))
	require.Equal(t, http.StatusInternalServerError, trip.Driver.UploadPhoto(t, trip.ID, clientID, file).Status)
	require.NoError(t, os.Remove(blockingFile))

	stored := apitest.Decode[apitypes.Photo](t, trip.Driver.UploadPhoto(t, trip.ID, clientID, file))

	assert.Equal(t, 16, downloadWidth(t, trip.Driver, stored.URL))
}

func TestPhotoIsNotReachableThroughAnotherDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	trip, otherTrip := server.MustStartDelivery(t), server.MustStartDelivery(t)
	photoID := path.Base(trip.Driver.MustUploadPhoto(t, trip.ID).URL)

	apitest.RequireError(t, otherTrip.Driver.Get(t, otherTrip.Path+"/photos/"+photoID), apitypes.ErrorCodeNotFound)
}

func TestOnlyThePhotoURLsOfTheSameDeliveryCanBeReferenced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	trip, otherTrip := server.MustStartDelivery(t), server.MustStartDelivery(t)
	own, foreign := trip.Driver.MustUploadPhoto(t, trip.ID), otherTrip.Driver.MustUploadPhoto(t, otherTrip.ID)

	require.NoError(t, photo.Reference(server.DB, trip.ID, &own.URL))
	for _, url := range []string{
		"", own.ThumbnailURL, "https://other.example" + own.URL, foreign.URL, trip.Path + "/photos/" + path.Base(foreign.URL),
	} {
		err := photo.Reference(server.DB, trip.ID, &url)
		assert.True(t, apperror.HasCode(err, apitypes.ErrorCodePhotoURLInvalid), "url %q", url)
	}
}

func TestUnreferencedPhotoIsDeleted30DaysAfterItsDeliveryEnded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	trip := server.MustStartDelivery(t)
	trip.Driver.MustUploadPhoto(t, trip.ID)
	countFilesAfter := func(duration time.Duration) int {
		server.Clock.Advance(duration)
		require.NoError(t, server.Photos.DeleteUnreferenced(t.Context()))
		return len(listStoredFiles(t, server))
	}

	assert.Equal(t, 2, countFilesAfter(retention))
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)
	assert.Equal(t, 2, countFilesAfter(retention-time.Second))
	assert.Equal(t, 0, countFilesAfter(time.Second))
}

func TestCleanupKeepsAPhotoThatAMessageUses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	trip := server.MustStartDelivery(t)
	url := trip.Driver.MustUploadPhoto(t, trip.ID).URL
	message := apitypes.MessageCommand{ClientID: uuid.New(), ImageURL: &url}
	apitest.RequireSuccess(t, trip.Driver.Post(t, trip.Path+"/messages", message))
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)
	server.Clock.Advance(2 * retention)

	require.NoError(t, server.Photos.DeleteUnreferenced(t.Context()))

	apitest.RequireSuccess(t, trip.Operator.Get(t, url))
}
