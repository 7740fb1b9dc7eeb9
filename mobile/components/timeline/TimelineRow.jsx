import { parseISO } from 'date-fns';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ConflictNotice } from '@/components/conflicts/ConflictMarks';
import { Thumbnail } from '@/components/documents/Thumbnail';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { ENTRY_SUMMARIES } from '@/components/timeline/EntrySummaries';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { GroupedCell } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { formatRelativeDate, formatTime } from '@/lib/formatDate';
import { openRecord } from '@/lib/records/recordNavigation';

/** An entry of `buildTimeline` with its marks from `useSyncMarks`, under its day's heading. */
export const TimelineRow = memo(function TimelineRow({
	entity,
	record,
	date,
	isFirstOfDay,
	isLastOfDay,
	isPending,
	hasDraft,
	conflict,
	currentDate,
}) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const Summary = ENTRY_SUMMARIES[entity];

	return (
		<>
			{isFirstOfDay ? (
				<Text variant="label" role="heading" className="px-0.5 pb-2 pt-3">
					{formatRelativeDate(date, parseISO(currentDate))}
				</Text>
			) : null}
			<GroupedCell isFirst={isFirstOfDay} isLast={isLastOfDay}>
				<Pressable
					role="button"
					onPress={() => openRecord(entity, record)}
					className="flex-row gap-3 px-3.5 py-3 active:bg-border"
				>
					{entity === 'attachment' ? (
						<Thumbnail attachment={record} className="h-10 w-10 rounded-lg" />
					) : (
						<Avatar icon={ENTITY_ICONS[entity]} />
					)}
					<View className="flex-1 gap-1">
						<Summary record={record} />
						<View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
							<Text variant="secondary" className="shrink">
								{`${formatTime(date)} · ${getMemberName(record.authorId)}`}
							</Text>
							{isPending ? <PendingBadge /> : null}
							{hasDraft ? <Badge tone="neutral" label={t('timeline.draftMark')} /> : null}
						</View>
					</View>
				</Pressable>
				{conflict ? <ConflictNotice conflict={conflict} className="rounded-none" /> : null}
			</GroupedCell>
		</>
	);
});
