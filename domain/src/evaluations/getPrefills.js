import { endOfDay, parseISO } from 'date-fns';
import { getAgeInYears } from '../patients/age.js';
import { compareByClinicalDate } from '../patients/clinicalOrder.js';
import { listScales } from '../scoring/scales.js';

const SEX_OPTION_INDEXES = { f: 0, m: 1 };
const IDENTITY_KEYS = ['age', 'sex'];
const MEASUREMENT_KEYS = ['weight', 'height'];

export const PREFILLED_ITEM_KEYS = [...IDENTITY_KEYS, ...MEASUREMENT_KEYS];

/**
 * Returns the answers that the record already holds for an evaluation on `day` ('YYYY-MM-DD'),
 * as `{ [itemKey]: { answer, measuredAt? } }`. A patient stub gives no age or sex.
 */
export function getPrefills({ template, ...record }) {
	const entries = template.items.map((item) => [item.key, getPrefill(template, item, record)]);
	return Object.fromEntries(entries.filter(([, prefill]) => prefill !== null));
}

/** Returns the keys of the `answers` that differ from the age or sex in `prefills`. */
export function findIdentityMismatches(prefills, answers) {
	return IDENTITY_KEYS.filter(
		(key) => key in prefills && key in answers && answers[key] !== prefills[key].answer,
	);
}

function isAgeInYears({ key, type, unit = 'years' }) {
	return key === 'age' && type === 'number' && unit === 'years';
}

function getPrefill(template, item, { patient, evaluations, getTemplate, day }) {
	if (isAgeInYears(item) && patient.birthDate) {
		return { answer: getAgeInYears(patient.birthDate, day) };
	}
	if (item.key === 'sex' && item.type === 'single' && patient.sex in SEX_OPTION_INDEXES) {
		return { answer: SEX_OPTION_INDEXES[patient.sex] };
	}
	if (MEASUREMENT_KEYS.includes(item.key) && item.type === 'number') {
		// An unscored form records measurements, so a prefill would be saved as a new one.
		const isScored = listScales(template).length > 0;
		return isScored ? findLatestMeasurement(item, { evaluations, getTemplate, day }) : null;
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
