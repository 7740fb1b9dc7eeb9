import { evaluateExpression } from '../evaluateExpression.js';

const SCOPE = new Map(Object.entries({ two: 2, four: 4, skipped: null, missing: NaN }));

test.each([
	['1 + two * four - 6 / two', 6],
	['two ** 3 ** two', 512],
	['four ** -1', 0.25],
	['-(two ** 2)', -4],
	['(two < 2) + (two <= 2) + (four > 2) + (four != 4) + !0', 3],
	['two > 3 ? 10 : two > 1 ? 20 : 30', 20],
	['0.1 + 0.2 == 0.3', 1],
	['0.7 + 0.1 >= 0.8', 1],
	['floor((0.7 + 0.1) * 10)', 8],
	['round(-2.5)', -3],
	['round(1.005, 2)', 1.01],
	['abs(two - four) + sqrt(four)', 4],
	['ln(exp(two)) + log10(1000)', 5],
])('evaluates %s to %d', (expression, expected) => {
	expect(evaluateExpression(expression, SCOPE)).toBe(expected);
});

test.each([
	['sum', 6],
	['mean', 3],
	['count', 2],
	['min', 2],
	['max', 4],
])('%s skips a not-applicable value', (name, expected) => {
	expect(evaluateExpression(`${name}(two, skipped, four)`, SCOPE)).toBe(expected);
});

test.each([
	'skipped + 1',
	'skipped < 1',
	'!skipped',
	'skipped ? 1 : 2',
	'sum(skipped)',
	'mean(skipped)',
])('does not read a not-applicable value as zero in %s', (expression) => {
	expect(evaluateExpression(expression, SCOPE)).toBeNull();
});

test.each([
	'sum(two, missing)',
	'min(missing, 1)',
	'count(missing)',
	'missing ** 0',
	'missing > 1 ? 1 : 0',
	'missing || 0',
	'missing && 1',
])('propagates a missing value through %s', (expression) => {
	expect(evaluateExpression(expression, SCOPE)).toBeNaN();
});

test.each([
	['missing > 0 || two > 0', 1],
	['missing > 0 && two > 2', 0],
	['two ? 7 : missing', 7],
])('decides %s without the missing value', (expression, expected) => {
	expect(evaluateExpression(expression, SCOPE)).toBe(expected);
});

test.each(['1 / 0', 'sqrt(-1)', 'max(ln(0), 1)', '1 / 0 > 3 ? 1 : 0'])(
	'gives NaN for the non-finite step in %s',
	(expression) => {
		expect(evaluateExpression(expression, SCOPE)).toBeNaN();
	},
);

test.each([
	['two.constructor', 'node type MemberExpression is not allowed'],
	['constructor(1)', 'function constructor is not allowed'],
	['Math.max(1)', 'function MemberExpression is not allowed'],
	['"text"', 'is not a finite number'],
	['two ^ 2', 'operator ^ is not allowed'],
	['two four', 'node type Compound is not allowed'],
	['sqrt(1, 2)', 'does not take 2 arguments'],
	['sum()', 'does not take 0 arguments'],
	['-two ** 2', 'ambiguous'],
	['unknown + 1', 'key unknown is not in scope'],
])('throws for %s', (expression, expectedMessage) => {
	expect(() => evaluateExpression(expression, SCOPE)).toThrow(expectedMessage);
});
