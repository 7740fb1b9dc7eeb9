import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../limits.js';
import { parsePatientCsv } from '../parsePatientCsv.js';

const HEADER = 'Last name,First name,Date of birth';
const parseCsv = (text, options) =>
	parsePatientCsv(text, { currentDate: '2027-01-08', ...options });
const parseLines = (lines, options) => parseCsv(lines.join('\n'), options);

/** Parses one valid patient with the additional columns `header`. */
const parseCells = (header, cells) =>
	parseLines([`${HEADER},${header}`, `Moreau,Hélène,1959-03-14,${cells}`]);

const ROWS = [
	['Last name', 'First name', 'Date of birth', 'Sex', 'MRN', 'Allergies', 'Phone', 'Email'],
	['Moreau', 'Hélène', '1959-03-14', 'F', '00142', '"penicillin, latex"', '0612', 'h@example.org'],
	['Adeyemi', 'Tunde', '1972-12-30', 'M', '', 'NKDA', '', ''],
];
const joinRows = (rows, delimiter = ',', newline = '\n') =>
	rows.map((cells) => cells.join(delimiter)).join(newline);
const CLEAN_CSV = joinRows(ROWS);

test('reads every field of a clean file', () => {
	expect(parseCsv(CLEAN_CSV)).toEqual({
		patients: [
			{
				lastName: 'Moreau',
				firstName: 'Hélène',
				birthDate: '1959-03-14',
				sex: 'f',
				recordNumber: '00142',
				allergies: ['penicillin', 'latex'],
				hasNoKnownAllergies: false,
				contacts: '0612\nh@example.org',
			},
			{
				lastName: 'Adeyemi',
				firstName: 'Tunde',
				birthDate: '1972-12-30',
				sex: 'm',
				recordNumber: null,
				allergies: [],
				hasNoKnownAllergies: true,
				contacts: '',
			},
		],
		errors: [],
	});
});

