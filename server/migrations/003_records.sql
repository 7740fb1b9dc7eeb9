-- Up Migration

-- The columns that every record table starts with. Content columns may be null in a deleted row,
-- so that erasing its content leaves the tombstone.
CREATE TABLE record_columns (
	space_id uuid NOT NULL,
	id uuid NOT NULL,
	version bigint NOT NULL,
	deleted_at timestamptz,
	created_at timestamptz NOT NULL,
	updated_at timestamptz NOT NULL,
	-- User ids have no foreign key, because a medical record outlives its author's account.
	author_id uuid NOT NULL,
	updated_by uuid NOT NULL,
	-- Author and time of the last write to each field that was updated since the create.
	field_writes jsonb,
	-- Lets a pull bound the size of a page without reading the content.
	json_length integer NOT NULL
);

CREATE TABLE patients (
	LIKE record_columns,
	last_name text,
	first_name text,
	birth_date date,
	sex text CHECK (sex IN ('f', 'm', 'other', 'unknown')),
	record_number text,
	allergies text[],
	has_no_known_allergies boolean,
	contacts text,
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id) REFERENCES spaces ON DELETE CASCADE,
	CHECK (NOT has_no_known_allergies OR allergies = '{}'),
	CHECK (
		deleted_at IS NOT NULL
		OR num_nulls(last_name, first_name, birth_date, sex, allergies, contacts) = 0
	)
);

CREATE INDEX patients_deleted_index ON patients (space_id) WHERE deleted_at IS NOT NULL;

CREATE TABLE templates (
	LIKE record_columns,
	family_id uuid NOT NULL,
	version_number integer NOT NULL CHECK (version_number > 0),
	archived_at timestamptz,
	definition jsonb,
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id) REFERENCES spaces ON DELETE CASCADE,
	UNIQUE (space_id, family_id, version_number),
	CHECK (deleted_at IS NOT NULL OR num_nulls(definition) = 0)
);

CREATE TABLE evaluations (
	LIKE record_columns,
	patient_id uuid NOT NULL,
	-- A catalogue id such as 'phq-9', or the id of a row of templates.
	template_id text,
	template_version integer,
	answers jsonb,
	date timestamptz,
	side text CHECK (side IN ('left', 'right')),
	total double precision,
	band_label text,
	band_priority text CHECK (band_priority IN ('none', 'low', 'high')),
	alerts text[],
	reviewed_at timestamptz,
	reviewed_by uuid,
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id, patient_id) REFERENCES patients ON DELETE CASCADE,
	CHECK (
		deleted_at IS NOT NULL
		OR num_nulls(template_id, template_version, answers, date, alerts) = 0
	)
);

CREATE INDEX evaluations_patient_id_index ON evaluations (patient_id, space_id);

CREATE TABLE treatments (
	LIKE record_columns,
	patient_id uuid NOT NULL,
	drug_name text,
	rxcui text,
	ingredients text[],
	dose text,
	route text,
	frequency text,
	allergy_acknowledgement jsonb,
	acknowledged_by uuid,
	start_date date,
	end_date date CHECK (end_date >= start_date),
	status text CHECK (status IN ('active', 'stopped')),
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id, patient_id) REFERENCES patients ON DELETE CASCADE,
	CHECK (
		deleted_at IS NOT NULL
		OR num_nulls(drug_name, ingredients, dose, route, frequency, start_date, status) = 0
	)
);

CREATE INDEX treatments_patient_id_index ON treatments (patient_id, space_id);

CREATE TABLE appointments (
	LIKE record_columns,
	patient_id uuid NOT NULL,
	start timestamptz,
	duration_min integer CHECK (duration_min > 0),
	note text,
	practitioner_id uuid,
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id, patient_id) REFERENCES patients ON DELETE CASCADE,
	CHECK (deleted_at IS NOT NULL OR num_nulls(start, duration_min, note) = 0)
);

CREATE INDEX appointments_patient_id_index ON appointments (patient_id, space_id);

CREATE TABLE consultations (
	LIKE record_columns,
	patient_id uuid NOT NULL,
	date timestamptz,
	reason text,
	note text,
	evaluation_ids uuid[],
	attachment_ids uuid[],
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id, patient_id) REFERENCES patients ON DELETE CASCADE,
	CHECK (
		deleted_at IS NOT NULL
		OR num_nulls(date, reason, note, evaluation_ids, attachment_ids) = 0
	)
);

CREATE INDEX consultations_patient_id_index ON consultations (patient_id, space_id);

CREATE TABLE notes (
	LIKE record_columns,
	patient_id uuid NOT NULL,
	text text,
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id, patient_id) REFERENCES patients ON DELETE CASCADE,
	CHECK (deleted_at IS NOT NULL OR num_nulls(text) = 0)
);

CREATE INDEX notes_patient_id_index ON notes (patient_id, space_id);

-- A row is written once the attachment's bytes are stored.
CREATE TABLE attachments (
	LIKE record_columns,
	patient_id uuid NOT NULL,
	kind text CHECK (kind IN ('photo', 'scan', 'document', 'report')),
	title text,
	mime text,
	size_bytes integer CHECK (size_bytes > 0),
	source_sections text[],
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id, patient_id) REFERENCES patients ON DELETE CASCADE,
	CHECK (deleted_at IS NOT NULL OR num_nulls(kind, title, mime, size_bytes) = 0)
);

CREATE INDEX attachments_patient_id_index ON attachments (patient_id, space_id);

CREATE TABLE conflicts (
	LIKE record_columns,
	patient_id uuid NOT NULL,
	entity text NOT NULL,
	entity_id uuid NOT NULL,
	field text NOT NULL,
	source_sections text[] NOT NULL,
	replaced_value jsonb,
	replaced_author_id uuid,
	replaced_written_at timestamptz,
	resolved_at timestamptz,
	PRIMARY KEY (space_id, id),
	UNIQUE (space_id, version),
	FOREIGN KEY (space_id, patient_id) REFERENCES patients ON DELETE CASCADE,
	CHECK (deleted_at IS NOT NULL OR num_nulls(replaced_author_id, replaced_written_at) = 0)
);

CREATE INDEX conflicts_patient_id_index ON conflicts (patient_id, space_id);

CREATE INDEX conflicts_entity_id_index ON conflicts (entity_id, space_id);

-- The outcome of each pushed change, which a retry replays.
CREATE TABLE change_outcomes (
	space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
	change_id uuid NOT NULL,
	status text NOT NULL CHECK (status IN ('applied', 'conflict', 'rejected')),
	error jsonb CHECK ((error IS NOT NULL) = (status = 'rejected')),
	PRIMARY KEY (space_id, change_id)
);

-- The versions in (after_version, to_version] were assigned after a backup that was then restored.
CREATE TABLE lost_versions (
	space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
	after_version bigint NOT NULL,
	to_version bigint NOT NULL CHECK (to_version > after_version),
	PRIMARY KEY (space_id, after_version)
);

DROP TABLE record_columns;

-- Down Migration

DROP TABLE conflicts, attachments, notes, consultations, appointments, treatments, evaluations,
	templates, patients, change_outcomes, lost_versions;
