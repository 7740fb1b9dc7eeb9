import { useMemo } from 'react';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { isUnsent } from '@/sync/attachments/uploadItems';

/** Returns the items of the upload queue that the server lacks, in any space, oldest first. */
export function useUnsentUploads() {
	const items = useAccountStore('uploads', (state) => state.items);
	return useMemo(() => items.filter(isUnsent), [items]);
}
