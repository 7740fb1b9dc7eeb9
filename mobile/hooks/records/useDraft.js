import { useMemo } from 'react';

import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/account/useSessionState';

/**
 * Keeps an editor's unsaved value across a restart. `key` distinguishes the editors of one entity
 * and patient. `draft` is the value stored last, or null. `saveDraft(value, openedRecord?)` and
 * `clearDraft` resolve once storage has changed, and do nothing after a sign-out.
 *
 * When the section is hidden, `value` moves to "Not sent" and `openedRecord` is purged, so `value`
 * must hold only what the user entered.
 */
export function useDraft({ entity, patientId, key }) {
	const { clock } = useServices();
	const drafts = useSessionState(({ account }) => account?.drafts);
	const spaceId = useCurrentSpaceId();
	const id = [spaceId, entity, patientId, key].join('/');
	const storedItem = useAccountStore('drafts', ({ items }) => items.find((item) => item.id === id));
	const actions = useMemo(
		() => ({
			async saveDraft(value, openedRecord) {
				const savedAt = clock.now().toISOString();
				const item = { id, spaceId, entity, patientId, key, value, openedRecord, savedAt };
				await drafts?.putItems([item]);
			},
			clearDraft: async () => drafts?.removeItems([id]),
		}),
		[clock, drafts, id, spaceId, entity, patientId, key],
	);
	return {
		isLoaded: drafts !== undefined,
		draft: storedItem?.value ?? null,
		openedRecord: storedItem?.openedRecord,
		...actions,
	};
}
