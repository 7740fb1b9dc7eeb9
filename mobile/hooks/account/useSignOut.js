import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useSession } from '@/hooks/account/useSession';
import { useUnsentWorkWarning } from '@/hooks/sync/useUnsentWorkWarning';
import { showErrorToast } from '@/lib/toast';

/** `confirmSignOut()` says how much unsent work would be lost, and signs out if the user agrees. */
export function useSignOut() {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { signOut } = useSession();
	const unsentWorkWarning = useUnsentWorkWarning();
	const signOutAction = useAsyncAction(signOut, { onError: showErrorToast });

	function getDialogText() {
		if (unsentWorkWarning) {
			return {
				title: t('accounts.signOut.warningTitle'),
				message: unsentWorkWarning,
				confirmLabel: t('accounts.signOut.warningAction'),
			};
		}
		return {
			title: t('accounts.signOut.title'),
			message: t('accounts.signOut.message'),
			confirmLabel: t('accounts.signOut.action'),
		};
	}

	async function confirmSignOut() {
		const isConfirmed = await confirm({ ...getDialogText(), isDestructive: true });
		if (isConfirmed) await signOutAction.run();
	}

	return { confirmSignOut, isSigningOut: signOutAction.isRunning };
}
