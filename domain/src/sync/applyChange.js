import omit from 'lodash/omit.js';
import { ENTITIES, PATIENT_CHILD_ENTITIES } from '../entities.js';
import { canApplyChange } from '../permissions/canApplyChange.js';
import { canViewRecord, listHiddenLinkFields } from '../permissions/filterRecord.js';
import { applyUpdate } from './applyUpdate.js';
import { buildRecord } from './buildRecord.js';
import { ChangeError } from './ChangeError.js';
import { checkRecord } from './checkRecord.js';
import { hasChangedSinceBase } from './mergeFields.js';
import { parsePartialValues, parseValues } from './parseValues.js';
import { RESTORE_PERIOD_DAYS, isPatientRestore, isWithinRestorePeriod } from './patientRestore.js';

function checkPatientIsActive(recordSet, patientId) {
	const patient = recordSet.getRecord('patient', patientId);
	if (!patient) throw new ChangeError('not_found', `patient ${patientId} is not in this space`);
	if (patient.deletedAt)
		throw new ChangeError('patient_deleted', `patient ${patientId} is deleted`);
}

function getNextVersionNumber(recordSet, familyId) {
	const family = recordSet.listRecords('template').filter((row) => row.familyId === familyId);
	return Math.max(0, ...family.map((row) => row.versionNumber)) + 1;
}

function applyCreate(change, context) {
	const { entity } = change;
	const { recordSet } = context;
	if (entity === 'template' && !context.canPublishTemplate(change.entityId)) {
		throw new ChangeError('subscription_required', 'publishing a template needs a subscription');
	}
	const values = parseValues(entity, change.payload);
	if (ENTITIES[entity].isPatientChild) checkPatientIsActive(recordSet, values.patientId);
	checkRecord(values, change, context);

	const record = buildRecord(undefined, change, values, context);
	if (entity === 'template')
		record.versionNumber = getNextVersionNumber(recordSet, record.familyId);
	recordSet.writeRecord(entity, record);
	return 'applied';
}

/** A patient's conflicts are kept, like its other children, for a restore. */
function listConflictsToDelete(recordSet, { entity, entityId }) {
	if (entity === 'patient') return [];
	return recordSet
		.listRecords('conflict')
		.filter((row) => row.entity === entity && row.entityId === entityId && !row.deletedAt);
}

/** An open conflict holds the only copy of a value, which a delete must not erase unseen. */
function isUnseenConflict({ id, resolvedAt }, { seenConflictIds }) {
	return !resolvedAt && seenConflictIds !== undefined && !seenConflictIds.includes(id);
}

function applyDelete(storedRecord, change, context) {
	if (storedRecord.deletedAt) return 'applied';
	const { entity, entityId, baseValues } = change;
	const { recordSet, membership, currentTime: deletedAt } = context;
	const { editableFields, flagFields } = ENTITIES[entity];

	const contentFields = editableFields.filter((field) => !flagFields.includes(field));
	const baseFields = contentFields.filter((field) => field in baseValues);
	const comparedFields = baseFields.length > 0 ? baseFields : contentFields;
	const conflicts = listConflictsToDelete(recordSet, change);
	const visibleConflicts = conflicts.filter((row) => canViewRecord(membership, 'conflict', row));
	if (
		comparedFields.some((field) => hasChangedSinceBase(storedRecord, change, field)) ||
		visibleConflicts.some((conflict) => isUnseenConflict(conflict, change))
	) {
		throw new ChangeError('record_changed', `${entity} ${entityId} changed before the delete`);
	}

	recordSet.writeRecord(entity, buildRecord(storedRecord, change, { deletedAt }, context));
	for (const conflict of conflicts) recordSet.writeRecord('conflict', { ...conflict, deletedAt });
	return 'applied';
}

function applyRestore(patient, change, context) {
	if (!patient.deletedAt) return 'applied';
	const { recordSet, currentTime } = context;
	// A server process whose clock is ahead may already have erased the patient.
	if (!patient.lastName || !isWithinRestorePeriod(patient.deletedAt, currentTime)) {
		throw new ChangeError(
			'restore_expired',
			`patient ${patient.id} was deleted more than ${RESTORE_PERIOD_DAYS} days ago`,
		);
	}

	recordSet.writeRecord('patient', buildRecord(patient, change, { deletedAt: null }, context));
	// Devices dropped the children at the delete; a new version makes each one sync again.
	for (const entity of PATIENT_CHILD_ENTITIES) {
		for (const child of recordSet.listRecords(entity)) {
			if (child.patientId === patient.id && !child.deletedAt) recordSet.writeRecord(entity, child);
		}
	}
	return 'applied';
}

/** The member's copy has no hidden link, so those fields are neither written nor compared. */
function omitHiddenLinks(change, membership) {
	const fields = listHiddenLinkFields(membership, change.entity);
	if (fields.length === 0) return change;
	const { payload, baseValues } = change;
	return { ...change, payload: omit(payload, fields), baseValues: omit(baseValues, fields) };
}

/**
 * Applies one change to `context.recordSet` and returns `applied` or `conflict`. A rejection is a
 * ChangeError, thrown before anything is written.
 */
export function applyChange(pushedChange, context) {
	const { recordSet, membership } = context;
	const change = omitHiddenLinks(pushedChange, membership);
	const { entity, entityId, op } = change;
	const storedRecord = recordSet.getRecord(entity, entityId);
	if (!canApplyChange(membership, change, storedRecord)) {
		throw new ChangeError('forbidden', `${op} of ${entity} ${entityId} is not permitted`);
	}

	if (op === 'create') {
		if (storedRecord) throw new ChangeError('already_exists', `${entity} ${entityId} exists`);
		return applyCreate(change, context);
	}

	if (!storedRecord)
		throw new ChangeError('not_found', `${entity} ${entityId} is not in this space`);
	if (isPatientRestore(change)) return applyRestore(storedRecord, change, context);
	if (ENTITIES[entity].isPatientChild) checkPatientIsActive(recordSet, storedRecord.patientId);

	const baseValues = parsePartialValues(entity, change.baseValues ?? {});
	if (op === 'delete') return applyDelete(storedRecord, { ...change, baseValues }, context);
	if (storedRecord.deletedAt) {
		throw new ChangeError('record_deleted', `${entity} ${entityId} is deleted`);
	}
	return applyUpdate(storedRecord, { ...change, baseValues }, context);
}
