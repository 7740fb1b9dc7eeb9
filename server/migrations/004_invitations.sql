-- Up Migration

CREATE TABLE invitations (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
	-- No foreign key, because the address may have no account yet.
	email text NOT NULL CHECK (email = lower(email)),
	role text NOT NULL CHECK (role IN ('member', 'readonly')),
	permissions jsonb NOT NULL,
	-- A pending row past expires_at is read as expired.
	status text NOT NULL DEFAULT 'pending'
		CHECK (status IN ('pending', 'accepted', 'declined', 'revoked')),
	inviter_id uuid REFERENCES users ON DELETE SET NULL,
	expires_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX invitations_pending_index ON invitations (email, space_id)
WHERE status = 'pending';

CREATE INDEX invitations_space_id_index ON invitations (space_id);

-- Down Migration

DROP TABLE invitations;
