import { useTranslation } from 'react-i18next';
import { InvitationCard } from '@/components/invitations/InvitationCard';
import { OwnershipOfferCard } from '@/components/invitations/OwnershipOfferCard';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { EmptyState, UnloadedState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useReceivedInvitations } from '@/hooks/spaces/useReceivedInvitations';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useSession } from '@/hooks/account/useSession';

function InvitationList() {
	const { t } = useTranslation();
	const { user } = useSession();
	const { invitations, ownershipOffers, pendingCount, isLoaded, error, refetch } =
		useReceivedInvitations();

	if (!isLoaded) {
		return <UnloadedState error={error} onRetry={refetch} rowCount={2} />;
	}

	return (
		<>
			<OfflineNotice title={t('invitations.connectionNeeded')} />
			{ownershipOffers.map((offer) => (
				<OwnershipOfferCard key={offer.spaceId} offer={offer} />
			))}
			{invitations.map((invitation) => (
				<InvitationCard key={invitation.id} invitation={invitation} />
			))}
			{pendingCount === 0 ? (
				<EmptyState
					icon="mail-open-outline"
					title={t('invitations.empty.title')}
					message={t('invitations.empty.message', { email: user.email })}
				/>
			) : null}
		</>
	);
}

export function InvitationsScreen() {
	const { t } = useTranslation();
	const refreshProps = useRefresh();
	return (
		<Screen>
			<ScreenHeader title={t('invitations.title')} />
			<ScrollBody {...refreshProps}>
				<InvitationList />
			</ScrollBody>
		</Screen>
	);
}
