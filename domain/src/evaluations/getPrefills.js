import { endOfDay, parseISO } from 'date-fns';
import { getAgeInYears } from '../patients/age.js';
import { compareByClinicalDate } from '../patients/clinicalOrder.js';

const SEX_OPTION_INDEXES = { f: 0, m: 1 };
const MEASUREMENT_KEYS = ['weight', 'height'];

/**
 * Returns the answers that the record already holds for an evaluation on `day` ('YYYY-MM-DD'),
 * as `{ [itemKey]: { answer, measuredAt? } }`. A patient stub gives no age or sex.
 */
export function getPrefills({ template, ...record }) {
	const entries = template.items.map((item) => [item.key, getPrefill(item, record)]);
	return Object.fromEntries(entries.filter(([, prefill]) => prefill !== null));
}

function getPrefill(item, { patient, evaluations, getTemplate, day }) {
	if (item.key === 'age' && item.type === 'number' && patient.birthDate) {
		return { answer: getAgeInYears(patient.birthDate, day) };
	}
	if (item.key === 'sex' && item.type === 'single' && patient.sex in SEX_OPTION_INDEXES) {
		return { answer: SEX_OPTION_INDEXES[patient.sex] };
	}
	if (MEASUREMENT_KEYS.includes(item.key) && item.type === 'number') {
		return findLatestMeasurement(item, { evaluations, getTemplate, day });
	}
	return null;
}

function findLatestMeasurement(item, { evaluations, getTemplate, day }) {
	const isSameMeasure = ({ key, type, unit }) =>
		key === item.key && type === 'number' && unit === item.unit;
	const measurements = evaluations
		.filter(({ date }) => new Date(date) <= endOfDay(parseISO(day)))
		.filter(({ answers }) => typeof answers[item.key] === 'number')
		.filter(({ templateId, templateVersion }) =>
			getTemplate(templateId, templateVersion)?.items.some(isSameMeasure),
		)
		.sort(compareByClinicalDate)
		.map(({ answers, date }) => ({ answer: answers[item.key], measuredAt: date }));

	// An unchanged value may be an accepted prefill, so it keeps the date of its first entry.
	let latestMeasurement = null;
	for (const measurement of measurements) {
		if (measurement.answer !== latestMeasurement?.answer) {
			latestMeasurement = measurement;
		}
	}
	return latestMeasurement;
}
