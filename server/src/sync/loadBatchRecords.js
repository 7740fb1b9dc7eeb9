import { PATIENT_CHILD_ENTITIES } from '@curvalis/domain/entities';
import { idSchema } from '@curvalis/domain/schemas/fields';
import { isPatientRestore } from '@curvalis/domain/sync/patientRestore';
import { findRecords } from '../records/recordQueries.js';

/** Payloads are not validated yet, so any value of `field` that is not a UUID is left out. */
function listIds(objects, field) {
	const values = new Set(objects.map((object) => object[field]));
	return [...values].filter((value) => idSchema.safeParse(value).success);
}

/** Loads the records that `applyChanges` needs for `changes`, with at most one query per entity. */
export async function loadBatchRecords(client, spaceId, changes) {
	const listTargetIds = (predicate) => changes.filter(predicate).map(({ entityId }) => entityId);
	const records = {};

	for (const entity of PATIENT_CHILD_ENTITIES) {
		records[entity] = await findRecords(client, spaceId, entity, {
			id: listTargetIds((change) => change.entity === entity),
			patient_id: listTargetIds(isPatientRestore),
			...(entity === 'conflict' && { entity_id: listTargetIds(({ op }) => op === 'delete') }),
		});
	}

	const referrers = [...changes.map(({ payload }) => payload), ...Object.values(records).flat()];
	records.patient = await findRecords(client, spaceId, 'patient', {
		id: [
			...listTargetIds(({ entity }) => entity === 'patient'),
			...listIds(referrers, 'patientId'),
		],
	});

	const targetTemplateIds = listTargetIds(({ entity }) => entity === 'template');
	records.template = await findRecords(client, spaceId, 'template', {
		id: [...targetTemplateIds, ...listIds(referrers, 'templateId')],
		family_id: [...targetTemplateIds, ...listIds(referrers, 'familyId')],
	});
	return records;
}
