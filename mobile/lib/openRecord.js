import { router } from 'expo-router';
import { openEvaluation } from '@/lib/evaluationNavigation';

function openRoute(pathname, params) {
	router.navigate({ pathname, params });
}

const OPEN_BY_ENTITY = {
	consultation: ({ patientId, id }) =>
		openRoute('/consultation', { patientId, ...(id && { consultationId: id }) }),
	note: ({ patientId, id }) => openRoute('/note-form', { patientId, ...(id && { noteId: id }) }),
	evaluation: ({ id }) => openEvaluation(id),
	attachment: ({ id }) => openRoute('/attachment', { attachmentId: id }),
};

/** Opens a record of the Timeline. A note or consultation without an `id` opens as a new one. */
export function openRecord(entity, record) {
	OPEN_BY_ENTITY[entity](record);
}

export function getConflictRoute({ spaceId, id }) {
	return { pathname: '/conflict', params: { spaceId, conflictId: id } };
}

export function openConflict(conflict) {
	router.navigate(getConflictRoute(conflict));
}
