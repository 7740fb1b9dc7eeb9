import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useApi } from '@/hooks/useApi';

export const SHARING_QUERY_KEY = 'sharing';

/**
 * Queries `fetchData(api, parameters)` under `name`. On the focused screen it refetches after each
 * pull, which covers a membership change, a reconnection, the foreground and pull to refresh.
 */
export function useSharingQuery(name, fetchData, parameters) {
	const api = useApi();
	const isFocused = useIsFocused();
	const lastSyncedAt = useAccountStore('sync', (state) => state.lastSyncedAt);
	const { data, error, refetch } = useQuery({
		queryKey: [SHARING_QUERY_KEY, name, parameters],
		queryFn: () => fetchData(api, parameters),
	});

	useEffect(() => {
		if (isFocused) refetch({ cancelRefetch: false });
	}, [isFocused, lastSyncedAt, refetch]);

	return { data, error, refetch };
}
