/** Also the directory names of the catalogue. The app's locale files hold the display names. */
export const SPECIALTIES = [
	'addiction',
	'cardiology',
	'dental',
	'dermatology-wounds',
	'emergency-critical-care',
	'endocrinology-nutrition',
	'ent-speech',
	'gastroenterology',
	'general-practice',
	'geriatrics',
	'haematology',
	'infectious-disease',
	'nephrology-urology',
	'neurology',
	'nursing',
	'obstetrics-gynaecology',
	'oncology-palliative',
	'ophthalmology',
	'orthopaedics',
	'paediatrics',
	'pain',
	'psychiatry',
	'rehabilitation',
	'respiratory',
	'rheumatology',
	'sleep',
	'surgery-anaesthesia',
];

const SPECIALTIES_BY_PROFESSION = {
	physician: ['general-practice', 'cardiology', 'respiratory', 'psychiatry', 'geriatrics'],
	nurse: ['nursing', 'pain', 'dermatology-wounds', 'geriatrics', 'emergency-critical-care'],
	physiotherapist: ['rehabilitation', 'orthopaedics', 'pain', 'neurology', 'geriatrics'],
	psychologist: ['psychiatry', 'addiction', 'sleep', 'pain'],
	occupationalTherapist: ['rehabilitation', 'geriatrics', 'neurology', 'orthopaedics'],
	speechTherapist: ['ent-speech', 'neurology', 'paediatrics'],
	midwife: ['obstetrics-gynaecology', 'paediatrics', 'psychiatry'],
	pharmacist: ['nephrology-urology', 'cardiology', 'addiction', 'pain'],
	dietitian: ['endocrinology-nutrition', 'general-practice', 'gastroenterology'],
	medicalAssistant: ['general-practice', 'nursing'],
};

/** Returns all specialties, starting with those that `profession` uses most. */
export function rankSpecialties(profession) {
	return [...new Set([...(SPECIALTIES_BY_PROFESSION[profession] ?? []), ...SPECIALTIES])];
}
