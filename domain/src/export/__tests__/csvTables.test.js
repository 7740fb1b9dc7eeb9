import fc from 'fast-check';
import { formatCsv } from '../../csv/formatCsv.js';
import { parsePatientCsv } from '../../import/parsePatientCsv.js';
import { SEXES, patientSchema } from '../../schemas/patient.js';
import { PATIENT_TABLE } from '../csvTables.js';

const TEXT_UNITS = [...'aé1=+-@\'",;|()[]\\ \t\r\n', 'none', 'N/A'];

const textArbitrary = fc.string({ unit: fc.constantFrom(...TEXT_UNITS), maxLength: 8 });
const requiredTextArbitrary = textArbitrary.filter((text) => text.trim() !== '');

const patientArbitrary = fc
	.record({
		lastName: requiredTextArbitrary,
		firstName: requiredTextArbitrary,
		birthDate: fc.constant('1980-03-04'),
		sex: fc.constantFrom(...SEXES),
		recordNumber: textArbitrary,
		allergies: fc.array(requiredTextArbitrary, { maxLength: 3 }),
		hasNoKnownAllergies: fc.boolean(),
		contacts: textArbitrary,
	})
	.filter(({ allergies, hasNoKnownAllergies }) => !hasNoKnownAllergies || allergies.length === 0)
	.map((values) => patientSchema.parse(values));

test('any exported patient imports unchanged', () => {
	const property = fc.property(patientArbitrary, (patient) => {
		const text = formatCsv(PATIENT_TABLE.header, PATIENT_TABLE.listRows({ patient }));

		const result = parsePatientCsv(text, { currentDate: '2027-01-08' });

		expect(result).toEqual({ patients: [patient], errors: [] });
	});

	fc.assert(property, { seed: 1, numRuns: 500 });
});
