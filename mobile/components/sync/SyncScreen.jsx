import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SpaceScope } from '@/components/providers/SpaceScope';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { GroupedCell } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useRefresh } from '@/hooks/useRefresh';
import { useSyncSections } from '@/hooks/useSyncSections';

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

function renderCell({ item: { section, item, index } }) {
	return (
		<>
			{index === 0 ? <SectionHeading section={section} /> : null}
			<GroupedCell isFirst={index === 0} isLast={index === section.items.length - 1}>
				<SpaceScope value={item.spaceId}>
					<section.Row item={item} />
				</SpaceScope>
			</GroupedCell>
		</>
	);
}

export function SyncScreen() {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const refreshProps = useRefresh();
	const cells = useSyncSections().flatMap((section) =>
		section.items.map((item, index) => ({ section, item, index })),
	);

	return (
		<Screen>
			<ScreenHeader title={t('sync.title')} />
			<FlashList
				data={cells}
				keyExtractor={({ section, item }) => `${section.key}/${item.id}`}
				getItemType={({ section }) => section.key}
				renderItem={renderCell}
				ListHeaderComponent={SyncStatusCard}
				ListEmptyComponent={
					<EmptyState
						icon="checkmark-done-outline"
						title={t('sync.empty.title')}
						message={t('sync.empty.message')}
					/>
				}
				contentContainerStyle={{ padding: 16, paddingTop: 12, paddingBottom: 24 + insets.bottom }}
				maintainVisibleContentPosition={{ disabled: true }}
				{...refreshProps}
			/>
		</Screen>
	);
}
