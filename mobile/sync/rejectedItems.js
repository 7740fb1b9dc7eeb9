// An item of the rejected list ("Not sent") is `{ id, kind, reason, rejectedAt }`. Except for the
// kind `unreadable`, it also has `spaceId`, `entity`, `patientId`, and its content in the field
// that `kind` names.

/** `reason` is the server's error code, or `forbidden` after a purge. */
export function buildRejectedChange({ id, change, patientId }, { reason, rejectedAt }) {
	const { spaceId, entity } = change;
	return { id, kind: 'change', reason, rejectedAt, spaceId, entity, patientId, change };
}

export function buildRejectedDraft(
	{ spaceId, entity, patientId, value },
	{ id, reason, rejectedAt },
) {
	return { id, kind: 'draft', reason, rejectedAt, spaceId, entity, patientId, draft: value };
}

/** The id is derived from `record`, so that detecting the same loss twice lists it once. */
export function buildLostRecord(entity, record, rejectedAt) {
	const { spaceId } = record;
	const patientId = entity === 'patient' ? record.id : record.patientId;
	const rejection = { id: `${record.id}/${record.version}`, reason: 'server_restored', rejectedAt };
	if (entity !== 'conflict') {
		return { ...rejection, kind: 'record', spaceId, entity, patientId, record };
	}
	// A device cannot create a conflict, so the text that it held is kept as a draft, to be copied.
	const value = { [record.field]: record.replacedValue };
	return buildRejectedDraft({ spaceId, entity: record.entity, patientId, value }, rejection);
}

export function buildUnreadableEntry(entryName, rejectedAt) {
	return { id: entryName, kind: 'unreadable', reason: 'unreadable', rejectedAt };
}
