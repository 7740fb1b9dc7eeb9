import { sortPatients } from '../sortPatients.js';

function sortNames(names) {
	const patients = names.map((name) => {
		const [lastName, firstName] = name.split(', ');
		return { id: name, lastName, firstName };
	});
	return sortPatients(patients).map((patient) => patient.id);
}

test('ignores case and diacritics', () => {
	expect(sortNames(['Zola, A', 'Évrard, A', 'Łoś, A', 'de Wit, A'])).toEqual([
		'de Wit, A',
		'Évrard, A',
		'Łoś, A',
		'Zola, A',
	]);
});

test('compares first names only within one last name', () => {
	expect(sortNames(['Lia, Ana', 'Li, Zoe', 'Li, Bo'])).toEqual(['Li, Bo', 'Li, Zoe', 'Lia, Ana']);
});
