import { pickFile } from '../../support/browser/documentActions.js';
import { buildLargePatientCsv } from '../../support/patientCsv.js';

const LOCATION = '/import-patients';

const PRACTICE_CSV = `Patients of the Orchard Road surgery

Surname;Forename;DOB;Sex;Patient no;Allergies;Mobile;Email;Insurer
Ashworth;Imogen;23/04/1988;F;A-2210;none;07700 900412;imogen@example.org;Northgate
Okonkwo-Fitzgerald;Chukwuemeka Alexander;05/11/1946;M;A-2211;penicillin, iodine;07700 900871;;
Moreau;Hélène;14/03/1959;F;;penicillin;;;
Petrov;Ilya;31/02/1975;M;A-2213;;;;Meridian
Lindqvist;Saga;30/06/2015;F;A-2214;;07700 900236;;
Rahman;;12/09/1964;M;A-2215;NKDA;;;
Ashworth;Imogen;23/04/1988;F;A-2210;latex;;;
Duarte;Beatriz;17/01/1993;F;A-2217;peanuts;;beatriz@example.org;
`;

const UNKNOWN_HEADERS_CSV = `Nachname,Vorname,Geboren
Keller,Lukas,03/04/1980
Brandt,Mia,11/06/1992
`;

const pressControl = (page, role, name) => page.getByRole(role, { name }).first().click();

function pickCsv(page, text, encoding = 'utf8') {
	const file = { name: 'patients.csv', mimeType: 'text/csv', buffer: Buffer.from(text, encoding) };
	return pickFile(page, 'Choose a CSV file', file);
}

async function assignColumn(page, header, fieldLabel) {
	await pressControl(page, 'button', header);
	await page.getByRole('radio').getByText(fieldLabel, { exact: true }).click();
}

export const scenes = [
	{
		name: 'review',
		location: LOCATION,
		async run({ page, capture }) {
			await page.getByText('Each row needs').waitFor();
			await capture('start');
			await pickCsv(page, PRACTICE_CSV);
			await page.getByText('Ashworth, Imogen').waitFor();
			await capture('preview');
			await pressControl(page, 'radio', /^Problems/);
			await capture('problems');
			await pressControl(page, 'tab', 'Columns');
			await pressControl(page, 'button', /^Insurer/);
			await capture('field');
			await pressControl(page, 'radio', /Not imported/);
			await pressControl(page, 'button', 'Import 4 patients');
			await page.getByText('4 patients imported').waitFor();
		},
	},
	{
		name: 'unknown-columns',
		location: LOCATION,
		async run({ page, capture }) {
			await pickCsv(page, UNKNOWN_HEADERS_CSV);
			await assignColumn(page, /^Nachname/, 'Last name');
			await capture('columns');
			await assignColumn(page, /^Vorname/, 'First name');
			await assignColumn(page, /^Geboren/, 'Birth date');
			await pressControl(page, 'tab', 'Preview');
			await page.getByText('Day or month first?').waitFor();
		},
	},
	{
		name: 'refused',
		location: LOCATION,
		async run({ page }) {
			await pickCsv(page, PRACTICE_CSV, 'latin1');
			await page.getByText(/not UTF-8/).waitFor();
		},
	},
	{
		name: 'progress',
		location: LOCATION,
		async run({ page }) {
			await pickCsv(page, buildLargePatientCsv(3000));
			await pressControl(page, 'button', 'Import 3,000 patients');
		},
	},
	{
		name: 'read-only',
		login: 'readonly',
		location: LOCATION,
		run: ({ page }) => page.getByText('You cannot add or edit patients here').waitFor(),
	},
];
