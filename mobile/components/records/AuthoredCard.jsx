import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { useServices } from '@/hooks/useServices';
import { useSyncMarks } from '@/hooks/sync/useSyncMarks';
import { formatDateTime } from '@/lib/formatDate';

/** The text of `record`, as `children`, under its author and `date`, above its last edit. */
export function AuthoredCard({ record, date, footer, children }) {
	const { t } = useTranslation();
	const now = useServices().clock.now();
	const getMemberName = useMemberName();
	const getSyncMarks = useSyncMarks(record.patientId);
	const { id, authorId, createdAt, updatedAt, updatedBy } = record;
	const authorName = getMemberName(authorId);

	return (
		<GroupedCard>
			<ListRow
				leading={<Avatar name={authorName} />}
				title={authorName}
				subtitle={formatDateTime(date, now)}
				trailing={getSyncMarks(id).isPending ? <PendingBadge /> : null}
			/>
			<View className="gap-2 p-3.5">
				{children}
				{updatedAt === createdAt ? null : (
					<Text variant="secondary">
						{t('notes.edited', {
							name: getMemberName(updatedBy),
							time: formatDateTime(updatedAt, now),
						})}
					</Text>
				)}
			</View>
			{footer}
		</GroupedCard>
	);
}
