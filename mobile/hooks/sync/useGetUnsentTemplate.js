import { useCallback } from 'react';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';

/**
 * Like `useGetTemplate`, but also finds a refused template, so that its evaluations stay readable.
 */
export function useGetUnsentTemplate() {
	const getTemplate = useGetTemplate();
	const rejectedItems = useAccountStore('rejected', ({ items }) => items);
	return useCallback(
		(templateId, version) =>
			getTemplate(templateId, version) ??
			rejectedItems.find(({ change }) => change?.op === 'create' && change.entityId === templateId)
				?.change.payload,
		[getTemplate, rejectedItems],
	);
}
