import pickBy from 'lodash/pickBy';
import { getConflictRoute } from '@/lib/records/recordNavigation';
import { getTemplateFormRoute } from '@/lib/templates/templateNavigation';

/** The key of a merge's draft is this prefix and the id of its conflict. */
export const MERGE_DRAFT_PREFIX = 'merge/';

function buildRoute(pathname, params) {
	return { pathname, params: pickBy(params) };
}

function getEvaluationRoute({ patientId, value, openedRecord }) {
	if (openedRecord) return buildRoute('/evaluation-form', { evaluationId: openedRecord.id });
	return buildRoute('/evaluation-form', {
		patientId,
		templateId: value.templateId,
		version: value.templateVersion,
		side: value.initialSide,
		site: value.initialSite,
		consultationId: value.consultationId,
	});
}

const ROUTE_BUILDERS = {
	consultation: ({ patientId, openedRecord }) =>
		buildRoute('/consultation', { patientId, consultationId: openedRecord?.id }),
	evaluation: getEvaluationRoute,
	note: ({ patientId, openedRecord }) =>
		buildRoute('/note-form', { patientId, noteId: openedRecord?.id }),
	report: ({ patientId, value: { consultationId, evaluationId } }) =>
		buildRoute('/report', { patientId, consultationId, evaluationId }),
	template: ({ key, openedRecord }) =>
		getTemplateFormRoute(openedRecord ? { templateId: key } : { draftKey: key }),
};

/** Returns the id of the conflict that `draft` merges, or undefined for any other draft. */
export function getMergedConflictId({ key }) {
	return key.startsWith(MERGE_DRAFT_PREFIX) ? key.slice(MERGE_DRAFT_PREFIX.length) : undefined;
}

/** Returns the route of the form that restores `draft`, a stored item of `useDraft`. */
export function getDraftRoute(draft) {
	const conflictId = getMergedConflictId(draft);
	if (conflictId) return getConflictRoute({ spaceId: draft.spaceId, id: conflictId });
	return ROUTE_BUILDERS[draft.entity](draft);
}
