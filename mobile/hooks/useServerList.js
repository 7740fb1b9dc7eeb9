import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '@/hooks/useApi';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useRefresh } from '@/hooks/records/useRefresh';

/** Loads `fetchItems(api)` under the query key `name`, and again when the device reconnects. */
export function useServerList(name, fetchItems) {
	const api = useApi();
	const isConnected = useIsConnected();
	const { data, error, refetch } = useQuery({ queryKey: [name], queryFn: () => fetchItems(api) });
	const refreshProps = useRefresh(refetch);

	useEffect(() => {
		if (isConnected) refetch({ cancelRefetch: false });
	}, [isConnected, refetch]);

	return {
		items: data,
		error,
		reload: () => refetch(),
		refreshProps,
	};
}
