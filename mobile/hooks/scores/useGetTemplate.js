import { useCallback } from 'react';
import { useCustomTemplates } from '@/hooks/scores/useCustomTemplates';
import { useServices } from '@/hooks/useServices';

/**
 * Returns `getTemplate(templateId, version?)`, which gives a built-in or custom template, or
 * undefined. Each version of a custom template has its own id, so `version` is not needed for it.
 */
export function useGetTemplate() {
	const { catalogue } = useServices();
	const customTemplates = useCustomTemplates();
	return useCallback(
		(templateId, version) =>
			catalogue.getTemplate(templateId, version) ??
			customTemplates.find(({ id }) => id === templateId),
		[catalogue, customTemplates],
	);
}
