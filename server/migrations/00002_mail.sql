-- +goose Up
-- A row is deleted once its message is sent, because params can hold a reset code or an invitation token.
CREATE TABLE queued_mails (
    id         uuid PRIMARY KEY,
    recipient  text NOT NULL,
    language   text NOT NULL,
    template   text NOT NULL,
    params     jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE queued_mails;
