package apitest

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/paulmach/orb"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

const (
	// FixInterval is the time between two fixes of a Truck.
	FixInterval  = 30 * time.Second
	maxBatchSize = 50
)

// RuralPosition is in Poland, outside the radius of every city and border.
var RuralPosition = orb.Point{19.2, 52.2}

// Truck generates fixes, and advances the fake clock while it does.
type Truck struct {
	Position orb.Point
	Heading  float64
	clock    *clockwork.FakeClock
}

// NewTruck returns a truck at RuralPosition that faces west.
func (s *Server) NewTruck() *Truck {
	return &Truck{Position: RuralPosition, Heading: 270, clock: s.Clock}
}

// MustStartDriving starts a server with one started delivery, and returns that delivery and a truck.
func MustStartDriving(t testing.TB, options ...func(*apitypes.DeliveryInput)) (*Delivery, *Truck) {
	t.Helper()
	server := NewServer(t)
	return server.MustStartDelivery(t, options...), server.NewTruck()
}

// Drive returns one fix for the end of each FixInterval of duration.
func (t *Truck) Drive(duration time.Duration, speedKmh float64) []apitypes.FixInput {
	fixes := make([]apitypes.FixInput, duration/FixInterval)
	for index := range fixes {
		t.clock.Advance(FixInterval)
		t.Position = geo.CalculateDestination(t.Position, t.Heading, speedKmh*geo.MetersPerKilometer*FixInterval.Hours())
		fixes[index] = NewFix(t.Position, t.clock.Now())
		fixes[index].SpeedKmh, fixes[index].Heading = &speedKmh, new(t.Heading)
	}
	return fixes
}

// Park is Drive at a speed of 0.
func (t *Truck) Park(duration time.Duration) []apitypes.FixInput {
	return t.Drive(duration, 0)
}

// NewFix returns a valid fix with an unknown speed and heading.
func NewFix(position orb.Point, at time.Time) apitypes.FixInput {
	return apitypes.FixInput{
		ClientID: new(uuid.NewString()), At: new(at.Format(time.RFC3339Nano)),
		Lat: new(position.Lat()), Lon: new(position.Lon()), AccuracyM: new(10.0),
	}
}

// MustSendFixes sends fixes as Driver, in batches, and returns the total counts and the final distance.
func (d *Delivery) MustSendFixes(t testing.TB, fixes ...apitypes.FixInput) apitypes.FixBatchResult {
	t.Helper()
	var total apitypes.FixBatchResult
	for batch := range slices.Chunk(fixes, maxBatchSize) {
		result := Decode[apitypes.FixBatchResult](t, d.Driver.Post(t, d.Path+"/fixes", apitypes.FixBatch{Fixes: batch}))
		total.StoredCount += result.StoredCount
		total.SkippedCount += result.SkippedCount
		total.DistanceKm = result.DistanceKm
	}
	return total
}

// MustReportDevice sends a batch with a device report and no fixes.
func (d *Delivery) MustReportDevice(t testing.TB, report apitypes.DeviceReport) {
	t.Helper()
	RequireSuccess(t, d.Driver.Post(t, d.Path+"/fixes", apitypes.FixBatch{Fixes: []apitypes.FixInput{}, Device: &report}))
}
