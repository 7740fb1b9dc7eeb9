import assert from 'node:assert/strict';
import { ENTITY_NAMES } from '@curvalis/domain/entities';
import { filterRecord } from '@curvalis/domain/permissions/filterRecord';
import { RECORDS_DIRECTORY } from '../../mobile/storage/createRecordCache.js';
import { filterNames } from '../../mobile/storage/entryNames.js';
import { TEXT_FIELDS, listServerTexts, listUnsentTexts } from './texts.js';

const cloneJson = (value) => JSON.parse(JSON.stringify(value));
const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** Asserts that `app` has sent everything and shows the server's `records` as `membership` may. */
export function assertConverged(app, records, membership) {
	assert.equal(app.listPendingItems().length, 0, 'The queue is not empty after a sync');
	const patientsById = indexById(records.patient);
	const isLive = ({ deletedAt, patientId }) => !deletedAt && !patientsById[patientId]?.deletedAt;
	for (const entity of ENTITY_NAMES) {
		const expectedRecords = records[entity]
			.filter(isLive)
			.map((record) => membership && filterRecord(membership, entity, record))
			.filter(Boolean);
		assert.deepEqual(
			cloneJson(indexById(app.listRecords(entity))),
			cloneJson(indexById(expectedRecords)),
		);
	}
}

export function assertNoTextLost({ devices, ledger }, records) {
	const keptTexts = [
		...listServerTexts(records),
		...devices.flatMap(({ app }) => listUnsentTexts(app)),
	];
	const lostTexts = [...ledger.requiredTexts].filter((text) => !keptTexts.includes(text));
	assert.equal(lostTexts.length, 0, `Saved text was lost: ${lostTexts.join(', ')}`);
}

export function assertNothingAppliedTwice({ pushMonitor: { violations } }) {
	assert.equal(violations.length, 0, violations.join('\n'));
}

/** Asserts that the decrypted cache of `app` holds no copy that `membership` may not see. */
export async function assertNothingHiddenStored(app, membership) {
	const { storage } = app.getAccount();
	const names = filterNames(await storage.listNames(), RECORDS_DIRECTORY);
	for (const { name, value: copies } of await storage.readEntries(names)) {
		const entity = name.split('/').at(-2);
		for (const copy of copies) {
			const visibleCopy = membership && filterRecord(membership, entity, copy);
			assert.deepEqual(copy, visibleCopy, `Entry ${name} holds hidden content`);
		}
	}
}

/** Such a report would keep a colleague's record on the device, out of reach of a purge. */
export function assertNoRestoreReported(app) {
	const isReported = app.listRejectedItems().some(({ reason }) => reason === 'server_restored');
	assert.ok(!isReported, 'A record is listed as lost although the server was not restored');
}

/** Asserts that no saved edit appears undone on `device`, as long as none can have been rejected. */
export function assertNoEditUndone({ app, replacedTexts }, ledger) {
	if (app.listRejectedItems().length > 0 || !app.getState('sync').spaces) replacedTexts.clear();
	for (const [entity, field] of Object.entries(TEXT_FIELDS)) {
		for (const { id, [field]: text } of app.listRecords(entity)) {
			// The server rejects the edits of a deleted patient that are queued before its restore.
			if (app.getTable(entity).getConfirmedRecord(id)?.deletedAt) continue;
			const isUndone = replacedTexts.has(text) && !ledger.resentTexts.has(text);
			assert.ok(!isUndone, `${text} is shown again after its user replaced it`);
		}
	}
}
