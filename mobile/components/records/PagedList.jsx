import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState, UnloadedState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { VirtualList } from '@/components/ui/VirtualList';
import { useIsConnected } from '@/hooks/useIsConnected';

function NextPageStatus({ pages }) {
	const { t } = useTranslation();
	return (
		<View className="gap-2.5 pt-4">
			{pages.hasNextPageFailed ? (
				<>
					<ErrorNotice error={pages.error} />
					<Button variant="secondary" label={t('common.retry')} onPress={pages.loadNextPage} />
				</>
			) : (
				<Spinner />
			)}
		</View>
	);
}

/**
 * Lists the `pages` of `useServerPages` in each of their states. `footer` follows the last page.
 */
export function PagedList({ pages, header, footer, emptyState, offlineTitle, ...listProps }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const isConnected = useIsConnected();
	const { items, error, hasNextPage, hasNextPageFailed } = pages;

	function renderEmptyList() {
		if (items) return emptyState;
		if (!isConnected) {
			const message = t('common.loadsWhenOnline');
			return (
				<EmptyState
					icon="cloud-offline-outline"
					tone="warning"
					title={offlineTitle}
					message={message}
				/>
			);
		}
		return <UnloadedState error={error} onRetry={pages.reload} />;
	}

	return (
		<VirtualList
			data={items ?? []}
			ListHeaderComponent={
				<View className="gap-2 pb-2">
					{header}
					{items ? <OfflineNotice title={offlineTitle} /> : null}
					{items && isConnected && !hasNextPageFailed ? <ErrorNotice error={error} /> : null}
				</View>
			}
			ListEmptyComponent={renderEmptyList()}
			ListFooterComponent={hasNextPage ? <NextPageStatus pages={pages} /> : footer}
			onEndReached={hasNextPage && !hasNextPageFailed ? pages.loadNextPage : undefined}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 + insets.bottom }}
			{...pages.refreshProps}
			{...listProps}
		/>
	);
}
