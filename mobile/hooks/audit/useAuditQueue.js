import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns the account's `loadAuditQueue`, or undefined between a sign-out and its redirect. */
export function useAuditQueue() {
	return useSessionState(({ account }) => account?.auditQueue);
}
