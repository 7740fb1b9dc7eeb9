import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useRetryUpload } from '@/hooks/documents/useRetryUpload';
import { useUploadStatus } from '@/hooks/documents/useUploadStatus';

/** Reports the upload of an attachment until the server has it. */
export function UploadNotice({ attachmentId, className }) {
	const { t } = useTranslation();
	const { state, label, percent } = useUploadStatus(attachmentId);
	const retryUploads = useRetryUpload();

	if (state === 'stored') return null;
	if (state === 'failed') {
		return (
			<Notice
				tone="destructive"
				title={label}
				message={t('documents.upload.failedMessage')}
				className={className}
			>
				<Button label={t('common.retry')} onPress={() => retryUploads([attachmentId])} />
			</Notice>
		);
	}
	return (
		<Notice icon="cloud-upload-outline" title={label} className={className}>
			{state === 'uploading' ? <ProgressBar label={label} progress={percent / 100} /> : null}
		</Notice>
	);
}
