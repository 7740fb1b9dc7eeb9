import { RESTORE_PERIOD_DAYS } from '@curvalis/domain/sync/patientRestore';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordActions } from '@/hooks/useRecordActions';
import { formatPatientLabel } from '@/lib/formatPatient';
import { navigateBack } from '@/lib/navigateBack';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/** Returns the "Delete patient" entry of the record's menu, or null when it is not permitted. */
export function useDeletePatientAction(patient) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { canDeletePatient } = usePermissions();
	const { deleteRecord } = useRecordActions();
	const { run } = useAsyncAction(confirmDelete, { onError: showErrorToast });

	async function confirmDelete() {
		const isConfirmed = await confirm({
			title: t('deletion.confirmTitle'),
			message: t('deletion.confirmMessage', {
				patient: formatPatientLabel(patient),
				count: RESTORE_PERIOD_DAYS,
			}),
			confirmLabel: t('common.delete'),
			isDestructive: true,
			alternativeLabel: t('dataExport.exportFirst'),
			onAlternative: () =>
				router.navigate({ pathname: '/export-patient', params: { patientId: patient.id } }),
		});
		if (!isConfirmed) return;
		await deleteRecord('patient', patient);
		navigateBack();
		showSuccessToast(t('deletion.deleted'));
	}

	if (!canDeletePatient) return null;
	return { label: t('deletion.action'), icon: 'trash-outline', isDestructive: true, onPress: run };
}
