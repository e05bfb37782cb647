package trackinglink_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const driverPhone = "+48600100200"

// startDelivery starts a moving delivery in which every private text contains "secret".
func startDelivery(t *testing.T) *apitest.Delivery {
	t.Helper()
	server := apitest.NewServer(t)
	delivery := server.MustStartDelivery(t,
		func(input *apitypes.DeliveryInput) { input.Code, input.VehiclePlate = new("SECRET42"), new("SECRET 1") },
		apitest.WithPoints(
			apitypes.PointInput{Name: "Secret customer", Type: apitypes.PointTypeTask, Lat: 52.2, Lon: 18.5},
			apitypes.PointInput{Name: "Depot", Type: apitypes.PointTypeTask, Lat: 52.2, Lon: 18, Note: new("Secret gate code")},
			apitypes.PointInput{Name: "Secret parking", Type: apitypes.PointTypePoi, Lat: 52.2, Lon: 17.9},
		))
	profile := apitypes.ProfileUpdate{DisplayName: new("Secret Driver"), Phone: new(driverPhone)}
	apitest.RequireSuccess(t, delivery.Driver.Patch(t, "/me", profile))
	delivery.MustSendFixes(t, server.NewTruck().Drive(time.Minute, 80)...)
	return delivery
}

func getPublicView(t *testing.T, delivery *apitest.Delivery) apitypes.PublicTracking {
	t.Helper()
	return apitest.Decode[apitypes.PublicTracking](t, openLink(t, delivery, mustCreateLink(t, delivery)))
}

func TestPublicViewContainsNothingPrivate(t *testing.T) {
	t.Parallel()
	delivery := startDelivery(t)
	delivery.MustSendMessage(t, delivery.Driver, "Secret message")
	photo := delivery.Driver.MustUploadPhoto(t, delivery.ID)
	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusDelayed, func(command *apitypes.StatusCommand) {
		command.Note, command.PhotoURL = new("Secret note"), &photo.URL
	})

	response := openLink(t, delivery, mustCreateLink(t, delivery))

	apitest.RequireSuccess(t, response)
	privateValues := []string{
		"secret", "photo", "@", driverPhone, delivery.ID.String(), delivery.Driver.User.ID.String(),
		delivery.Operator.User.DisplayName,
	}
	for _, value := range privateValues {
		assert.NotContains(t, strings.ToLower(string(response.Body)), strings.ToLower(value))
	}
}

func TestDestinationIsTheLastTaskWithItsEstimate(t *testing.T) {
	t.Parallel()

	destination := getPublicView(t, startDelivery(t)).Destination

	require.NotNil(t, destination)
	assert.Equal(t, "Depot", destination.Name)
	assert.NotNil(t, destination.ArrivesAt)
}

func TestReachedDestinationHasItsArrivalTimeAndNoEstimate(t *testing.T) {
	t.Parallel()
	delivery := startDelivery(t)
	command := apitypes.PointStateCommand{ClientID: uuid.New(), State: apitypes.PointStateArrived}
	apitest.RequireSuccess(t, delivery.Driver.Post(t, "/points/"+delivery.Points[1].ID.String()+"/state", command))

	expected := &apitypes.PublicDestination{Name: "Depot", Lat: 52.2, Lon: 18, ArrivedAt: new(delivery.Server.Clock.Now())}
	assert.Equal(t, expected, getPublicView(t, delivery).Destination)
}

func TestPositionIsHiddenAfterUnloading(t *testing.T) {
	t.Parallel()
	delivery := startDelivery(t)
	require.NotNil(t, getPublicView(t, delivery).Position)

	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusUnloaded)

	assert.Nil(t, getPublicView(t, delivery).Position)
}
