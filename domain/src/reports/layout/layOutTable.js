import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {
	addContinuation,
	addSpaceBefore,
	createRule,
	joinColumns,
	keepEndsTogether,
	stackBlocks,
} from './blocks.js';
import { layOutParagraphs, MAX_BLOCK_LINE_COUNT } from './layOutText.js';
import { CONTENT_WIDTH, TEXT_STYLES } from './styles.js';

const COLUMN_GAP = 10;
const ROW_PADDING = 3;
const MIN_ROWS_PER_PAGE = 3;
const HEADER_STYLE = { ...TEXT_STYLES.caption, isBold: true };

function positionColumns(columns) {
	const availableWidth = CONTENT_WIDTH - COLUMN_GAP * (columns.length - 1);
	const unitWidth = availableWidth / sumBy(columns, 'weight');
	return columns.map((column, index) => ({
		...column,
		x: sumBy(columns.slice(0, index), 'weight') * unitWidth + index * COLUMN_GAP,
		width: column.weight * unitWidth,
	}));
}

/** Returns one block, or a block per line for a row that might not fit on any page. */
function layOutRow(cells, columns, { style, ruleColor }) {
	const cellColumns = cells.map(({ text, ...cellStyle }, index) => ({
		x: columns[index].x,
		blocks: layOutParagraphs(text, { ...style, ...cellStyle }, columns[index]),
	}));
	const rule = createRule({ width: CONTENT_WIDTH, color: ruleColor, spaceBefore: ROW_PADDING });
	const lineCount = Math.max(...cellColumns.map(({ blocks }) => blocks.length));
	if (lineCount <= MAX_BLOCK_LINE_COUNT) return [stackBlocks([joinColumns(cellColumns), rule])];

	const joinLine = (index) =>
		joinColumns(
			cellColumns.map(({ x, blocks }) => ({ x, blocks: blocks.slice(index, index + 1) })),
		);
	return [...times(lineCount, joinLine), rule];
}

/**
 * A column is `{ title, weight, anchor? }` and a cell `{ text, isBold?, color? }`.
 * The header row is repeated on each page.
 */
export function layOutTable(table) {
	const columns = positionColumns(table.columns);
	const titleCells = columns.map(({ title }) => ({ text: title }));
	const [headerRow] = layOutRow(titleCells, columns, {
		style: HEADER_STYLE,
		ruleColor: 'muted-foreground',
	});
	const header = { ...headerRow, spaceBefore: 2 * ROW_PADDING, keepsWithNext: true };
	const rows = table.rows.flatMap((cells) =>
		addSpaceBefore(ROW_PADDING, layOutRow(cells, columns, { style: TEXT_STYLES.cell })),
	);
	return [header, ...addContinuation([header], keepEndsTogether(rows, MIN_ROWS_PER_PAGE))];
}
