import { buildRecord } from './buildRecord.js';
import { mergeFields } from './mergeFields.js';
import { isPatientRestore } from './patientRestore.js';

/**
 * Returns `record` (undefined when the device has none) as it will be once the pending `change`
 * is applied. A change that cannot apply leaves it as it is. `context` is `{ userId, getTemplate }`.
 */
export function overlayChange(record, change, context) {
	if (change.op === 'create')
		return record ?? buildRecord(undefined, change, change.payload, context);
	if (!record || (record.deletedAt && !isPatientRestore(change))) return record;
	const values =
		change.op === 'delete' ? { deletedAt: change.createdAt } : mergeFields(record, change).values;
	return buildRecord(record, change, values, context);
}
