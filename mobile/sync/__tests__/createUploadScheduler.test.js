import { jest } from '@jest/globals';

import { createAccountStores } from '../../stores/createAccountStores.js';
import { createUploadScheduler } from '../attachments/createUploadScheduler.js';

let stores;
let attempts;
let scheduler;

async function failAttempt(id) {
	attempts.push([id, Date.now() / 1000]);
	const countFailure = (item) =>
		item.id === id ? { ...item, failureCount: item.failureCount + 1 } : item;
	stores.uploads.setState(({ items }) => ({ items: items.map(countFailure) }));
}

function queueItems(...ids) {
	stores.uploads.setState({ items: ids.map((id) => ({ id, failureCount: 0 })) });
}

beforeEach(() => {
	jest.useFakeTimers({ now: 0 });
	stores = createAccountStores({});
	attempts = [];
	scheduler = createUploadScheduler({ stores, attemptUpload: failAttempt });
	scheduler.start();
});
afterEach(() => {
	scheduler.stop();
	jest.useRealTimers();
});

test('a failing upload is retried after 2, 8 and 32 seconds, and then no more', async () => {
	queueItems('photo');

	await jest.runAllTimersAsync();

	expect(attempts.map(([, seconds]) => seconds)).toEqual([0, 2, 10, 42]);
});

test('an upload that waits for its retry does not hold back the next one', async () => {
	queueItems('first', 'second');

	await jest.advanceTimersByTimeAsync(0);

	expect(attempts.map(([id]) => id)).toEqual(['first', 'second']);
});

test('nothing is attempted while the device is offline', async () => {
	stores.sync.setState({ isOnline: false });
	queueItems('photo');

	await jest.runAllTimersAsync();

	expect(attempts).toEqual([]);
});
