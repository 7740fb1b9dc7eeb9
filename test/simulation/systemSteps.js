// What happens to the devices, the network and the server. The steps have the same signature as
// those of userSteps.js.
import { ENTITY_NAMES } from '@curvalis/domain/entities';
import { SECTIONS } from '@curvalis/domain/permissions/permissions';
import { findTexts, listServerTexts, listUnsentTexts } from './texts.js';

/** Returns a membership that edits every section that `permissions` does not name. */
export function buildMembership(role, permissions) {
	const fullPermissions = Object.fromEntries(SECTIONS.map((section) => [section, 'edit']));
	return { role, permissions: { ...fullPermissions, ...permissions } };
}

/** Kills the app after `writeCount` more storage writes, in this sync or in a later step. */
async function syncUntilKilled({ device }, { writeCount }) {
	device.app.scheduleKill(writeCount);
	await device.app.startSync([]);
}

async function corruptCacheEntry({ device }, { index }) {
	const { entries } = device.storage;
	const keys = [...entries.keys()].filter((key) => /\/(records\/|checkpoint$)/.test(key)).sort();
	if (keys.length === 0) return;
	entries.set(keys[index % keys.length], 'corrupt');
	// Until the next pull, an older copy of a record stands in for the unreadable one.
	device.replacedTexts.clear();
	await device.launchApp();
}

/** Null `permissions` remove the member from the space. */
async function changePermissions({ server, memberships, device }, { permissions }) {
	const userId = device.user.id;
	if (memberships.get(userId)?.role === 'owner') return;
	memberships.set(userId, permissions && buildMembership('member', permissions));
	await server.setMembership(userId, memberships.get(userId));
}

function listCachedTexts(app) {
	const records = ENTITY_NAMES.flatMap((entity) => app.getTable(entity).listConfirmedRecords());
	return findTexts(records.filter(({ deletedAt, resolvedAt }) => !deletedAt && !resolvedAt));
}

/** A text stays required if the backup or the storage of a device has it. */
async function restoreServer({ server, backups, devices, ledger, pushMonitor, delayedRequests }) {
	// The server is stopped for a restore, which ends the requests in transit.
	delayedRequests.length = 0;
	server.restoreBackup(backups.at(-1));
	pushMonitor.clearHistory();
	const survivingTexts = listServerTexts(server.readRecords());
	for (const device of devices) {
		await device.launchApp();
		device.replacedTexts.clear();
		survivingTexts.push(...listCachedTexts(device.app), ...listUnsentTexts(device.app));
	}
	ledger.releaseTexts([...ledger.requiredTexts].filter((text) => !survivingTexts.includes(text)));
}

export const SYSTEM_STEPS = {
	startSync: ({ device }, { faults }) => device.app.startSync(faults),
	deliverDelayedRequest: ({ delayedRequests }) => delayedRequests.shift()?.(),
	syncUntilKilled,
	scheduleKill: ({ device }, { writeCount }) => device.app.scheduleKill(writeCount),
	relaunchApp: ({ device }) => device.launchApp(),
	setFreeStorage: ({ device }, { freeBytes }) => device.storage.setFreeBytes(freeBytes),
	corruptCacheEntry,
	setClockOffset({ device }, { offsetMs }) {
		device.clockOffsetMs = offsetMs;
	},
	expireSession: ({ server, device }) => server.endSession(device.token, 'unauthenticated'),
	revokeSession: ({ server, device }) => server.endSession(device.token, 'session_revoked'),
	changePermissions,
	backUpServer: ({ server, backups }) => backups.push(server.createBackup()),
	restoreServer,
};
