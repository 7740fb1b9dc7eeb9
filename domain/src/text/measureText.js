import {
	AVERAGE_WIDTHS,
	BOLD_WIDTHS,
	DEFAULT_AVERAGE_WIDTH,
	FULL_WIDTH_PATTERN,
	REGULAR_WIDTHS,
} from './characterWidths.js';

/** Returns an upper bound in ems, or undefined. An accented letter is as wide as its base letter. */
function getKnownWidth(character, widths) {
	if (widths.has(character)) return widths.get(character);
	return FULL_WIDTH_PATTERN.test(character) ? 1 : widths.get(character.normalize('NFD')[0]);
}

function getAverageWidth(character) {
	const match = AVERAGE_WIDTHS.find(([, pattern]) => pattern.test(character));
	return match ? match[0] : DEFAULT_AVERAGE_WIDTH;
}

/** Returns the width of one line of `text`: an upper bound if `hasKnownWidth`, else an estimate. */
export function measureText(text, { fontSize, isBold }) {
	const widths = isBold ? BOLD_WIDTHS : REGULAR_WIDTHS;
	let totalWidth = 0;
	for (const character of text) {
		totalWidth += getKnownWidth(character, widths) ?? getAverageWidth(character);
	}
	return totalWidth * fontSize;
}

export function hasKnownWidth(text) {
	return [...text].every((character) => getKnownWidth(character, REGULAR_WIDTHS) !== undefined);
}
