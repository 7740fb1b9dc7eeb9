// A space in which every kind of content holds a marker, so that a test can search any response,
// device storage or database for content that should not be there.
import { createSpace, setSubscription } from './apiUsers.js';
import { uploadAttachment } from './attachments.js';
import { buildCreate, buildDelete, buildUpdate, pullAll, pushChanges } from './changes.js';
import {
	buildAppointment,
	buildConsultation,
	buildEvaluation,
	buildNote,
	buildPatient,
	buildTemplate,
	buildTreatment,
} from './factories.js';
import { buildPdfBytes } from './sampleFiles.js';

/** The free-text field of each entity that holds its marker. */
export const MARKED_FIELDS = {
	patient: 'contacts',
	treatment: 'dose',
	consultation: 'note',
	note: 'text',
	appointment: 'note',
	attachment: 'title',
};

const buildMarker = (name) => `marker_${name}`;

/** Returns the names of the markers anywhere in `value`, sorted and without duplicates. */
export function findMarkers(value) {
	const names = [...JSON.stringify(value).matchAll(/marker_([a-zA-Z]+)/g)].map((match) => match[1]);
	return [...new Set(names)].sort();
}

export function buildMarkedTemplate() {
	const label = buildMarker('evaluations');
	return buildTemplate({ title: label, bands: [{ from: 0, to: 20, label, priority: 'high' }] });
}

/** Returns a payload for each child entity that a push can create. */
export function buildMarkedChildren({ patient, template }) {
	const patientId = patient.id;
	return {
		treatment: buildTreatment({ patientId, dose: buildMarker('treatments') }),
		consultation: buildConsultation({ patientId, note: buildMarker('consultations') }),
		note: buildNote({ patientId, text: buildMarker('notes') }),
		evaluation: buildEvaluation({ patientId, templateId: template.id, answers: { pain: 14 } }),
		appointment: buildAppointment({ patientId, note: buildMarker('calendar') }),
	};
}

/** Pushes the changes of `changesByName` in one batch, and returns the records under those names. */
async function pushNamedChanges(owner, changesByName) {
	const results = await pushChanges(owner, Object.values(changesByName));
	const rejection = results.find(({ error }) => error);
	if (rejection) throw new Error(`A fixture change was rejected: ${rejection.error.message}`);
	return Object.fromEntries(
		Object.keys(changesByName).map((name, index) => [name, results[index].record]),
	);
}

/** Without base values, an update from an older version conflicts on each field that it changes. */
function buildConflictingUpdate(entity, record, payload) {
	return { ...buildUpdate(entity, record, payload), baseValues: null, baseVersion: 0 };
}

/** Returns a payload that changes `record` and keeps its marker. */
export function buildEditedValues(entity, record) {
	if (entity === 'evaluation') return { answers: { pain: record.answers.pain + 1 } };
	const field = MARKED_FIELDS[entity];
	return { [field]: `${record[field]} edited` };
}

async function createChildren({ owner, space, patient, template }) {
	const payloads = Object.entries(buildMarkedChildren({ patient, template }));
	const creates = payloads.map(([entity, payload]) => [
		entity,
		buildCreate(space, entity, payload),
	]);

	function storeFile(markerName, kind, sourceSections) {
		const title = buildMarker(markerName);
		return uploadAttachment(owner, patient, {
			kind,
			sourceSections,
			title,
			bytes: buildPdfBytes(title),
		});
	}

	return {
		...(await pushNamedChanges(owner, Object.fromEntries(creates))),
		attachment: await storeFile('documents', 'document', null),
		notesReport: await storeFile('notesReport', 'report', ['notes']),
		fullReport: await storeFile('fullReport', 'report', null),
	};
}

async function createDeletedRecords({ owner, space, patient }) {
	const patientValues = buildPatient({ lastName: buildMarker('deletedPatient') });
	const patientCreate = buildCreate(space, 'patient', patientValues);
	const buildNoteCreate = (patientId, markerName) =>
		buildCreate(space, 'note', buildNote({ patientId, text: buildMarker(markerName) }));
	const records = await pushNamedChanges(owner, {
		deletedPatient: patientCreate,
		deletedPatientNote: buildNoteCreate(patientCreate.entityId, 'deletedPatientNote'),
		deletedNote: buildNoteCreate(patient.id, 'deletedNote'),
	});
	await pushNamedChanges(owner, {
		deletedPatient: buildDelete('patient', records.deletedPatient),
		deletedNote: buildDelete('note', records.deletedNote),
	});
	return records;
}

/** Gives each entity a conflict record, and returns the records that this updated. */
function createConflicts(owner, records) {
	const buildEdit = (entity, record = records[entity]) =>
		buildConflictingUpdate(entity, record, buildEditedValues(entity, record));
	const entities = [...Object.keys(MARKED_FIELDS), 'evaluation'];
	const allergies = [...records.patient.allergies, 'latex'];
	return pushNamedChanges(owner, {
		allergies: buildConflictingUpdate('patient', records.patient, { allergies }),
		...Object.fromEntries(entities.map((entity) => [entity, buildEdit(entity)])),
		notesReport: buildEdit('attachment', records.notesReport),
	});
}

/** Creates the space for the API user `owner`, and returns `{ owner, space, records, conflicts }`. */
export async function createMarkedSpace(server, owner) {
	await setSubscription(server, owner, { status: 'active' });
	const space = await createSpace(owner);
	const patientValues = buildPatient({
		lastName: buildMarker('identity'),
		contacts: buildMarker('identity'),
		allergies: [buildMarker('allergies')],
	});
	const { patient, template } = await pushNamedChanges(owner, {
		patient: buildCreate(space, 'patient', patientValues),
		template: buildCreate(space, 'template', buildMarkedTemplate()),
	});
	const records = {
		patient,
		template,
		...(await createChildren({ owner, space, patient, template })),
		...(await createDeletedRecords({ owner, space, patient })),
	};
	const updatedRecords = await createConflicts(owner, records);
	const conflicts = (await pullAll(owner)).records.conflict;
	return { owner, space, records: { ...records, ...updatedRecords }, conflicts };
}
