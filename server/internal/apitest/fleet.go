package apitest

import (
	"database/sql"
	"testing"

	"github.com/stretchr/testify/require"
)

// The trucks are spread over central Europe. Every fifth has stood at one of its 20 points for an hour.
const insertFleetSQL = `
WITH drivers AS (
	INSERT INTO users (id, role, state, email, display_name, language, created_at)
	SELECT gen_random_uuid(), 'driver', 'active', number || '@example.com', 'Driver ' || number, 'en', @now
	FROM generate_series(1, @count) AS number
	RETURNING id, created_at AS now, 47 + 6 * random() AS lat, 5 + 18 * random() AS lon, random() < 0.2 AS is_parked
), trucks AS (
	INSERT INTO deliveries (id, code, title, operator_id, driver_id, created_at, started_at, status, status_since,
		distance_cm, last_lat, last_lon, last_position_at, last_signal_at, stationary_lat, stationary_lon, stationary_since)
	SELECT id, upper(right(id::text, 12)), 'Steel coils', @operator, id, now, now, 'IN_TRANSIT', now,
		1000000, lat, lon, now, now, lat, lon, now - is_parked::integer * interval '1 hour'
	FROM drivers
), fixes AS (
	INSERT INTO position_fixes (delivery_id, client_id, driver_id, at, lat, lon, segment_cm)
	SELECT id, gen_random_uuid(), id, now - age * interval '10 seconds', lat, lon + age * 0.003, 20000
	FROM drivers, generate_series(0, 19) AS age ORDER BY age DESC
)
INSERT INTO points (id, delivery_id, name, type, lat, lon, radius_m, state, generated, sort_index)
SELECT gen_random_uuid(), id, 'Dock', 'task', lat, lon - sort_index * 0.1, 200, 'pending', false, sort_index
FROM drivers, generate_series(0, 19) AS sort_index ORDER BY id`

// MustInsertFleet stores deliveryCount deliveries in transit, for benchmarks.
func (s *Server) MustInsertFleet(t testing.TB, deliveryCount int) {
	t.Helper()
	require.NoError(t, s.DB.Exec(insertFleetSQL, sql.Named("count", deliveryCount), sql.Named("now", s.Clock.Now()),
		sql.Named("operator", s.MustCreateOperator(t).User.ID)).Error)
	require.NoError(t, s.DB.Exec("ANALYZE deliveries, points, position_fixes").Error)
}
