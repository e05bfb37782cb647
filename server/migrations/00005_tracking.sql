-- +goose Up

-- There are no foreign keys, whose checks would run for each fix: a batch is inserted under the lock of its
-- delivery's row. segment_cm is the distance from the preceding fix in (at, client_id) order.
CREATE TABLE position_fixes (
    delivery_id uuid NOT NULL,
    client_id   uuid NOT NULL,
    driver_id   uuid NOT NULL,
    at          timestamptz NOT NULL,
    lat         double precision NOT NULL,
    lon         double precision NOT NULL,
    speed_kmh   double precision,
    heading     double precision,
    accuracy_m  double precision,
    segment_cm  integer NOT NULL,
    PRIMARY KEY (delivery_id, client_id)
);

CREATE INDEX position_fixes_time_idx ON position_fixes (delivery_id, at);

-- +goose Down
DROP TABLE position_fixes;
