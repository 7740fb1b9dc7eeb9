import sum from 'lodash/sum.js';
import { removeFloatError, roundDecimal } from './roundDecimal.js';

function createComparison(compare) {
	return (left, right) => Number(compare(removeFloatError(left), removeFloatError(right)));
}

export const UNARY_OPERATORS = new Map([
	['-', (value) => -value],
	['!', (value) => Number(value === 0)],
]);

export const BINARY_OPERATORS = new Map([
	['+', (left, right) => left + right],
	['-', (left, right) => left - right],
	['*', (left, right) => left * right],
	['/', (left, right) => left / right],
	['**', (left, right) => left ** right],
	['<', createComparison((left, right) => left < right)],
	['<=', createComparison((left, right) => left <= right)],
	['>', createComparison((left, right) => left > right)],
	['>=', createComparison((left, right) => left >= right)],
	['==', createComparison((left, right) => left === right)],
	['!=', createComparison((left, right) => left !== right)],
]);

export const LOGICAL_OPERATORS = new Set(['&&', '||']);

/** Functions of any number of arguments. `values` excludes the arguments that are null. */
export const AGGREGATE_FUNCTIONS = new Map([
	['sum', (values) => (values.length > 0 ? sum(values) : null)],
	['mean', (values) => (values.length > 0 ? sum(values) / values.length : null)],
	['count', (values) => values.length],
	['min', (values) => (values.length > 0 ? Math.min(...values) : null)],
	['max', (values) => (values.length > 0 ? Math.max(...values) : null)],
]);

/** Functions of one argument. `round` also takes a number of decimal places. */
export const SCALAR_FUNCTIONS = new Map([
	['abs', Math.abs],
	['round', roundDecimal],
	['floor', (value) => Math.floor(removeFloatError(value))],
	['sqrt', Math.sqrt],
	['exp', Math.exp],
	['ln', Math.log],
	['log10', Math.log10],
]);
