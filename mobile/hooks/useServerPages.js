import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useApi } from '@/hooks/useApi';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useRefresh } from '@/hooks/records/useRefresh';

/**
 * Loads the pages of `fetchPage(api, { spaceId, cursor, ...parameters })`, which resolves to
 * `{ items, nextCursor }`. They load again when the device reconnects or `refreshKey` changes, and
 * are discarded when the caller unmounts or the member's permissions change.
 */
export function useServerPages(name, fetchPage, { parameters, refreshKey }) {
	const api = useApi();
	const space = useCurrentSpace();
	const isConnected = useIsConnected();
	const { data, error, hasNextPage, isFetchNextPageError, isFetching, fetchNextPage, refetch } =
		useInfiniteQuery({
			queryKey: [name, space?.id, space?.syncEpoch, parameters],
			queryFn: ({ pageParam }) =>
				fetchPage(api, { ...parameters, spaceId: space?.id, cursor: pageParam }),
			initialPageParam: undefined,
			getNextPageParam: ({ nextCursor }) => nextCursor,
			gcTime: 0,
		});
	const refreshProps = useRefresh(refetch);

	useEffect(() => {
		if (isConnected) refetch({ cancelRefetch: false });
	}, [isConnected, refreshKey, refetch]);

	return {
		items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
		error: isFetching ? null : error,
		hasNextPage,
		hasNextPageFailed: isFetchNextPageError && !isFetching,
		loadNextPage: () => fetchNextPage(),
		reload: () => refetch(),
		refreshProps,
	};
}
