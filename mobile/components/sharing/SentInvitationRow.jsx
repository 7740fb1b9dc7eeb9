import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resendInvitation, revokeInvitation } from '@/api/invitationsApi';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { formatDate } from '@/lib/formatDate';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

export function SentInvitationRow({ invitation }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const sendRequest = useSharingRequest();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const resendAction = useAsyncAction(resendMail, { onError: showErrorToast });
	const revokeAction = useAsyncAction(confirmRevoke, { onError: showErrorToast });
	const { email, role, status, expiresAt } = invitation;
	const isExpired = status === 'expired';
	const isBusy = resendAction.isRunning || revokeAction.isRunning;

	async function resendMail() {
		await sendRequest(resendInvitation, invitation);
		showSuccessToast(t('sharing.invite.sent', { email }));
	}

	async function confirmRevoke() {
		const isConfirmed = await confirm({
			title: t('sharing.pending.revokeTitle'),
			message: t('sharing.pending.revokeMessage', { email }),
			confirmLabel: t('sharing.pending.revokeConfirm'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await sendRequest(revokeInvitation, invitation);
		showSuccessToast(t('sharing.pending.revoked'));
	}

	const details = [
		t(`spaces.roles.${role}`),
		!isExpired && t('sharing.pending.expires', { date: formatDate(expiresAt) }),
	];
	const badge = isExpired ? <Badge tone="warning" label={t('sharing.pending.expired')} /> : null;
	const actions = [
		{ label: t('sharing.pending.resend'), icon: 'paper-plane-outline', onPress: resendAction.run },
		{
			label: t('sharing.pending.revoke'),
			icon: 'close-circle-outline',
			isDestructive: true,
			onPress: revokeAction.run,
		},
	];

	return (
		<>
			<ListRow
				leading={<Avatar icon="mail-outline" tone="neutral" />}
				title={email}
				subtitle={details.filter(Boolean).join(' · ')}
				trailing={isBusy ? <Spinner /> : badge}
				disabled={isBusy}
				onPress={() => setIsMenuOpen(true)}
			/>
			<ActionMenu
				title={email}
				actions={actions}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
		</>
	);
}
