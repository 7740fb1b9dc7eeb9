import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EVALUATION_ACTIONS } from '@/components/evaluationResult/evaluationActions';
import { MenuButton } from '@/components/ui/MenuButton';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirmDeletion } from '@/hooks/records/useConfirmDeletion';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { formatDate } from '@/lib/formatDate';
import { navigateBack } from '@/lib/navigateBack';
import { showErrorToast } from '@/lib/toast';

export function EvaluationMenu({ evaluation, title, hasTemplate }) {
	const { t } = useTranslation();
	const permissions = usePermissions();
	const patientLabel = usePatientLabel(evaluation.patientId);
	const confirmDeletion = useConfirmDeletion('evaluation', navigateBack);
	const deletion = useAsyncAction(deleteEvaluation, { onError: showErrorToast });

	async function deleteEvaluation() {
		await confirmDeletion(evaluation, {
			title: t('evaluations.delete.title'),
			message: t('evaluations.delete.message', { title, date: formatDate(evaluation.date) }),
			doneMessage: t('evaluations.delete.done'),
		});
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
