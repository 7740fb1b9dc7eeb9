import { router } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { formatSyncSummary, getSyncAppearance } from '@/lib/sync/formatSyncSummary';

/** Reports the connection and unsynced work, and opens Sync. Renders nothing when all is well. */
export function SyncBanner({ className }) {
	const summary = useSyncSummary();
	if (!summary.failureKind && !summary.needsDecision && !summary.isPushSlow) return null;
	return (
		<Notice
			{...getSyncAppearance(summary)}
			title={formatSyncSummary(summary)}
			aria-live="polite"
			onPress={() => router.navigate('/sync')}
			className={className}
		/>
	);
}
