import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EVALUATION_ACTIONS } from '@/components/evaluationResult/evaluationActions';
import { MenuButton } from '@/components/ui/MenuButton';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { usePatientLabel } from '@/hooks/usePatientLabel';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordActions } from '@/hooks/useRecordActions';
import { formatDate } from '@/lib/formatDate';
import { navigateBack } from '@/lib/navigateBack';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

export function EvaluationMenu({ evaluation, title, hasTemplate }) {
	const { t } = useTranslation();
	const permissions = usePermissions();
	const confirm = useConfirm();
	const patientLabel = usePatientLabel(evaluation.patientId);
	const { deleteRecord } = useRecordActions();
	const deletion = useAsyncAction(deleteEvaluation, { onError: showErrorToast });

	async function deleteEvaluation() {
		const isConfirmed = await confirm({
			title: t('evaluations.delete.title'),
			message: t('evaluations.delete.message', { title, date: formatDate(evaluation.date) }),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await deleteRecord('evaluation', evaluation);
		navigateBack();
		showSuccessToast(t('evaluations.delete.done'));
	}

	const params = { patientId: evaluation.patientId, evaluationId: evaluation.id };
	const linkActions = EVALUATION_ACTIONS.filter(
		(action) => hasTemplate && action.isPermitted(permissions),
	).map(({ key, icon, pathname }) => ({
		label: t(`evaluations.result.actions.${key}`),
		icon,
		onPress: () => router.push({ pathname, params }),
	}));
	const deleteAction = {
		label: t('evaluations.result.actions.delete'),
		icon: 'trash-outline',
		isDestructive: true,
		onPress: deletion.run,
	};

	return (
		<MenuButton
			title={patientLabel}
			actions={permissions.canEdit('evaluations') ? [...linkActions, deleteAction] : linkActions}
		/>
	);
}
