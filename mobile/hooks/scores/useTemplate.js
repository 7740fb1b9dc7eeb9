import { useGetTemplate } from '@/hooks/scores/useGetTemplate';

/** Returns `version` of a template (by default the current one), or undefined. */
export function useTemplate(templateId, version) {
	const getTemplate = useGetTemplate();
	return getTemplate(templateId, version);
}
