import { findPreviousEvaluation } from '../findPreviousEvaluation.js';

function buildEvaluation(day, overrides) {
	const date = `${day}T12:00:00.000Z`;
	const score = { templateId: 'grip', templateVersion: 2, side: 'left' };
	return { id: day, date, createdAt: date, ...score, ...overrides };
}

test('returns the latest evaluation before the given one', () => {
	const evaluations = ['2026-07-02', '2026-08-27', '2026-10-08', '2026-11-19'].map((day) =>
		buildEvaluation(day),
	);

	expect(findPreviousEvaluation(evaluations, evaluations[2])).toBe(evaluations[1]);
});

test.each([{ side: 'right' }, { templateVersion: 1 }, { templateId: 'pinch' }])(
	'ignores an earlier evaluation with %j',
	(overrides) => {
		const evaluations = [buildEvaluation('2026-07-02', overrides)];

		expect(findPreviousEvaluation(evaluations, buildEvaluation('2026-10-08'))).toBeNull();
	},
);

test('ignores the saved copy of an evaluation that is being moved to a later date', () => {
	const evaluations = [buildEvaluation('2026-07-02'), buildEvaluation('2026-08-27')];
	const correction = { ...evaluations[1], date: '2026-08-28T12:00:00.000Z' };

	expect(findPreviousEvaluation(evaluations, correction)).toBe(evaluations[0]);
});
