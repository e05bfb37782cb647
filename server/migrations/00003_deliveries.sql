-- +goose Up

-- Each fix batch updates the tracking columns. No index may cover them, and each page keeps free space, so that
-- those updates stay heap-only.
CREATE TABLE deliveries (
    id                     uuid PRIMARY KEY,
    code                   text NOT NULL UNIQUE,
    title                  text NOT NULL,
    vehicle_plate          text,
    operator_id            uuid NOT NULL REFERENCES users,
    driver_id              uuid REFERENCES users,
    created_at             timestamptz NOT NULL,
    started_at             timestamptz,
    ended_at               timestamptz,
    cancelled_at           timestamptz,
    released_at            timestamptz,

    status                 text NOT NULL,
    status_since           timestamptz NOT NULL,
    status_note            text,
    stop_reason            text,
    stop_until             timestamptz,
    auto_resume_after      timestamptz,
    resumed_at             timestamptz,
    ended_by_driver        boolean NOT NULL DEFAULT false,

    route_version          integer NOT NULL DEFAULT 0,
    event_sequence         bigint NOT NULL DEFAULT 0,
    driver_read_sequence   bigint NOT NULL DEFAULT 0,
    operator_read_sequence bigint NOT NULL DEFAULT 0,
    unread_message_count   integer NOT NULL DEFAULT 0,
    open_problem_count     integer NOT NULL DEFAULT 0,

    -- Tracking columns.
    distance_cm            bigint NOT NULL DEFAULT 0,
    track_version          integer NOT NULL DEFAULT 0,
    last_lat               double precision,
    last_lon               double precision,
    last_speed_kmh         double precision,
    last_heading           double precision,
    last_accuracy_m        double precision,
    last_position_at       timestamptz,
    last_signal_at         timestamptz,
    backlog_received_at    timestamptz,
    stationary_lat         double precision,
    stationary_lon         double precision,
    stationary_since       timestamptz,
    battery_percent        integer,
    charging               boolean,
    location_enabled       boolean,
    device_reported_at     timestamptz,
    next_lookahead_cm      bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE UNIQUE INDEX deliveries_active_driver_key ON deliveries (driver_id) WHERE ended_at IS NULL;
CREATE INDEX deliveries_driver_history_idx ON deliveries (driver_id, ended_at DESC, id DESC);

-- The line is a WKB LineString. It has its own table because it is large and rarely read.
CREATE TABLE delivery_routes (
    delivery_id uuid PRIMARY KEY REFERENCES deliveries ON DELETE CASCADE,
    line        bytea NOT NULL
);

CREATE TABLE assignments (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    driver_id   uuid NOT NULL REFERENCES users,
    joined_at   timestamptz NOT NULL,
    ended_at    timestamptz,
    end_reason  text,
    CHECK ((ended_at IS NULL) = (end_reason IS NULL))
);

CREATE INDEX assignments_delivery_idx ON assignments (delivery_id);
CREATE INDEX assignments_driver_idx ON assignments (driver_id);

CREATE TABLE checklist_items (
    id             uuid PRIMARY KEY,
    delivery_id    uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    sort_index     integer NOT NULL,
    label          text NOT NULL,
    requires_photo boolean NOT NULL,
    required_since timestamptz NOT NULL,
    photo_url      text,
    done_at        timestamptz
);

CREATE INDEX checklist_items_delivery_idx ON checklist_items (delivery_id);

CREATE TABLE points (
    id              uuid PRIMARY KEY,
    delivery_id     uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    name            text NOT NULL,
    type            text NOT NULL,
    lat             double precision NOT NULL,
    lon             double precision NOT NULL,
    radius_m        integer NOT NULL,
    state           text NOT NULL,
    note            text,
    due_at          timestamptz,
    generated       boolean NOT NULL,
    sort_index      integer NOT NULL,
    route_offset_km double precision,
    from_country    text,
    to_country      text,
    arrived_at      timestamptz,
    departed_at     timestamptz,
    done_at         timestamptz,
    late            boolean NOT NULL DEFAULT false
);

CREATE INDEX points_delivery_idx ON points (delivery_id);

CREATE TABLE status_changes (
    delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    sequence    bigint NOT NULL,
    id          uuid NOT NULL,
    client_id   uuid NOT NULL,
    from_status text NOT NULL,
    to_status   text NOT NULL,
    actor       text NOT NULL,
    actor_id    uuid REFERENCES users,
    outcome     text NOT NULL,
    note        text,
    photo_url   text,
    stop_reason text,
    stop_until  timestamptz,
    at          timestamptz NOT NULL,
    occurred_at timestamptz NOT NULL,
    PRIMARY KEY (delivery_id, sequence)
);

-- payload is a DeliveryEvent of the API, and user_id is the user whose request caused it. Alerts are stored only
-- here, as the `alert:new` events.
CREATE TABLE delivery_events (
    delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    sequence    bigint NOT NULL,
    name        text NOT NULL,
    user_id     uuid,
    payload     jsonb NOT NULL,
    PRIMARY KEY (delivery_id, sequence)
);

-- The first result of each command, which a request with the same client_id receives again.
CREATE TABLE command_results (
    delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    client_id   uuid NOT NULL,
    user_id     uuid NOT NULL,
    operation   text NOT NULL,
    result      jsonb NOT NULL,
    PRIMARY KEY (delivery_id, client_id, user_id, operation)
);

-- +goose Down
DROP TABLE command_results, delivery_events, status_changes, points, checklist_items, assignments, delivery_routes,
    deliveries;
