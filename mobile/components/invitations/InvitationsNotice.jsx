import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useReceivedInvitations } from '@/hooks/spaces/useReceivedInvitations';

export function InvitationsNotice() {
	const { t } = useTranslation();
	const { pendingCount } = useReceivedInvitations();
	if (pendingCount === 0) return null;
	return (
		<Notice
			icon="mail-unread-outline"
			title={t('invitations.waiting', { count: pendingCount })}
			onPress={() => router.navigate('/invitations')}
		/>
	);
}
