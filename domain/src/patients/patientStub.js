/** A stub is the patient record that a member with identity=none receives. */
export function isPatientStub(patient) {
	return patient.lastName === undefined;
}

/**
 * Returns a code such as "3F9A-2C41". It derives from the random id alone, so it is the same on
 * every device and reveals nothing about the patient.
 */
export function getPseudonym(patientId) {
	return `${patientId.slice(-8, -4)}-${patientId.slice(-4)}`.toUpperCase();
}
