import { buildFileName } from '@curvalis/domain/attachments/fileNames';
import { getFileExtension } from '@curvalis/domain/attachments/fileTypes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAttachmentFiles } from '@/hooks/useAttachmentFiles';
import { useReportShareLimit } from '@/hooks/useReportShareLimit';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/lib/toast';

/**
 * Returns `{ shareAttachment(attachment, bytes?), isSharing }`. Without `bytes`, it reads the stored
 * file. A failure shows as a toast.
 */
export function useShareAttachment() {
	const { sharing } = useServices();
	const attachmentFiles = useAttachmentFiles();
	const { shareWithinLimit } = useReportShareLimit();

	async function shareFile(attachment, bytes) {
		const { title, mime } = attachment;
		await sharing.shareFile({
			fileName: buildFileName(title, getFileExtension(mime)),
			mime,
			bytes: bytes ?? (await attachmentFiles.readBytes(attachment)),
		});
	}

	function shareAttachment(attachment, bytes) {
		if (attachment.kind !== 'report') return shareFile(attachment, bytes);
		return shareWithinLimit(attachment.id, () => shareFile(attachment, bytes));
	}

	const { run, isRunning } = useAsyncAction(shareAttachment, { onError: showErrorToast });
	return { shareAttachment: run, isSharing: isRunning };
}
