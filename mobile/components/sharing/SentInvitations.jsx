import { useTranslation } from 'react-i18next';
import { fetchSentInvitations } from '@/api/invitationsApi';
import { SentInvitationRow } from '@/components/sharing/SentInvitationRow';
import { GroupedCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useSharingQuery } from '@/hooks/spaces/useSharingQuery';

/** The space's unanswered invitations. Renders nothing until there is one, or an error. */
export function SentInvitations({ spaceId }) {
	const { t } = useTranslation();
	const query = useSharingQuery('sentInvitations', fetchSentInvitations, { spaceId });
	const { data: invitations, error, refetch } = query;

	if (error && !invitations) {
		return (
			<Section title={t('sharing.pending.title')}>
				<Notice
					tone="neutral"
					icon="refresh"
					title={t('sharing.pending.loadFailed')}
					onPress={() => refetch()}
				/>
			</Section>
		);
	}
	if (!invitations?.length) return null;

	return (
		<Section title={t('sharing.pending.title')}>
			<GroupedCard>
				{invitations.map((invitation) => (
					<SentInvitationRow key={invitation.id} invitation={invitation} />
				))}
			</GroupedCard>
		</Section>
	);
}
