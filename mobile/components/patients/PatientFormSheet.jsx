import { isPatientStub } from '@curvalis/domain/patients/patientStub';
import { useTranslation } from 'react-i18next';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { PatientForm } from '@/components/patients/PatientForm';
import { ReadOnlyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';

/** Opens PatientForm once the member may edit and, with `patientId`, that record is loaded. */
export function PatientFormSheet({ patientId }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const patient = useRecord('patient', patientId);
	const title = t(patientId ? 'patients.form.editTitle' : 'patients.form.createTitle');

	if (!canEdit('identity')) {
		return (
			<Sheet title={title}>
				<ReadOnlyState
					title={t('patients.form.readOnlyTitle')}
					message={t('common.readOnlyMessage')}
				/>
			</Sheet>
		);
	}
	if (!patientId) return <PatientForm />;
	// After identity is granted, a record stays a stub until the pull replaces it.
	if (!patient || isPatientStub(patient)) {
		return (
			<Sheet title={title}>
				<MissingPatient />
			</Sheet>
		);
	}
	return <PatientForm key={patient.id} patient={patient} />;
}
