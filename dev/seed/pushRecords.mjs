import { getSeedId } from './seedValues.mjs';
import { withSession } from './withSession.mjs';

/** The change id is the same on every run, so the server applies the change only once. */
export function buildCreateChange(space, { entity, key, payload, createdAt }) {
	return {
		id: getSeedId('change', space.id, entity, key),
		spaceId: space.id,
		entity,
		entityId: getSeedId(entity, key),
		op: 'create',
		payload,
		baseVersion: 0,
		createdAt,
	};
}

/** Sends `records` to POST /sync/push, each as its author. Returns the rejected ones with `error`. */
export async function pushRecords(backend, { space, users }, records) {
	const rejectedRecords = [];
	for (const [loginName, user] of Object.entries(users)) {
		const ownRecords = records.filter(({ author = 'owner' }) => author === loginName);
		if (ownRecords.length === 0) continue;

		const changes = ownRecords.map((record) => buildCreateChange(space, record));
		const response = await withSession(backend, user, (api) => api.post('/sync/push', { changes }));
		response.data.results.forEach(({ status, error }, index) => {
			if (status === 'rejected') rejectedRecords.push({ ...ownRecords[index], error });
		});
	}
	return rejectedRecords;
}
