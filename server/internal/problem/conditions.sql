-- One row for each condition that holds for a truck en route. A problem stays open while its row exists, and opens
-- only when the row is also certain.
SELECT deliveries.id AS delivery_id, condition.*, battery_percent, charging, location_enabled, device_reported_at
FROM deliveries, (SELECT CAST(@now AS timestamptz) AS now) AS clock, LATERAL (
    SELECT 'signal_lost' AS kind, last_signal_at AS started_at, NULL AS point_name, true AS is_certain
    WHERE status = 'IN_TRANSIT' AND clock.now - last_signal_at >= interval '15 minutes'

    UNION ALL
    SELECT 'low_battery', device_reported_at, NULL, true
    WHERE battery_percent <= @low_battery_percent AND NOT charging

    UNION ALL
    SELECT 'location_off', device_reported_at, NULL, true
    WHERE NOT location_enabled

    -- A stop is uncertain while the fixes that end it, or the status that explains it, can still be on their way.
    UNION ALL
    SELECT CASE WHEN point.type IS NULL THEN 'unplanned_stop' ELSE 'stop_near_city_or_border' END,
        stop.started_at,
        point.name,
        clock.now - last_position_at < interval '15 minutes'
            AND (backlog_received_at IS NULL OR clock.now - backlog_received_at >= interval '1 minute')
    FROM (SELECT greatest(stationary_since, resumed_at) AS started_at) AS stop
    -- The nearest point that contains the truck, a task or POI first. The phone's geofence is trusted a little beyond
    -- the radius, because a stored fix can repeat coordinates 100 m from the measured ones.
    LEFT JOIN (
        SELECT type, name FROM points
        WHERE delivery_id = deliveries.id AND calculate_distance_m(lat, lon, last_lat, last_lon)
            <= radius_m + CASE WHEN arrived_at IS NOT NULL AND departed_at IS NULL THEN 100 ELSE 0 END
        ORDER BY type IN ('city', 'border'), calculate_distance_m(lat, lon, last_lat, last_lon)
        LIMIT 1
    ) AS point ON true
    WHERE status IN ('IN_TRANSIT', 'DELAYED') AND last_position_at - stop.started_at >= @min_long_stop_duration
        AND (point.type IS NULL OR point.type IN ('city', 'border'))
) AS condition
WHERE deliveries.started_at IS NOT NULL AND ended_at IS NULL AND driver_id IS NOT NULL
