import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { acceptInvitation, declineInvitation } from '@/api/invitationsApi';
import { AnswerCard } from '@/components/invitations/AnswerCard';
import { AccessOverview } from '@/components/sharing/AccessOverview';
import { Text } from '@/components/ui/Text';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { formatDate } from '@/lib/formatDate';
import { showSuccessToast } from '@/lib/toast';

export function InvitationCard({ invitation }) {
	const { t } = useTranslation();
	const sendRequest = useSharingRequest();

	async function joinSpace() {
		await sendRequest(acceptInvitation, invitation);
		router.dismissTo('/spaces');
		showSuccessToast(t('invitations.joined', { name: invitation.spaceName }));
	}

	return (
		<AnswerCard
			spaceName={invitation.spaceName}
			role={invitation.role}
			senderName={invitation.inviterName}
			senderEmail={invitation.inviterEmail}
			onAccept={joinSpace}
			onDecline={() => sendRequest(declineInvitation, invitation)}
		>
			<AccessOverview membership={invitation} />
			<Text variant="secondary">
				{t('sharing.pending.expires', { date: formatDate(invitation.expiresAt) })}
			</Text>
		</AnswerCard>
	);
}
