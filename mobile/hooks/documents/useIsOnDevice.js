import { useAccountStore } from '@/hooks/account/useAccountStore';
import { getOriginalName } from '@/storage/attachmentFileNames';

/** Returns whether this device has the file of `attachment`. */
export function useIsOnDevice(attachment) {
	return useAccountStore('files', ({ names }) => names.has(getOriginalName(attachment)));
}
