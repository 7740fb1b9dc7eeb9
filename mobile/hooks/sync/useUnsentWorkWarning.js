import { useTranslation } from 'react-i18next';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useUnsentUploads } from '@/hooks/sync/useUnsentUploads';

/** Returns text that counts what erasing the account from the device would lose, or ''. */
export function useUnsentWorkWarning() {
	const { t } = useTranslation();
	const { pendingCount, rejectedCount } = useSyncStatus();
	const draftCount = useAccountStore('drafts', ({ items }) => items.length);
	const fileCount = useUnsentUploads().length;
	const unsentCount = pendingCount + rejectedCount;
	const warnings = [
		unsentCount > 0 && t('accounts.signOut.unsentChanges', { count: unsentCount }),
		fileCount > 0 && t('accounts.signOut.unsentFiles', { count: fileCount }),
		draftCount > 0 && t('accounts.signOut.drafts', { count: draftCount }),
	];
	return warnings.filter(Boolean).join(' ');
}
