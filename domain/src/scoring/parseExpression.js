import jsep from 'jsep';

import {
	AGGREGATE_FUNCTIONS,
	BINARY_OPERATORS,
	LOGICAL_OPERATORS,
	SCALAR_FUNCTIONS,
	UNARY_OPERATORS,
} from './expressionOperations.js';

function getCallArguments({ callee, arguments: callArguments }) {
	const isAggregate = AGGREGATE_FUNCTIONS.has(callee.name);
	if (!isAggregate && !SCALAR_FUNCTIONS.has(callee.name)) {
		throw new SyntaxError(`function ${callee.name ?? callee.type} is not allowed`);
	}
	const maxScalarArgumentCount = callee.name === 'round' ? 2 : 1;
	const argumentCount = callArguments.length;
	if (argumentCount === 0 || (!isAggregate && argumentCount > maxScalarArgumentCount)) {
		throw new SyntaxError(`function ${callee.name} does not take ${argumentCount} arguments`);
	}
	return callArguments;
}

function getBinaryOperands({ operator, left, right }) {
	if (!BINARY_OPERATORS.has(operator) && !LOGICAL_OPERATORS.has(operator)) {
		throw new SyntaxError(`operator ${operator} is not allowed`);
	}
	// jsep reads -x ** 2 as (-x) ** 2, whereas a published formula means -(x ** 2).
	if (operator === '**' && left.type === 'UnaryExpression') {
		throw new SyntaxError('a unary operator on the base of ** is ambiguous');
	}
	return [left, right];
}

/** Returns the child nodes of `node`, and throws if `node` is outside the allow-list. */
function getChildNodes(node) {
	switch (node.type) {
		case 'Identifier':
			return [];
		case 'Literal':
			if (Number.isFinite(node.value)) return [];
			throw new SyntaxError(`literal ${node.raw} is not a finite number`);
		case 'UnaryExpression':
			if (UNARY_OPERATORS.has(node.operator)) return [node.argument];
			throw new SyntaxError(`operator ${node.operator} is not allowed`);
		case 'BinaryExpression':
			return getBinaryOperands(node);
		case 'ConditionalExpression':
			return [node.test, node.consequent, node.alternate];
		case 'CallExpression':
			return getCallArguments(node);
		default:
			throw new SyntaxError(`node type ${node.type} is not allowed`);
	}
}

function listKeys(node) {
	return node.type === 'Identifier' ? [node.name] : getChildNodes(node).flatMap(listKeys);
}

/**
 * Returns the syntax `tree` of `expression` and the `keys` that it names, once per occurrence.
 * Throws on bad syntax and on anything outside the allow-list.
 */
export function parseExpression(expression) {
	const tree = jsep(expression);
	return { tree, keys: listKeys(tree) };
}
