import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { ENTITIES, ENTITY_NAMES } from '../entities.js';
import { filterRecord, listHiddenLinkFields } from '../permissions/filterRecord.js';

/** Each version of a template is its own record, and the content of a conflict never changes. */
export const HISTORY_ENTITIES = ENTITY_NAMES.filter(
	(entity) => entity !== 'template' && entity !== 'conflict',
);

const listContentFields = (entity) => Object.keys(ENTITIES[entity].schema.shape);

function getRevisionAction(previousRecord, record) {
	if (!previousRecord) return 'record_created';
	if (record.deletedAt) return 'record_deleted';
	return previousRecord.deletedAt ? 'record_restored' : 'record_updated';
}

/** Returns what history keeps of one of the `revisions` of `applyChanges`. */
export function describeRevision({ change: { entity }, previousRecord, record }) {
	const action = getRevisionAction(previousRecord, record);
	const fields = listContentFields(entity);
	const isChanged = (field) => !isEqual(record[field], previousRecord[field]);
	return {
		action,
		entity,
		entityId: record.id,
		patientId: entity === 'patient' ? record.id : record.patientId,
		version: record.version,
		writtenAt: record.updatedAt,
		changedFields: action === 'record_updated' ? fields.filter(isChanged) : undefined,
		content: pick(record, fields),
	};
}

/** Returns the fields of `record` whose history `membership` may see. */
export function listHistoryFields(membership, entity, record) {
	const visibleRecord = filterRecord(membership, entity, record) ?? {};
	const hiddenFields = listHiddenLinkFields(membership, entity);
	return listContentFields(entity).filter(
		(field) => field in visibleRecord && !hiddenFields.includes(field),
	);
}
