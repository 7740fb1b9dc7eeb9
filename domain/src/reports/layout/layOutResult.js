import { getChartGeometry } from '../../charts/getChartGeometry.js';
import { measureText } from '../../text/measureText.js';
import { addSpaceBefore, joinColumns } from './blocks.js';
import { drawCurve } from './drawCurve.js';
import { createBadge, layOutText } from './layOutText.js';
import { CONTENT_WIDTH, TEXT_STYLES } from './styles.js';

const VALUE_WIDTH = 150;
const DETAIL_X = 162;
const DETAIL_WIDTH = CONTENT_WIDTH - DETAIL_X;
const CURVE_HEIGHTS = { withBands: 144, withoutBands: 104 };
// A longer note goes below the block, which then always fits on a page.
const MAX_INLINE_NOTE_LENGTH = 160;
const SUFFIX_STYLE = { ...TEXT_STYLES.body, color: 'muted-foreground' };
// Puts the suffix on the value's baseline.
const SUFFIX_OFFSET = { x: 3, y: 10.5 };

function layOutValue({ label, value, suffix }) {
	const column = { width: VALUE_WIDTH };
	const valueLines = layOutText(value, TEXT_STYLES.total, column);
	const suffixLines = layOutText(suffix, SUFFIX_STYLE, column);
	const suffixX = measureText(value, TEXT_STYLES.total) + SUFFIX_OFFSET.x;
	const labelLines = layOutText(label, TEXT_STYLES.secondary, column);
	if (suffixX + measureText(suffix ?? '', SUFFIX_STYLE) > VALUE_WIDTH) {
		return [...labelLines, ...valueLines, ...suffixLines];
	}
	const valueRow = joinColumns([
		{ x: 0, blocks: valueLines },
		{ x: suffixX, y: SUFFIX_OFFSET.y, blocks: suffixLines },
	]);
	return [...labelLines, valueRow];
}

function layOutInterpretation({ band, remark, previous, bandNote }, width) {
	return [
		...addSpaceBefore(3, band ? [createBadge(band, width)] : []),
		...addSpaceBefore(6, layOutText(remark, TEXT_STYLES.cell, { width })),
		...layOutText(previous, TEXT_STYLES.secondary, { width }),
		...addSpaceBefore(6, layOutText(bandNote, TEXT_STYLES.caption, { width })),
	];
}

function layOutCurve({ series, formatters, caption }) {
	const width = DETAIL_WIDTH;
	const height = series.bands.length > 0 ? CURVE_HEIGHTS.withBands : CURVE_HEIGHTS.withoutBands;
	const { fontSize } = TEXT_STYLES.caption;
	const geometry = getChartGeometry(series, { width, height, fontSize, ...formatters });
	const captionLines = layOutText(caption, TEXT_STYLES.caption, { width, anchor: 'end' });
	return [{ height, markup: drawCurve(geometry) }, ...addSpaceBefore(2, captionLines)];
}

function createResultBlock(result) {
	const valueBlocks = layOutValue(result);
	const columns = result.curve
		? [
				{ x: 0, blocks: [...valueBlocks, ...layOutInterpretation(result, VALUE_WIDTH)] },
				{ x: DETAIL_X, blocks: layOutCurve(result.curve) },
			]
		: [
				{ x: 0, blocks: valueBlocks },
				{ x: DETAIL_X, y: 4, blocks: layOutInterpretation(result, DETAIL_WIDTH) },
			];
	return joinColumns(columns);
}

/**
 * Lays out `{ label, value, suffix?, band?, bandNote?, remark?, previous?, curve? }`, where `curve`
 * is `{ series, formatters, caption }`.
 */
export function layOutResult(result) {
	const { bandNote } = result;
	if (!bandNote || bandNote.length <= MAX_INLINE_NOTE_LENGTH) return [createResultBlock(result)];
	return [
		{ ...createResultBlock({ ...result, bandNote: null }), keepsWithNext: true },
		...addSpaceBefore(6, layOutText(bandNote, TEXT_STYLES.caption)),
	];
}
