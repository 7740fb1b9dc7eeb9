const LAST_NAMES = ['Moreau', 'O’Brien', 'Kowalski', 'Lefèvre', 'Adeyemi', 'Nguyen', 'García'];
const FIRST_NAMES = ['Hélène', 'Niamh', 'Łukasz', 'Tunde', 'Mai'];
const ALLERGIES = ['', 'none', '"penicillin, latex"'];

/** Returns a CSV file of `rowCount` distinct patients with day-first dates. */
export function buildLargePatientCsv(rowCount) {
	const rows = Array.from({ length: rowCount }, (_row, index) => [
		`${LAST_NAMES[index % LAST_NAMES.length]} ${index.toString(36)}`,
		FIRST_NAMES[index % FIRST_NAMES.length],
		`${1 + (index % 28)}/${1 + (index % 12)}/${1930 + (index % 90)}`,
		index % 2 === 0 ? 'F' : 'M',
		`IMP-${index}`,
		ALLERGIES[index % ALLERGIES.length],
		`+44 7700 ${900_000 + index}`,
		`patient${index}@example.org`,
	]);
	const header = 'Last name,First name,Date of birth,Sex,Record number,Allergies,Phone,Email';
	return [header, ...rows.map((cells) => cells.join(','))].join('\r\n');
}
