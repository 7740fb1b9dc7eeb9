import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAttachmentFiles } from '@/hooks/useAttachmentFiles';
import { showErrorToast } from '@/lib/toast';

/** Returns `retryUploads(attachmentIds)`, which gives each failed upload its retries back. */
export function useRetryUpload() {
	const attachmentFiles = useAttachmentFiles();
	const retryUploads = (ids) => Promise.all(ids.map(attachmentFiles.retryUpload));
	return useAsyncAction(retryUploads, { onError: showErrorToast }).run;
}
