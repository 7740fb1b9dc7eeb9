import { RESTORE_PERIOD_DAYS } from '@curvalis/domain/sync/patientRestore';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirmDeletion } from '@/hooks/records/useConfirmDeletion';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { formatPatientLabel } from '@/lib/patients/formatPatient';
import { navigateBack } from '@/lib/navigateBack';
import { showErrorToast } from '@/lib/toast';

/** Returns the "Delete patient" entry of the record's menu, or null when it is not permitted. */
export function useDeletePatientAction(patient) {
	const { t } = useTranslation();
	const { canDeletePatient } = usePermissions();
	const confirmDeletion = useConfirmDeletion('patient', navigateBack);
	const { run } = useAsyncAction(deletePatient, { onError: showErrorToast });

	async function deletePatient() {
		await confirmDeletion(patient, {
			title: t('deletion.confirmTitle'),
			message: t('deletion.confirmMessage', {
				patient: formatPatientLabel(patient),
				count: RESTORE_PERIOD_DAYS,
			}),
			alternativeLabel: t('dataExport.exportFirst'),
			onAlternative: () =>
				router.navigate({ pathname: '/export-patient', params: { patientId: patient.id } }),
			doneMessage: t('deletion.deleted'),
		});
	}

	if (!canDeletePatient) return null;
	return { label: t('deletion.action'), icon: 'trash-outline', isDestructive: true, onPress: run };
}
