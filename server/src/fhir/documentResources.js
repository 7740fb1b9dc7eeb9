import { buildReference, deriveId } from './elements.js';

/** The entities that have a free-text field. */
const RESOURCE_TYPES_BY_ENTITY = {
	patient: 'Patient',
	appointment: 'Appointment',
	consultation: 'Encounter',
	note: 'DocumentReference',
};

const buildLoincType = (code, text) => ({ coding: [{ system: 'http://loinc.org', code }], text });

function buildTextAttachment(text) {
	return { contentType: 'text/plain; charset=utf-8', data: Buffer.from(text).toString('base64') };
}

function buildDocumentReference(record, { attachment, encounterId, ...elements }) {
	return {
		resourceType: 'DocumentReference',
		id: record.id,
		status: 'current',
		subject: buildReference('Patient', record.patientId),
		date: record.createdAt,
		author: [buildReference('Practitioner', record.authorId)],
		...elements,
		context: { encounter: [buildReference('Encounter', encounterId)] },
		content: [{ attachment }],
	};
}

export function buildNoteDocument(note) {
	return buildDocumentReference(note, {
		type: buildLoincType('34109-9', 'Note'),
		attachment: buildTextAttachment(note.text),
	});
}

/** An Encounter has no element for a note. */
export function buildConsultationDocument(consultation) {
	return buildDocumentReference(consultation, {
		id: deriveId('DocumentReference', consultation.id),
		type: buildLoincType('11488-4', 'Consultation note'),
		encounterId: consultation.id,
		attachment: buildTextAttachment(consultation.note),
	});
}

/** An open conflict holds the only current copy of the text that a concurrent edit replaced. */
export function buildConflictDocument(conflict) {
	const resource = buildDocumentReference(conflict, {
		status: 'superseded',
		type: { text: `Unmerged version of ${conflict.entity}.${conflict.field}` },
		date: conflict.replacedWrittenAt,
		author: [buildReference('Practitioner', conflict.replacedAuthorId)],
		attachment: buildTextAttachment(conflict.replacedValue),
	});
	return {
		...resource,
		context: {
			related: [buildReference(RESOURCE_TYPES_BY_ENTITY[conflict.entity], conflict.entityId)],
		},
	};
}

/** `content` is `{ data }` or `{ url }`. */
export function buildFileDocument(attachment, { content, encounterId }) {
	const { kind, title, mime, sizeBytes } = attachment;
	return buildDocumentReference(attachment, {
		type: { text: kind },
		description: title,
		encounterId,
		attachment: { contentType: mime, size: sizeBytes, title, ...content },
	});
}
