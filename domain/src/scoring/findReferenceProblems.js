import { TOTAL_KEY } from './buildScope.js';
import { parseExpression } from './parseExpression.js';

// jsep reads the last four as keywords.
const RESERVED_KEYS = [TOTAL_KEY, 'true', 'false', 'null', 'this'];

/**
 * Returns `[{ path, code, detail }]` for the duplicate keys and bad expressions of `template`.
 * It follows the evaluation order of `buildScope`, so an expression can only name keys that are
 * defined before it, and a cycle is impossible.
 */
export function findReferenceProblems(template) {
	const { items, variables = [], subscales = [], alerts = [] } = template;
	const problems = [];
	const definedKeys = new Set();
	const numericKeys = new Set();

	function defineKey({ key, type }, path) {
		if (RESERVED_KEYS.includes(key) || key in Object.prototype) {
			problems.push({ path, code: 'invalid_key', detail: `key ${key} is reserved` });
		} else if (definedKeys.has(key)) {
			problems.push({ path, code: 'duplicate_key', detail: `key ${key} is already defined` });
		}
		definedKeys.add(key);
		if (type !== 'text') numericKeys.add(key);
	}

	function checkExpression(expression, path) {
		if (expression === undefined) return;
		try {
			const unknownKey = parseExpression(expression).keys.find((key) => !numericKeys.has(key));
			if (unknownKey) {
				problems.push({ path, code: 'unknown_key', detail: `key ${unknownKey} is not in scope` });
			}
		} catch (error) {
			problems.push({ path, code: 'invalid_expression', detail: error.message });
		}
	}

	function defineFormulas(definitions, field) {
		definitions.forEach((definition, index) => {
			checkExpression(definition.formula, [field, index, 'formula']);
			defineKey(definition, [field, index, 'key']);
		});
	}

	function checkConditions(entries, path) {
		entries.forEach(({ condition }, index) =>
			checkExpression(condition, [...path, index, 'condition']),
		);
	}

	items.forEach((item, index) => defineKey(item, ['items', index, 'key']));
	defineFormulas(variables, 'variables');
	defineFormulas(subscales, 'subscales');
	checkExpression(template.formula, ['formula']);
	if (template.hasTotal !== false) numericKeys.add(TOTAL_KEY);
	checkConditions(template.bands, ['bands']);
	subscales.forEach(({ bands }, index) => checkConditions(bands, ['subscales', index, 'bands']));
	checkConditions(alerts, ['alerts']);
	return problems;
}
