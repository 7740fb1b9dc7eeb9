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
