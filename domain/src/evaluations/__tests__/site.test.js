import { findPreviousEvaluation } from '../findPreviousEvaluation.js';
import { groupEvaluations } from '../groupEvaluations.js';
import { getSiteAnswers } from '../site.js';

const WOUND_TEMPLATE = { id: 'wound', items: [{ key: 'site', type: 'text' }] };
const MUSCLE_TEMPLATE = {
	items: [{ key: 'site', type: 'single', options: [{ label: 'Elbow' }, { label: 'Knee' }] }],
};

function buildEvaluation(site, dayOfMonth) {
	const date = new Date(Date.UTC(2026, 0, dayOfMonth)).toISOString();
	return { id: date, templateId: 'wound', templateVersion: 1, side: null, date, answers: { site } };
}

function listGroupSites(evaluations) {
	return groupEvaluations(evaluations, () => WOUND_TEMPLATE).map((group) => group.site);
}

test('evaluations of two sites form two groups', () => {
	const evaluations = [buildEvaluation('Sacrum', 1), buildEvaluation('Heel', 2)];

	expect(listGroupSites(evaluations)).toEqual(['Heel', 'Sacrum']);
});

test('a site typed with other letter case and spacing stays in its group', () => {
	const evaluations = [buildEvaluation('left  heel ', 1), buildEvaluation('Left heel', 2)];

	expect(listGroupSites(evaluations)).toEqual(['Left heel']);
});

test('the previous evaluation is the latest of the same site', () => {
	const sameSite = buildEvaluation('Sacrum', 1);
	const evaluations = [sameSite, buildEvaluation('Heel', 2)];

	expect(findPreviousEvaluation(evaluations, buildEvaluation('Sacrum', 3))).toBe(sameSite);
});

test('a site label selects the option with that label', () => {
	expect(getSiteAnswers(MUSCLE_TEMPLATE, 'Knee')).toEqual({ site: 1 });
});

test('a site label that no option has selects nothing', () => {
	expect(getSiteAnswers(MUSCLE_TEMPLATE, 'Ankle')).toEqual({});
});
