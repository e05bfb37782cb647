package application_test

import (
	"database/sql"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/config"
	"kilopost/server/internal/database"
	"kilopost/server/internal/database/databasetest"
)

// What release 1.0.0 stored for one delivery in transit. Every later release must open it.
const (
	releaseDirectory          = "testdata/release-1.0.0"
	releaseMigrationVersion   = 10
	releaseDriverRefreshToken = "XWTOAOO6GYALGECGOW4IA5B53N"
)

func mustUpgradeReleaseData(t *testing.T) *apitest.Delivery {
	t.Helper()
	statements, err := os.ReadFile(releaseDirectory + "/data.sql")
	require.NoError(t, err)
	databaseURL := databasetest.CreateAtVersion(t, releaseMigrationVersion)
	pool, err := sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	defer pool.Close()
	_, err = pool.ExecContext(t.Context(), string(statements))
	require.NoError(t, err)
	_, err = database.Migrate(t.Context(), pool)
	require.NoError(t, err)

	server := apitest.NewServer(t, func(settings *config.Config) { settings.DatabaseURL = databaseURL })
	require.NoError(t, os.CopyFS(server.Config.PhotoDirectory, os.DirFS(releaseDirectory+"/photos")))
	driver := server.MustLogIn(t, apitypes.User{Email: "dana@example.com"})
	resumed := apitest.Decode[apitypes.Delivery](t, driver.JoinDelivery(t, "K7M2PX4Q"))
	return &apitest.Delivery{
		Delivery: resumed, Server: server, Path: "/deliveries/" + resumed.ID.String(),
		Driver: driver, Operator: server.MustLogIn(t, apitypes.User{Email: "olga@example.com"}),
	}
}

func TestUpgradeKeepsStoredDataReadable(t *testing.T) {
	t.Parallel()
	trip := mustUpgradeReleaseData(t)

	for path, expectedContent := range map[string]string{
		"/deliveries?query=dana":      "Steel coils",
		"/problems":                   "low_battery",
		"/checklist-templates":        "Tyres",
		"/saved-locations":            "Warehouse",
		trip.Path:                     "Depot",
		trip.Path + "/fixes":          `"speedKmh":60`,
		trip.Path + "/updates":        "Cargo secured",
		trip.Path + "/messages":       "At the gate",
		trip.Path + "/tracking-links": "/desk/track/",
		trip.Path + "/report.pdf":     "%PDF",
		*trip.Checklist[0].PhotoURL:   "\xFF\xD8",
	} {
		response := trip.Operator.Get(t, path)

		apitest.RequireSuccess(t, response)
		assert.Contains(t, string(response.Body), expectedContent, path)
	}
}

func TestUpgradeKeepsTheDriverSignedIn(t *testing.T) {
	t.Parallel()
	client := mustUpgradeReleaseData(t).Server.NewAnonymousClient()

	response := client.Post(t, "/auth/refresh", apitypes.RefreshTokenRequest{RefreshToken: releaseDriverRefreshToken})

	assert.Equal(t, "Dana Driver", apitest.Decode[apitypes.Session](t, response).User.DisplayName)
}

func TestUpgradeLetsADeliveryInTransitFinish(t *testing.T) {
	t.Parallel()
	trip := mustUpgradeReleaseData(t)
	trip.AdvanceClock(time.Hour)

	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)

	assert.InDelta(t, 2, trip.Reload(t).DistanceKm, 0.01)
}
