import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/account/useSession';
import { formatDateTime } from '@/lib/formatDate';

/** One version of a field under its author, or under `ownTitle` if that is the user. */
export function VersionCard({ version, ownTitle, actionLabel, onAction, children }) {
	const { t } = useTranslation();
	const { clock } = useServices();
	const { user } = useSession();
	const getMemberName = useMemberName();
	const title = version.authorId === user.id ? ownTitle : getMemberName(version.authorId);

	return (
		<GroupedCard>
			<View className="gap-1.5 px-3.5 py-3">
				<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
					<Text variant="rowTitle" className="shrink">
						{title}
					</Text>
					<Text variant="secondary">{formatDateTime(version.writtenAt, clock.now())}</Text>
				</View>
				{children}
			</View>
			{onAction ? (
				<ListRow
					tone="tint"
					title={actionLabel}
					aria-label={t('conflicts.actionLabel', { action: actionLabel, author: title })}
					onPress={() => onAction(version)}
				/>
			) : null}
		</GroupedCard>
	);
}
