import { getFamilyId } from '@curvalis/domain/catalogue/customTemplates';
import { getSiteLabel } from '@curvalis/domain/evaluations/site';
import { listAnswers, listSubscaleResults } from '@curvalis/domain/export/evaluationDetails';
import { buildHl7Coding, buildReference, buildUrn, deriveId } from './elements.js';

const TEMPLATE_SYSTEM = buildUrn(deriveId('CodeSystem', 'template'));
const POINTS_EXTENSION = 'http://hl7.org/fhir/StructureDefinition/ordinalValue';
const ITEM_TYPES = {
	single: 'choice',
	multi: 'choice',
	yesno: 'choice',
	number: 'quantity',
	text: 'text',
};

// The `version` of a custom template is its sync version.
const getVersionNumber = (template) => template.versionNumber ?? template.version;

function getQuestionnaireId(template) {
	return deriveId('Questionnaire', template.id, getVersionNumber(template));
}

function buildOptionCoding(item, optionIndex) {
	return { code: `${optionIndex}`, display: item.options[optionIndex].label };
}

function buildQuestionnaireItem(item) {
	return {
		linkId: item.key,
		text: item.label,
		type: ITEM_TYPES[item.type],
		required: item.required,
		repeats: item.type === 'multi',
		answerOption: item.options?.map(({ points }, optionIndex) => ({
			extension: points === null ? null : [{ url: POINTS_EXTENSION, valueDecimal: points }],
			valueCoding: buildOptionCoding(item, optionIndex),
		})),
	};
}

export function buildQuestionnaire(template) {
	const id = getQuestionnaireId(template);
	return {
		resourceType: 'Questionnaire',
		id,
		url: buildUrn(id),
		version: `${getVersionNumber(template)}`,
		title: template.title,
		status: template.archivedAt ? 'retired' : 'active',
		description: template.description,
		item: template.items.map(buildQuestionnaireItem),
	};
}

function buildAnswers(item, answer) {
	if (item.type === 'text') return [{ valueString: answer }];
	if (item.type === 'number') return [{ valueQuantity: { value: answer, unit: item.unit } }];
	const optionIndexes = item.type === 'multi' ? answer : [Number(answer)];
	return optionIndexes.map((optionIndex) => ({
		valueCoding: buildOptionCoding(item, optionIndex),
	}));
}

export function buildQuestionnaireResponse(evaluation, { template, encounterId }) {
	return {
		resourceType: 'QuestionnaireResponse',
		id: evaluation.id,
		questionnaire: buildUrn(getQuestionnaireId(template)),
		status: 'completed',
		subject: buildReference('Patient', evaluation.patientId),
		encounter: buildReference('Encounter', encounterId),
		authored: evaluation.date,
		author: buildReference('Practitioner', evaluation.authorId),
		item: listAnswers(evaluation, template).map(({ item, answer }) => ({
			linkId: item.key,
			text: item.label,
			answer: buildAnswers(item, answer),
		})),
	};
}

function buildResult({ total, unit, bandLabel }) {
	return {
		valueQuantity: total === null ? null : { value: total, unit },
		interpretation: [{ text: bandLabel }],
	};
}

export function buildObservation(evaluation, { template, encounterId }) {
	const bodySite = [evaluation.side, getSiteLabel(evaluation, template)].filter(Boolean).join(', ');
	return {
		resourceType: 'Observation',
		id: deriveId('Observation', evaluation.id),
		status: 'final',
		category: [{ coding: [buildHl7Coding('observation-category', 'survey')] }],
		code: {
			coding: [{ system: TEMPLATE_SYSTEM, code: getFamilyId(template) }],
			text: template.title,
		},
		subject: buildReference('Patient', evaluation.patientId),
		encounter: buildReference('Encounter', encounterId),
		effectiveDateTime: evaluation.date,
		performer: [buildReference('Practitioner', evaluation.authorId)],
		...buildResult({ ...evaluation, unit: template.unit }),
		note: evaluation.alerts.map((text) => ({ text })),
		bodySite: { text: bodySite },
		derivedFrom: [buildReference('QuestionnaireResponse', evaluation.id)],
		component: listSubscaleResults(evaluation, template).map((subscale) => ({
			code: { text: subscale.label },
			...buildResult(subscale),
		})),
	};
}
