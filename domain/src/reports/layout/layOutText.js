import chunk from 'lodash/chunk.js';
import { measureText } from '../../text/measureText.js';
import { wrapText } from '../../text/wrapText.js';
import { createPanel, keepEndsTogether } from './blocks.js';
import { CONTENT_WIDTH, TEXT_STYLES } from './styles.js';
import { drawText } from './svg.js';

/** The most lines in one block. Longer text is divided, so that every block fits on a page. */
export const MAX_BLOCK_LINE_COUNT = 40;

const MIN_LINES_PER_PAGE = 2;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\u05d0-\u08ff]/u;
const CALLOUT_PADDING = { paddingX: 12, paddingY: 6 };
const BADGE_PADDING = { paddingX: 5, paddingY: 2.5 };

/** Control characters become spaces, and consecutive blank lines become one. */
function splitParagraphs(text) {
	return text
		.trim()
		.split(LINE_BREAK_PATTERN)
		.map((paragraph) => paragraph.replace(/\p{Cc}/gu, ' ').trimEnd())
		.filter((paragraph, index, paragraphs) => paragraph !== '' || paragraphs[index - 1]);
}

function getLinePosition(paragraph, width, anchor) {
	const direction = RIGHT_TO_LEFT_START_PATTERN.test(paragraph) ? 'rtl' : undefined;
	if (anchor === 'middle') return { x: width / 2, anchor, direction };
	if (direction) return { x: width, direction };
	return { x: anchor === 'end' ? width : 0, anchor };
}

function createLine(text, style, position) {
	const baseline = style.lineHeight / 2 + style.fontSize * 0.35;
	return {
		height: style.lineHeight,
		markup: text && drawText({ text, y: baseline, ...position }, style),
	};
}

function layOutParagraph(paragraph, style, { width = CONTENT_WIDTH, anchor } = {}) {
	const lines = wrapText(paragraph, style, width);
	// A short right-to-left text, such as a name, stays beside the left-aligned text around it.
	const usedWidth = lines.length > 1 || anchor ? width : measureText(paragraph, style);
	const position = getLinePosition(paragraph, usedWidth, anchor);
	const blocks = lines.map((line) => createLine(line, style, position));
	return keepEndsTogether(blocks, MIN_LINES_PER_PAGE);
}

/** Returns a block per line, and none without `text`. `column` is `{ width, anchor }`. */
export function layOutParagraphs(text, style, column) {
	return splitParagraphs(text ?? '').flatMap((paragraph) =>
		layOutParagraph(paragraph, style, column),
	);
}

/** Like `layOutParagraphs`, without line breaks: the length of a name or label bounds its height. */
export function layOutText(text, style, column) {
	return layOutParagraphs(splitParagraphs(text ?? '').join(' '), style, column);
}

/** Returns the first line of `text`, with an ellipsis if there is more. */
export function shortenToLine(text, style, width) {
	const [firstLine, secondLine] = wrapText(splitParagraphs(text).join(' '), style, width);
	return secondLine === undefined ? firstLine : `${firstLine}…`;
}

/** Lays out a full-width banner in the colours of `tone`. */
export function layOutCallout({ text, tone }) {
	const style = { ...TEXT_STYLES.cell, isBold: true, color: tone };
	const lines = layOutText(text, style, { width: CONTENT_WIDTH - 2 * CALLOUT_PADDING.paddingX });
	const panelOptions = { width: CONTENT_WIDTH, color: `${tone}-surface`, ...CALLOUT_PADDING };
	return chunk(lines, MAX_BLOCK_LINE_COUNT).map((part) => createPanel(part, panelOptions));
}

/** Returns a block as wide as `label`, up to `maxWidth`, in the colours of `tone`. */
export function createBadge({ label, tone }, maxWidth) {
	const style = { ...TEXT_STYLES.cell, isBold: true, color: tone };
	const paddingWidth = 2 * BADGE_PADDING.paddingX;
	const width = Math.min(Math.ceil(measureText(label, style)) + 1, maxWidth - paddingWidth);
	return createPanel(layOutText(label, style, { width, anchor: 'middle' }), {
		width: width + paddingWidth,
		color: `${tone}-surface`,
		...BADGE_PADDING,
	});
}
