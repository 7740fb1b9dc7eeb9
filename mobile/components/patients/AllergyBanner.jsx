import { getAllergyStatus } from '@curvalis/domain/patients/patientAllergies';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { ALLERGY_TONES } from '@/constants/tones';
import { usePermissions } from '@/hooks/spaces/usePermissions';

const ICONS_BY_STATUS = {
	listed: 'warning',
	noneKnown: 'checkmark-circle',
	notRecorded: 'help-circle',
	hidden: 'eye-off-outline',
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
			tone={ALLERGY_TONES[status]}
			icon={ICONS_BY_STATUS[status]}
		/>
	);
}
