import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RoleBadge } from '@/components/spaces/RoleBadge';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { EmptyState, UnloadedState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useClient } from '@/hooks/useClient';
import { useSpaces } from '@/hooks/spaces/useSpaces';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { showErrorToast } from '@/lib/toast';

function SpaceRow({ space, onPress }) {
	const { t } = useTranslation();
	const details = [
		t('spaces.memberCount', { count: space.memberCount }),
		!space.isWritable && t('spaces.notWritable'),
	];
	return (
		<ListRow
			leading={<Avatar icon="people" size="large" />}
			title={space.name}
			subtitle={details.filter(Boolean).join(' · ')}
			trailing={<RoleBadge role={space.role} />}
			onPress={onPress}
		/>
	);
}

export function SpaceList({ onCreate }) {
	const { t } = useTranslation();
	const { spaces, isLoaded, selectSpace } = useSpaces();
	const { isOnline, error } = useSyncStatus();
	const { syncNow } = useClient();
	const { run: openSpace } = useAsyncAction(
		async (spaceId) => {
			await selectSpace(spaceId);
			router.navigate('/patients');
		},
		{ onError: showErrorToast },
	);

	if (!isLoaded) {
		const loadError = isOnline ? error : { code: 'network_error' };
		return <UnloadedState error={loadError} onRetry={syncNow} rowCount={2} />;
	}
	if (spaces.length === 0) {
		return (
			<EmptyState
				icon="people-outline"
				title={t('spaces.empty.title')}
				message={t('spaces.empty.message')}
				actionLabel={t('spaces.newSpace')}
				onAction={onCreate}
			/>
		);
	}
	return (
		<Section footnote={t('spaces.footnote')}>
			<GroupedCard>
				{spaces.map((space) => (
					<SpaceRow key={space.id} space={space} onPress={() => openSpace(space.id)} />
				))}
			</GroupedCard>
		</Section>
	);
}
