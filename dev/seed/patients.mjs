import { getPastDate, getPastInstant, getSeedId } from './seedValues.mjs';

const NOT_RECORDED = null;

/** Key, last name, first name, birth date, sex, record number, allergies ([] for none known). */
const PATIENT_ROWS = [
	['adeyemi', 'Adeyemi', 'Tunde', '1972-06-02', 'm', 'R-0087', []],
	['bauer', 'Bauer', 'Lena', '1995-09-21', 'f', 'R-0203', ['ibuprofen']],
	['costa', 'Costa', 'Inês', getPastDate(255), 'f', 'R-0211', NOT_RECORDED],
	['haddad', 'Haddad', 'Samir', '1948-04-30', 'm', 'R-0019', ['sulfonamides']],
	['kowalski', 'Kowalski', 'Marek', '1981-11-08', 'm', 'R-0214', NOT_RECORDED],
	['moreau', 'Moreau', 'Hélène', '1959-03-14', 'f', 'R-0142', ['penicillin', 'latex']],
	['nguyen', 'Nguyen', 'Mai', '2000-07-17', 'f', 'R-0176', []],
	['obrien', 'O’Brien', 'Niamh', '1987-05-25', 'f', 'R-0121', []],
	['odegaard', 'Ødegaard', 'Sindre', '1966-12-03', 'm', 'R-0098', []],
	['okafor', 'Okafor', 'Chidinma', '1991-02-11', 'f', 'R-0188', ['peanuts']],
	['oliveira', 'Oliveira', 'Rui', '1954-08-19', 'm', 'R-0034', []],
	['ozturk', 'Öztürk', 'Elif', '1978-10-06', 'f', 'R-0109', ['codeine']],
	['papadakis', 'Papadakis', 'Eleni', '1941-01-27', 'f', 'R-0007', ['aspirin']],
	['patel', 'Patel', 'Anika', '1998-03-09', 'f', 'R-0195', []],
	['petrov', 'Petrov', 'Nikolai', '1962-07-22', 'm', 'R-0076', []],
	['popescu', 'Popescu', 'Ioana', '1984-12-15', 'f', 'R-0133', NOT_RECORDED],
	['quinn', 'Quinn', 'Rowan', '2003-04-04', 'other', 'R-0207', []],
	['rahman', 'Rahman', 'Farid', '1969-09-12', 'm', 'R-0091', []],
	['reyes', 'Reyes de la Fuente', 'María del Carmen', '1951-05-16', 'f', 'R-0028', ['iodine']],
	['ricci', 'Ricci', 'Matteo', '1975-01-31', 'm', 'R-0114', []],
	['rossi', 'Rossi', 'Giulia', '2015-06-28', 'f', 'R-0169', ['amoxicillin']],
	['santos', 'Santos', 'Beatriz', '1989-08-07', 'f', 'R-0157', []],
	['schmidt-anna', 'Schmidt', 'Anna', '1946-10-23', 'f', 'R-0012', []],
	['schmidt-karl', 'Schmidt', 'Karl', '1944-02-29', 'm', 'R-0013', ['morphine']],
	['silva', 'Silva', 'João', '1993-11-19', 'm', null, NOT_RECORDED],
	['singh', 'Singh', 'Harpreet', '1957-04-13', 'm', 'R-0052', []],
	['sorensen', 'Sørensen', 'Freja', '2001-12-01', 'f', 'R-0199', []],
	['svoboda', 'Svoboda', 'Tomáš', '1970-03-26', 'm', 'R-0103', []],
	['takahashi', 'Takahashi', 'Yumi', '1964-06-10', 'f', 'R-0081', ['cefalexin']],
	['thompson', 'Thompson', 'Grace', '1938-09-05', 'f', 'R-0003', []],
	['toth', 'Tóth', 'Bence', '2009-01-18', 'm', 'R-0181', []],
	['traore', 'Traoré', 'Aminata', '1982-07-29', 'f', 'R-0148', []],
	['vandenberg', 'van den Berg', 'Pieter', '1960-11-14', 'm', 'R-0066', []],
	['varga', 'Varga', 'Zsófia', '1996-05-02', 'f', 'R-0192', ['nickel']],
	['virtanen', 'Virtanen', 'Aino', '1953-02-20', 'f', 'R-0041', []],
	['walsh', 'Walsh', 'Declan', '1979-08-24', 'm', 'R-0126', []],
	['weiss', 'Weiß', 'Hannelore', '1949-12-09', 'f', 'R-0023', ['trimethoprim']],
	['wojcik', 'Wójcik', 'Łucja', '1986-10-30', 'f', 'R-0152', []],
	['yilmaz', 'Yilmaz', 'Emre', '1990-04-21', 'm', null, NOT_RECORDED],
	['zhang', 'Zhang', 'Wei', '1967-01-15', 'm', 'R-0095', ['shellfish']],
];

/** Telephone numbers are in the range that the United Kingdom reserves for fiction. */
const CONTACTS = {
	adeyemi: '+44 7700 900087',
	bauer: '+44 7700 900203',
	costa: 'Mother: Marta Costa, +44 7700 900211',
	haddad: 'Son: Karim Haddad, +44 7700 900019',
	moreau: '+44 7700 900142\nDaughter: Claire Moreau, +44 7700 900143',
	rossi: 'Father: Paolo Rossi, +44 7700 900169',
	thompson: 'Willow Court care home, +44 7700 900003',
};

/** Returns the id of the demo patient with `key`, such as 'moreau'. */
export function getPatientId(key) {
	return getSeedId('patient', key);
}

export function buildPatients() {
	return PATIENT_ROWS.map(
		([key, lastName, firstName, birthDate, sex, recordNumber, allergies]) => ({
			entity: 'patient',
			key,
			createdAt: getPastInstant(key === 'costa' ? 240 : 370),
			payload: {
				lastName,
				firstName,
				birthDate,
				sex,
				recordNumber,
				allergies: allergies ?? [],
				hasNoKnownAllergies: allergies?.length === 0,
				contacts: CONTACTS[key] ?? '',
			},
		}),
	);
}
