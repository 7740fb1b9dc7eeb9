import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { NewerVersionNotice, ScoringWarnings } from '@/components/templateForm/FormNotices';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';

/** `latest` is the family's latest version, if there is one. */
export function PublishDialog({ editor, latest, newerVersion, onConfirm, onCancel }) {
	const { t } = useTranslation();
	const space = useCurrentSpace();
	const kind = latest ? 'next' : 'first';
	const hasWarning = editor.check.warnings.length > 0 || Boolean(newerVersion);
	const textValues = {
		title: editor.values.title.trim(),
		spaceName: space?.name,
		version: latest && latest.version + 1,
	};

	return (
		<AlertDialog
			title={t(`templateForm.publish.${kind}.title`, textValues)}
			message={t(`templateForm.publish.${kind}.message`, textValues)}
			confirmLabel={t(hasWarning ? 'templateForm.publish.anyway' : 'templateForm.publish.confirm')}
			cancelLabel={t('common.discard.cancel')}
			onConfirm={onConfirm}
			onCancel={onCancel}
		>
			<NewerVersionNotice template={newerVersion} />
			<ScoringWarnings editor={editor} />
			<OfflineNotice title={t('templateForm.publish.offline')} />
		</AlertDialog>
	);
}
