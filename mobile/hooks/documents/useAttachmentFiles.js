import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns the account's `openAttachments`, or undefined between a sign-out and its redirect. */
export function useAttachmentFiles() {
	return useSessionState(({ account }) => account?.attachments);
}
