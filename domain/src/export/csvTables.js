// Each table has a `header`, the child `entities` that it reads, and `listRows(patientRecord)`.
import { buildCsvRow } from '../csv/formatCsv.js';
import { getSiteLabel } from '../evaluations/site.js';
import { formatAllergyCell } from '../import/allergyCells.js';
import { formatAnswer } from '../scoring/formatAnswer.js';
import { listAnswers, listSubscaleResults } from './evaluationDetails.js';

const IDENTITY_COLUMNS = {
	'Last name': ({ patient }) => patient.lastName,
	'First name': ({ patient }) => patient.firstName,
	'Birth date': ({ patient }) => patient.birthDate,
	Sex: ({ patient }) => patient.sex,
	'Record number': ({ patient }) => patient.recordNumber,
};

const PATIENT_COLUMNS = {
	...IDENTITY_COLUMNS,
	Allergies: ({ patient }) => formatAllergyCell(patient),
	Contacts: ({ patient }) => patient.contacts,
	'Curvalis ID': ({ patient }) => patient.id,
};

function formatSubscale({ label, total, unit, bandLabel }) {
	return [`${label}: ${total}`, unit, bandLabel && `(${bandLabel})`].filter(Boolean).join(' ');
}

const EVALUATION_COLUMNS = {
	...IDENTITY_COLUMNS,
	Date: ({ evaluation }) => evaluation.date,
	Score: ({ template }) => template.title,
	Version: ({ evaluation }) => evaluation.templateVersion,
	Side: ({ evaluation }) => evaluation.side,
	Site: ({ evaluation, template }) => getSiteLabel(evaluation, template),
	Total: ({ evaluation }) => evaluation.total,
	Unit: ({ template }) => template.unit,
	Band: ({ evaluation }) => evaluation.bandLabel,
	Priority: ({ evaluation }) => evaluation.bandPriority,
	Subscales: ({ evaluation, template }) =>
		listSubscaleResults(evaluation, template).map(formatSubscale).join('\n'),
	Alerts: ({ evaluation }) => evaluation.alerts.join('\n'),
	Answers: ({ evaluation, template }) =>
		listAnswers(evaluation, template)
			.map(({ item, answer }) => `${item.label}: ${formatAnswer(item, answer)}`)
			.join('\n'),
	Author: ({ evaluation, space }) =>
		space.members.find(({ userId }) => userId === evaluation.authorId)?.displayName,
	'Curvalis ID': ({ patient }) => patient.id,
};

/** `parsePatientCsv` reads this table back unchanged. */
export const PATIENT_TABLE = {
	header: Object.keys(PATIENT_COLUMNS),
	entities: [],
	listRows: ({ patient }) => [buildCsvRow(PATIENT_COLUMNS, { patient })],
};

export const EVALUATION_TABLE = {
	header: Object.keys(EVALUATION_COLUMNS),
	entities: ['evaluation'],
	listRows: ({ space, patient, records, getTemplate }) =>
		records.evaluation.map((evaluation) =>
			buildCsvRow(EVALUATION_COLUMNS, {
				space,
				patient,
				evaluation,
				template: getTemplate(evaluation),
			}),
		),
};
