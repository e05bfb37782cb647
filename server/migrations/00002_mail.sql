-- +goose Up
-- A row is deleted once its message is sent, because params can hold a reset code or an invitation token.
CREATE TABLE queued_mails (
    id          uuid PRIMARY KEY,
    recipient   text NOT NULL,
    language    text NOT NULL,
    template    text NOT NULL,
    params      jsonb NOT NULL,
    dispatch_at timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX queued_mails_dispatch_idx ON queued_mails (dispatch_at);

-- The one row is inserted at the first start. Its id names this installation's task queue in Redis.
CREATE TABLE installation (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    id           uuid NOT NULL DEFAULT gen_random_uuid()
);

-- +goose Down
DROP TABLE installation, queued_mails;
