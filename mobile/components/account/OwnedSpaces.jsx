import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useSpaces } from '@/hooks/spaces/useSpaces';
import { showErrorToast } from '@/lib/toast';

/** Explains that the owned `spaces` block account deletion, and leads to the settings of each. */
export function OwnedSpaces({ spaces }) {
	const { t } = useTranslation();
	const { selectSpace } = useSpaces();
	const { run: openSettings } = useAsyncAction(
		async (spaceId) => {
			await selectSpace(spaceId);
			router.push('/space-settings');
		},
		{ onError: showErrorToast },
	);

	return (
		<>
			<Notice
				tone="warning"
				title={t('security.deletion.ownedSpaces.title', { count: spaces.length })}
				message={t('security.deletion.ownedSpaces.message')}
			/>
			<GroupedCard>
				{spaces.map((space) => (
					<ListRow
						key={space.id}
						leading={<Avatar icon="people" />}
						title={space.name}
						subtitle={t('security.deletion.ownedSpaces.action')}
						onPress={() => openSettings(space.id)}
					/>
				))}
			</GroupedCard>
		</>
	);
}
