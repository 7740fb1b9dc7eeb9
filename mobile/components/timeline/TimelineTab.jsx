import { TIMELINE_ENTITIES } from '@curvalis/domain/timeline/buildTimeline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyTimeline } from '@/components/timeline/EmptyTimeline';
import { TimelineDrafts } from '@/components/timeline/TimelineDrafts';
import { TimelineRow } from '@/components/timeline/TimelineRow';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useSyncMarks } from '@/hooks/sync/useSyncMarks';
import { listVisibleTimelineEntities, useTimeline } from '@/hooks/records/useTimeline';

/** Names the hidden kinds, so that their absence never reads as "there are none". */
function HiddenKinds({ visibleEntities }) {
	const { t } = useTranslation();
	const hiddenEntities = TIMELINE_ENTITIES.filter((entity) => !visibleEntities.includes(entity));
	if (hiddenEntities.length === 0) return null;
	const kinds = hiddenEntities.map((entity) => t(`timeline.filters.${entity}`)).join(', ');
	return (
		<Text variant="secondary" className="pt-4 text-center">
			{t('timeline.hiddenKinds', { kinds })}
		</Text>
	);
}

export function TimelineTab({ patientId }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const refreshProps = useRefresh();
	const currentDate = useCurrentDate();
	const getSyncMarks = useSyncMarks(patientId);
	const visibleEntities = listVisibleTimelineEntities(usePermissions());
	const [selectedFilter, setSelectedFilter] = useState('all');
	const filter = visibleEntities.includes(selectedFilter) ? selectedFilter : 'all';
	const entities = filter === 'all' ? visibleEntities : [filter];
	const entries = useTimeline(patientId, entities);
	const isLoaded = useIsLoaded(...entities);

	const header = (
		<View className="pt-1.5">
			<ChipGroup
				isScrollable
				label={t('timeline.filterLabel')}
				options={['all', ...visibleEntities].map((value) => ({
					value,
					label: t(`timeline.filters.${value}`),
				}))}
				value={filter}
				onChange={setSelectedFilter}
			/>
			<TimelineDrafts patientId={patientId} />
		</View>
	);

	return (
		<VirtualList
			data={entries}
			keyExtractor={({ record }) => record.id}
			getItemType={({ entity }) => entity}
			renderItem={({ item }) => (
				<TimelineRow {...item} {...getSyncMarks(item.record.id)} currentDate={currentDate} />
			)}
			ListHeaderComponent={header}
			ListEmptyComponent={
				isLoaded ? <EmptyTimeline patientId={patientId} filter={filter} /> : <SkeletonList />
			}
			ListFooterComponent={<HiddenKinds visibleEntities={visibleEntities} />}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 + insets.bottom }}
			{...refreshProps}
		/>
	);
}
