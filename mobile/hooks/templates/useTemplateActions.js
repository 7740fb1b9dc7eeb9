import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { openTemplateForm } from '@/lib/templates/templateNavigation';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/** Returns the actions on the versions of the family whose latest version is `latest`. */
export function useTemplateActions(latest) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { clock, createId } = useServices();
	const { requirePremium } = usePaywall('templates');
	const { updateRecord } = useRecordActions();
	const record = useRecord('template', latest.id);

	function writeArchivedAt(archivedAt, successMessage) {
		updateRecord('template', record, { archivedAt }).then(
			() => showSuccessToast(successMessage),
			showErrorToast,
		);
	}

	return {
		editVersion: ({ id }) => requirePremium(() => openTemplateForm({ templateId: id })),
		copyVersion: ({ id }) =>
			requirePremium(() => openTemplateForm({ sourceId: id, draftKey: createId() })),
		runVersion: ({ id }) =>
			router.navigate({ pathname: '/evaluation-form', params: { templateId: id } }),
		unarchiveTemplate: () => writeArchivedAt(null, t('templates.unarchive.done')),

		async archiveTemplate() {
			const isConfirmed = await confirm({
				title: t('templates.archive.title', { title: latest.title }),
				message: t('templates.archive.message'),
				confirmLabel: t('templates.archive.confirm'),
			});
			if (isConfirmed) writeArchivedAt(clock.now().toISOString(), t('templates.archive.done'));
		},
	};
}
