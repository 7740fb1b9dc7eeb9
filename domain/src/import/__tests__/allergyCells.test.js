import { formatAllergyCell, parseAllergyCell } from '../allergyCells.js';

test.each([
	'none',
	'None known',
	'NKDA',
	'N.K.D.A.',
	'nil',
	'No known drug allergies',
	'Aucune',
	'néant',
	'RAS',
	'Pas d’allergie connue',
])('reads "%s" as no known allergies', (text) => {
	expect(parseAllergyCell(text)).toEqual({ allergies: [], hasNoKnownAllergies: true });
});

test.each(['', '-', '?', 'N/A', 'unknown', 'Not recorded', 'non renseigné', 'No food allergies'])(
	'reads "%s" as not recorded',
	(text) => {
		expect(parseAllergyCell(text)).toEqual({ allergies: [], hasNoKnownAllergies: false });
	},
);

test.each([
	['penicillin (rash, 2019); latex | iodine', ['penicillin (rash, 2019)', 'latex', 'iodine']],
	['NKDA, latex', ['latex']],
	['none except latex', ['none except latex']],
	['non-steroidal anti-inflammatories', ['non-steroidal anti-inflammatories']],
	['unknown drug allergy', ['unknown drug allergy']],
	['青霉素', ['青霉素']],
])('reads "%s" as the allergies %j', (text, allergies) => {
	expect(parseAllergyCell(text)).toEqual({ allergies, hasNoKnownAllergies: false });
});

test('writes ordinary allergies as a plain list', () => {
	expect(formatAllergyCell({ allergies: ['penicillin', 'latex'] })).toBe('penicillin; latex');
});

test('writes JSON when a plain list would split an allergy', () => {
	expect(formatAllergyCell({ allergies: ['nuts, all kinds'] })).toBe('["nuts, all kinds"]');
});
