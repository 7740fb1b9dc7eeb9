import { useRecord } from '@/hooks/useRecord';
import { formatPatientLabel } from '@/lib/formatPatient';

/** Returns "Moreau, Hélène · 14 Mar 1959", a stub's pseudonym, or '' without the record. */
export function usePatientLabel(patientId) {
	const patient = useRecord('patient', patientId);
	return patient ? formatPatientLabel(patient) : '';
}
