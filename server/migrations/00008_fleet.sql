-- +goose Up

-- Folds a code or plate, so that spaces and every kind of hyphen are ignored.
CREATE FUNCTION normalize_identifier(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN regexp_replace(normalize_search_text(value), '[\s\u00a0\u2010-\u2015-]', '', 'g');

-- list_view holds a DeliveryView of the API. The lateness columns have no index, so that their updates stay heap-only.
ALTER TABLE deliveries
    ADD COLUMN late_by_minutes integer,
    ADD COLUMN lateness_checked_at timestamptz,
    ADD COLUMN list_view text GENERATED ALWAYS AS (
        CASE
            WHEN cancelled_at IS NOT NULL THEN 'cancelled'
            WHEN ended_at IS NOT NULL THEN 'unloaded'
            WHEN started_at IS NOT NULL THEN 'active'
            ELSE 'not_started'
        END) STORED,
    ADD COLUMN search_title text GENERATED ALWAYS AS (normalize_search_text(title)) STORED,
    ADD COLUMN search_identifiers text GENERATED ALWAYS AS (
        normalize_identifier(code) || ' ' || coalesce(normalize_identifier(vehicle_plate), '')) STORED;

CREATE INDEX deliveries_newest_idx ON deliveries (created_at, id);
CREATE INDEX deliveries_view_idx ON deliveries (list_view, created_at, id);
CREATE INDEX deliveries_attention_candidate_idx ON deliveries (created_at, id)
    WHERE unread_message_count > 0 OR list_view IN ('active', 'not_started');
CREATE INDEX deliveries_search_idx ON deliveries USING gin (search_title gin_trgm_ops, search_identifiers gin_trgm_ops);
-- A search for one or two characters has no trigram. Its counts scan this index, a fifth of the table's size.
CREATE INDEX deliveries_short_search_idx ON deliveries (list_view) INCLUDE (driver_id, search_title, search_identifiers);

CREATE INDEX points_due_idx ON points (delivery_id) WHERE due_at IS NOT NULL AND state = 'pending';

-- +goose Down
DROP INDEX points_due_idx, deliveries_newest_idx;
ALTER TABLE deliveries
    DROP COLUMN search_identifiers,
    DROP COLUMN search_title,
    DROP COLUMN list_view,
    DROP COLUMN lateness_checked_at,
    DROP COLUMN late_by_minutes;
DROP FUNCTION normalize_identifier;
