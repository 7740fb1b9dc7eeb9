import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import { ApiError } from '../../mobile/api/ApiError.js';
import { StorageError } from '../../mobile/storage/StorageError.js';
import { createDevice } from '../support/testDevice.js';
import { createTestServices } from '../support/testServices.js';
import { createFaultyNetwork } from './createFaultyNetwork.js';
import { createFaultyStorage } from './createFaultyStorage.js';

const catalogue = loadCatalogue();

/** Returns one process of the app: the real client, on storage and a network that can fail. */
function createApp({ server, storage, clock, sendRequest, delayedRequests }) {
	let remainingWriteCount = Infinity;
	let runningSync = null;
	const isKilled = () => remainingWriteCount < 0;
	const network = createFaultyNetwork({ sendRequest, delayedRequests, isKilled });

	function countWrite() {
		remainingWriteCount -= 1;
		if (isKilled()) throw new Error('The process was killed');
	}

	/** Resolves whether `task` succeeded. An error that no injected fault explains is rethrown. */
	async function runTask(task) {
		try {
			await task();
			return true;
		} catch (error) {
			if (isKilled() || error instanceof StorageError || error instanceof ApiError) return false;
			throw error;
		}
	}

	async function finishSync() {
		network.setFaults([]);
		network.releaseResponse();
		await runningSync;
	}

	const services = createTestServices({
		apiUrl: server.url,
		catalogue,
		clock,
		httpAdapter: network.httpAdapter,
		...storage.createServices(countWrite),
	});
	const app = createDevice(services, server.space);

	return {
		...app,
		isKilled,
		runTask,
		finishSync,

		scheduleKill(writeCount) {
			remainingWriteCount = writeCount;
		},

		/** Resolves when the sync has ended, or is waiting for a held response. */
		async startSync(faults) {
			await finishSync();
			network.setFaults(faults);
			runningSync = runTask(() => app.getAccount()?.engine.sync());
			await Promise.race([runningSync, network.waitForHeldResponse()]);
		},
	};
}

/** Returns a phone of `user`. Its `app` is the current process, which `launchApp` replaces. */
export function createSimulatedDevice({ server, user, shuffle, ...networkOptions }) {
	const storage = createFaultyStorage(shuffle);
	const clock = { now: () => new Date(Date.now() + device.clockOffsetMs) };

	/** Signs in again if the session has ended. On full storage the device can stay signed out. */
	async function openAccount() {
		const { app } = device;
		await app.runTask(async () => {
			if (!app.getAccount()) {
				device.token = await server.createSession(user.id);
				await app.client.signIn({ token: device.token, user });
			}
			await app.getAccount().engine.loadCache();
		});
	}

	async function launchApp() {
		device.app = createApp({ server, storage, clock, ...networkOptions });
		await device.app.client.restoreSession();
		await openAccount();
	}

	const device = {
		user,
		storage,
		launchApp,
		app: null,
		token: null,
		clockOffsetMs: 0,
		/** The `{ entity, record }` of an editor that stays open during other steps. */
		editor: null,
		/** The texts that the user replaced on this device, which it must not show again. */
		replacedTexts: new Set(),

		/** Does what a user does after a kill or an expired session. */
		async recoverApp() {
			if (device.app.isKilled()) await launchApp();
			if (!device.app.getAccount()) await openAccount();
			if (device.app.isKilled()) await launchApp();
		},
	};
	return device;
}
