import { selectEvaluationPair } from '../selectEvaluationPair.js';

function selectPairIds(selectedIds) {
	const evaluations = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
	return selectEvaluationPair(evaluations, selectedIds).map(({ id }) => id);
}

test('orders two selected evaluations oldest first', () => {
	expect(selectPairIds(['third', 'first'])).toEqual(['first', 'third']);
});

test('pairs one selected evaluation with the one before it', () => {
	expect(selectPairIds(['third'])).toEqual(['second', 'third']);
});

test('pairs the first evaluation with the second', () => {
	expect(selectPairIds(['first'])).toEqual(['first', 'second']);
});
