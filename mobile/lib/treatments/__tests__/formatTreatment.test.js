import { checkAllergies } from '@curvalis/domain/allergies/checkAllergies';
import { formatWarningReasons } from '../formatAllergyWarning.js';
import { formatTreatmentDetails, formatTreatmentTitle } from '../formatTreatment.js';

test.each([
	['sertraline', '50 mg', 'Sertraline 50 mg'],
	['Sertraline', '', 'Sertraline'],
	['amoxicillin 500 MG Oral Capsule', '500 mg', 'Amoxicillin 500 MG Oral Capsule'],
	['Ramipril 2.5 mg', '5 mg', 'Ramipril 2.5 mg · 5 mg'],
	['Morphine 10 mg / 5 ml', '5 ml', 'Morphine 10 mg / 5 ml · 5 ml'],
])('drug "%s" with dose "%s" has the title "%s"', (drugName, dose, expected) => {
	expect(formatTreatmentTitle({ drugName, dose })).toBe(expected);
});

test.each([
	[{ route: 'oral', frequency: 'once daily' }, 'Oral · once daily · since 8 Oct 2026'],
	[{ endDate: '2027-01-15' }, 'Until 15 Jan'],
	[{ endDate: '2027-01-07' }, 'Ended 7 Jan'],
	[{ startDate: '2027-02-01' }, 'Starts 1 Feb'],
	[{ status: 'stopped', endDate: '2027-01-08' }, 'Stopped 8 Jan'],
	[{ status: 'stopped' }, 'Stopped'],
])('a treatment with %j has the details "%s"', (fields, expected) => {
	const treatment = { status: 'active', startDate: '2026-10-08', endDate: null, ...fields };

	expect(formatTreatmentDetails(treatment, '2027-01-08')).toBe(expected);
});

test.each([
	['codeine', 'co-codamol', 'This drug contains codeine.'],
	['fish', 'fish oil', '“fish” is in this drug’s name or ingredients.'],
	['penicillin', 'Augmentin', 'Amoxicillin is a penicillin.'],
	['amoxicillin', 'penicillin', 'This drug is a penicillin, like amoxicillin.'],
	['sulfa', 'Lasix', 'Furosemide is a non-antibiotic sulfonamide. A cross-reaction'],
	['amoxicillin', 'cefadroxil', 'Cefadroxil can cross-react with amoxicillin: their side chains'],
	['aciclovir', 'Valtrex', 'Valaciclovir can cross-react with aciclovir: they give the same'],
	['quinine', 'quinidine', 'Quinidine can cross-react with quinine: they are chemically related.'],
	['ramipril', 'Entresto', 'Sacubitril can cause the same reaction as ACE inhibitors.'],
	['penicillin', 'meropenem', 'Meropenem can cross-react with penicillins, although this is'],
])('allergy "%s" and drug "%s" are explained with "%s"', (allergy, drugName, expected) => {
	const { warnings } = checkAllergies({ allergies: [allergy], drugName });

	expect(formatWarningReasons(warnings)).toContain(expected);
});
