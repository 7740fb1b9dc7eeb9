-- Up Migration

CREATE TABLE passkeys (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	credential_id text NOT NULL UNIQUE,
	public_key bytea NOT NULL,
	signature_counter bigint NOT NULL,
	name text,
	created_at timestamptz NOT NULL,
	last_used_at timestamptz
);

CREATE INDEX passkeys_user_id_index ON passkeys (user_id);

CREATE TABLE passkey_challenges (
	challenge text PRIMARY KEY,
	-- The user who is adding a passkey, or null for a sign-in.
	user_id uuid REFERENCES users ON DELETE CASCADE,
	expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE passkey_challenges, passkeys;
