import pick from 'lodash/pick.js';
import { ENTITIES } from '../entities.js';
import { getAllergyStatus } from '../patients/patientAllergies.js';
import { isPatientStub } from '../patients/patientStub.js';
import { filterRecord, getSourceSections } from '../permissions/filterRecord.js';
import { canView, SECTIONS } from '../permissions/permissions.js';
import { listReportScores } from './listReportScores.js';
import { REPORT_ENTITIES } from './reportItems.js';

const IDENTITY_FIELDS = ['lastName', 'firstName', 'birthDate', 'sex', 'recordNumber'];

function listSourceSections({ membership, patient, allergies, listSelected }) {
	const sections = REPORT_ENTITIES.flatMap((entity) =>
		listSelected(entity).flatMap((record) => [
			ENTITIES[entity].section,
			...getSourceSections(entity, record),
		]),
	);
	if (!isPatientStub(patient)) {
		sections.push('identity');
	} else if (allergies) {
		// Either section shows allergies, but a reader needs every listed section.
		sections.push(canView(membership, 'treatments') ? 'treatments' : 'identity');
	}
	return SECTIONS.filter((section) => sections.includes(section));
}

/**
 * Returns everything that a report prints of the record, with the `sourceSections` that a member
 * must view to open it. `items` come from `listReportItems`, and `selection` has the fields of
 * `getDefaultSelection`. Without identity, the result's `patient` is a stub.
 */
export function buildReport({ membership, patient: patientRecord, items, selection, getTemplate }) {
	const selectedIds = new Set(selection.recordIds);
	const listSelected = (entity) => items[entity].filter(({ id }) => selectedIds.has(id));

	const visiblePatient = filterRecord(membership, 'patient', patientRecord);
	const patient = pick(visiblePatient, 'id', selection.includesIdentity ? IDENTITY_FIELDS : []);
	const status = getAllergyStatus(visiblePatient);
	const hasAllergies = selection.includesAllergies && status !== 'hidden';
	const allergies = hasAllergies ? { status, names: visiblePatient.allergies } : null;

	return {
		patient,
		allergies,
		message: selection.message.trim(),
		consultations: listSelected('consultation'),
		treatments: listSelected('treatment'),
		notes: listSelected('note'),
		scoreGroups: listReportScores({ evaluations: items.evaluation, selectedIds, getTemplate }),
		includesAnswers: selection.includesAnswers,
		// Oldest first, so that a series of photos reads as a progression.
		photos: listSelected('attachment').reverse(),
		sourceSections: listSourceSections({ membership, patient, allergies, listSelected }),
	};
}
