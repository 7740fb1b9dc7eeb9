import { useRecord } from '@/hooks/records/useRecord';
import { formatPatientLabel } from '@/lib/patients/formatPatient';

/** Returns "Moreau, Hélène · 14 Mar 1959", a stub's pseudonym, or '' without the record. */
export function usePatientLabel(patientId) {
	const patient = useRecord('patient', patientId);
	return patient ? formatPatientLabel(patient) : '';
}
