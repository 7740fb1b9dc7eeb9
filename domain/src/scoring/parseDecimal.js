const DECIMAL_PATTERN = /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)$/;

/** Parses `text` with a decimal point or comma. Returns null unless all of it is one number. */
export function parseDecimal(text) {
	const trimmedText = text.trim().replace('−', '-');
	return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
