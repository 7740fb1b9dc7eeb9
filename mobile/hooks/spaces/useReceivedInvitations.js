import { fetchReceivedInvitations } from '@/api/invitationsApi';
import { useSharingQuery } from '@/hooks/spaces/useSharingQuery';

/** Queries the invitations and ownership offers that await the user's answer. */
export function useReceivedInvitations() {
	const { data, error, refetch } = useSharingQuery('receivedInvitations', fetchReceivedInvitations);
	const { invitations = [], ownershipOffers = [] } = data ?? {};
	return {
		invitations,
		ownershipOffers,
		pendingCount: invitations.length + ownershipOffers.length,
		isLoaded: data !== undefined,
		error,
		refetch,
	};
}
