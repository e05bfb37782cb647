-- +goose Up

-- The device columns copy the delivery's device state at opened_at.
CREATE TABLE problems (
    id                   uuid PRIMARY KEY,
    delivery_id          uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    kind                 text NOT NULL,
    started_at           timestamptz NOT NULL,
    opened_at            timestamptz NOT NULL,
    acknowledged_at      timestamptz,
    acknowledged_by_name text,
    resolved_at          timestamptz,
    battery_percent      integer,
    charging             boolean,
    location_enabled     boolean,
    device_reported_at   timestamptz,
    location_off_reason  text,
    point_name           text,
    late_fix_count       integer
);

CREATE UNIQUE INDEX problems_open_key ON problems (delivery_id, kind) WHERE resolved_at IS NULL;
CREATE INDEX problems_delivery_idx ON problems (delivery_id);
CREATE INDEX problems_newest_idx ON problems (opened_at DESC, id DESC);
CREATE INDEX problems_signal_regained_idx ON problems (resolved_at) WHERE kind = 'signal_lost';

-- The deliveries that problem detection and the lookahead job read.
CREATE INDEX deliveries_en_route_idx ON deliveries (id) WHERE started_at IS NOT NULL AND ended_at IS NULL;

-- The haversine distance on the mean Earth radius.
CREATE FUNCTION calculate_distance_m(lat1 float8, lon1 float8, lat2 float8, lon2 float8) RETURNS float8
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN 2 * 6371008.8 * asin(least(1, sqrt(
        sind((lat2 - lat1) / 2) ^ 2 + cosd(lat1) * cosd(lat2) * sind((lon2 - lon1) / 2) ^ 2)));

-- +goose Down
DROP FUNCTION calculate_distance_m;
DROP INDEX deliveries_en_route_idx;
DROP TABLE problems;
