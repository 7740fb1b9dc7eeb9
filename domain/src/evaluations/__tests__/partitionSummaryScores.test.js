import { groupEvaluations } from '../groupEvaluations.js';
import { partitionSummaryScores } from '../partitionSummaryScores.js';

const getTemplate = (id) => ({ id });
const listKeys = (scores) => scores.map(({ group }) => group.key);

/** Returns three groups, of which 'bmi' is the oldest and has `oldestFields`. */
function buildGroups(oldestFields) {
	const evaluations = [
		{ templateId: 'bmi', date: '2026-01-01T09:00:00.000Z', alerts: [], ...oldestFields },
		{ templateId: 'gad-7', date: '2026-01-02T09:00:00.000Z', alerts: [] },
		{ templateId: 'phq-9', date: '2026-01-03T09:00:00.000Z', alerts: [] },
	];
	return groupEvaluations(evaluations, getTemplate);
}

test('leads with the two most recent scores', () => {
	const { leadingScores, otherScores } = partitionSummaryScores(buildGroups(), getTemplate);

	expect(listKeys(leadingScores)).toEqual(['phq-9', 'gad-7']);
	expect(listKeys(otherScores)).toEqual(['bmi']);
});

test.each([
	['needs review', { bandPriority: 'high' }],
	[
		'is in a high band and reviewed',
		{ bandPriority: 'high', reviewedAt: '2026-01-04T09:00:00.000Z' },
	],
	['has an alert', { alerts: ['Rapid weight loss'] }],
])('also leads with an older score that %s', (_condition, fields) => {
	const { leadingScores } = partitionSummaryScores(buildGroups(fields), getTemplate);

	expect(listKeys(leadingScores)).toEqual(['phq-9', 'gad-7', 'bmi']);
});
