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
	return {
		id: `${record.id}/${record.version}`,
		kind: 'record',
		reason: 'server_restored',
		rejectedAt,
		spaceId: record.spaceId,
		entity,
		patientId: entity === 'patient' ? record.id : record.patientId,
		record,
	};
}

export function buildUnreadableEntry(entryName, rejectedAt) {
	return { id: entryName, kind: 'unreadable', reason: 'unreadable', rejectedAt };
}
