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

-- A session outlives its user, so that the device is told to erase the account's data.
ALTER TABLE sessions
	ALTER COLUMN user_id DROP NOT NULL,
	DROP CONSTRAINT sessions_user_id_fkey,
	ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE SET NULL;

-- Only a deleted space, which is waiting to be erased, outlives its owner.
ALTER TABLE spaces
	ALTER COLUMN owner_id DROP NOT NULL,
	DROP CONSTRAINT spaces_owner_id_fkey,
	ADD FOREIGN KEY (owner_id) REFERENCES users ON DELETE SET NULL,
	ADD CONSTRAINT spaces_owner_check CHECK (owner_id IS NOT NULL OR deleted_at IS NOT NULL);

-- Down Migration

DELETE FROM spaces WHERE owner_id IS NULL;
ALTER TABLE spaces
	ALTER COLUMN owner_id SET NOT NULL,
	DROP CONSTRAINT spaces_owner_check,
	DROP CONSTRAINT spaces_owner_id_fkey,
	ADD FOREIGN KEY (owner_id) REFERENCES users;

DELETE FROM sessions WHERE user_id IS NULL;
ALTER TABLE sessions
	ALTER COLUMN user_id SET NOT NULL,
	DROP CONSTRAINT sessions_user_id_fkey,
	ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE;

DROP TABLE passkey_challenges, passkeys;
