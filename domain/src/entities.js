import { appointmentSchema } from './schemas/appointment.js';
import { attachmentSchema } from './schemas/attachment.js';
import { conflictSchema } from './schemas/conflict.js';
import { consultationSchema } from './schemas/consultation.js';
import { evaluationSchema } from './schemas/evaluation.js';
import { noteSchema } from './schemas/note.js';
import { patientSchema } from './schemas/patient.js';
import { templateRecordSchema } from './schemas/templateRecord.js';
import { treatmentSchema } from './schemas/treatment.js';

function defineEntity(definition) {
	return {
		// Whether records have a `patientId`, and so are hidden while that patient is deleted.
		isPatientChild: true,
		// What a pushed change may do.
		operations: ['create', 'update', 'delete'],
		// What an update may change.
		editableFields: Object.keys(definition.schema.shape).filter((field) => field !== 'patientId'),
		// Arrays that merge as sets against their base.
		setFields: [],
		// Fields that are sent and compared together, by group name.
		fieldGroups: {},
		// Timestamps used as flags. Two members who set one agree, so it never conflicts.
		flagFields: [],
		// Arrays of ids of another section's records, each with the section that reveals it.
		linkSections: {},
		...definition,
	};
}

/** The synced entities, in the order in which they are written and pulled: patients first. */
export const ENTITIES = {
	patient: defineEntity({
		schema: patientSchema,
		section: 'identity',
		isPatientChild: false,
		setFields: ['allergies'],
	}),
	template: defineEntity({
		schema: templateRecordSchema,
		section: 'evaluations',
		isPatientChild: false,
		operations: ['create', 'update'],
		editableFields: ['archivedAt'],
		flagFields: ['archivedAt'],
	}),
	evaluation: defineEntity({
		schema: evaluationSchema,
		section: 'evaluations',
		editableFields: ['answers', 'date', 'side', 'reviewedAt'],
		flagFields: ['reviewedAt'],
	}),
	treatment: defineEntity({
		schema: treatmentSchema,
		section: 'treatments',
		fieldGroups: {
			prescription: [
				'drugName',
				'rxcui',
				'ingredients',
				'dose',
				'route',
				'frequency',
				'allergyAcknowledgement',
			],
		},
	}),
	appointment: defineEntity({ schema: appointmentSchema, section: 'calendar' }),
	consultation: defineEntity({
		schema: consultationSchema,
		section: 'consultations',
		setFields: ['evaluationIds', 'attachmentIds'],
		linkSections: { evaluationIds: 'evaluations', attachmentIds: 'documents' },
	}),
	note: defineEntity({ schema: noteSchema, section: 'notes' }),
	attachment: defineEntity({
		schema: attachmentSchema,
		section: 'documents',
		operations: ['update', 'delete'],
		editableFields: ['title'],
	}),
	// A conflict takes the section of the record that it is about.
	conflict: defineEntity({
		schema: conflictSchema,
		section: null,
		operations: ['update'],
		flagFields: ['resolvedAt'],
	}),
};

export const ENTITY_NAMES = Object.keys(ENTITIES);
export const PATIENT_CHILD_ENTITIES = ENTITY_NAMES.filter((name) => ENTITIES[name].isPatientChild);

/** Fields whose conflicts the user resolves by merging the two texts. */
export const FREE_TEXT_FIELDS = ['text', 'note', 'reason', 'contacts'];
