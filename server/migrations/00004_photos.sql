-- +goose Up
CREATE TABLE photos (
    id            uuid PRIMARY KEY,
    delivery_id   uuid NOT NULL REFERENCES deliveries,
    -- True once a checklist item, status change or message has used the photo.
    is_referenced boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL
);
CREATE INDEX photos_unreferenced_idx ON photos (created_at) WHERE NOT is_referenced;

-- +goose Down
DROP TABLE photos;
