import { router } from 'expo-router';

const HREF_BUILDERS = {
	consultation: ({ patientId, id }) => ({
		pathname: '/consultation',
		params: { patientId, ...(id && { consultationId: id }) },
	}),
	note: ({ patientId, id }) => ({
		pathname: '/note-form',
		params: { patientId, ...(id && { noteId: id }) },
	}),
	evaluation: ({ id }) => ({ pathname: '/evaluation', params: { evaluationId: id } }),
	attachment: ({ id }) => ({ pathname: '/attachment', params: { attachmentId: id } }),
};

/** Opens a record of the Timeline. A note or consultation without an `id` opens as a new one. */
export function openRecord(entity, record) {
	router.navigate(HREF_BUILDERS[entity](record));
}

export function openConflict({ spaceId, id }) {
	router.navigate({ pathname: '/conflict', params: { spaceId, conflictId: id } });
}
