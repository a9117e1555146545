-- Up Migration

-- Sync times are epoch milliseconds, the exact precision of the protocol's cursor.
ALTER TABLE users
    ADD COLUMN settings jsonb,
    ADD COLUMN reset_at bigint,
    ADD COLUMN last_received_at bigint NOT NULL DEFAULT 0,
    -- Totals over the user's entries, updated in the transaction that changes them.
    ADD COLUMN checksum bigint NOT NULL DEFAULT 0,
    ADD COLUMN entry_count bigint NOT NULL DEFAULT 0,
    ADD COLUMN byte_count bigint NOT NULL DEFAULT 0;

CREATE TYPE entry_kind AS ENUM ('review', 'event');

CREATE TABLE entries (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    received_at bigint NOT NULL,
    added_at bigint NOT NULL,
    id_hash bigint NOT NULL,
    kind entry_kind NOT NULL,
    id text COLLATE "C" NOT NULL,
    -- The entry's JSON. It is text because jsonb refuses some valid strings, such as "\u0000".
    body text NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, received_at)
);

-- Down Migration

DROP TABLE entries;
DROP TYPE entry_kind;

ALTER TABLE users
    DROP COLUMN settings,
    DROP COLUMN reset_at,
    DROP COLUMN last_received_at,
    DROP COLUMN checksum,
    DROP COLUMN entry_count,
    DROP COLUMN byte_count;
