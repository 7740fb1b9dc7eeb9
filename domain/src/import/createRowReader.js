import { unescapeCsvCell } from '../csv/formatCsv.js';
import { createPatientSchema } from '../schemas/patient.js';
import { parseAllergyCell } from './allergyCells.js';
import { readBirthDate } from './birthDates.js';
import { listAllergyColumns, listContactColumns } from './columns.js';
import { createWordKey } from './listWords.js';

/** Longer than any valid field. It bounds the work that one cell can cause. */
const MAX_CELL_LENGTH = 25_000;
// How exports keep a spreadsheet from dropping leading zeros: ="00142".
const TEXT_FORMULA = /^="([^"]*)"$/;
// How a spreadsheet saves a long number, without its last digits: 1.59037E+14.
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d\d$/i;

const SEX_NAMES = {
	f: 'f, female, woman, girl, femme, féminin, fille',
	m: 'm, male, man, boy, h, homme, masculin, garçon',
	other: 'other, o, x, non-binary, intersex, autre, non binaire, intersexe',
	unknown: `-, unknown, u, n/a, null, not known, not specified, not stated, unspecified,
		prefer not to say, indeterminate, i, inconnu, inconnue, indéterminé, non renseigné, non précisé`,
};
const SEXES_BY_KEY = new Map(
	Object.entries(SEX_NAMES).flatMap(([sex, names]) =>
		names.split(',').map((name) => [createWordKey(name), sex]),
	),
);
const AFFIRMATIONS = /^(yes|y|true|1|x|oui|o|vrai)$/i;

function decodeCell(cell = '') {
	return unescapeCsvCell(cell.replace(TEXT_FORMULA, '$1'));
}

function getCellErrorCode(cell) {
	if (cell.length > MAX_CELL_LENGTH) return 'too_long';
	// U+FFFD marks a letter that was lost when another encoding was read as UTF-8.
	return cell.includes('\uFFFD') ? 'not_utf8' : null;
}

/** Returns `{ lastName, firstName }`, or null when the order of the names is not known. */
function readName(getCell) {
	const name = { lastName: getCell('lastName'), firstName: getCell('firstName') };
	if ((name.lastName && name.firstName) || !getCell('fullName')) return name;
	const parts = getCell('fullName').split(',');
	return parts.length === 2 ? { lastName: parts[0], firstName: parts[1] } : null;
}

function readAllergies(cells, allergyColumns, noKnownAllergiesCell) {
	const columns = allergyColumns.map(({ index, isFoodOnly }) => ({
		...parseAllergyCell(cells[index]),
		isFoodOnly,
	}));
	const allergies = columns.flatMap((column) => column.allergies);
	const isDenied =
		AFFIRMATIONS.test(noKnownAllergiesCell) ||
		columns.some(({ hasNoKnownAllergies, isFoodOnly }) => hasNoKnownAllergies && !isFoodOnly);
	return { allergies, hasNoKnownAllergies: isDenied && allergies.length === 0 };
}

function joinContacts(cells, contactColumns) {
	return contactColumns
		.filter(({ index }) => cells[index])
		.map(({ index, label }) => (label ? `${label}: ${cells[index]}` : cells[index]))
		.join('\n');
}

/** Returns `readRow(cells)`, which returns `{ patient }` or `{ error: { code, field?, value? } }`. */
export function createRowReader({ headers, maxCellCount }, options) {
	const { columnFields, currentDate } = options;
	const schema = createPatientSchema(currentDate);
	const allergyColumns = listAllergyColumns(headers, columnFields);
	const contactColumns = listContactColumns(headers, columnFields);

	function readCells(cells) {
		const getCell = (field) => cells[columnFields.indexOf(field)] ?? '';
		const buildError = (code, field) => ({ error: { code, field, value: getCell(field) } });

		const name = readName(getCell);
		if (!name) return buildError('name_order_unknown', 'fullName');
		const birthDate = readBirthDate(getCell('birthDate'), options);
		if (birthDate.code) return buildError(birthDate.code, 'birthDate');
		const sex = SEXES_BY_KEY.get(createWordKey(getCell('sex')));
		if (!sex) return buildError('unknown_sex', 'sex');
		if (ROUNDED_NUMBER.test(getCell('recordNumber')))
			return buildError('rounded_number', 'recordNumber');

		const { data, error } = schema.safeParse({
			...name,
			birthDate: birthDate.value,
			sex,
			recordNumber: getCell('recordNumber'),
			...readAllergies(cells, allergyColumns, getCell('hasNoKnownAllergies')),
			contacts: joinContacts(cells, contactColumns),
		});
		return error ? buildError(error.issues[0].message, error.issues[0].path[0]) : { patient: data };
	}

	return function readRow(rawCells) {
		if (rawCells.length === 1) return { error: { code: 'single_cell', value: rawCells[0] } };
		// An unquoted delimiter moves each later value into the wrong column.
		if (rawCells.length > maxCellCount || rawCells.slice(headers.length).some(Boolean)) {
			return { error: { code: 'extra_cells' } };
		}
		const cells = columnFields.map((field, index) => (field ? decodeCell(rawCells[index]) : ''));
		const invalidIndex = cells.findIndex(getCellErrorCode);
		if (invalidIndex === -1) return readCells(cells);
		const value = cells[invalidIndex];
		return { error: { code: getCellErrorCode(value), field: columnFields[invalidIndex], value } };
	};
}
