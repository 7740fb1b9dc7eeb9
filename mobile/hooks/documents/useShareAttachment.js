import { buildFileName } from '@curvalis/domain/attachments/fileNames';
import { getFileExtension } from '@curvalis/domain/attachments/fileTypes';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useAttachmentFiles } from '@/hooks/documents/useAttachmentFiles';
import { useAuditQueue } from '@/hooks/audit/useAuditQueue';
import { useReportShareLimit } from '@/hooks/subscriptions/useReportShareLimit';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/lib/toast';

/**
 * Returns `{ shareAttachment(attachment, bytes?), isSharing }`. Without `bytes`, it reads the stored
 * file. A failure shows as a toast.
 */
export function useShareAttachment() {
	const { sharing } = useServices();
	const attachmentFiles = useAttachmentFiles();
	const auditQueue = useAuditQueue();
	const { shareWithinLimit } = useReportShareLimit();

	async function shareFile(attachment, bytes) {
		const { title, mime } = attachment;
		const fileBytes = bytes ?? (await attachmentFiles.readBytes(attachment));
		// Recorded first, because the app can be killed while the share sheet is open.
		await auditQueue.recordShare(attachment);
		await sharing.shareFile({
			fileName: buildFileName(title, getFileExtension(mime)),
			mime,
			bytes: fileBytes,
		});
	}

	function shareAttachment(attachment, bytes) {
		if (attachment.kind !== 'report') return shareFile(attachment, bytes);
		return shareWithinLimit(attachment.id, () => shareFile(attachment, bytes));
	}

	const { run, isRunning } = useAsyncAction(shareAttachment, { onError: showErrorToast });
	return { shareAttachment: run, isSharing: isRunning };
}
