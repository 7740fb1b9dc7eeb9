import { compareEvaluations } from '../compareEvaluations.js';

const OPTIONS = [
	{ label: 'Never', points: 0 },
	{ label: 'Often', points: 2 },
];
const [SLEEP, MOOD, ENERGY] = ['sleep', 'mood', 'energy'].map((key) => ({
	key,
	label: key,
	type: 'single',
	options: OPTIONS,
}));
const TEMPLATE = { scoreDirection: 'higherIsWorse', items: [SLEEP, MOOD], bands: [] };

function compareSleepIncrease(earlierTemplate, laterTemplate = earlierTemplate) {
	return compareEvaluations(
		{ template: earlierTemplate, answers: { sleep: 0, mood: 1 } },
		{ template: laterTemplate, answers: { sleep: 1, mood: 1 } },
	);
}

test('marks only the answers that differ', () => {
	const { answers } = compareSleepIncrease(TEMPLATE);

	expect(answers.map((row) => row.isChanged)).toEqual([true, false]);
});

test('gives the change of the total', () => {
	const { scores } = compareSleepIncrease(TEMPLATE);

	expect(scores).toMatchObject([
		{ before: { total: 2 }, after: { total: 4 }, change: { amount: 2, outcome: 'worse' } },
	]);
});

test('gives an answer the outcome of a summed score', () => {
	const { answers } = compareSleepIncrease(TEMPLATE);

	expect(answers[0].change).toEqual({ amount: 2, direction: 'up', outcome: 'worse' });
});

test('gives an answer no outcome under a formula', () => {
	const { answers } = compareSleepIncrease({ ...TEMPLATE, formula: 'mood - sleep' });

	expect(answers[0].change.outcome).toBeNull();
});

test('lists the items of both template versions', () => {
	const { answers } = compareSleepIncrease(TEMPLATE, { ...TEMPLATE, items: [SLEEP, ENERGY] });

	expect(answers.map((row) => row.item.key)).toEqual(['sleep', 'energy', 'mood']);
});

test('subtracts no totals across template versions', () => {
	const { scores } = compareSleepIncrease(TEMPLATE, { ...TEMPLATE, items: [SLEEP, MOOD, ENERGY] });

	expect(scores[0].change).toBeNull();
});
