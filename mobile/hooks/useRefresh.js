import { useCallback, useState } from 'react';

import { useSyncNow } from '@/hooks/useSyncNow';

/** Returns the pull-to-refresh props of a list of synced records. */
export function useRefresh() {
	const syncNow = useSyncNow();
	const [refreshing, setRefreshing] = useState(false);
	const onRefresh = useCallback(async () => {
		setRefreshing(true);
		await syncNow();
		setRefreshing(false);
	}, [syncNow]);
	return { refreshing, onRefresh };
}
