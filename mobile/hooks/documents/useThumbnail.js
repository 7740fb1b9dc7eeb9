import { useQuery } from '@tanstack/react-query';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useAttachmentFiles } from '@/hooks/documents/useAttachmentFiles';
import { getThumbnailName } from '@/storage/attachmentFileNames';

/** Long enough to scroll back through a grid without decrypting again. */
const CACHE_DURATION_MS = 30_000;

/** Returns the base64 of the thumbnail of `attachment`, or undefined while the device has none. */
export function useThumbnail(attachment) {
	const attachmentFiles = useAttachmentFiles();
	const name = getThumbnailName(attachment);
	const hasThumbnail = useAccountStore('files', ({ names }) => names.has(name));
	return useQuery({
		queryKey: ['file', name],
		queryFn: () => attachmentFiles.readThumbnailBase64(attachment),
		enabled: hasThumbnail,
		staleTime: Infinity,
		gcTime: CACHE_DURATION_MS,
	}).data;
}
