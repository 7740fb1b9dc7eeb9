-- Up Migration

-- One row per version of a patient or of a patient's record, the current version included.
CREATE TABLE record_revisions (
	space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
	patient_id uuid NOT NULL,
	entity_id uuid NOT NULL,
	version bigint NOT NULL,
	entity text NOT NULL,
	action text NOT NULL,
	author_id uuid NOT NULL,
	author_name text,
	-- The device's time, and the server's.
	written_at timestamptz NOT NULL,
	received_at timestamptz NOT NULL DEFAULT statement_timestamp(),
	changed_fields text[] CHECK ((changed_fields IS NOT NULL) = (action = 'record_updated')),
	content jsonb NOT NULL,
	PRIMARY KEY (space_id, patient_id, entity_id, version)
);

-- A row holds ids, member names and fixed codes, never a patient's data. Only space_id is a foreign
-- key, because an event outlives the patient, the record and the accounts that it names.
CREATE TABLE audit_events (
	space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
	-- In milliseconds, so that a page cursor holds it exactly.
	occurred_at timestamptz(3) NOT NULL,
	id bigint GENERATED ALWAYS AS IDENTITY,
	received_at timestamptz(3) NOT NULL DEFAULT statement_timestamp(),
	actor_id uuid NOT NULL,
	actor_name text,
	kind text NOT NULL,
	action text NOT NULL,
	patient_id uuid,
	entity text,
	entity_id uuid,
	changed_fields text[],
	-- What a membership event is about, and the role and permissions that it gives.
	member_id uuid,
	member_name text,
	invitation_id uuid,
	access jsonb,
	-- The idempotency key of an event that a device reports.
	device_event_id uuid,
	PRIMARY KEY (space_id, occurred_at, id)
);

CREATE INDEX audit_events_patient_index ON audit_events (space_id, patient_id, occurred_at, id);

CREATE INDEX audit_events_kind_index ON audit_events (space_id, kind, occurred_at, id);

-- With kind in the index, a filter on both reads no table row that it does not return.
CREATE INDEX audit_events_actor_index ON audit_events (space_id, actor_id, occurred_at, id, kind);

CREATE UNIQUE INDEX audit_events_device_index ON audit_events (space_id, actor_id, device_event_id)
WHERE device_event_id IS NOT NULL;

CREATE FUNCTION reject_audit_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- Erasing a space deletes its row first, and then cascades to its events.
	IF TG_OP = 'DELETE' THEN
		IF NOT EXISTS (SELECT FROM spaces WHERE id IN (SELECT space_id FROM deleted_events)) THEN
			RETURN NULL;
		END IF;
	END IF;
	RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END
$$;

CREATE TRIGGER audit_events_reject_update BEFORE UPDATE OR TRUNCATE ON audit_events
FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_modification();

CREATE TRIGGER audit_events_reject_delete AFTER DELETE ON audit_events
REFERENCING OLD TABLE AS deleted_events
FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_modification();

-- Down Migration

DROP TABLE audit_events, record_revisions;
DROP FUNCTION reject_audit_modification;
