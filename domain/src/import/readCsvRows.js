import escapeRegExp from 'lodash/escapeRegExp.js';
import Papa from 'papaparse';

/** Papa Parse reads a quotation mark after a space as text, which splits `a, "b, c"` in three. */
function removeSpacesBeforeQuotes(text, delimiter) {
	if (!text.includes(' "')) return text;
	// An unbounded repetition would overflow the stack on a file of quotation marks.
	const quotedCell = new RegExp(`(^|${escapeRegExp(delimiter)}) *((?:"[^"]*"){1,9999})`, 'gm');
	return text.replace(quotedCell, '$1$2');
}

/** A spreadsheet can save a million empty rows below the data. */
function removeTrailingEmptyRows(text, { delimiter, newline }) {
	const blankCharacters = `${delimiter} \r\n`;
	let index = text.length;
	while (index > 0 && blankCharacters.includes(text[index - 1])) index -= 1;
	const lineEnd = text.indexOf(newline, index);
	return lineEnd === -1 ? text : text.slice(0, lineEnd + 1);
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
	const content = removeTrailingEmptyRows(text, { delimiter, newline });
	Papa.parse(removeSpacesBeforeQuotes(content, delimiter), {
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
