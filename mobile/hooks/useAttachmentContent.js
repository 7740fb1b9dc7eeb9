import { useQuery } from '@tanstack/react-query';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useAttachmentFiles } from '@/hooks/useAttachmentFiles';
import { getOriginalName } from '@/storage/attachmentFileNames';

/**
 * Returns `{ base64, error, retry, isOnDevice, isUnavailable }` for the file of `attachment`,
 * which is downloaded if need be. `isUnavailable` means that this awaits a connection.
 */
export function useAttachmentContent(attachment) {
	const attachmentFiles = useAttachmentFiles();
	const name = getOriginalName(attachment);
	const isOnDevice = useAccountStore('files', ({ names }) => names.has(name));
	const isOnline = useAccountStore('sync', (state) => state.isOnline);
	const { data, error, refetch } = useQuery({
		queryKey: ['file', name],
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
