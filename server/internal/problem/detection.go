package problem

import (
	"context"
	_ "embed"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
)

const (
	lowBatteryPercent = 15
	// The fix batches of a chunk's deliveries wait for its locks.
	detectionChunkSize = 100
)

//go:embed conditions.sql
var conditionsSQL string

const lateFixCountSQL = `(
	SELECT count(*) FROM position_fixes AS fix
	WHERE fix.delivery_id = deliveries.id AND fix.at > problems.started_at AND fix.at < coalesce(resolved_at, @now))`

// The first batch of a backlog resolves signal_lost, so the count of late fixes grows while the others arrive.
const hasStaleLateFixCountSQL = `deliveries.id = delivery_id AND kind = 'signal_lost'
	AND resolved_at > CAST(@now AS timestamptz) - interval '6 hours'
	AND backlog_received_at > CAST(@now AS timestamptz) - interval '5 minutes'
	AND late_fix_count <> ` + lateFixCountSQL

// selectChangedSQL finds, without locks, the deliveries whose problems differ from their conditions.
var selectChangedSQL = `
SELECT delivery_id
FROM (` + conditionsSQL + `) AS condition
FULL JOIN (SELECT id, delivery_id, kind FROM problems WHERE resolved_at IS NULL) AS open USING (delivery_id, kind)
WHERE is_certain IS NULL OR (is_certain AND open.id IS NULL)
UNION
SELECT delivery_id FROM problems, deliveries WHERE ` + hasStaleLateFixCountSQL

// reconcileSQL makes the problems of locked deliveries match their conditions, and returns those that it changed.
var reconcileSQL = `
WITH conditions AS (
	SELECT * FROM (` + conditionsSQL + `) AS condition WHERE delivery_id = ANY(@deliveries)
), recounted AS (
	UPDATE problems SET late_fix_count = ` + lateFixCountSQL + `
	FROM deliveries WHERE delivery_id = ANY(@deliveries) AND ` + hasStaleLateFixCountSQL + `
	RETURNING problems.*
), resolved AS (
	UPDATE problems SET resolved_at = @now, late_fix_count = CASE WHEN kind = 'signal_lost' THEN ` + lateFixCountSQL + ` END
	FROM deliveries WHERE deliveries.id = delivery_id AND delivery_id = ANY(@deliveries) AND resolved_at IS NULL
		AND (delivery_id, kind) NOT IN (SELECT delivery_id, kind FROM conditions)
	RETURNING problems.*
), opened AS (
	INSERT INTO problems (id, opened_at, delivery_id, kind, started_at, point_name,
		battery_percent, charging, location_enabled, device_reported_at)
	SELECT gen_random_uuid(), @now, delivery_id, kind, started_at, point_name,
		battery_percent, charging, location_enabled, device_reported_at
	FROM conditions WHERE is_certain
	ON CONFLICT (delivery_id, kind) WHERE resolved_at IS NULL DO NOTHING
	RETURNING *
)
TABLE recounted UNION ALL TABLE resolved UNION ALL TABLE opened`

const updateOpenProblemCountsSQL = `
UPDATE deliveries
SET open_problem_count = (SELECT count(*) FROM problems WHERE delivery_id = deliveries.id AND resolved_at IS NULL)
WHERE id = ANY(?)`

// Detect opens and resolves the problems of all deliveries. It is a periodic job, safe to run on several replicas.
func (s *Service) Detect(ctx context.Context) error {
	var deliveryIDs []uuid.UUID
	params := newQueryParams(database.GetCurrentTime(s.clock))
	if err := s.db.WithContext(ctx).Raw(selectChangedSQL, params).Scan(&deliveryIDs).Error; err != nil {
		return fmt.Errorf("select deliveries with changed conditions: %w", err)
	}
	return s.deliveries.ApplySystemChanges(ctx, deliveryIDs, detectionChunkSize, reconcileProblems)
}

// ReviewChange resolves the problems that change ends, and opens those that its device state shows. For a delivery
// with neither, it runs no query.
func (s *Service) ReviewChange(change *delivery.Change) error {
	row := change.Delivery
	isBatteryLow := row.BatteryPercent != nil && *row.BatteryPercent <= lowBatteryPercent
	isLocationOff := row.LocationEnabled != nil && !*row.LocationEnabled
	if row.OpenProblemCount == 0 && !isBatteryLow && !isLocationOff {
		return nil
	}
	return reconcileProblems(change)
}

func newQueryParams(now time.Time) map[string]any {
	return map[string]any{
		"now": now, "low_battery_percent": lowBatteryPercent, "min_long_stop_duration": delivery.MinLongStopDuration,
	}
}

// reconcileProblems takes at least one change. All share a transaction and a time.
func reconcileProblems(changes ...*delivery.Change) error {
	params := newQueryParams(changes[0].Now)
	params["deliveries"] = database.ToArray(delivery.ListDeliveryIDs(changes))
	var changed []problem
	if err := changes[0].Tx.Raw(reconcileSQL, params).Scan(&changed).Error; err != nil {
		return fmt.Errorf("reconcile problems of %d deliveries: %w", len(changes), err)
	}
	if len(changed) == 0 {
		return nil
	}
	changesByID := make(map[uuid.UUID]*delivery.Change, len(changes))
	for _, change := range changes {
		changesByID[change.Delivery.ID] = change
	}
	for _, row := range changed {
		change := changesByID[row.DeliveryID]
		appendProblemEvent(change, row)
		if row.ResolvedAt == nil {
			raiseProblemAlert(change, row, change.Now)
		}
	}
	return updateOpenProblemCounts(changes...)
}

func updateOpenProblemCounts(changes ...*delivery.Change) error {
	if err := changes[0].Tx.Exec(updateOpenProblemCountsSQL, database.ToArray(delivery.ListDeliveryIDs(changes))).Error; err != nil {
		return fmt.Errorf("count open problems of %d deliveries: %w", len(changes), err)
	}
	return nil
}
