import { buildFileName } from '@curvalis/domain/attachments/fileNames';
import { getFileExtension } from '@curvalis/domain/attachments/fileTypes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAttachmentFiles } from '@/hooks/useAttachmentFiles';
import { useReportShareLimit } from '@/hooks/useReportShareLimit';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/lib/toast';

/** Returns `{ shareAttachment(attachment), isSharing }`. A failure shows as a toast. */
export function useShareAttachment() {
	const { sharing } = useServices();
	const attachmentFiles = useAttachmentFiles();
	const { shareWithinLimit } = useReportShareLimit();

	async function shareFile(attachment) {
		const { title, mime } = attachment;
		const bytes = await attachmentFiles.readBytes(attachment);
		await sharing.shareFile({
			fileName: buildFileName(title, getFileExtension(mime)),
			mime,
			bytes,
		});
	}

	function shareAttachment(attachment) {
		if (attachment.kind !== 'report') return shareFile(attachment);
		return shareWithinLimit(attachment.id, () => shareFile(attachment));
	}

	const { run, isRunning } = useAsyncAction(shareAttachment, { onError: showErrorToast });
	return { shareAttachment: run, isSharing: isRunning };
}
