-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Folds case and accents, including ł, ß and ø. The ICU collation lowers Cyrillic under any database locale.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN lower(unaccent('unaccent', normalize(value, NFC)) COLLATE "und-x-icu");

-- Returns the LIKE pattern that finds query anywhere in normalized text. Wildcards are escaped after
-- normalization, which turns their full-width forms into ASCII.
CREATE FUNCTION build_search_pattern(query text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN '%' || regexp_replace(normalize_search_text(btrim(query)), '[\\%_]', '\\\&', 'g') || '%';

-- A deleted user keeps the row, so that history can reference it, and loses every personal column.
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    role          text NOT NULL CHECK (role IN ('driver', 'operator')),
    state         text NOT NULL CHECK (state IN ('invited', 'active', 'deactivated', 'deleted')),
    email         text CONSTRAINT users_email_key UNIQUE,
    password_hash text,
    display_name  text,
    phone         text,
    language      text NOT NULL,
    created_at    timestamptz NOT NULL,
    search_name   text GENERATED ALWAYS AS (normalize_search_text(display_name)) STORED,
    search_email  text GENERATED ALWAYS AS (normalize_search_text(email)) STORED,
    CHECK (state = 'deleted' OR (email IS NOT NULL AND display_name IS NOT NULL))
);
CREATE INDEX users_role_name_idx ON users (role, search_name, id);
CREATE INDEX users_search_idx ON users USING gin (search_name gin_trgm_ops, search_email gin_trgm_ops);

CREATE TABLE sessions (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users,
    refresh_token_hash bytea NOT NULL UNIQUE,
    expires_at         timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE password_resets (
    user_id    uuid PRIMARY KEY REFERENCES users,
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE invitations (
    user_id    uuid PRIMARY KEY REFERENCES users,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

-- One row for each counted attempt and key. A key is the hash of an action with an account or an IP address.
CREATE TABLE counted_attempts (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    key        bigint NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX counted_attempts_key_idx ON counted_attempts (key, expires_at);

-- +goose Down
DROP TABLE counted_attempts, invitations, password_resets, sessions, users;
DROP FUNCTION build_search_pattern, normalize_search_text;
