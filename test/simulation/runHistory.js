import { createPushMonitor } from './createPushMonitor.js';
import { createSimulatedDevice } from './createSimulatedDevice.js';
import {
	assertConverged,
	assertNoEditUndone,
	assertNoRestoreReported,
	assertNoTextLost,
	assertNothingAppliedTwice,
	assertNothingHiddenStored,
} from './invariants.js';
import { SYSTEM_STEPS, buildMembership } from './systemSteps.js';
import { createTextLedger } from './texts.js';
import { USER_STEPS } from './userSteps.js';

/** Devices after the third are second devices of these users. */
const USER_ROLES = ['owner', 'member', 'member'];

/** Returns a function that reorders an array by the next values of the generated `sortKeys`. */
function createShuffle(sortKeys) {
	let keyCount = 0;
	return (values) =>
		values
			.map((value) => ({ value, key: sortKeys[keyCount++ % sortKeys.length] }))
			.sort((first, second) => first.key - second.key)
			.map(({ value }) => value);
}

async function createState(server, { deviceCount, writeOrder }) {
	const ledger = createTextLedger();
	const pushMonitor = createPushMonitor({ server, ledger });
	const delayedRequests = [];
	const memberships = new Map();
	const users = [];
	for (const role of USER_ROLES) {
		const user = await server.createUser();
		users.push(user);
		memberships.set(user.id, buildMembership(role));
		await server.setMembership(user.id, memberships.get(user.id));
	}
	const devices = Array.from({ length: deviceCount }, (_, index) =>
		createSimulatedDevice({
			server,
			user: users[index % users.length],
			shuffle: createShuffle(writeOrder),
			sendRequest: pushMonitor.sendRequest,
			delayedRequests,
		}),
	);
	return { server, ledger, pushMonitor, delayedRequests, memberships, devices, backups: [] };
}

/** Gives every device the same patient, note and consultation to contend for. */
async function seedRecords(state) {
	for (const device of state.devices) await device.launchApp();
	const [device] = state.devices;
	await device.app.sync();
	for (const entity of ['patient', 'note', 'consultation']) {
		await USER_STEPS.createRecord({ ...state, device }, { entity, index: 0 });
	}
	for (const { app } of state.devices) await app.sync();
}

async function runStep(state, { type, deviceIndex, ...parameters }) {
	const device = state.devices[deviceIndex % state.devices.length];
	const stepState = { ...state, device };
	if (type in SYSTEM_STEPS) await SYSTEM_STEPS[type](stepState, parameters);
	else if (device.app.getAccount()) await USER_STEPS[type](stepState, parameters);
	await device.recoverApp();
	assertNoEditUndone(device, state.ledger);
}

/** Ends all faults, and syncs until every device has had the chance to see every change. */
async function settleDevices({ devices, delayedRequests }) {
	for (const device of devices) {
		device.storage.setFreeBytes(Infinity);
		device.app.scheduleKill(Infinity);
		// The first sync may only find out that the session has ended.
		await device.app.startSync([]);
		await device.recoverApp();
		await device.app.sync();
	}
	for (const deliverRequest of delayedRequests) await deliverRequest();
	for (const { app } of devices) await app.sync();
}

/** Plays `history` on new devices against the empty space of `server`, and checks the invariants. */
export async function runHistory(server, history) {
	const state = await createState(server, history);
	await seedRecords(state);
	for (const step of history.steps) await runStep(state, step);
	await settleDevices(state);

	const records = await server.readRecords();
	const hasRestore = history.steps.some(({ type }) => type === 'restoreServer');
	assertNothingAppliedTwice(state);
	for (const device of state.devices) {
		const membership = state.memberships.get(device.user.id);
		assertConverged(device.app, records, membership);
		// The remaining checks are of what reached storage.
		await device.launchApp();
		assertConverged(device.app, records, membership);
		await assertNothingHiddenStored(device.app, membership);
		if (!hasRestore) assertNoRestoreReported(device.app);
	}
	assertNoTextLost(state, records);
}
