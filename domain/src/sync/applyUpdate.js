import isEqual from 'lodash/isEqual.js';
import { ENTITIES } from '../entities.js';
import { getSourceSections } from '../permissions/filterRecord.js';
import { buildRecord } from './buildRecord.js';
import { ChangeError } from './ChangeError.js';
import { checkRecord } from './checkRecord.js';
import { REVIEWED_FIELDS } from './deriveFields.js';
import { getConflictField, hasChangedSinceBase, mergeFields } from './mergeFields.js';
import { parsePartialValues, parseValues } from './parseValues.js';

function checkEditable(entity, fields) {
	const immutableField = fields.find((field) => !ENTITIES[entity].editableFields.includes(field));
	if (immutableField) {
		throw new ChangeError('validation_failed', `${entity}.${immutableField}: immutable`);
	}
}

function checkReviewIsCurrent(evaluation, change) {
	if (REVIEWED_FIELDS.some((field) => hasChangedSinceBase(evaluation, change, field))) {
		throw new ChangeError(
			'record_changed',
			`evaluation ${evaluation.id} changed before the review`,
		);
	}
}

/** The conflict's own `authorId` and `createdAt` are those of the write that replaced the value. */
function buildConflict(storedRecord, change, [field, replacedValue], context) {
	const replacedWrite = storedRecord.fieldWrites?.[field] ?? storedRecord;
	const values = {
		entity: change.entity,
		entityId: storedRecord.id,
		patientId: storedRecord.patientId ?? storedRecord.id,
		sourceSections: getSourceSections(change.entity, storedRecord),
		field,
		replacedValue,
		replacedAuthorId: replacedWrite.authorId,
		replacedWrittenAt: replacedWrite.createdAt,
		resolvedAt: null,
	};
	const conflictChange = { ...change, entity: 'conflict', entityId: context.createId() };
	return buildRecord(undefined, conflictChange, values, context);
}

/** Merges an update into `storedRecord` and returns its status, `applied` or `conflict`. */
export function applyUpdate(storedRecord, change, context) {
	const { entity, createdAt } = change;
	const payload = parsePartialValues(entity, change.payload);
	const { values, replacedValues } = mergeFields(storedRecord, { ...change, payload });
	const changedFields = Object.keys(values).filter(
		(field) => !isEqual(values[field], storedRecord[field]),
	);
	if (changedFields.length === 0) return 'applied';

	checkEditable(entity, changedFields);
	if (payload.reviewedAt && changedFields.includes('reviewedAt')) {
		checkReviewIsCurrent(storedRecord, change);
	}
	// Two valid edits can merge into an invalid record, such as an endDate before the startDate.
	parseValues(entity, { ...storedRecord, ...values });
	checkRecord({ ...storedRecord, ...values }, change, context);

	// `updatedBy` may have edited another field, so a later conflict needs each field's last write.
	const fieldWrites = { ...storedRecord.fieldWrites };
	for (const field of changedFields) {
		fieldWrites[getConflictField(entity, field)] = { authorId: context.userId, createdAt };
	}
	const record = buildRecord(storedRecord, change, { ...values, fieldWrites }, context);
	context.recordSet.writeRecord(entity, record);

	const replacedEntries = Object.entries(replacedValues);
	for (const entry of replacedEntries) {
		context.recordSet.writeRecord('conflict', buildConflict(storedRecord, change, entry, context));
	}
	return replacedEntries.length > 0 ? 'conflict' : 'applied';
}
