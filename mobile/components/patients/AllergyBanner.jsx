import { getAllergyStatus } from '@curvalis/domain/patients/patientAllergies';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { usePermissions } from '@/hooks/usePermissions';

const APPEARANCE_BY_STATUS = {
	listed: { tone: 'destructive', icon: 'warning' },
	noneKnown: { tone: 'success', icon: 'checkmark-circle' },
	notRecorded: { tone: 'warning', icon: 'help-circle' },
	hidden: { tone: 'neutral', icon: 'eye-off-outline' },
};

export function AllergyBanner({ patient }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const status = getAllergyStatus(patient);
	const canRecordAllergies = status === 'notRecorded' && canEdit('identity');
	return (
		<Notice
			title={t(`patients.allergies.${status}`, { allergies: patient.allergies?.join(', ') })}
			onPress={
				canRecordAllergies
					? () => router.navigate(`/patient-form?patientId=${patient.id}`)
					: undefined
			}
			{...APPEARANCE_BY_STATUS[status]}
		/>
	);
}
