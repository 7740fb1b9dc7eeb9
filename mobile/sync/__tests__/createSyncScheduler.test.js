import { jest } from '@jest/globals';

import { createTestServices } from '../../../test/support/testServices.js';
import { createAccountStores } from '../../stores/createAccountStores.js';
import { createSyncScheduler } from '../createSyncScheduler.js';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

async function startScheduler({ sync = async () => {} } = {}) {
	const services = createTestServices({ apiUrl: null });
	const stores = createAccountStores({ userId: null });
	const engine = { sync: jest.fn(sync), pullPage: jest.fn(() => new Promise(() => {})) };
	const scheduler = createSyncScheduler({ services, engine, stores });
	scheduler.start();
	await jest.advanceTimersByTimeAsync(0);
	const getPollSignal = () => engine.pullPage.mock.calls[0][0].signal;
	return { ...services, stores, engine, scheduler, getPollSignal };
}

const failSync = () => Promise.reject(new Error('Server unreachable'));

test('a save aborts the long poll and syncs', async () => {
	const { stores, engine, getPollSignal } = await startScheduler();

	stores.queue.setState({ items: [{}] });

	expect(getPollSignal().aborted).toBe(true);
	expect(engine.sync).toHaveBeenCalledTimes(2);
});

test('a save made offline waits for the reconnect', async () => {
	const { stores, engine, network } = await startScheduler();
	network.setOnline(false);

	stores.queue.setState({ items: [{}] });
	expect(engine.sync).toHaveBeenCalledTimes(1);

	network.setOnline(true);
	expect(engine.sync).toHaveBeenCalledTimes(2);
});

test('entering the background aborts the long poll', async () => {
	const { appState, getPollSignal } = await startScheduler();

	appState.setActive(false);

	expect(getPollSignal().aborted).toBe(true);
});

test('returning to the foreground syncs', async () => {
	const { appState, engine } = await startScheduler();
	appState.setActive(false);

	appState.setActive(true);

	expect(engine.sync).toHaveBeenCalledTimes(2);
});

test('the retry delay doubles up to a minute', async () => {
	jest.spyOn(Math, 'random').mockReturnValue(1);
	await startScheduler({ sync: failSync });

	const delaysInSeconds = [];
	while (delaysInSeconds.length < 8) {
		const startTime = jest.now();
		await jest.advanceTimersToNextTimerAsync();
		delaysInSeconds.push((jest.now() - startTime) / 1000);
	}

	expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a stopped scheduler does not retry', async () => {
	const { scheduler, engine } = await startScheduler({ sync: failSync });

	scheduler.stop();
	await jest.advanceTimersByTimeAsync(HOUR_MS);

	expect(engine.sync).toHaveBeenCalledTimes(1);
});
