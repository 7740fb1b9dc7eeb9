import { randomUUID } from 'node:crypto';
import { ENTITY_NAMES } from '@curvalis/domain/entities';
import { buildDeleteChange, buildRestoreChange } from '@curvalis/domain/sync/buildChange';
import { buildNote } from './factories.js';

function createChangeIdentity() {
	return { id: randomUUID(), createdAt: new Date().toISOString() };
}

/** `payload` is not validated, so a test can send an invalid one. The record's id is `entityId`. */
export function buildCreate(space, entity, payload) {
	const target = { spaceId: space.id, entity, entityId: randomUUID() };
	return { ...createChangeIdentity(), ...target, op: 'create', payload, baseVersion: 0 };
}

export function buildNoteCreate(patient, overrides) {
	return buildCreate(
		{ id: patient.spaceId },
		'note',
		buildNote({ patientId: patient.id, ...overrides }),
	);
}

/** Sends `payload` as it is, with the same fields of `record` as base values. */
export function buildUpdate(entity, record, payload) {
	return {
		...createChangeIdentity(),
		spaceId: record.spaceId,
		entity,
		entityId: record.id,
		op: 'update',
		payload,
		baseValues: Object.fromEntries(Object.keys(payload).map((field) => [field, record[field]])),
		baseVersion: record.version,
	};
}

export function buildDelete(entity, record) {
	return buildDeleteChange({ ...createChangeIdentity(), entity, openedRecord: record });
}

export function buildRestore(patient) {
	return buildRestoreChange({ ...createChangeIdentity(), openedRecord: patient });
}

/** Returns the results of `POST /sync/push`. */
export async function pushChanges(apiUser, changes) {
	const response = await apiUser.post('/sync/push', { changes }).expect(200);
	return response.body.results;
}

/** Creates one record and returns the server's copy. Throws if the change is rejected. */
export async function pushRecord(apiUser, space, entity, payload) {
	const [result] = await pushChanges(apiUser, [buildCreate(space, entity, payload)]);
	if (result.error) throw new Error(`${entity} was rejected: ${result.error.message}`);
	return result.record;
}

/** Returns the body of one `GET /sync`. `query` may hold `since` and `timeoutSeconds`. */
export async function pullPage(apiUser, query = {}) {
	const response = await apiUser.get('/sync').query(query).expect(200);
	return response.body;
}

/** Pulls every page after `since`. `records` has an array for each entity, even an empty one. */
export async function pullAll(apiUser, since) {
	const pages = [await pullPage(apiUser, { since })];
	while (pages.at(-1).hasMore) pages.push(await pullPage(apiUser, { since: pages.at(-1).cursor }));

	const listRecords = (entity) => pages.flatMap((page) => page.records[entity] ?? []);
	const records = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, listRecords(entity)]));
	return { ...pages.at(-1), records };
}

/** Pushes each of `edits` against the same base, so that each one replaces the previous. */
export function pushConcurrentEdits(apiUser, entity, record, edits) {
	return pushChanges(
		apiUser,
		edits.map((edit) => buildUpdate(entity, record, edit)),
	);
}
