import countBy from 'lodash/countBy.js';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { recognizeColumns } from './columns.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from './limits.js';
import { readCsvRows } from './readCsvRows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 20;
const MIN_HEADER_FIELD_COUNT = 2;
const DATE_LIKE = /\d{4}|\d[/.-]\d/;

const countCells = ({ cells }) => cells.filter(Boolean).length;

function countFields({ cells }) {
	return new Set(recognizeColumns(cells.slice(0, MAX_IMPORT_COLUMNS)).filter(Boolean)).size;
}

function getCommonValue(numbers) {
	const counts = countBy(numbers);
	return maxBy(numbers, (number) => counts[number]);
}

/**
 * Returns the first row of the table as `{ delimiter, row, cells, isHeader }`: the row that names
 * the most fields, or else the first that is about as wide as the widest. A title misleads Papa
 * Parse's own choice of delimiter, so each one is tried.
 */
function findFirstRow(sample, newline) {
	const candidates = DELIMITERS.flatMap((delimiter) => {
		const { rows } = readCsvRows(sample, { delimiter, newline, maxRowCount: SAMPLE_ROW_COUNT });
		return rows.map((row) => ({ ...row, delimiter }));
	}).filter((candidate) => countCells(candidate) > 1);
	if (candidates.length === 0) return null;

	const header = maxBy(candidates, countFields);
	if (countFields(header) >= MIN_HEADER_FIELD_COUNT) return { ...header, isHeader: true };

	const { delimiter, cells } = maxBy(candidates, countCells);
	const firstRow = candidates.find(
		(candidate) => candidate.delimiter === delimiter && candidate.cells.length > cells.length / 2,
	);
	return { ...firstRow, isHeader: !firstRow.cells.some((cell) => DATE_LIKE.test(cell)) };
}

/**
 * Returns `{ table: { headers, rows, maxCellCount } }`, or `{ error: { code, row? } }` when no row
 * can be imported. `headers` are empty strings if the file has none.
 */
export function readTable(fileText) {
	if (fileText.length > MAX_IMPORT_BYTES) return { error: { code: 'file_too_large' } };
	// Fixed-width exports pad with NUL, which PostgreSQL cannot store.
	const text = fileText.normalize('NFC').replaceAll('\0', '');
	const sample = text.slice(0, SAMPLE_LENGTH);
	// Cells are trimmed, so '\n' also reads CRLF, and files that mix the two.
	const newline = Papa.parse(sample, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
	const firstRow = findFirstRow(sample, newline);
	if (!firstRow) return { error: { code: text.trim() === '' ? 'no_rows' : 'no_table' } };
	const { delimiter, isHeader } = firstRow;
	if (firstRow.cells.length > MAX_IMPORT_COLUMNS) return { error: { code: 'too_many_columns' } };

	const maxRowCount = SAMPLE_ROW_COUNT + MAX_IMPORT_ROWS + 1;
	const { rows: fileRows, malformedRow } = readCsvRows(text, { delimiter, newline, maxRowCount });
	if (malformedRow) return { error: { code: 'unbalanced_quote', row: malformedRow } };
	const bodyRows = fileRows.filter(({ row }) => row >= firstRow.row).slice(isHeader ? 1 : 0);
	if (bodyRows.length > MAX_IMPORT_ROWS) return { error: { code: 'too_many_rows' } };

	const headers = firstRow.cells.map((cell) => (isHeader ? cell : ''));
	// A printed report repeats its header on each page.
	const rows = bodyRows.filter(({ cells }) => cells[0] !== headers[0] || !isEqual(cells, headers));
	if (rows.length === 0) return { error: { code: 'no_rows' } };
	// Some exports end each row but the header with a delimiter.
	const cellCounts = rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells.length);
	const maxCellCount = Math.max(headers.length, getCommonValue(cellCounts));
	return { table: { headers, rows, maxCellCount } };
}
