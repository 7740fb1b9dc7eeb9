import { assignColumn, recognizeColumns } from '../columns.js';

test.each([
	['last_name', 'lastName'],
	['PatientSurname', 'lastName'],
	['Patient’s last name', 'lastName'],
	['NOM DE FAMILLE', 'lastName'],
	['Given name(s)', 'firstName'],
	['Prénom du patient', 'firstName'],
	['Name (Last, First)', 'fullName'],
	['Nom, prénom', 'fullName'],
	['Nom du patient', 'fullName'],
	['D.O.B.', 'birthDate'],
	['Date of birth (DD/MM/YYYY)', 'birthDate'],
	['Né(e) le', 'birthDate'],
	['Patient sex', 'sex'],
	['N° dossier', 'recordNumber'],
	['Nº de dossier', 'recordNumber'],
	['Record #', 'recordNumber'],
	['Patient #', 'recordNumber'],
	['Allergies médicamenteuses', 'allergies'],
	['Known allergies', 'allergies'],
	['Allergy 2', 'allergies'],
	['No known allergies', 'hasNoKnownAllergies'],
	['E-mail', 'contacts'],
	['HomePhone', 'contacts'],
	['N° de téléphone', 'contacts'],
	['Address line 1', 'contacts'],
	['Lieu de naissance', null],
	['Country of birth', null],
	['Allergy review date', null],
	['Doctor name', null],
	['#', null],
])('maps the header "%s" to %s', (header, field) => {
	expect(recognizeColumns([header])).toEqual([field]);
});

test.each([
	[
		['Nom', 'Prénom'],
		['lastName', 'firstName'],
	],
	[
		['Name', 'Surname'],
		['firstName', 'lastName'],
	],
	[
		['Name', 'Last name', 'First name'],
		[null, 'lastName', 'firstName'],
	],
	[
		['Nom de naissance', 'Nom', 'Prénom'],
		[null, 'lastName', 'firstName'],
	],
	[
		['ID', 'MRN'],
		[null, 'recordNumber'],
	],
])('maps the headers %j to %j', (headers, columnFields) => {
	expect(recognizeColumns(headers)).toEqual(columnFields);
});

test('assigning a field takes it from the column that had it', () => {
	expect(assignColumn(['lastName', null], 1, 'lastName')).toEqual([null, 'lastName']);
});

test('assigning contacts keeps the other contact columns', () => {
	expect(assignColumn(['contacts', null], 1, 'contacts')).toEqual(['contacts', 'contacts']);
});
