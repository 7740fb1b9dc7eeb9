import { useTranslation } from 'react-i18next';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { showErrorToast } from '@/lib/toast';

/** `confirmSignOut()` says how much unsent work would be lost, and signs out if the user agrees. */
export function useSignOut() {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { signOut } = useSession();
	const { pendingCount, rejectedCount } = useSyncStatus();
	const draftCount = useAccountStore('drafts', ({ items }) => items.length);
	const signOutAction = useAsyncAction(signOut, { onError: showErrorToast });

	function getDialogText() {
		const unsentCount = pendingCount + rejectedCount;
		const warnings = [
			unsentCount > 0 && t('accounts.signOut.unsentChanges', { count: unsentCount }),
			draftCount > 0 && t('accounts.signOut.drafts', { count: draftCount }),
		].filter(Boolean);

		if (warnings.length > 0) {
			return {
				title: t('accounts.signOut.warningTitle'),
				message: warnings.join(' '),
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
