-- Up Migration

CREATE TABLE users (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	email text NOT NULL UNIQUE CHECK (email = lower(email)),
	-- Both are null until the user completes the profile.
	display_name text,
	profession text,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	-- A session outlives its user, so that the device is told to erase the account's data.
	user_id uuid REFERENCES users ON DELETE SET NULL,
	token_hash bytea NOT NULL UNIQUE,
	device_name text,
	created_at timestamptz NOT NULL,
	last_used_at timestamptz NOT NULL,
	revoked_at timestamptz
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- One row per address: a new code replaces the previous one.
CREATE TABLE sign_in_codes (
	email text PRIMARY KEY,
	code_hash bytea NOT NULL,
	attempt_count integer NOT NULL DEFAULT 0,
	expires_at timestamptz NOT NULL
);

-- The column names and their order are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
	key text PRIMARY KEY,
	points integer NOT NULL DEFAULT 0,
	expire bigint
);

-- Down Migration

DROP TABLE rate_limits, sign_in_codes, sessions, users;
