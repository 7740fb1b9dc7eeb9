import { checkAllergies } from '../allergies/checkAllergies.js';
import { isTreatmentActive } from './treatmentPhase.js';

/** Returns the allergy warnings of `treatment`, each with `isAcknowledged`. */
export function getTreatmentWarnings({ drugName, ingredients, allergyAcknowledgement }, allergies) {
	// Most patients have no allergy, and their records then open without indexing the drug table.
	if (allergies.length === 0) return [];
	return checkAllergies({ allergies, drugName, ingredients }).warnings.map((warning) => ({
		...warning,
		isAcknowledged: allergyAcknowledgement?.allergies.includes(warning.allergy) ?? false,
	}));
}

export function hasUnacknowledgedWarning(treatment, allergies) {
	return getTreatmentWarnings(treatment, allergies).some(({ isAcknowledged }) => !isAcknowledged);
}

/**
 * Prepares the save of `values` over `previous`, which is undefined for a new treatment. Returns
 * the `allergyAcknowledgement` that still applies, the `warnings`, and `mustAcknowledge`.
 */
export function reviewTreatment({ values, previous, allergies, currentDate }) {
	const isSameDrug = previous?.drugName === values.drugName;
	const allergyAcknowledgement = isSameDrug ? previous.allergyAcknowledgement : null;
	const warnings = getTreatmentWarnings({ ...values, allergyAcknowledgement }, allergies);
	// Stopping a drug is the usual response to its warning, and overrides nothing.
	const isPrescribed = !isSameDrug || isTreatmentActive(values, currentDate);
	const mustAcknowledge = isPrescribed && warnings.some(({ isAcknowledged }) => !isAcknowledged);
	return { allergyAcknowledgement, warnings, mustAcknowledge };
}

export function buildAcknowledgement(warnings, now) {
	return { allergies: warnings.map(({ allergy }) => allergy), acknowledgedAt: now.toISOString() };
}
