import isEqual from 'lodash/isEqual.js';
import { getFamilyId } from '../catalogue/customTemplates.js';
import { computeEvaluationFields } from '../scoring/computeEvaluationFields.js';

/** The fields of an evaluation that a review covers. A change to one of them is a correction. */
export const REVIEWED_FIELDS = ['answers', 'date', 'side'];

function derivePatientFields(patient) {
	return patient.allergies?.length > 0 ? { hasNoKnownAllergies: false } : {};
}

function deriveReview(evaluation, previous, userId) {
	const isCorrection =
		previous && REVIEWED_FIELDS.some((field) => !isEqual(evaluation[field], previous[field]));
	if (isCorrection || !evaluation.reviewedAt) return { reviewedAt: null, reviewedBy: null };
	return evaluation.reviewedAt === previous?.reviewedAt ? {} : { reviewedBy: userId };
}

function deriveEvaluationFields(evaluation, previous, { userId, getTemplate }) {
	// An older app may lack the template of a colleague's evaluation; the stored result then stays.
	const template = getTemplate(evaluation.templateId, evaluation.templateVersion);
	return {
		...(template && computeEvaluationFields(template, evaluation.answers)),
		...(template?.versionNumber && { templateVersion: template.versionNumber }),
		...deriveReview(evaluation, previous, userId),
	};
}

function deriveTreatmentFields({ allergyAcknowledgement }, previous, { userId }) {
	if (!allergyAcknowledgement) return { acknowledgedBy: null };
	const isUnchanged = isEqual(allergyAcknowledgement, previous?.allergyAcknowledgement);
	return isUnchanged ? {} : { acknowledgedBy: userId };
}

function deriveTemplateFields(template) {
	return { familyId: getFamilyId(template) };
}

const DERIVE_BY_ENTITY = {
	patient: derivePatientFields,
	evaluation: deriveEvaluationFields,
	treatment: deriveTreatmentFields,
	template: deriveTemplateFields,
};

/** Returns the fields that follow from the others. `previous` is undefined for a new record. */
export function deriveFields(entity, record, previous, context) {
	return DERIVE_BY_ENTITY[entity]?.(record, previous, context) ?? {};
}
