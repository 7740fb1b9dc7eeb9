import { addContinuation, addSpaceBefore, createRule, keepWithNext } from './blocks.js';
import { layOutPhotos } from './layOutPhotos.js';
import { layOutResult } from './layOutResult.js';
import { layOutTable } from './layOutTable.js';
import { layOutCallout, layOutText, shortenToLine } from './layOutText.js';
import { CONTENT_WIDTH, TEXT_STYLES } from './styles.js';

const SECTION_GAP = 20;
const CONTINUED_TITLE_WIDTH = CONTENT_WIDTH * 0.75;

function defineTextElement(style, spaceBefore) {
	return { spaceBefore, layOut: ({ text }) => layOutText(text, style) };
}

const ELEMENT_TYPES = {
	paragraph: defineTextElement(TEXT_STYLES.body, 5),
	footnote: defineTextElement(TEXT_STYLES.caption, 6),
	subheading: {
		spaceBefore: 10,
		layOut: ({ text }) => keepWithNext(layOutText(text, TEXT_STYLES.subheading)),
	},
	callout: { spaceBefore: 7, layOut: layOutCallout },
	result: { spaceBefore: 10, layOut: layOutResult },
	table: { spaceBefore: 9, layOut: layOutTable },
	photos: { spaceBefore: 10, layOut: layOutPhotos },
};

function layOutElements(elements) {
	return elements.flatMap((element, index) => {
		const { spaceBefore, layOut } = ELEMENT_TYPES[element.type];
		const blocks = addSpaceBefore(spaceBefore, layOut(element));
		const keepsWithNext = element.keepsWithNext || elements[index + 1]?.type === 'footnote';
		return keepsWithNext ? [...blocks.slice(0, -1), ...keepWithNext(blocks.slice(-1))] : blocks;
	});
}

/** Lays out `{ title, subtitle?, elements }`. Each element has a `type` of ELEMENT_TYPES. */
export function layOutSection({ title, subtitle, elements }, formatContinuedTitle) {
	const heading = [
		...layOutText(title, { ...TEXT_STYLES.heading, color: 'tint' }),
		...layOutText(subtitle, TEXT_STYLES.secondary),
		createRule({ width: CONTENT_WIDTH, spaceBefore: 4 }),
	];
	const shortTitle = shortenToLine(title, TEXT_STYLES.subheading, CONTINUED_TITLE_WIDTH);
	const continuedTitle = layOutText(formatContinuedTitle(shortTitle), {
		...TEXT_STYLES.subheading,
		color: 'tint',
	});
	return [
		...addSpaceBefore(SECTION_GAP, keepWithNext(heading)),
		...addContinuation(addSpaceBefore(SECTION_GAP, continuedTitle), layOutElements(elements)),
	];
}
