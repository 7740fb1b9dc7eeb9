import { useEffect } from 'react';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useAttachmentFiles } from '@/hooks/documents/useAttachmentFiles';
import { useAttachments } from '@/hooks/documents/useAttachments';
import { isConnected } from '@/sync/attachments/connection';

/** Downloads the patient's files that this device lacks, so that they open offline later. */
export function useAttachmentPrefetch(patientId) {
	const attachmentFiles = useAttachmentFiles();
	const attachments = useAttachments(patientId);
	const canDownload = useAccountStore('sync', isConnected);
	useEffect(() => {
		if (canDownload) attachmentFiles?.prefetchFiles(attachments);
	}, [attachmentFiles, attachments, canDownload]);
}
