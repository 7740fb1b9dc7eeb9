// Matches a valid surrogate pair (length 2), or else a lone surrogate or NUL (length 1).
const SURROGATE_OR_NUL_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF\0]/g;

/**
 * Returns a copy of `value` that PostgreSQL can store: NUL characters and lone surrogates become
 * U+FFFD, and undefined properties are dropped.
 */
export function sanitizeJson(value) {
	if (typeof value === 'string') {
		return value.replace(SURROGATE_OR_NUL_PATTERN, (match) =>
			match.length === 2 ? match : '\uFFFD',
		);
	}
	if (Array.isArray(value)) return value.map(sanitizeJson);
	if (value === null || typeof value !== 'object') return value;
	return Object.fromEntries(
		Object.entries(value)
			.filter(([, property]) => property !== undefined)
			.map(sanitizeJson),
	);
}
