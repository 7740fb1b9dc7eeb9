import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '@/components/sharing/MemberRow';
import { OwnershipSection } from '@/components/sharing/OwnershipSection';
import { SentInvitations } from '@/components/sharing/SentInvitations';
import { SpaceCard } from '@/components/sharing/SpaceCard';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Card, GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMembers } from '@/hooks/spaces/useMembers';

function openMemberAccess({ userId }) {
	router.navigate({ pathname: '/member-access', params: { userId } });
}

export function OwnerSettings({ space }) {
	const { t } = useTranslation();
	// The pulled list has names and roles, so there is something to show offline and while loading.
	const { members = space.members } = useMembers(space.id);
	return (
		<>
			<OfflineNotice title={t('sharing.connectionNeeded')} />
			<SpaceCard space={space}>
				<ListRow
					tone="tint"
					hasChevron
					title={t('sharing.rename.title')}
					onPress={() => router.navigate('/rename-space')}
				/>
			</SpaceCard>
			<Section title={t('sharing.members.title')}>
				<GroupedCard>
					<ListRow
						icon="person-add-outline"
						tone="tint"
						title={t('sharing.invite.title')}
						onPress={() => router.navigate('/invitation-form')}
					/>
					{members.map((member) => (
						<MemberRow
							key={member.userId}
							member={member}
							onPress={member.role === 'owner' ? undefined : () => openMemberAccess(member)}
						/>
					))}
				</GroupedCard>
			</Section>
			<SentInvitations spaceId={space.id} />
			<Section>
				<GroupedCard>
					<ListRow
						icon="share-outline"
						title={t('dataExport.space.title')}
						onPress={() => router.navigate('/export-space')}
					/>
				</GroupedCard>
			</Section>
			<OwnershipSection spaceId={space.id} members={members} />
			<Section>
				<Card>
					<ListRow
						icon="trash-outline"
						tone="destructive"
						title={t('sharing.delete.title')}
						onPress={() => router.navigate('/delete-space')}
					/>
				</Card>
			</Section>
		</>
	);
}
