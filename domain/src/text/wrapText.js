import { measureText } from './measureText.js';

// Chinese and Japanese have no spaces: a line may end after any character and its punctuation.
const WORD_PATTERN =
	/[\u3040-\u30ff\u3400-\u9fff][、。，：；！？）」』]* *|[^ \u3040-\u30ff\u3400-\u9fff]+ *| +/g;
// Hermes has no Intl.Segmenter.
const CHARACTER_WITH_MARKS_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;

/** Returns the lines of one `paragraph`. A word that is wider than `maxWidth` is split. */
export function wrapText(paragraph, font, maxWidth) {
	const getVisibleWidth = (text) => measureText(text.trimEnd(), font);
	const segments = (paragraph.match(WORD_PATTERN) ?? []).flatMap((word) =>
		getVisibleWidth(word) > maxWidth ? word.match(CHARACTER_WITH_MARKS_PATTERN) : word,
	);

	const lines = [];
	let line = '';
	let lineWidth = 0;
	for (const segment of segments) {
		if (line !== '' && lineWidth + getVisibleWidth(segment) > maxWidth) {
			lines.push(line.trimEnd());
			line = '';
			lineWidth = 0;
		}
		line += segment;
		lineWidth += measureText(segment, font);
	}
	return [...lines, line.trimEnd()];
}
