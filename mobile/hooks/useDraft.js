import { useMemo } from 'react';

import { useAccountStore } from '@/hooks/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/useCurrentSpaceId';
import { useSessionState } from '@/hooks/useSessionState';

/**
 * Keeps an editor's unsaved value across a restart. `key` distinguishes the editors of one entity
 * and patient. `draft` is the value stored last, or null. `saveDraft` and `clearDraft` resolve once
 * storage has changed, and do nothing after a sign-out.
 */
export function useDraft({ entity, patientId, key }) {
	const drafts = useSessionState(({ account }) => account?.drafts);
	const spaceId = useCurrentSpaceId();
	const id = [spaceId, entity, patientId, key].join('/');
	const draft = useAccountStore(
		'drafts',
		({ items }) => items.find((item) => item.id === id)?.value ?? null,
	);
	const actions = useMemo(
		() => ({
			saveDraft: async (value) => drafts?.putItems([{ id, spaceId, entity, patientId, value }]),
			clearDraft: async () => drafts?.removeItems([id]),
		}),
		[drafts, id, spaceId, entity, patientId],
	);
	return { isLoaded: drafts !== undefined, draft, ...actions };
}
