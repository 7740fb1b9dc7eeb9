import { listCurrentTemplates } from '@curvalis/domain/catalogue/customTemplates';
import { useMemo } from 'react';
import { useCustomTemplates } from '@/hooks/scores/useCustomTemplates';
import { useServices } from '@/hooks/useServices';

/** Returns the templates that a new evaluation can use. This loads the whole catalogue. */
export function useTemplates() {
	const { catalogue } = useServices();
	const customTemplates = useCustomTemplates();
	return useMemo(
		() => [...catalogue.listTemplates(), ...listCurrentTemplates(customTemplates)],
		[catalogue, customTemplates],
	);
}
