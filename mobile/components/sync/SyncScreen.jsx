import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SpaceScope } from '@/components/providers/SpaceScope';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { SectionedList } from '@/components/ui/VirtualList';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useSyncSections } from '@/hooks/sync/useSyncSections';

function SectionHeading({ section: { key, items, Action } }) {
	const { t } = useTranslation();
	return (
		<View className="mt-1 min-h-11 flex-row flex-wrap items-center justify-between px-0.5">
			<Text variant="label" role="heading" className="py-3">
				{t(`sync.sections.${key}`)}
			</Text>
			{Action ? <Action items={items} /> : null}
		</View>
	);
}

function renderRow(item, { Row }) {
	return (
		<SpaceScope value={item.spaceId}>
			<Row item={item} />
		</SpaceScope>
	);
}

export function SyncScreen() {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const refreshProps = useRefresh();
	const sections = useSyncSections();

	return (
		<Screen>
			<ScreenHeader title={t('sync.title')} />
			<SectionedList
				sections={sections}
				getItemType={({ section }) => section.key}
				Heading={SectionHeading}
				renderRow={renderRow}
				ListHeaderComponent={SyncStatusCard}
				ListEmptyComponent={
					<EmptyState
						icon="checkmark-done-outline"
						title={t('sync.empty.title')}
						message={t('sync.empty.message')}
					/>
				}
				contentContainerStyle={{ padding: 16, paddingTop: 12, paddingBottom: 24 + insets.bottom }}
				{...refreshProps}
			/>
		</Screen>
	);
}
