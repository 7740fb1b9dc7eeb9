import {
	addContinuation,
	addSpaceBefore,
	createRule,
	keepTogether,
	keepLastWithNext,
	keepWithNext,
} from './blocks.js';
import { layOutPhotos } from './layOutPhotos.js';
import { layOutResult } from './layOutResult.js';
import { layOutTable } from './layOutTable.js';
import { layOutCallout, layOutParagraphs, layOutText, shortenToLine } from './layOutText.js';
import { CONTENT_WIDTH, TEXT_STYLES } from './styles.js';

const SECTION_GAP = 20;
const CONTINUED_TITLE_WIDTH = CONTENT_WIDTH * 0.75;

const ELEMENT_TYPES = {
	paragraph: { spaceBefore: 5, layOut: ({ text }) => layOutParagraphs(text, TEXT_STYLES.body) },
	lines: {
		spaceBefore: 4,
		layOut: ({ text }) => keepTogether(layOutParagraphs(text, TEXT_STYLES.body)),
	},
	subheading: {
		spaceBefore: 12,
		layOut: ({ text }) => keepWithNext(layOutText(text, TEXT_STYLES.subheading)),
	},
	callout: { spaceBefore: 7, layOut: layOutCallout },
	result: { spaceBefore: 10, layOut: layOutResult },
	table: { spaceBefore: 9, layOut: layOutTable },
	photos: { spaceBefore: 10, layOut: layOutPhotos },
};

function layOutElement(element) {
	const { spaceBefore, layOut } = ELEMENT_TYPES[element.type];
	const blocks = addSpaceBefore(spaceBefore, layOut(element));
	return element.keepsWithNext ? keepLastWithNext(blocks) : blocks;
}

function layOutBody(elements, footnote) {
	const blocks = elements.flatMap(layOutElement);
	if (!footnote) return blocks;
	const footnoteLines = keepTogether(layOutParagraphs(footnote, TEXT_STYLES.caption));
	return [...keepLastWithNext(blocks), ...addSpaceBefore(6, footnoteLines)];
}

/** Lays out `{ title, subtitle?, elements, footnote? }`. Each element has a `type` of ELEMENT_TYPES. */
export function layOutSection({ title, subtitle, elements, footnote }, formatContinuedTitle) {
	const heading = [
		...layOutText(title, { ...TEXT_STYLES.heading, color: 'tint' }),
		...layOutText(subtitle, TEXT_STYLES.secondary),
		createRule({ width: CONTENT_WIDTH, spaceBefore: 4 }),
	];
	const shortTitle = shortenToLine(title, TEXT_STYLES.subheading, CONTINUED_TITLE_WIDTH);
	const continuedTitle = layOutText(formatContinuedTitle(shortTitle), {
		...TEXT_STYLES.subheading,
		lineHeight: 20,
		color: 'tint',
	});
	return [
		...addSpaceBefore(SECTION_GAP, keepWithNext(heading)),
		...addContinuation(addSpaceBefore(14, continuedTitle), layOutBody(elements, footnote)),
	];
}
