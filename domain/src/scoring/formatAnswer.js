/** Returns the display text of `answer` to `item`, or null when the item is unanswered. */
export function formatAnswer(item, answer) {
	if (answer === undefined || answer === null) return null;
	switch (item.type) {
		case 'single':
		case 'yesno':
			return item.options[Number(answer)].label;
		case 'multi':
			return answer.map((optionIndex) => item.options[optionIndex].label).join(', ') || null;
		case 'number':
			return [formatDecimal(answer), item.unit].filter(Boolean).join(' ');
		default:
			return answer || null;
	}
}

const MAX_SIGNIFICANT_DIGITS = 6;

/** Returns `value` without the long fraction that a unit conversion leaves. */
export function formatDecimal(value) {
	return String(
		Number.isInteger(value) ? value : Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS)),
	);
}
