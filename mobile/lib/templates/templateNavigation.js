import { router } from 'expo-router';

export function openTemplate({ familyId }) {
	router.navigate({ pathname: '/template', params: { familyId } });
}

/**
 * `params` is `{ templateId }` to edit a version, or `{ draftKey, sourceId? }` for a new template.
 */
export function getTemplateFormRoute(params) {
	return { pathname: '/template-form', params };
}

export function openTemplateForm(params) {
	router.navigate(getTemplateFormRoute(params));
}
