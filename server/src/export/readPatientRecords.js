import { PATIENT_CHILD_ENTITIES } from '@curvalis/domain/entities';
import { canViewEntity, filterRecord } from '@curvalis/domain/permissions/filterRecord';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { findRecords } from '../records/recordQueries.js';

const getClinicalDate = (record) =>
	record.date ?? record.start ?? record.startDate ?? record.createdAt;

async function findVisibleRecords(database, space, entity, idsByColumn) {
	if (!canViewEntity(space, entity)) return [];
	const records = await findRecords(database, space.id, entity, idsByColumn);
	return records
		.filter(({ deletedAt }) => !deletedAt)
		.map((record) => filterRecord(space, entity, record))
		.filter(Boolean);
}

/** Returns `getTemplate(evaluation)` for each of `evaluations`. */
async function loadTemplates({ database, catalogue }, space, evaluations) {
	const getBuiltInTemplate = ({ templateId, templateVersion }) =>
		catalogue.getTemplate(templateId, templateVersion);
	const customIds = evaluations
		.filter((evaluation) => !getBuiltInTemplate(evaluation))
		.map(({ templateId }) => templateId);
	const customTemplates = await findRecords(database, space.id, 'template', { id: customIds });
	return (evaluation) =>
		getBuiltInTemplate(evaluation) ??
		customTemplates.find(({ id }) => id === evaluation.templateId);
}

/**
 * Returns `{ space, patient, records, getTemplate }` for each of `patientIds` that is not deleted,
 * limited to what the membership in `space` may view. `records` maps each of `entities` to the
 * patient's records, oldest first.
 */
export async function readPatientRecords(
	sources,
	{ space, patientIds, entities = PATIENT_CHILD_ENTITIES },
) {
	const { database } = sources;
	const patients = await findVisibleRecords(database, space, 'patient', { id: patientIds });
	const recordsByEntity = {};
	for (const entity of entities) {
		const records = await findVisibleRecords(database, space, entity, { patient_id: patientIds });
		recordsByEntity[entity] = sortBy(records, [getClinicalDate, 'id']);
	}
	const getTemplate = await loadTemplates(sources, space, recordsByEntity.evaluation ?? []);
	const groupsByEntity = mapValues(recordsByEntity, (records) => groupBy(records, 'patientId'));
	return patients.map((patient) => ({
		space,
		patient,
		records: mapValues(groupsByEntity, (groups) => groups[patient.id] ?? []),
		getTemplate,
	}));
}
