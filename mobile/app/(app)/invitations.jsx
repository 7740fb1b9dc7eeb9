import { InvitationsScreen } from '@/components/invitations/InvitationsScreen';

export default function InvitationsRoute() {
	return <InvitationsScreen />;
}
