import escapeRegExp from 'lodash/escapeRegExp.js';
import Papa from 'papaparse';

/** Papa Parse reads a quotation mark after a space as text, which splits `a, "b, c"` in three. */
function removeSpacesBeforeQuotes(text, delimiter) {
	if (!text.includes(' "')) return text;
	const quotedCell = new RegExp(`(^|${escapeRegExp(delimiter)}) *((?:"[^"]*")+)`, 'gm');
	return text.replace(quotedCell, '$1$2');
}

/**
 * Returns `rows`, the first `maxRowCount` rows that hold text, as `{ row, cells }`. `row` is the
 * number that a spreadsheet shows. Reading stops at `malformedRow`, the first row with an unbalanced
 * quotation mark, since the rows after it cannot be told apart.
 */
export function readCsvRows(text, { delimiter, newline, maxRowCount }) {
	const rows = [];
	let row = 0;
	let malformedRow = null;
	Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
		delimiter,
		newline,
		// Fast mode splits the whole text before the first step.
		fastMode: false,
		step({ data, errors }, parser) {
			row += 1;
			const cells = data.map((cell) => cell.trim());
			if (errors.length > 0) malformedRow = row;
			else if (cells.some(Boolean)) rows.push({ row, cells });
			if (malformedRow || rows.length === maxRowCount) parser.abort();
		},
	});
	return { rows, malformedRow };
}
