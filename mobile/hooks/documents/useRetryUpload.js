import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useAttachmentFiles } from '@/hooks/documents/useAttachmentFiles';
import { showErrorToast } from '@/lib/toast';

/** Returns `retryUploads(attachmentIds)`, which resets the attempt count of each upload. */
export function useRetryUpload() {
	const attachmentFiles = useAttachmentFiles();
	const retryUploads = (ids) => Promise.all(ids.map(attachmentFiles.retryUpload));
	return useAsyncAction(retryUploads, { onError: showErrorToast }).run;
}
