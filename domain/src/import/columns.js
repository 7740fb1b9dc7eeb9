import capitalize from 'lodash/capitalize.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { CONTACT_KEYS, HEADER_KEYS, NAME_KEYS } from './headerNames.js';
import { createWordKey, listWords } from './listWords.js';

// `columnFields` has one element per column of the file: one of these, or null to leave it out.
export const COLUMN_FIELDS = [...Object.keys(HEADER_KEYS), 'contacts'];

const MULTI_COLUMN_FIELDS = ['allergies', 'contacts'];
const MAX_HEADER_LENGTH = 100;
const REMARKS = /\([^()]*\)|\[[^[\]]*\]|\b(dd|mm|jj|yyyy|aaaa)\b|['’]s\b|\d/gi;
const PATIENT_AFFIX = /^patient|(du)?patient$/;
const CONTACT_QUALIFIERS =
	/\b(home|work|main|primary|line|number|no|num|numero|n|de|fixe|domicile|travail)\b/g;
const ALLERGY_WORDS =
	/^allergies (and|et|alerts|intolerances|reactions|connues|medicamenteuses|alimentaires)\b|^(known|drug|food|medication|other) allergy$| allergies$/;
const FOOD_WORDS = /^food|alimentaire/i;
const OTHER_CONTACT_WORDS = /\b(phone|telephone|tel|emergency contact|kin|urgence|prevenir)\b/;

/** Returns the keys of `header` as written, then without remarks such as "(DD/MM/YYYY)" or "2". */
function listHeaderKeys(header) {
	const name = header.replace('#', ' number');
	const plainKey = createWordKey(name.replace(REMARKS, ''));
	return [createWordKey(name), plainKey, plainKey.replace(PATIENT_AFFIX, '')];
}

function findRank(knownKeys, headerKeys) {
	return knownKeys.findIndex((key) => headerKeys.includes(key));
}

function findContactRank(header) {
	const words = listWords(header.replace(REMARKS, '').replace(/([a-z])([A-Z])/g, '$1 $2'));
	return findRank(CONTACT_KEYS, listHeaderKeys(words.join(' ').replace(CONTACT_QUALIFIERS, '')));
}

/** Returns `{ field, rank }`. `field` is 'name' for one of NAME_KEYS, and null if unknown. */
function matchHeader(header) {
	if (header === '' || header.length > MAX_HEADER_LENGTH) return { field: null };
	const headerKeys = listHeaderKeys(header);
	for (const [field, knownKeys] of Object.entries({ ...HEADER_KEYS, name: NAME_KEYS })) {
		const rank = findRank(knownKeys, headerKeys);
		if (rank !== -1) return { field, rank };
	}
	const words = listWords(header).join(' ');
	if (ALLERGY_WORDS.test(words)) return { field: 'allergies' };
	const isContact = findContactRank(header) !== -1 || OTHER_CONTACT_WORDS.test(words);
	return { field: isContact ? 'contacts' : null };
}

/** "Nom" beside "Prénom" is the last name, and "Name" beside "Surname" the first name. */
function resolveNameMatch(match, fields) {
	const [hasLastName, hasFirstName] = [fields.includes('lastName'), fields.includes('firstName')];
	const key = NAME_KEYS[match.rank];
	if (key === 'nom' && hasFirstName) return { field: 'lastName', rank: -1 };
	if (key === 'name' && hasLastName !== hasFirstName) {
		return { field: hasFirstName ? 'lastName' : 'firstName', rank: 0 };
	}
	return { field: 'fullName', rank: HEADER_KEYS.fullName.length + match.rank };
}

/** Returns the `columnFields` that `headers` name. */
export function recognizeColumns(headers) {
	const rawMatches = headers.map(matchHeader);
	const rawFields = rawMatches.map(({ field }) => field);
	const matches = rawMatches.map((match) =>
		match.field === 'name' ? resolveNameMatch(match, rawFields) : match,
	);
	const listMatches = (field) => matches.filter((match) => match.field === field);
	const hasBothNames = listMatches('lastName').length > 0 && listMatches('firstName').length > 0;
	return matches.map((match) => {
		const { field } = match;
		if (field === null || MULTI_COLUMN_FIELDS.includes(field)) return field;
		if (field === 'fullName' && hasBothNames) return null;
		return match === minBy(listMatches(field), 'rank') ? field : null;
	});
}

/** Returns `columnFields` with `field` at `columnIndex`, and off any column that it replaces. */
export function assignColumn(columnFields, columnIndex, field) {
	const isReplaced = (otherField) => otherField === field && !MULTI_COLUMN_FIELDS.includes(field);
	return columnFields.map((otherField, index) => {
		if (index === columnIndex) return field;
		return isReplaced(otherField) ? null : otherField;
	});
}

/** Returns the required fields that no column holds. */
export function listMissingFields(columnFields) {
	const nameFields = columnFields.includes('fullName') ? [] : ['lastName', 'firstName'];
	return [...nameFields, 'birthDate'].filter((field) => !columnFields.includes(field));
}

function listColumnIndexes(columnFields, field) {
	return [...columnFields.keys()].filter((index) => columnFields[index] === field);
}

/** Returns the allergy columns as `{ index, isFoodOnly }`, "Allergy 1" before "Allergy 2". */
export function listAllergyColumns(headers, columnFields) {
	const indexes = sortBy(listColumnIndexes(columnFields, 'allergies'), (index) =>
		createWordKey(headers[index]),
	);
	return indexes.map((index) => ({ index, isFoodOnly: FOOD_WORDS.test(headers[index]) }));
}

/**
 * Returns the contact columns as `{ index, label }`, in an order that does not depend on the file's.
 * A column that may hold someone else's details, such as "Next of kin", has its header as `label`.
 */
export function listContactColumns(headers, columnFields) {
	const columns = listColumnIndexes(columnFields, 'contacts').map((index) => {
		const rank = findContactRank(headers[index]);
		return rank === -1
			? { index, rank: CONTACT_KEYS.length, label: capitalize(headers[index]) }
			: { index, rank, label: '' };
	});
	return sortBy(columns, ['rank', 'label']);
}
