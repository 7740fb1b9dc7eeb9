import { groupEvaluations } from '../groupEvaluations.js';

const TEMPLATES = {
	'phq-9': { id: 'phq-9' },
	'gad-7': { id: 'gad-7' },
	'custom-v1': { id: 'custom-v1', familyId: 'custom' },
	'custom-v2': { id: 'custom-v2', familyId: 'custom' },
};

function getTemplate(templateId) {
	return TEMPLATES[templateId];
}

function buildEvaluation(templateId, dayOfMonth, side = null) {
	return { templateId, date: new Date(Date.UTC(2026, 0, dayOfMonth)).toISOString(), side };
}

function getGroupKeys(evaluations) {
	return groupEvaluations(evaluations, getTemplate).map((group) => group.key);
}

test('puts the most recently evaluated score first', () => {
	const evaluations = [
		buildEvaluation('phq-9', 1),
		buildEvaluation('gad-7', 3),
		buildEvaluation('phq-9', 2),
	];

	expect(getGroupKeys(evaluations)).toEqual(['gad-7', 'phq-9']);
});

test('orders the evaluations of a group oldest first', () => {
	const earlier = buildEvaluation('phq-9', 1);
	const later = buildEvaluation('phq-9', 2);

	const [group] = groupEvaluations([later, earlier], getTemplate);

	expect(group.evaluations).toEqual([earlier, later]);
});

test('gives each side its own group', () => {
	const evaluations = [
		buildEvaluation('custom-v1', 2, 'left'),
		buildEvaluation('custom-v1', 1, 'right'),
	];

	expect(getGroupKeys(evaluations)).toEqual(['custom.left', 'custom.right']);
});

test('groups the versions of one family under the template of the latest evaluation', () => {
	const evaluations = [buildEvaluation('custom-v1', 1), buildEvaluation('custom-v2', 2)];

	expect(groupEvaluations(evaluations, getTemplate)).toEqual([
		{ key: 'custom', template: TEMPLATES['custom-v2'], side: null, site: null, evaluations },
	]);
});

test('keeps an evaluation whose template is missing', () => {
	expect(getGroupKeys([buildEvaluation('unknown', 1)])).toEqual(['unknown']);
});
