-- Up Migration

-- An attachment that has been announced, and whose bytes are not stored yet.
CREATE TABLE attachment_uploads (
	space_id uuid NOT NULL,
	id uuid NOT NULL,
	author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	patient_id uuid NOT NULL,
	kind text NOT NULL,
	title text NOT NULL,
	mime text NOT NULL,
	size_bytes integer NOT NULL,
	source_sections text[],
	created_at timestamptz NOT NULL,
	announced_at timestamptz NOT NULL,
	PRIMARY KEY (space_id, id, author_id),
	FOREIGN KEY (space_id, patient_id) REFERENCES patients ON DELETE CASCADE
);

-- Each PUT writes its own blob, which is linked to the attachment only once it is complete.
CREATE TABLE attachment_blobs (
	space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
	storage_key uuid NOT NULL DEFAULT gen_random_uuid(),
	created_at timestamptz NOT NULL,
	attachment_id uuid,
	sha256 text,
	PRIMARY KEY (space_id, storage_key),
	UNIQUE (attachment_id, space_id),
	FOREIGN KEY (space_id, attachment_id) REFERENCES attachments ON DELETE CASCADE,
	CHECK (num_nulls(attachment_id, sha256) <> 1)
);

CREATE TABLE blob_chunks (
	space_id uuid NOT NULL,
	storage_key uuid NOT NULL,
	byte_offset integer NOT NULL,
	bytes bytea NOT NULL,
	PRIMARY KEY (space_id, storage_key, byte_offset),
	FOREIGN KEY (space_id, storage_key) REFERENCES attachment_blobs ON DELETE CASCADE
);

-- PDFs and images are already compressed. CREATE TABLE cannot set this before PostgreSQL 16.
ALTER TABLE blob_chunks ALTER COLUMN bytes SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE blob_chunks, attachment_blobs, attachment_uploads;
