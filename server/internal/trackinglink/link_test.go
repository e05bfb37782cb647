package trackinglink_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func mustCreateLink(t *testing.T, delivery *apitest.Delivery) apitypes.TrackingLink {
	t.Helper()
	return apitest.Decode[apitypes.TrackingLink](t, delivery.Operator.Post(t, delivery.Path+"/tracking-links", nil))
}

func listLinks(t *testing.T, delivery *apitest.Delivery) []apitypes.TrackingLink {
	t.Helper()
	return apitest.Decode[apitypes.TrackingLinkPage](t, delivery.Operator.Get(t, delivery.Path+"/tracking-links")).Items
}

func openLink(t *testing.T, delivery *apitest.Delivery, link apitypes.TrackingLink) apitest.Response {
	t.Helper()
	return delivery.Server.NewAnonymousClient().Get(t, "/tracking/"+link.Token)
}

func TestLinkURLIsTheCustomerPageWithTheToken(t *testing.T) {
	t.Parallel()

	link := mustCreateLink(t, apitest.NewServer(t).MustCreateDelivery(t))

	assert.Regexp(t, `^[A-Z2-7]{26,}$`, link.Token)
	assert.Equal(t, apitest.PublicURL+"/desk/track/"+link.Token, link.URL)
}

func TestRevokingInvalidatesOnlyThatLink(t *testing.T) {
	t.Parallel()
	delivery := apitest.NewServer(t).MustCreateDelivery(t)
	revoked, remaining := mustCreateLink(t, delivery), mustCreateLink(t, delivery)

	apitest.RequireSuccess(t, delivery.Operator.Delete(t, delivery.Path+"/tracking-links/"+revoked.ID.String()))

	apitest.RequireError(t, openLink(t, delivery, revoked), apitypes.ErrorCodeNotFound)
	assert.Equal(t, []apitypes.TrackingLink{remaining}, listLinks(t, delivery))
}

func TestLinkExpires48HoursAfterUnloading(t *testing.T) {
	t.Parallel()
	delivery := apitest.NewServer(t).MustStartDelivery(t)
	link := mustCreateLink(t, delivery)
	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusUnloaded)

	delivery.AdvanceClock(48*time.Hour - time.Second)
	apitest.RequireSuccess(t, openLink(t, delivery, link))
	delivery.AdvanceClock(time.Second)
	apitest.RequireError(t, openLink(t, delivery, link), apitypes.ErrorCodeNotFound)
	assert.Empty(t, listLinks(t, delivery))
}

func TestCancelledDeliveryHasNoLinks(t *testing.T) {
	t.Parallel()
	delivery := apitest.NewServer(t).MustCreateDelivery(t)
	link := mustCreateLink(t, delivery)

	apitest.RequireSuccess(t, delivery.Operator.Post(t, delivery.Path+"/cancel", nil))

	apitest.RequireError(t, openLink(t, delivery, link), apitypes.ErrorCodeNotFound)
	apitest.RequireError(t, delivery.Operator.Post(t, delivery.Path+"/tracking-links", nil), apitypes.ErrorCodeDeliveryEnded)
}
