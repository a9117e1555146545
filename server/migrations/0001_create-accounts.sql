-- Up Migration

-- One row: an HMAC that identifies the AUTH_SECRET behind every email_hash.
CREATE TABLE auth_secret (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    fingerprint bytea NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email_hash bytea NOT NULL UNIQUE
);

CREATE TABLE tokens (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX tokens_user_id_index ON tokens (user_id);

-- The current code of each address.
CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0
);

-- Fixed-window counters per address. They outlive a code, so a new code does not reset them.
CREATE TABLE sign_in_limits (
    email_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL,
    send_count integer NOT NULL DEFAULT 0,
    failure_count integer NOT NULL DEFAULT 0
);

-- Down Migration

DROP TABLE sign_in_limits, sign_in_codes, tokens, users, auth_secret;
