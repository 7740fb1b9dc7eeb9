import { listReportScores } from '../listReportScores.js';
import { buildEvaluation, getTemplate } from './reportFixture.js';

const HISTORY = [
	buildEvaluation('first', 1, 0),
	buildEvaluation('second', 2, 2),
	buildEvaluation('third', 3, 3),
];

function listGroups(evaluations, ids) {
	return listReportScores({ evaluations, selectedIds: new Set(ids), getTemplate });
}

test('a curve has the results before the selected one, and none after it', () => {
	const [{ curves }] = listGroups(HISTORY, ['second']);

	expect(curves).toMatchObject([{ points: [{ value: 0 }, { value: 2 }] }]);
});

test('a first result has no curve', () => {
	expect(listGroups(HISTORY, ['first'])[0].curves).toEqual([]);
});

test('the change is from the previous result, selected or not', () => {
	const [{ results }] = listGroups(HISTORY, ['first', 'third']);

	expect(results[0].scores[0]).toMatchObject({ change: { amount: 1 }, previous: { total: 2 } });
});

test('no change is computed across template versions', () => {
	const evaluations = [HISTORY[0], buildEvaluation('revised', 2, 2, { templateVersion: 2 })];

	expect(listGroups(evaluations, ['revised'])[0].results[0].scores[0].change).toBeNull();
});

test('a result of the other side is not part of the curve', () => {
	const evaluations = [
		buildEvaluation('left', 1, 0, { side: 'left' }),
		buildEvaluation('right', 2, 2, { side: 'right' }),
	];

	expect(listGroups(evaluations, ['right'])).toMatchObject([{ curves: [] }]);
});
