package fleet_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

var lowBatteryReport = apitypes.DeviceReport{BatteryPercent: new(4.0), Charging: new(false)}

func withTitle(title string) func(*apitypes.DeliveryInput) {
	return func(input *apitypes.DeliveryInput) { input.Title = title }
}

func getPage(t *testing.T, operator *apitest.Client, rawQuery string) apitypes.DeliveryListPage {
	t.Helper()
	return apitest.Decode[apitypes.DeliveryListPage](t, operator.Get(t, "/deliveries?"+rawQuery))
}

func listTitles(page apitypes.DeliveryListPage) []string {
	var titles []string
	for _, item := range page.Items {
		titles = append(titles, item.Title)
	}
	return titles
}

// createOneDeliveryPerView titles each delivery with the name of its view.
func createOneDeliveryPerView(t *testing.T, server *apitest.Server) (active *apitest.Delivery) {
	t.Helper()
	server.MustCreateDelivery(t, withTitle("not_started"))
	cancelled := server.MustCreateDelivery(t, withTitle("cancelled"))
	apitest.RequireSuccess(t, cancelled.Operator.Post(t, cancelled.Path+"/cancel", nil))
	unloaded := server.MustStartDelivery(t, withTitle("unloaded"))
	unloaded.MustChangeStatus(t, unloaded.Driver, apitypes.DeliveryStatusUnloaded)
	return server.MustStartDelivery(t, withTitle("active"))
}

func TestDeliveryNeedsAttention(t *testing.T) {
	t.Parallel()
	causes := map[string]func(*testing.T, *apitest.Delivery){
		"open problem": func(t *testing.T, d *apitest.Delivery) { d.MustReportDevice(t, lowBatteryReport) },
		"PROBLEM status": func(t *testing.T, d *apitest.Delivery) {
			d.MustChangeStatus(t, d.Driver, apitypes.DeliveryStatusProblem)
		},
		"unread message": func(t *testing.T, d *apitest.Delivery) { d.MustSendMessage(t, d.Driver, "Gate is closed") },
	}
	for name, applyCause := range causes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			delivery := apitest.NewServer(t).MustStartDelivery(t)

			applyCause(t, delivery)

			assert.True(t, getPage(t, delivery.Operator, "").Items[0].NeedsAttention)
		})
	}
}

func TestStopNeedsAttentionOnlyAfterItsEndTime(t *testing.T) {
	t.Parallel()
	delivery := apitest.NewServer(t).MustStartDelivery(t)
	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusStopped, func(command *apitypes.StatusCommand) {
		command.StopUntil = new(delivery.Server.Clock.Now().Add(45 * time.Minute))
	})

	delivery.AdvanceClock(45 * time.Minute)
	assert.False(t, getPage(t, delivery.Operator, "").Items[0].NeedsAttention)
	delivery.AdvanceClock(time.Minute)
	assert.True(t, getPage(t, delivery.Operator, "").Items[0].NeedsAttention)
}

func TestListItemHasItsOpenProblems(t *testing.T) {
	t.Parallel()
	delivery := apitest.NewServer(t).MustStartDelivery(t)
	delivery.MustReportDevice(t, lowBatteryReport)

	problems := getPage(t, delivery.Operator, "").Items[0].OpenProblems

	require.Len(t, problems, 1)
	assert.Equal(t, apitypes.ProblemKindLowBattery, problems[0].Kind)
}

func TestPagesListNeedsAttentionFirstThenTheNewest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, title := range []string{"1", "2", "3", "4", "5"} {
		delivery := server.MustStartDelivery(t, withTitle(title))
		delivery.AdvanceClock(time.Microsecond)
		if title == "1" || title == "3" {
			delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusProblem)
		}
	}
	operator := server.MustCreateOperator(t)

	for _, limit := range []string{"limit=1", "limit=2", "limit=3", "limit=5"} {
		var titles []string
		for cursor := new(""); cursor != nil; {
			page := getPage(t, operator, limit+"&cursor="+*cursor)
			titles, cursor = append(titles, listTitles(page)...), page.NextCursor
		}
		assert.Equal(t, []string{"3", "1", "5", "4", "2"}, titles, limit)
	}
}

func TestListFiltersByViewAndStatus(t *testing.T) {
	t.Parallel()
	operator := createOneDeliveryPerView(t, apitest.NewServer(t)).Operator
	expectedByQuery := map[string][]string{
		"view=active":                      {"active"},
		"view=not_started":                 {"not_started"},
		"view=unloaded":                    {"unloaded"},
		"view=cancelled":                   {"cancelled"},
		"status=IN_TRANSIT":                {"active"},
		"status=UNLOADED":                  {"unloaded"},
		"status=ASSIGNED&view=not_started": {"not_started"},
		"status=DELAYED":                   nil,
	}
	for rawQuery, expected := range expectedByQuery {
		assert.Equal(t, expected, listTitles(getPage(t, operator, rawQuery)), rawQuery)
	}
}

func TestSearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	delivery := server.MustCreateDelivery(t, func(input *apitypes.DeliveryInput) {
		input.Title, input.Code, input.VehiclePlate = "Łódź → Großbeeren, 50% load", new("WAW7K4M9"), new("WÜ-AB 512")
	})
	driver := server.MustCreateDriver(t, func(request *apitypes.RegisterRequest) { request.DisplayName = "Олег Müller" })
	apitest.RequireSuccess(t, driver.JoinDelivery(t, delivery.Code))
	expectedCountByQuery := map[string]int{
		"LODZ": 1, "grossbeeren lodz": 1, "waw7-k4 m9": 1, "wuab512": 1, "wü ab–512": 1, "muller": 1, "ОЛЕГ": 1, "50%": 1, " ": 1,
		"Gdańsk": 0, "L%z": 0, "L_dz": 0, "_": 0, `\`: 0, "-": 0, "M9WU": 0, "' OR true --": 0, "?": 0, "@name": 0,
	}
	for query, expectedCount := range expectedCountByQuery {
		assert.Len(t, getPage(t, delivery.Operator, "query="+url.QueryEscape(query)).Items, expectedCount, query)
	}
}
