/**
 * Returns HH:mm for complete typed or pasted `text`: "930", "0930" and "9h30" all give "09:30".
 * Incomplete text is returned with its colon inserted, so that it stays in the field.
 */
export function parseTypedTime(text) {
	const digits = text
		.trim()
		.replace(/^([3-9]|\d(?=\D))/, '0$1')
		.replace(/\D/g, '');
	return [digits.slice(0, 2), digits.slice(2, 4)].filter(Boolean).join(':');
}
