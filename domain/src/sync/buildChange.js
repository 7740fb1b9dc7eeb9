import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { ENTITIES } from '../entities.js';
import { REVIEWED_FIELDS } from './deriveFields.js';
import { parseValues } from './parseValues.js';

function buildEnvelope({ id, entity, openedRecord, createdAt }) {
	const { spaceId, id: entityId, version: baseVersion } = openedRecord;
	return { id, spaceId, entity, entityId, baseVersion, createdAt };
}

/** Throws a ChangeError when `values` are invalid. */
export function buildCreateChange({ id, spaceId, entity, entityId, values, createdAt }) {
	const payload = parseValues(entity, values);
	return { id, spaceId, entity, entityId, op: 'create', payload, baseVersion: 0, createdAt };
}

/**
 * Returns the update from `openedRecord`, the record as it was when the editor opened, to `values`,
 * or null when nothing changed. Throws a ChangeError when the result is invalid.
 */
export function buildUpdateChange({ id, entity, openedRecord, values, createdAt }) {
	const { editableFields, fieldGroups } = ENTITIES[entity];
	const newValues = parseValues(entity, { ...openedRecord, ...values });
	const isChanged = (field) => !isEqual(newValues[field], openedRecord[field]);
	const changedGroups = Object.values(fieldGroups).filter((group) => group.some(isChanged));
	const fields = [...editableFields.filter(isChanged), ...changedGroups.flat()];
	if (fields.length === 0) return null;

	// A review names the result that was read, so that it cannot approve a later correction.
	const baseFields = fields.includes('reviewedAt') ? [...fields, ...REVIEWED_FIELDS] : fields;
	return {
		...buildEnvelope({ id, entity, openedRecord, createdAt }),
		op: 'update',
		payload: pick(newValues, fields),
		baseValues: pick(openedRecord, baseFields),
	};
}

export function buildDeleteChange({ id, entity, openedRecord, seenConflictIds, createdAt }) {
	return {
		...buildEnvelope({ id, entity, openedRecord, createdAt }),
		op: 'delete',
		payload: {},
		baseValues: pick(openedRecord, ENTITIES[entity].editableFields),
		seenConflictIds,
	};
}

/** Returns the change that restores the soft-deleted patient `openedRecord`. */
export function buildRestoreChange({ id, openedRecord, createdAt }) {
	return {
		...buildEnvelope({ id, entity: 'patient', openedRecord, createdAt }),
		op: 'update',
		payload: { deletedAt: null },
	};
}

/** Against these base values, an update adds to each set and removes nothing. */
function buildEmptySets(entity) {
	return Object.fromEntries(ENTITIES[entity].setFields.map((field) => [field, []]));
}

/** Returns a rejected `change` under the new `id`. A purge may have removed its base values. */
export function buildResentChange({ id, change }) {
	if (change.op !== 'update' || change.baseValues) return { ...change, id };
	return { ...change, id, baseValues: buildEmptySets(change.entity) };
}

/**
 * Returns the change that writes `lostRecord` back after a database restore, or null when
 * `currentRecord`, the server's copy if it has one, holds the same values.
 */
export function buildRecoveryChange({ id, entity, lostRecord, currentRecord }) {
	const { spaceId, id: entityId, createdAt, updatedAt } = lostRecord;
	const fields = { id, spaceId, entity, entityId, values: lostRecord };
	if (!currentRecord) return buildCreateChange({ ...fields, createdAt });

	const change = buildUpdateChange({
		...fields,
		openedRecord: currentRecord,
		createdAt: updatedAt,
	});
	if (!change || currentRecord.version < lostRecord.version) return change;

	// The record was edited after the restore, so the two copies are concurrent and their common
	// base is unknown: each field conflicts, and each set becomes the union.
	return { ...change, baseVersion: 0, baseValues: buildEmptySets(entity) };
}
