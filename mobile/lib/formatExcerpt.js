/** More than a row shows at any width. A row would otherwise lay out all of a long note. */
const MAX_EXCERPT_LENGTH = 500;

/** Returns the start of `text` as one paragraph, for a row that limits its number of lines. */
export function formatExcerpt(text) {
	return text
		.trim()
		.slice(0, MAX_EXCERPT_LENGTH)
		.replace(/\s*\n\s*/g, ' ');
}
