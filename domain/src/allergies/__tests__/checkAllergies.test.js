import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { checkAllergies } from '../checkAllergies.js';

const CASES_DIRECTORY = new URL('cases/', import.meta.url);

/** Returns the `[allergy, drug, expected]` rows of a file of model-labelled cases. */
function readCases(fileName) {
	const lines = readFileSync(new URL(fileName, CASES_DIRECTORY), 'utf8').trim().split(/\r?\n/);
	return lines.slice(1).map((line) => line.split('\t'));
}

function getWarnings(allergy, drugName, ingredients) {
	return checkAllergies({ allergies: [allergy], drugName, ingredients }).warnings;
}

describe.each(readdirSync(CASES_DIRECTORY))('%s', (fileName) => {
	test.each(readCases(fileName))('allergy "%s", drug "%s": %s', (allergy, drugName, expected) => {
		expect(getWarnings(allergy, drugName)).toHaveLength(expected === 'warn' ? 1 : 0);
	});
});

test.each([
	['Tylenol', 'Doliprane', { reason: 'ingredient', ingredient: 'paracetamol' }],
	[
		'penicillin',
		'Augmentin',
		{ reason: 'class', ingredient: 'amoxicillin', memberLabel: 'a penicillin' },
	],
	['penicillin', 'penicillin', { reason: 'class', ingredient: null, memberLabel: 'a penicillin' }],
	[
		'aspirin',
		'Advil',
		{
			reason: 'sharedClass',
			ingredient: 'ibuprofen',
			memberLabel: 'an NSAID',
			allergen: 'aspirin',
		},
	],
	[
		'sulfonamides',
		'Lasix',
		{
			reason: 'lowRiskClass',
			ingredient: 'furosemide',
			memberLabel: 'a non-antibiotic sulfonamide',
		},
	],
	[
		'penicillin',
		'Keflex',
		{
			reason: 'crossReaction',
			ingredient: 'cefalexin',
			basis: 'sideChain',
			allergen: 'aminopenicillins',
		},
	],
	[
		'penicillin',
		'cefazolin',
		{
			reason: 'crossReaction',
			ingredient: 'cefazolin',
			basis: 'uncommon',
			allergen: 'penicillins',
		},
	],
	['zorblaxin (rash)', 'Zorblaxin 5 mg', { reason: 'name', ingredient: 'zorblaxin' }],
])('the warning for allergy "%s" and drug "%s" gives its reason', (allergy, drugName, expected) => {
	expect(getWarnings(allergy, drugName)).toEqual([{ allergy, ...expected }]);
});

test('a looked-up ingredient matches when the drug name does not', () => {
	expect(getWarnings('penicillin', 'Zorblax', ['amoxicillin'])).toHaveLength(1);
});

test('a looked-up ingredient that the table lacks matches by name', () => {
	expect(getWarnings('Zorblaxin', 'Quuxol', ['zorblaxin'])).toHaveLength(1);
});

test('a drug that an entry calls tolerated still matches', () => {
	expect(getWarnings('penicillin, tolerates azithromycin', 'azithromycin')).toHaveLength(1);
});

test('each matching allergy gets its own warning', () => {
	const allergies = ['codeine', 'latex', 'paracetamol'];

	const { warnings } = checkAllergies({ allergies, drugName: 'co-codamol' });

	expect(warnings.map(({ allergy }) => allergy)).toEqual(['codeine', 'paracetamol']);
});

test.each([
	['amoxicillin 500 MG Oral Capsule', [], true],
	['Doliprane 1 g, matin et soir', [], true],
	['amoxicillin 250 mg/5 ml banana flavour', [], true],
	['amoxicillin for sinusitis', [], true],
	['Zorblax', ['amoxicillin'], true],
	['Zorblax', [], false],
	['paracetamol / zorblaxin', [], false],
	['paracetamol', ['acetaminophen', 'zorblaxin'], false],
	['amoxcillin', [], false],
	['500 mg tablet', [], false],
	['', [], false],
])('drug "%s" with ingredients %j has isDrugRecognized %s', (drugName, ingredients, expected) => {
	expect(checkAllergies({ allergies: [], drugName, ingredients }).isDrugRecognized).toBe(expected);
});

test('no remark in brackets after an allergen suppresses its warning', () => {
	fc.assert(
		fc.property(fc.string({ unit: 'binary' }), (remark) => {
			expect(getWarnings(`penicillin (${remark})`, 'amoxicillin')).toHaveLength(1);
		}),
	);
});
