import { useCallback, useState } from 'react';
import { useClient } from '@/hooks/useClient';

/** Returns pull-to-refresh props that call the stable function `reload`, or else sync. */
export function useRefresh(reload) {
	const { syncNow } = useClient();
	const loadData = reload ?? syncNow;
	const [refreshing, setRefreshing] = useState(false);
	const onRefresh = useCallback(async () => {
		setRefreshing(true);
		await loadData();
		setRefreshing(false);
	}, [loadData]);
	return { refreshing, onRefresh };
}
