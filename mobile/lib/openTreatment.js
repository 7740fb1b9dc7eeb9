import { router } from 'expo-router';

/** Opens the treatment `treatmentId`, or a new one without it. */
export function openTreatment(patientId, treatmentId) {
	const params = { patientId, ...(treatmentId && { treatmentId }) };
	router.navigate({ pathname: '/treatment-form', params });
}
