import { randomUUID } from 'node:crypto';
import { filterRecord } from '@curvalis/domain/permissions/filterRecord';
import { ChangeError, buildRejection } from '@curvalis/domain/sync/ChangeError';
import axios from 'axios';
import { createMemorySpace } from './memorySpace.js';

/**
 * The sync routes of the server for one space, in memory and on the same domain merge.
 * `httpAdapter` replaces the network under the app's axios instance. A pull never waits.
 */
export function createMemoryServer({ pageSize = 100, applyBatch } = {}) {
	const space = createMemorySpace({ applyBatch });
	const sessionsByToken = new Map();
	const membershipsByUserId = new Map();

	function pushChanges(userId, changes) {
		const membership = membershipsByUserId.get(userId);
		if (!membership) {
			const error = new ChangeError('forbidden', `the user is not a member of space ${space.id}`);
			return { results: changes.map(({ id }) => buildRejection(id, error)) };
		}
		const results = space.pushChanges(changes, { userId, membership });
		return { results, lostVersions: space.getLostVersions() };
	}

	function listVisibleEntries(membership, afterVersion) {
		const isPatientDeleted = (id) =>
			space.records.patient.some((patient) => patient.id === id && patient.deletedAt);
		return Object.entries(space.records)
			.flatMap(([entity, records]) =>
				records
					.filter(({ version }) => version > afterVersion)
					.filter(({ deletedAt, patientId }) => deletedAt || !isPatientDeleted(patientId))
					.map((record) => ({ entity, record: filterRecord(membership, entity, record) })),
			)
			.filter(({ record }) => record)
			.sort((first, second) => first.record.version - second.record.version);
	}

	function readPage(userId, since) {
		const membership = membershipsByUserId.get(userId);
		if (!membership) return { spaces: [], records: {}, cursor: '{}', hasMore: false };

		const { syncEpoch } = membership;
		const position = JSON.parse(since ?? '{}');
		const afterVersion = position.syncEpoch === syncEpoch ? position.version : 0;
		const entries = listVisibleEntries(membership, afterVersion);
		const records = {};
		for (const { entity, record } of entries.slice(0, pageSize)) {
			(records[entity] ??= []).push(record);
		}
		const hasMore = entries.length > pageSize;
		const version = hasMore ? entries[pageSize - 1].record.version : space.getCounter();
		return {
			spaces: [{ id: space.id, name: 'Clinic A', ...membership }],
			records,
			cursor: JSON.stringify({ syncEpoch, version }),
			hasMore,
			lostVersions: space.getLostVersions(),
		};
	}

	function handleRequest({ url, headers, params, data }) {
		const token = headers.Authorization?.replace('Bearer ', '');
		const { userId, errorCode } = sessionsByToken.get(token) ?? { errorCode: 'unauthenticated' };
		if (errorCode) return [401, { error: { code: errorCode } }];
		if (url === '/sync/push') return [200, pushChanges(userId, JSON.parse(data).changes)];
		if (url === '/sync') return [200, readPage(userId, params.since)];
		return [404, { error: { code: 'not_found' } }];
	}

	/** A null `membership` removes the member. Any other replaces their sync epoch. */
	function setMembership(userId, membership) {
		if (membership) membershipsByUserId.set(userId, { ...membership, syncEpoch: randomUUID() });
		else membershipsByUserId.delete(userId);
	}

	return {
		space,
		setMembership,
		createBackup: space.createBackup,
		createUser: () => ({ id: randomUUID() }),

		/** Returns every stored record, by entity, with the content of deleted ones. */
		readRecords: () => ({ ...space.records }),

		async httpAdapter(config) {
			const [status, body] = handleRequest(config);
			const response = { status, data: JSON.stringify(body), headers: {}, config };
			if (status === 200) return response;
			throw new axios.AxiosError(`Status ${status}`, 'ERR_BAD_REQUEST', config, null, response);
		},

		createSession(userId) {
			const token = randomUUID();
			sessionsByToken.set(token, { userId });
			return token;
		},

		/** `errorCode` is `unauthenticated` or `session_revoked`. */
		endSession(token, errorCode) {
			sessionsByToken.set(token, { errorCode });
		},

		/** Restores the records, and keeps the sessions and the members' permissions. */
		restoreBackup(backup) {
			space.restoreBackup(backup);
			for (const [userId, membership] of membershipsByUserId) setMembership(userId, membership);
		},
	};
}
