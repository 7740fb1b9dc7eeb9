import { ENTITIES } from '../entities.js';
import { isPatientRestore } from '../sync/patientRestore.js';
import { canViewRecord } from './filterRecord.js';
import { canDeletePatient, canEdit, canRestorePatient } from './permissions.js';

/** Returns whether `membership` may apply `change`. `storedRecord` is its target, if that exists. */
export function canApplyChange(membership, change, storedRecord) {
	const { entity, op } = change;
	if (!ENTITIES[entity].operations.includes(op)) return false;
	if (storedRecord && !canViewRecord(membership, entity, storedRecord)) return false;
	if (isPatientRestore(change)) return canRestorePatient(membership);
	if (entity === 'patient' && op === 'delete') return canDeletePatient(membership);
	if (entity === 'conflict') {
		return Boolean(storedRecord) && canEdit(membership, ENTITIES[storedRecord.entity].section);
	}
	return canEdit(membership, ENTITIES[entity].section);
}
