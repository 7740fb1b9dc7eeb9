import {
	AGGREGATE_FUNCTIONS,
	BINARY_OPERATORS,
	LOGICAL_OPERATORS,
	SCALAR_FUNCTIONS,
	UNARY_OPERATORS,
} from './expressionOperations.js';
import { parseExpression } from './parseExpression.js';

function applyOperation(operation, operands) {
	if (operands.some(Number.isNaN)) return NaN;
	if (operands.includes(null)) return null;
	const result = operation(...operands);
	return Number.isFinite(result) ? result : NaN;
}

function applyAggregate(aggregate, operands) {
	if (operands.some(Number.isNaN)) return NaN;
	return aggregate(operands.filter((operand) => operand !== null));
}

/** Three-valued logic: one true operand decides `||`, and one false operand decides `&&`. */
function applyLogicalOperator(operator, operands) {
	if (operator === '||') return operands.some(Boolean) ? 1 : applyOperation(() => 0, operands);
	return operands.includes(0) ? 0 : applyOperation(() => 1, operands);
}

function evaluateNode(node, scope) {
	switch (node.type) {
		case 'Literal':
			return node.value;
		case 'Identifier':
			if (!scope.has(node.name)) throw new ReferenceError(`key ${node.name} is not in scope`);
			return scope.get(node.name);
		case 'UnaryExpression':
			return applyOperation(UNARY_OPERATORS.get(node.operator), [
				evaluateNode(node.argument, scope),
			]);
		case 'BinaryExpression': {
			const operands = [evaluateNode(node.left, scope), evaluateNode(node.right, scope)];
			return LOGICAL_OPERATORS.has(node.operator)
				? applyLogicalOperator(node.operator, operands)
				: applyOperation(BINARY_OPERATORS.get(node.operator), operands);
		}
		case 'ConditionalExpression': {
			const testValue = evaluateNode(node.test, scope);
			if (!Number.isFinite(testValue)) return testValue;
			return evaluateNode(testValue ? node.consequent : node.alternate, scope);
		}
		case 'CallExpression': {
			const { name } = node.callee;
			const operands = node.arguments.map((argument) => evaluateNode(argument, scope));
			return AGGREGATE_FUNCTIONS.has(name)
				? applyAggregate(AGGREGATE_FUNCTIONS.get(name), operands)
				: applyOperation(SCALAR_FUNCTIONS.get(name), operands);
		}
	}
}

/**
 * Evaluates `expression` over `scope`, a Map from key to value. A value, like the result, is:
 * - a finite number (true is 1 and false is 0);
 * - null, for not applicable or optional and unanswered, which aggregate functions skip;
 * - NaN, for a missing required answer, an invalid answer or a result that is not finite,
 *   which nothing skips.
 */
export function evaluateExpression(expression, scope) {
	return evaluateNode(parseExpression(expression).tree, scope);
}

/** Returns false when `condition` is false, and also when it cannot be decided. */
export function isConditionMet(condition, scope) {
	return Boolean(evaluateExpression(condition, scope));
}
