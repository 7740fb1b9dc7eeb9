import { millisecondsInHour } from 'date-fns/constants';
import { getBirthDateError } from '../schemas/patient.js';
import { scoreEvaluation } from '../scoring/scoreEvaluation.js';
import { ChangeError } from './ChangeError.js';

const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;

function checkBirthDate(birthDate, currentTime) {
	// The device's time zone is unknown, so a birth date is valid once it has begun in any zone.
	const latestTime = new Date(Date.parse(currentTime) + MAX_UTC_OFFSET_MS);
	const errorCode = getBirthDateError(birthDate, latestTime.toISOString().slice(0, 10));
	if (errorCode) throw new ChangeError('validation_failed', `patient.birthDate: ${errorCode}`);
}

function checkAnswers({ templateId, templateVersion, answers }, getTemplate) {
	const template = getTemplate(templateId, templateVersion);
	if (!template) {
		throw new ChangeError(
			'validation_failed',
			`evaluation.templateId: no template ${templateId} with version ${templateVersion}`,
		);
	}
	const [error] = scoreEvaluation(template, answers).errors;
	if (error) {
		throw new ChangeError(
			'validation_failed',
			`evaluation.answers.${error.itemKey}: ${error.code}`,
		);
	}
}

/** Checks the rules that need the clock or a template, on the fields that `change` writes. */
export function checkRecord(record, { entity, payload }, { currentTime, getTemplate }) {
	if (entity === 'patient' && payload.birthDate) checkBirthDate(record.birthDate, currentTime);
	if (entity === 'evaluation' && payload.answers) checkAnswers(record, getTemplate);
}
