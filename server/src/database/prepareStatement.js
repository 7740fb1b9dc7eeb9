const statementNames = new Map();

/**
 * Returns a query config that makes each connection parse and plan `text` only once. Use it for a
 * frequent statement whose best plan does not depend on its values, such as an insert or a look-up
 * by key.
 */
export function prepareStatement(text) {
	if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
	return { name: statementNames.get(text), text };
}