test.each([
	['semicolons', joinRows(ROWS, ';')],
	['tabs', joinRows(ROWS, '\t')],
	['a space after each comma', joinRows(ROWS, ', ')],
	['CRLF line ends', joinRows(ROWS, ',', '\r\n')],
	['CR line ends', joinRows(ROWS, ',', '\r')],
	['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
	['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
	['a title with commas above semicolons', `Patients, Lyon, 2027\n\n${joinRows(ROWS, ';')}`],
	['a sep= line', `sep=;\n${joinRows(ROWS, ';')}`],
	['empty rows', `${joinRows(ROWS, ',', '\n,,,\n \n')}\n,,,,,,,\n\n`],
	[
		'a delimiter after each data row',
		joinRows(ROWS.map((cells, index) => (index ? [...cells, ''] : cells))),
	],
	['an upper-case header', CLEAN_CSV.replace(/.*/, (header) => header.toUpperCase())],
	['a repeated header', joinRows([ROWS[0], ROWS[1], ROWS[0], ROWS[2]])],
	['reversed columns', joinRows(ROWS.map((cells) => cells.toReversed()))],
	['an unknown column', joinRows(ROWS.map((cells) => ['Insurer', ...cells]))],
	['decomposed accents', CLEAN_CSV.normalize('NFD')],
	['a record number written as a text formula', CLEAN_CSV.replace('00142', '="00142"')],
])('a file with %s gives the result of the clean file', (_variant, text) => {
	expect(parseCsv(text)).toEqual(parseCsv(CLEAN_CSV));
});

describe('values', () => {
	test.each([
		['Female', 'f'],
		['FÉMININ', 'f'],
		['H', 'm'],
		['masculin', 'm'],
		['Non-binary', 'other'],
		['inconnu', 'unknown'],
		['', 'unknown'],
	])('reads the sex "%s" as %s', (cell, sex) => {
		expect(parseCells('Sexe', cell).patients).toMatchObject([{ sex }]);
	});

	test('splits a single name column at its comma', () => {
		const { patients } = parseLines(['Patient name,DOB', '"van der Berg, Anna Maria",1980-03-01']);

		expect(patients).toMatchObject([{ lastName: 'van der Berg', firstName: 'Anna Maria' }]);
	});

	test('labels the contact details of another person', () => {
		const { patients } = parseCells('EMERGENCY CONTACT,Mobile', '0698,0612');

		expect(patients[0].contacts).toBe('0612\nEmergency contact: 0698');
	});

	test('keeps the allergy of one column when another says none', () => {
		const { patients } = parseCells('Drug allergies,Food allergies', 'none,peanuts');

		expect(patients).toMatchObject([{ allergies: ['peanuts'], hasNoKnownAllergies: false }]);
	});

	test('does not read "none" under food allergies as no known allergies', () => {
		const { patients } = parseCells('Drug allergies,Food allergies', ',none');

		expect(patients).toMatchObject([{ allergies: [], hasNoKnownAllergies: false }]);
	});

	test('reads a yes in an NKDA column as no known allergies', () => {
		expect(parseCells('NKDA', 'yes').patients).toMatchObject([
			{ allergies: [], hasNoKnownAllergies: true },
		]);
	});

	test('keeps the first row of a file without a header', () => {
		const columnFields = ['lastName', 'firstName', 'birthDate'];

		const { patients } = parseLines(['Moreau;Hélène;14/03/1959', 'Adeyemi;Tunde;30/12/1972'], {
			columnFields,
		});

		expect(patients).toMatchObject([{ lastName: 'Moreau' }, { lastName: 'Adeyemi' }]);
	});
});

describe('day and month', () => {
	const parseDates = (dates, options) =>
		parseLines([HEADER, ...dates.map((date, index) => `Name${index},Ann,${date}`)], options);

	test.each([
		['25/12/1990', '1980-04-03'],
		['12/25/1990', '1980-03-04'],
	])('%s in the same file makes 03/04/1980 mean %s', (otherDate, expected) => {
		expect(parseDates(['03/04/1980', otherDate]).patients[0].birthDate).toBe(expected);
	});

	test.each([
		['no date proves an order', ['1990-12-25', '05/05/1990']],
		['dates prove both orders', ['25/12/1990', '12/25/1990']],
	])('does not guess when %s', (_condition, otherDates) => {
		expect(parseDates(['03/04/1980', ...otherDates]).errors).toEqual([
			{ row: 2, code: 'ambiguous_date', field: 'birthDate', value: '03/04/1980' },
		]);
	});

	test('applies dateOrder to an ambiguous date', () => {
		expect(parseDates(['03/04/1980'], { dateOrder: 'monthFirst' }).patients[0].birthDate).toBe(
			'1980-03-04',
		);
	});

	test('refuses a date that contradicts dateOrder', () => {
		expect(parseDates(['25/12/1990'], { dateOrder: 'monthFirst' }).errors).toMatchObject([
			{ code: 'other_date_order' },
		]);
	});
});

describe('row errors', () => {
	test.each([
		[',Ann,1980-03-01', 'required', 'lastName'],
		['Lee,Ann,', 'required', 'birthDate'],
		['Lee,Ann,2027-01-09', 'birth_date_in_future', 'birthDate'],
		['Lee,Ann,1880-03-01', 'birth_date_too_old', 'birthDate'],
		['Lee,Ann,1980-03-01,2', 'unknown_sex', 'sex'],
		['Lee,Ann,1980-03-01,F,1.59037E+14', 'rounded_number', 'recordNumber'],
		['Lee,H\uFFFDlène,1980-03-01', 'not_utf8', 'firstName'],
	])('reports "%s" as %s', (line, code, field) => {
		expect(parseLines([`${HEADER},Sex,MRN`, line])).toMatchObject({
			patients: [],
			errors: [{ row: 2, code, field }],
		});
	});

	test('reports a name over the length limit', () => {
		const { errors } = parseLines([HEADER, `${'a'.repeat(101)},Ann,1980-03-01`]);

		expect(errors).toMatchObject([{ code: 'too_long', field: 'lastName' }]);
	});

	test('does not guess the order of a full name without a comma', () => {
		expect(parseLines(['Name,DOB', 'Martin Thomas,1980-03-01']).errors).toMatchObject([
			{ code: 'name_order_unknown' },
		]);
	});

	test('refuses a row whose unquoted comma would move an allergy into the next column', () => {
		expect(parseCells('Allergies,Phone', 'penicillin, latex,0612').errors).toEqual([
			{ row: 2, code: 'extra_cells' },
		]);
	});

	test('refuses a row that is wider than the others, even if its last cell is empty', () => {
		const { errors } = parseCsv(`${CLEAN_CSV}\nLee,Ann,1980-03-01,F,,penicillin, latex,,`);

		expect(errors).toEqual([{ row: 4, code: 'extra_cells' }]);
	});

	test('numbers rows as a spreadsheet does', () => {
		const { errors } = parseLines([
			'Patients',
			'',
			`${HEADER},Address`,
			'Lee,Ann,1980-03-01,"1 High St\nLeeds"',
			'',
			'Total: 1',
		]);

		expect(errors).toMatchObject([{ row: 6, code: 'single_cell' }]);
	});
});

describe('duplicates', () => {
	const parseSecondRow = (line) =>
		parseLines([`${HEADER},MRN,Allergies`, 'Martin,Hélène,1950-04-02,R-1,latex', line]);

	test.each([
		['MARTIN,Helene,2 April 1950,,', 'duplicate'],
		['Hélène,Martin,1950-04-02,,Latex', 'duplicate'],
		['Martin,Hélène,1950-04-02,R-1,iodine', 'duplicate_with_allergy'],
		['Lee,Ann,1980-03-01,r1,', 'duplicate_record_number'],
	])('skips "%s" as %s of an earlier row', (line, code) => {
		expect(parseSecondRow(line)).toMatchObject({
			patients: [{ lastName: 'Martin' }],
			errors: [{ row: 3, code, otherRow: 2 }],
		});
	});

	test('imports a namesake with another birth date', () => {
		expect(parseSecondRow('Martin,Hélène,1951-04-02,,').patients).toHaveLength(2);
	});

	test('skips the patients that the space has', () => {
		const existingPatients = parseCsv(CLEAN_CSV).patients.slice(0, 1);

		expect(parseCsv(CLEAN_CSV, { existingPatients })).toMatchObject({
			patients: [{ lastName: 'Adeyemi' }],
			errors: [{ row: 2, code: 'duplicate', otherRow: null }],
		});
	});
});

describe('refused files', () => {
	test.each([
		['no text', '', { code: 'no_rows' }],
		['only a header', HEADER, { code: 'no_rows' }],
		['one column', 'Moreau\nAdeyemi', { code: 'no_table' }],
		[
			'no birth date column',
			'Nom,Prénom\nMoreau,Hélène',
			{ code: 'missing_column', field: 'birthDate' },
		],
		[
			'an unclosed quote',
			`${HEADER}\n"Lee,Ann,1980-03-01\nRoy,Al,1981-03-01`,
			{ code: 'unbalanced_quote', row: 2 },
		],
		['too many rows', HEADER + '\na,b,c'.repeat(MAX_IMPORT_ROWS + 1), { code: 'too_many_rows' }],
		['too many bytes', 'a'.repeat(MAX_IMPORT_BYTES + 1), { code: 'file_too_large' }],
	])('refuses a file with %s', (_condition, text, error) => {
		expect(parseCsv(text)).toEqual({ patients: [], errors: [error] });
	});

	test('reads a file of exactly the row limit', () => {
		expect(parseCsv(HEADER + '\na,b,c'.repeat(MAX_IMPORT_ROWS)).errors).toHaveLength(
			MAX_IMPORT_ROWS,
		);
	});

	test('throws without currentDate', () => {
		expect(() => parsePatientCsv(CLEAN_CSV)).toThrow('options.currentDate');
	});
});
