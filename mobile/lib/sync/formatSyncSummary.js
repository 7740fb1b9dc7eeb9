import { i18n } from '@/lib/i18n';

/** Returns "Offline · 2 changes waiting" for a `useSyncSummary` result, or '' if all is synced. */
export function formatSyncSummary({ failureKind, counts }) {
	const countTexts = Object.entries(counts)
		.filter(([, count]) => count > 0)
		.map(([key, count]) => i18n.t(`sync.counts.${key}`, { count }));
	const failureTexts = failureKind ? [i18n.t(`sync.failures.${failureKind}.title`)] : [];
	return [...failureTexts, ...countTexts].join(' · ');
}

/** Returns `{ icon, tone }` for a summary that has something to report. Being offline is normal. */
export function getSyncAppearance({ failureKind, needsDecision }) {
	if (needsDecision || failureKind === 'storageFull') {
		return { icon: 'alert-circle-outline', tone: 'warning' };
	}
	return { icon: failureKind ? 'cloud-offline-outline' : 'sync-outline', tone: 'tint' };
}
