import { getVisitInstant } from './appointments.mjs';
import { ASSESSMENT_HISTORIES } from './assessments.mjs';
import { getPatientId } from './patients.mjs';

const PHYSIOTHERAPY_TEMPLATE_IDS = ['berg-balance', 'ottawa-ankle', 'timed-up-and-go'];

/** Patient key, template id, and { days ago: sum of points, or the only answer }. */
const SCORE_HISTORIES = [
	['adeyemi', 'pain-nrs', { 84: 3, 42: 5, 14: 6, 0: 8 }],
	['bauer', 'pain-nrs', { 46: 7, 39: 6, 25: 4, 18: 3, 11: 1, 4: 0 }],
	['haddad', 'timed-up-and-go', { 340: 10.4, 230: 10.9, 120: 11.2, 22: 11.6 }],
	['haddad', 'phq-9', { 120: 7, 21: 11 }],
	['moreau', 'phq-9', { 190: 8, 134: 9, 92: 13, 50: 12, 2: 16 }],
	['moreau', 'timed-up-and-go', { 134: 14.6, 92: 12, 50: 9.8 }],
	['nguyen', 'gad-7', { 300: 16, 240: 13, 180: 9, 120: 6, 67: 3 }],
	['nguyen', 'dass-21', { 301: 33, 181: 21, 68: 8 }],
	['obrien', 'phq-9', { 330: 18, 280: 14, 210: 9, 150: 6, 91: 3 }],
	['odegaard', 'pain-nrs', { 75: 6, 33: 5 }],
	['okafor', 'gad-7', { 110: 8, 54: 11, 9: 12 }],
	['okafor', 'phq-9', { 111: 4, 10: 6 }],
	['ozturk', 'pain-nrs', { 200: 8, 160: 6, 100: 4, 30: 2 }],
	['papadakis', 'timed-up-and-go', { 355: 12.8, 260: 14.1, 170: 15.9, 80: 18.4, 6: 22.5 }],
	['patel', 'dass-21', { 150: 15, 85: 24, 16: 18 }],
	['quinn', 'phq-9', { 63: 12, 35: 17, 7: 21 }],
	['quinn', 'gad-7', { 64: 10, 8: 15 }],
	['reyes', 'timed-up-and-go', { 140: 19.2, 105: 15.5, 70: 12.7, 28: 10.6 }],
	['santos', 'phq-9', { 19: 4 }],
	['sorensen', 'gad-7', { 220: 12, 130: 7, 40: 4 }],
	['thompson', 'timed-up-and-go', { 310: 16.2, 205: 15.1, 101: 13.4, 13: 11.8 }],
	['traore', 'phq-9', { 175: 15, 115: 13, 57: 10 }],
	['walsh', 'pain-nrs', { 27: 7, 12: 4 }],
	['wojcik', 'gad-7', { 44: 2 }],
];

const NO_RISK_FACTORS = {
	heartFailure: false,
	hypertension: false,
	diabetes: false,
	stroke: false,
	vascularDisease: false,
};

/** Patient key, template id, constant answers, key of the measured item, and { days ago: value }. */
const MEASUREMENT_HISTORIES = [
	['moreau', 'bmi', { height: 164 }, 'weight', { 191: 66.4, 135: 65.1, 93: 63.2, 51: 62.5 }],
	['adeyemi', 'bmi', { height: 181 }, 'weight', { 350: 96, 180: 97.5, 43: 101.2 }],
	['petrov', 'bmi', { height: 176 }, 'weight', { 320: 104, 230: 99.5, 140: 94.8, 24: 90.3 }],
	['ricci', 'bmi', { height: 178 }, 'weight', { 60: 74 }],
	['oliveira', 'ckd-epi-2021', { age: 72, sex: 1 }, 'creatinine', { 135: 118, 75: 131, 15: 149 }],
	['takahashi', 'ckd-epi-2021', { age: 62, sex: 0 }, 'creatinine', { 195: 64, 37: 66 }],
	['virtanen', 'ckd-epi-2021', { age: 73, sex: 0 }, 'creatinine', { 280: 98, 48: 94 }],
	['singh', 'cha2ds2-vasc', { ...NO_RISK_FACTORS, sex: 1, hypertension: true }, 'age', { 17: 69 }],
	['vandenberg', 'cha2ds2-vasc', { ...NO_RISK_FACTORS, sex: 1 }, 'age', { 31: 66 }],
];

/**
 * Spreads `pointCount` points over single-choice items whose option index equals their points.
 * The last item gets its points last, because in PHQ-9 it raises an alert.
 */
function distributePoints(items, pointCount) {
	const answers = Object.fromEntries(items.map((item) => [item.key, 0]));
	const leadingItems = items.slice(0, -1);
	for (let pointIndex = 0; pointIndex < pointCount; pointIndex += 1) {
		answers[leadingItems[pointIndex % leadingItems.length].key] += 1;
	}
	return answers;
}

function buildAnswers(template, result) {
	const items = template.items.filter((item) => item.required && item.isScored !== false);
	return items.length === 1 ? { [items[0].key]: result } : distributePoints(items, result);
}

function mapValuesToAnswers({ items }, values) {
	return Object.fromEntries(
		values.map((value, index) => {
			const { key, type } = items[index];
			return [key, type === 'yesno' ? Boolean(value) : value];
		}),
	);
}

function buildEvaluation(patientKey, template, dayCount, answers) {
	const date = getVisitInstant(patientKey, Number(dayCount));
	return {
		entity: 'evaluation',
		key: `${patientKey}/${template.id}/${dayCount}`,
		author: PHYSIOTHERAPY_TEMPLATE_IDS.includes(template.id) ? 'member' : 'owner',
		createdAt: date,
		payload: {
			patientId: getPatientId(patientKey),
			templateId: template.id,
			templateVersion: template.version,
			answers,
			date,
		},
	};
}

export function buildEvaluations({ catalogue }) {
	const scores = SCORE_HISTORIES.flatMap(([patientKey, templateId, results]) => {
		const template = catalogue.getTemplate(templateId);
		return Object.entries(results).map(([dayCount, result]) =>
			buildEvaluation(patientKey, template, dayCount, buildAnswers(template, result)),
		);
	});
	const measurements = MEASUREMENT_HISTORIES.flatMap(
		([patientKey, templateId, constantAnswers, itemKey, values]) =>
			Object.entries(values).map(([dayCount, value]) =>
				buildEvaluation(patientKey, catalogue.getTemplate(templateId), dayCount, {
					...constantAnswers,
					[itemKey]: value,
				}),
			),
	);
	const assessments = ASSESSMENT_HISTORIES.flatMap(([patientKey, templateId, history]) => {
		const template = catalogue.getTemplate(templateId);
		return Object.entries(history).map(([dayCount, values]) =>
			buildEvaluation(patientKey, template, dayCount, mapValuesToAnswers(template, values)),
		);
	});
	return [...scores, ...measurements, ...assessments];
}
