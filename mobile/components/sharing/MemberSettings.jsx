import { useTranslation } from 'react-i18next';
import { AccessOverview } from '@/components/sharing/AccessOverview';
import { MemberRow } from '@/components/sharing/MemberRow';
import { SpaceCard } from '@/components/sharing/SpaceCard';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Card, GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useLeaveSpace } from '@/hooks/spaces/useLeaveSpace';

export function MemberSettings({ space }) {
	const { t } = useTranslation();
	const { confirmLeave, isLeaving } = useLeaveSpace(space);
	return (
		<>
			<SpaceCard space={space} />
			<Section
				title={t('sharing.settings.yourAccess')}
				footnote={t('sharing.settings.yourAccessFootnote')}
			>
				<Card className="p-3.5">
					<AccessOverview membership={space} />
				</Card>
			</Section>
			<Section title={t('sharing.members.title')}>
				<GroupedCard>
					{space.members.map((member) => (
						<MemberRow key={member.userId} member={member} />
					))}
				</GroupedCard>
			</Section>
			<Section>
				<OfflineNotice title={t('sharing.leave.connectionNeeded')} />
				<Card>
					<ListRow
						icon="exit-outline"
						tone="destructive"
						title={t('sharing.leave.action')}
						trailing={isLeaving ? <Spinner color="destructive" /> : null}
						disabled={isLeaving}
						onPress={confirmLeave}
					/>
				</Card>
			</Section>
		</>
	);
}
