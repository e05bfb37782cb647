-- +goose Up

-- name_key makes names unique and sorts them, whatever their case and the database's locale.
CREATE TABLE checklist_templates (
    id       uuid PRIMARY KEY,
    name     text NOT NULL,
    name_key text COLLATE "und-x-icu" GENERATED ALWAYS AS (lower(name COLLATE "und-x-icu")) STORED UNIQUE,
    items    jsonb NOT NULL
);

CREATE TABLE saved_locations (
    id       uuid PRIMARY KEY,
    name     text NOT NULL,
    name_key text COLLATE "und-x-icu" GENERATED ALWAYS AS (lower(name COLLATE "und-x-icu")) STORED UNIQUE,
    lat      double precision NOT NULL,
    lon      double precision NOT NULL,
    radius_m integer NOT NULL,
    note     text
);

-- +goose Down
DROP TABLE saved_locations, checklist_templates;
