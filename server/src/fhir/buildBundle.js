import { FREE_TEXT_FIELDS } from '@curvalis/domain/entities';
import { SECTIONS, canView } from '@curvalis/domain/permissions/permissions';
import { buildAppointment, buildEncounter, buildMedicationStatement } from './careResources.js';
import {
	buildConflictDocument,
	buildConsultationDocument,
	buildFileDocument,
	buildNoteDocument,
} from './documentResources.js';
import { buildHl7Coding, removeEmptyElements } from './elements.js';
import {
	buildObservation,
	buildQuestionnaire,
	buildQuestionnaireResponse,
} from './evaluationResources.js';
import {
	buildAllergyIntolerances,
	buildOrganization,
	buildPatient,
	buildPractitioner,
} from './personResources.js';

const USER_FIELDS = ['authorId', 'practitionerId', 'acknowledgedBy', 'replacedAuthorId'];
// Tells the receiving system that an absent treatment or allergy may be hidden, not missing.
const INCOMPLETE_META = { tag: [buildHl7Coding('v3-ObservationValue', 'SUBSETTED')] };

function listUserIds(allRecords) {
	const userIds = allRecords.flatMap((record) => USER_FIELDS.map((field) => record[field]));
	return [...new Set(userIds.filter(Boolean))];
}

function listOpenTextConflicts(conflicts, liveRecords) {
	const liveIds = new Set(liveRecords.map(({ id }) => id));
	return conflicts.filter(
		({ resolvedAt, field, replacedValue, entityId }) =>
			!resolvedAt && FREE_TEXT_FIELDS.includes(field) && replacedValue && liveIds.has(entityId),
	);
}

/** Maps the id of each linked evaluation and attachment to the id of its consultation. */
function mapEncounterIds(consultations) {
	return new Map(
		consultations.flatMap(({ id, evaluationIds, attachmentIds }) =>
			[...evaluationIds, ...attachmentIds].map((linkedId) => [linkedId, id]),
		),
	);
}

function listResources({ space, patient, records, getTemplate }, { currentDate, getFileContent }) {
	const childRecords = Object.values(records).flat();
	const encounterIds = mapEncounterIds(records.consultation);
	return [
		buildPatient(patient),
		...buildAllergyIntolerances(patient),
		buildOrganization(space),
		...listUserIds(childRecords).map((userId) => buildPractitioner(userId, space)),
		...records.treatment.map((treatment) => buildMedicationStatement(treatment, currentDate)),
		...records.appointment.map(buildAppointment),
		...records.consultation.map(buildEncounter),
		...records.consultation.filter(({ note }) => note).map(buildConsultationDocument),
		...records.note.map(buildNoteDocument),
		...listOpenTextConflicts(records.conflict, [patient, ...childRecords]).map(
			buildConflictDocument,
		),
		...[...new Set(records.evaluation.map(getTemplate))].map(buildQuestionnaire),
		...records.evaluation.flatMap((evaluation) => {
			const links = {
				template: getTemplate(evaluation),
				encounterId: encounterIds.get(evaluation.id),
			};
			return [buildQuestionnaireResponse(evaluation, links), buildObservation(evaluation, links)];
		}),
		...records.attachment.map((attachment) =>
			buildFileDocument(attachment, {
				content: getFileContent(attachment),
				encounterId: encounterIds.get(attachment.id),
			}),
		),
	];
}

/**
 * Returns the FHIR R4 Bundle of a `patientRecord` from `readPatientRecords`.
 * `getFileContent(attachment)` returns the `{ data }` or the `{ url }` of a file.
 */
export function buildBundle(patientRecord, { publicUrl, now, getFileContent }) {
	const timestamp = now.toISOString();
	const resources = listResources(patientRecord, {
		currentDate: timestamp.slice(0, 10),
		getFileContent,
	});
	const isComplete = SECTIONS.every((section) => canView(patientRecord.space, section));
	return removeEmptyElements({
		resourceType: 'Bundle',
		meta: isComplete ? null : INCOMPLETE_META,
		type: 'collection',
		timestamp,
		entry: resources.map((resource) => ({
			fullUrl: `${publicUrl}/fhir/${resource.resourceType}/${resource.id}`,
			resource,
		})),
	});
}
