import { isPatientStub } from '@curvalis/domain/patients/patientStub';
import { Avatar } from '@/components/ui/Avatar';

export function PatientAvatar({ patient, ...avatarProps }) {
	if (isPatientStub(patient)) return <Avatar tone="neutral" {...avatarProps} />;
	return <Avatar name={`${patient.firstName} ${patient.lastName}`} {...avatarProps} />;
}
