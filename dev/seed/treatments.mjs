import { getPatientId } from './patients.mjs';
import { getPastDate, getPastInstant } from './seedValues.mjs';

/** Patient key, drug, dose, frequency, days since the start, and any other fields. */
const TREATMENT_ROWS = [
	['adeyemi', 'Salbutamol', '200 micrograms', 'as needed', 300, { route: 'inhaled' }],
	['adeyemi', 'Tiotropium', '18 micrograms', 'once daily', 180, { route: 'inhaled' }],
	['adeyemi', 'Atorvastatin', '20 mg', 'at night', 340],
	['adeyemi', 'Prednisolone', '30 mg', 'once daily', 47, { endDate: getPastDate(43) }],
	['bauer', 'Paracetamol', '1 g', 'as needed', 42],
	// Matches her ibuprofen allergy and is not acknowledged, as if the allergy were recorded later.
	['bauer', 'Diclofenac 1% gel', '', 'twice daily', 20, { route: 'topical' }],
	[
		'bauer',
		'Enoxaparin',
		'40 mg',
		'once daily',
		42,
		{ route: 'subcutaneous', endDate: getPastDate(29) },
	],
	['costa', 'Colecalciferol', '400 units', 'once daily', 240],
	['haddad', 'Apixaban', '5 mg', 'twice daily', 330],
	['haddad', 'Bisoprolol', '2.5 mg', 'once daily', 330],
	[
		'haddad',
		'Furosemide',
		'40 mg',
		'once daily',
		60,
		{ allergyAcknowledgement: { allergies: ['sulfonamides'], acknowledgedAt: getPastInstant(60) } },
	],
	['moreau', 'Sertraline', '50 mg', 'once daily', 92],
	['moreau', 'Ramipril', '5 mg', 'once daily', 210],
	[
		'moreau',
		'Amlodipine',
		'5 mg',
		'once daily',
		360,
		{ status: 'stopped', endDate: getPastDate(210) },
	],
	['moreau', 'Doxycycline', '100 mg', 'once daily', 64, { endDate: getPastDate(58) }],
	['nguyen', 'Escitalopram', '10 mg', 'once daily', 120],
	['obrien', 'Levothyroxine', '75 micrograms', 'once daily', 350],
	[
		'okafor',
		'Adrenaline auto-injector',
		'300 micrograms',
		'as needed',
		280,
		{ route: 'intramuscular' },
	],
	['oliveira', 'Losartan', '50 mg', 'once daily', 135],
	['papadakis', 'Clopidogrel', '75 mg', 'once daily', 310],
	['rahman', 'Amlodipine', '10 mg', 'once daily', 186],
	['schmidt-anna', 'Methotrexate', '15 mg', 'once weekly', 275],
	['schmidt-anna', 'Folic acid', '5 mg', 'once weekly', 275],
	['schmidt-karl', 'Tamsulosin', '400 micrograms', 'once daily', 184],
	['singh', 'Apixaban', '5 mg', 'twice daily', 17],
	['singh', 'Metformin', '1 g', 'twice daily', 365],
	['singh', 'Empagliflozin', '10 mg', 'once daily', 75],
	['thompson', 'Alendronic acid', '70 mg', 'once weekly', 290],
	['thompson', 'Donepezil', '10 mg', 'at night', 150],
	['zhang', 'Metformin', '500 mg', 'twice daily', 360],
];

export function buildTreatments() {
	return TREATMENT_ROWS.map(([patientKey, drugName, dose, frequency, dayCount, otherFields]) => ({
		entity: 'treatment',
		key: `${patientKey}/${drugName}`,
		createdAt: getPastInstant(dayCount),
		payload: {
			patientId: getPatientId(patientKey),
			drugName,
			dose,
			route: 'oral',
			frequency,
			startDate: getPastDate(dayCount),
			...otherFields,
		},
	}));
}
