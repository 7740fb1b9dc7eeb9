import { useQuery } from '@tanstack/react-query';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useAttachmentFiles } from '@/hooks/documents/useAttachmentFiles';
import { useIsOnDevice } from '@/hooks/documents/useIsOnDevice';
import { getOriginalName } from '@/storage/attachmentFileNames';

/**
 * Returns `{ base64, error, retry, isOnDevice, isUnavailable }` for the file of `attachment`,
 * which is downloaded if it is not cached. `isUnavailable` means that this awaits a connection.
 */
export function useAttachmentContent(attachment) {
	const attachmentFiles = useAttachmentFiles();
	const isOnDevice = useIsOnDevice(attachment);
	const isOnline = useAccountStore('sync', (state) => state.isOnline);
	const { data, error, refetch } = useQuery({
		queryKey: ['file', getOriginalName(attachment)],
		queryFn: () => attachmentFiles.readBase64(attachment),
		enabled: isOnDevice || isOnline,
		staleTime: Infinity,
		// The plaintext leaves memory with its screen.
		gcTime: 0,
	});
	return {
		base64: data,
		error,
		retry: refetch,
		isOnDevice,
		isUnavailable: !isOnDevice && !isOnline,
	};
}
