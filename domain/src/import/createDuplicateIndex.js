import differenceBy from 'lodash/differenceBy.js';
import { getDuplicateKeys } from '../patients/findDuplicatePatients.js';
import { normalizeText } from '../text/normalizeText.js';

/** Returns an index of patients that finds a duplicate in constant time. */
export function createDuplicateIndex() {
	const entriesByIdentity = new Map();
	const entriesByRecordNumber = new Map();

	return {
		/** `row` is the row of the file that holds `patient`, or null for a patient of the space. */
		addPatient(patient, row) {
			const { nameAndBirthDate, recordNumber } = getDuplicateKeys(patient);
			entriesByIdentity.set(nameAndBirthDate, { patient, row });
			if (recordNumber) entriesByRecordNumber.set(recordNumber, { patient, row });
		},

		/** Returns why `patient` is skipped, with the `otherRow` that it matches, or null. */
		findError(patient) {
			const { nameAndBirthDate, recordNumber } = getDuplicateKeys(patient);
			const duplicate = entriesByIdentity.get(nameAndBirthDate);
			if (duplicate) {
				const otherRow = duplicate.row;
				// Skipping the row must not drop an allergy unnoticed.
				const allergies = differenceBy(
					patient.allergies,
					duplicate.patient.allergies,
					normalizeText,
				);
				return allergies.length === 0
					? { code: 'duplicate', otherRow }
					: { code: 'duplicate_with_allergy', otherRow, value: allergies.join(', ') };
			}
			const holder = entriesByRecordNumber.get(recordNumber);
			if (!holder) return null;
			return { code: 'duplicate_record_number', otherRow: holder.row, value: patient.recordNumber };
		},
	};
}
