import { isPatientStub } from '@curvalis/domain/patients/patientStub';
import { Avatar } from '@/components/ui/Avatar';

export function PatientAvatar({ patient, size }) {
	if (isPatientStub(patient)) return <Avatar tone="neutral" size={size} />;
	return <Avatar name={`${patient.firstName} ${patient.lastName}`} size={size} />;
}
