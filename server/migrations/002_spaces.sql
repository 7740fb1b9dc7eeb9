-- Up Migration

CREATE TABLE spaces (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
	owner_id uuid REFERENCES users ON DELETE SET NULL,
	-- Without a subscription, only the space that its owner has owned longest is writable.
	owned_since timestamptz NOT NULL DEFAULT now(),
	created_at timestamptz NOT NULL DEFAULT now(),
	deleted_at timestamptz,
	-- Only a deleted space, which is waiting to be erased, outlives its owner.
	CHECK (owner_id IS NOT NULL OR deleted_at IS NOT NULL)
);

CREATE INDEX spaces_owner_id_index ON spaces (owner_id);

-- A writing transaction locks its space's row and numbers each changed record from it.
CREATE TABLE space_counters (
	space_id uuid PRIMARY KEY REFERENCES spaces ON DELETE CASCADE,
	value bigint NOT NULL DEFAULT 0
);

CREATE TABLE memberships (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	role text NOT NULL CHECK (role IN ('owner', 'member', 'readonly')),
	permissions jsonb NOT NULL,
	-- Replacing it makes the member's devices pull the space again from zero.
	sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
	created_at timestamptz NOT NULL DEFAULT now(),
	-- The offer is part of the membership, so it ends when the member leaves.
	has_ownership_offer boolean NOT NULL DEFAULT false,
	UNIQUE (space_id, user_id)
);

CREATE INDEX memberships_user_id_index ON memberships (user_id);

-- Down Migration

DROP TABLE memberships, space_counters, spaces;
