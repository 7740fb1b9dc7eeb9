import { addSpaceBefore, createPanel, createRule, joinColumns, stackBlocks } from './blocks.js';
import { layOutText, shortenToLine } from './layOutText.js';
import { CONTENT_WIDTH, TEXT_STYLES } from './styles.js';

const LEFT_COLUMN = { width: 280 };
const RIGHT_COLUMN = { width: 195, anchor: 'end' };
const PANEL_PADDING = { paddingX: 12, paddingY: 10 };
const PANEL_CONTENT_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING.paddingX;
const FIELD_GAP = 8;

function joinSides(leftBlocks, rightBlocks) {
	return joinColumns([
		{ x: 0, blocks: leftBlocks },
		{ x: CONTENT_WIDTH - RIGHT_COLUMN.width, blocks: rightBlocks },
	]);
}

export function createLetterhead({ practiceName, author, title, date }) {
	const sides = joinSides(
		[
			...layOutText(practiceName, { ...TEXT_STYLES.title, color: 'tint' }, LEFT_COLUMN),
			...layOutText(author, TEXT_STYLES.body, LEFT_COLUMN),
		],
		[
			...layOutText(title, TEXT_STYLES.title, RIGHT_COLUMN),
			...layOutText(date, TEXT_STYLES.body, RIGHT_COLUMN),
		],
	);
	const rule = createRule({ width: CONTENT_WIDTH, height: 1.5, color: 'tint', spaceBefore: 10 });
	return stackBlocks([sides, rule]);
}

export function createPatientPanel({ name, fields }) {
	const fieldWidth = PANEL_CONTENT_WIDTH / fields.length;
	const column = { width: fieldWidth - FIELD_GAP };
	const fieldRow = joinColumns(
		fields.map(({ label, value }, index) => ({
			x: index * fieldWidth,
			blocks: [
				...layOutText(label, TEXT_STYLES.caption, column),
				...layOutText(value, TEXT_STYLES.body, column),
			],
		})),
	);
	const nameLines = layOutText(name, TEXT_STYLES.heading, { width: PANEL_CONTENT_WIDTH });
	return createPanel([...nameLines, ...addSpaceBefore(5, [fieldRow])], {
		width: CONTENT_WIDTH,
		color: 'card',
		...PANEL_PADDING,
	});
}

/** Returns the block that names the patient on every page after the first. */
export function createRunningHeader({ name, identifiers }) {
	const sides = joinSides(
		layOutText(name, { ...TEXT_STYLES.cell, isBold: true }, LEFT_COLUMN),
		layOutText(identifiers, TEXT_STYLES.secondary, RIGHT_COLUMN),
	);
	return stackBlocks([sides, createRule({ width: CONTENT_WIDTH, color: 'tint', spaceBefore: 5 })]);
}

export function createFooter(text, pageLabel) {
	const { caption } = TEXT_STYLES;
	return joinSides(
		layOutText(shortenToLine(text, caption, CONTENT_WIDTH * 0.8), caption),
		layOutText(pageLabel, caption, RIGHT_COLUMN),
	);
}
