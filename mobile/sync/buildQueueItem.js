/** Returns the queue item for `change`. `record` is its target, unless the change creates it. */
export function buildQueueItem(change, record = change.payload) {
	const patientId = change.entity === 'patient' ? change.entityId : record.patientId;
	return { id: change.id, change, patientId };
}
