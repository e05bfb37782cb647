-- +goose Up

-- sequence is that of the message's `message:new` event.
CREATE TABLE chat_messages (
    delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
    sequence    bigint NOT NULL,
    id          uuid NOT NULL,
    client_id   uuid NOT NULL,
    sender_role text NOT NULL,
    sender_id   uuid NOT NULL REFERENCES users,
    text        text,
    phrase_key  text,
    image_url   text,
    sent_at     timestamptz NOT NULL,
    occurred_at timestamptz NOT NULL,
    late        boolean NOT NULL,
    PRIMARY KEY (delivery_id, sequence)
);

-- +goose Down
DROP TABLE chat_messages;
