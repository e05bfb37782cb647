-- +goose Up

-- The token is not hashed, because operators copy an existing link again. Revoking deletes the row.
CREATE TABLE tracking_links (
    id          uuid PRIMARY KEY,
    delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    token       text NOT NULL UNIQUE,
    created_at  timestamptz NOT NULL
);

CREATE INDEX tracking_links_delivery_idx ON tracking_links (delivery_id);

-- +goose Down
DROP TABLE tracking_links;
