import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { UnloadedState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useIsConnected } from '@/hooks/useIsConnected';

function ListBody({ list, offlineTitle, children }) {
	const isConnected = useIsConnected();
	if (!list.items) {
		return <UnloadedState error={list.error} onRetry={list.reload} rowCount={2} />;
	}
	return (
		<>
			{isConnected ? <ErrorNotice error={list.error} /> : <OfflineNotice title={offlineTitle} />}
			{children}
		</>
	);
}

/** Shows `children` once the `list` of `useServerList` has loaded, and its other states before. */
export function ServerListScreen({ title, list, offlineTitle, children }) {
	return (
		<Screen>
			<ScreenHeader title={title} />
			<ScrollBody {...list.refreshProps}>
				<ListBody list={list} offlineTitle={offlineTitle}>
					{children}
				</ListBody>
			</ScrollBody>
		</Screen>
	);
}
