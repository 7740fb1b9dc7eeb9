-- Up Migration

-- The versions in (after_version, to_version] were given out after a backup that was then restored.
CREATE TABLE lost_versions (
	space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
	after_version bigint NOT NULL,
	to_version bigint NOT NULL CHECK (to_version > after_version),
	PRIMARY KEY (space_id, after_version)
);

-- Down Migration

DROP TABLE lost_versions;
