import { router } from 'expo-router';
import { openEvaluation } from '@/lib/evaluations/evaluationNavigation';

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

/** Opens the treatment `treatmentId`, or a new one without it. */
export function openTreatment(patientId, treatmentId) {
	openRoute('/treatment-form', { patientId, ...(treatmentId && { treatmentId }) });
}

export function openHistory(entity, record) {
	openRoute('/history', { [`${entity}Id`]: record.id });
}

export function openUnsentItem({ id }) {
	openRoute('/unsent-item', { itemId: id });
}
