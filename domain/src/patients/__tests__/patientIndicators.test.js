import { getEvaluationsNeedingReview } from '../getEvaluationsNeedingReview.js';
import { getLastConsultationDate } from '../getLastConsultationDate.js';
import { getPatientPriority } from '../getPatientPriority.js';
import { createFlagSelector, groupPatientsByFilter } from '../patientIndicators.js';

const CUSTOM_TEMPLATES = {
	'custom-v1': { familyId: 'custom' },
	'custom-v2': { familyId: 'custom' },
};

function getTemplate(templateId) {
	return CUSTOM_TEMPLATES[templateId];
}

function buildEvaluation({ day, ...overrides }) {
	const date = `2027-01-0${day}T09:00:00.000Z`;
	return {
		id: `evaluation-${day}`,
		patientId: 'a',
		templateId: 'phq-9',
		date,
		createdAt: date,
		side: null,
		bandPriority: 'none',
		alerts: [],
		reviewedAt: null,
		...overrides,
	};
}

const severe = buildEvaluation({ day: 2, bandPriority: 'high' });

describe('getPatientPriority', () => {
	test('is none without evaluations', () => {
		expect(getPatientPriority([])).toBe('none');
	});

	test('follows a mild GAD-7 that comes after a severe PHQ-9', () => {
		const mild = buildEvaluation({ day: 3, templateId: 'gad-7' });

		expect(getPatientPriority([mild, severe])).toBe('none');
	});

	test('ignores a backdated evaluation that was entered last', () => {
		const backdated = buildEvaluation({ day: 1, createdAt: '2027-01-08T09:00:00.000Z' });

		expect(getPatientPriority([severe, backdated])).toBe('high');
	});

	test('follows the evaluation entered last when two have the same date', () => {
		const later = buildEvaluation({ day: 3, date: severe.date, bandPriority: 'low' });

		expect(getPatientPriority([later, severe])).toBe('low');
	});

	test('is unchanged by a later evaluation without a band', () => {
		const unbanded = buildEvaluation({ day: 3, bandPriority: null });

		expect(getPatientPriority([severe, unbanded])).toBe('high');
	});
});

describe('getEvaluationsNeedingReview', () => {
	test('includes an alert in the lowest band', () => {
		const evaluation = buildEvaluation({ day: 1, alerts: ['Thoughts of self-harm'] });

		expect(getEvaluationsNeedingReview([evaluation], getTemplate)).toEqual([evaluation]);
	});

	test('keeps a severe PHQ-9 after a mild GAD-7', () => {
		const mild = buildEvaluation({ day: 3, templateId: 'gad-7' });

		expect(getEvaluationsNeedingReview([severe, mild], getTemplate)).toEqual([severe]);
	});

	test('excludes a severe result after a mild result of the same score', () => {
		const mild = buildEvaluation({ day: 3 });

		expect(getEvaluationsNeedingReview([severe, mild], getTemplate)).toEqual([]);
	});

	test('keeps a severe left side after a mild right side', () => {
		const left = { ...severe, side: 'left' };
		const right = buildEvaluation({ day: 3, side: 'right' });

		expect(getEvaluationsNeedingReview([left, right], getTemplate)).toEqual([left]);
	});

	test('treats the versions of a custom template as one score', () => {
		const first = { ...severe, templateId: 'custom-v1' };
		const second = buildEvaluation({ day: 3, templateId: 'custom-v2' });

		expect(getEvaluationsNeedingReview([first, second], getTemplate)).toEqual([]);
	});

	test('excludes a reviewed result', () => {
		const reviewed = { ...severe, reviewedAt: '2027-01-03T09:00:00.000Z' };

		expect(getEvaluationsNeedingReview([reviewed], getTemplate)).toEqual([]);
	});
});

test('each patient is grouped under the filters that their own evaluations match', () => {
	const [high, low, unevaluated] = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
	const evaluations = new Map([
		['a', [severe]],
		['b', [buildEvaluation({ day: 3, bandPriority: 'low' })]],
	]);

	const groups = groupPatientsByFilter(
		[high, low, unevaluated],
		createFlagSelector(getTemplate)(evaluations),
	);

	expect(groups).toEqual({
		all: [high, low, unevaluated],
		high: [high],
		low: [low],
		review: [high],
	});
});

describe('after the evaluations of one patient change', () => {
	const getFlagsByPatientId = createFlagSelector(getTemplate);
	const evaluations = new Map([
		['a', [severe]],
		['b', [severe]],
	]);
	const changedEvaluations = new Map(evaluations).set('a', [buildEvaluation({ day: 3 })]);

	test('the flags of that patient follow', () => {
		getFlagsByPatientId(evaluations);

		expect(getFlagsByPatientId(changedEvaluations).get('a').priority).toBe('none');
	});

	test('the flags of another patient are not computed again', () => {
		const previousFlags = getFlagsByPatientId(evaluations).get('b');

		expect(getFlagsByPatientId(changedEvaluations).get('b')).toBe(previousFlags);
	});
});

test('the last consultation date is the latest, in any order', () => {
	const date = getLastConsultationDate([
		{ date: '2027-01-06T09:00:00.000Z' },
		{ date: '2026-11-19T09:00:00.000Z' },
	]);

	expect(date).toBe('2027-01-06T09:00:00.000Z');
});
