import Papa from 'papaparse';

const NEWLINE = '\r\n';

// Each pattern also matches text that already has the apostrophe, so escaping can be reversed.
const LEADING_FORMULA = /^['\s]*[=+\-@＝＋－＠]|^'*[\t\r]/;
// A spreadsheet that splits on semicolons or tabs, as French Excel does, starts a cell at these.
const INNER_FORMULA = /([;\t\r\n])(?=['" ]*[=+\-@])/g;
const ESCAPED_INNER_FORMULA = /([;\t\r\n])'(?=['" ]*[=+\-@])/g;

function escapeInnerFormulas(value) {
	return typeof value === 'string' ? value.replace(INNER_FORMULA, "$1'") : value;
}

/**
 * Returns `rows`, each an array of cells, as CSV lines that can be appended to a file. Text that a
 * spreadsheet would run as a formula gets an apostrophe before it. Numbers are left as they are.
 */
export function formatCsvRows(rows) {
	if (rows.length === 0) return '';
	const escapedRows = rows.map((row) => row.map(escapeInnerFormulas));
	return Papa.unparse(escapedRows, { escapeFormulae: LEADING_FORMULA, newline: NEWLINE }) + NEWLINE;
}

/** Returns a CSV file, or the start of one. Excel needs the byte-order mark to read UTF-8. */
export function formatCsv(header, rows = []) {
	return Papa.BYTE_ORDER_MARK + formatCsvRows([header, ...rows]);
}

/** Returns the text that a cell written by `formatCsvRows` had before it was escaped. */
export function unescapeCsvCell(cell) {
	const isEscaped = cell.startsWith("'") && LEADING_FORMULA.test(cell.slice(1));
	return (isEscaped ? cell.slice(1) : cell).replace(ESCAPED_INNER_FORMULA, '$1');
}

/** `columns` maps each header to the function that reads its cell from `source`. */
export function buildCsvRow(columns, source) {
	return Object.values(columns).map((getCell) => getCell(source));
}
