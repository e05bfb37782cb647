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

-- The deliveries that problem detection and the lookahead job read.
CREATE INDEX deliveries_en_route_idx ON deliveries (id) WHERE started_at IS NOT NULL AND ended_at IS NULL;

-- +goose Down
DROP INDEX deliveries_en_route_idx;
DROP TABLE problems;
