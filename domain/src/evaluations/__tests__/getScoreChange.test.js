import { getScoreChange } from '../getScoreChange.js';

test.each([
	[12, 16, 'higherIsWorse', 'up', 'worse'],
	[16, 12, 'higherIsWorse', 'down', 'better'],
	[12, 16, 'higherIsBetter', 'up', 'better'],
	[16, 12, 'higherIsBetter', 'down', 'worse'],
	[12, 16, 'neutral', 'up', null],
	[12, 16, undefined, 'up', null],
])(
	'%d to %d with scoreDirection %s is %s with outcome %s',
	(previousValue, currentValue, scoreDirection, direction, outcome) => {
		expect(getScoreChange(previousValue, currentValue, scoreDirection)).toEqual({
			amount: 4,
			direction,
			outcome,
		});
	},
);

test('gives equal values no outcome', () => {
	expect(getScoreChange(5, 5, 'higherIsWorse')).toEqual({
		amount: 0,
		direction: 'same',
		outcome: null,
	});
});

test('returns a decimal amount without floating-point error', () => {
	expect(getScoreChange(12, 9.8, 'higherIsWorse').amount).toBe(2.2);
});

test('returns null when a value is missing', () => {
	expect(getScoreChange(null, 5, 'higherIsWorse')).toBeNull();
});
