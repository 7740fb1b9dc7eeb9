import { listTemplateFamilies } from '@curvalis/domain/templates/templateFamilies';
import { useMemo } from 'react';
import { useCustomTemplates } from '@/hooks/scores/useCustomTemplates';

/** Returns `listTemplateFamilies` for the current space. */
export function useTemplateFamilies() {
	const customTemplates = useCustomTemplates();
	return useMemo(() => listTemplateFamilies(customTemplates), [customTemplates]);
}

export function useTemplateFamily(familyId) {
	return useTemplateFamilies().find(({ latest }) => latest.familyId === familyId);
}
