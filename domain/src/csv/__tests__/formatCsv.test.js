import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsv, formatCsvRows, unescapeCsvCell } from '../formatCsv.js';

const parseFirstRow = (csv) => Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[0];

test('a file has a byte-order mark, a header and CRLF line ends', () => {
	const csv = formatCsv(['name', 'total'], [['Hélène', 3]]);

	expect(csv).toBe('\ufeffname,total\r\nHélène,3\r\n');
});

test('no rows give no text', () => {
	expect(formatCsvRows([])).toBe('');
});

test('null and undefined are empty cells', () => {
	expect(formatCsvRows([['a', null, undefined]])).toBe('a,,\r\n');
});

test('a negative number stays a number', () => {
	expect(formatCsvRows([[-2.5]])).toBe('-2.5\r\n');
});

test.each(['=1+1', '+33 6 00', '-1', '@SUM(A1)', '\tx', '\rx', '  =1', '＝1', '=1\nsecond line'])(
	'the text %j gets a leading apostrophe',
	(text) => {
		expect(parseFirstRow(formatCsvRows([[text]]))).toEqual([`'${text}`]);
	},
);

test('splitting on semicolons gives no cell that starts a formula', () => {
	const csv = formatCsvRows([['first', 'a;=1+1;\n@SUM(A1)']]);

	expect(csv.split(/[;\n]/).filter((cell) => /^[=@]/.test(cell))).toEqual([]);
});

test('unescapeCsvCell restores any text that was written', () => {
	const unit = fc.constantFrom(...`'"=+-@;, \t\r\na`);

	fc.assert(
		fc.property(fc.string({ unit }), (text) => {
			const [cell] = parseFirstRow(formatCsvRows([[text, 'last']]));
			return unescapeCsvCell(cell) === text;
		}),
		{ numRuns: 5000, seed: 1 },
	);
});
