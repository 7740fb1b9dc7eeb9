import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { CHANGE_CHANNEL } from './notifications.js';

const RECONNECT_DELAY_MS = 500;

/**
 * Receives change notifications from every server process, on one connection outside the pool.
 * It connects at the first subscription, reconnects after a failure, and closes when `signal` aborts.
 */
export function createChangeListener({ databaseUrl, logger, signal }) {
	const emitter = new EventEmitter().setMaxListeners(0);
	let isStarted = false;

	async function listenUntilDisconnected() {
		const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
		// A dropped connection can emit `error` twice, and an unhandled one ends the process.
		client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection lost'));
		client.on('notification', ({ payload }) => emitter.emit(payload));
		try {
			await client.connect();
			await client.query(`LISTEN ${CHANGE_CHANNEL}`);
			// Notifications sent before this point are lost, so every subscriber checks for itself.
			for (const topic of emitter.eventNames()) emitter.emit(topic);
			await once(client, 'error', { signal });
		} catch (error) {
			if (!signal.aborted) logger.warn({ err: error }, 'LISTEN connection failed');
		} finally {
			await client.end();
		}
	}

	async function listenUntilAborted() {
		while (!signal.aborted) {
			await listenUntilDisconnected();
			await setTimeout(RECONNECT_DELAY_MS, undefined, { ref: false });
		}
	}

	/** Calls `callback` whenever one of `topics` may have changed. Returns the unsubscribe function. */
	function subscribe(topics, callback) {
		if (!isStarted) listenUntilAborted();
		isStarted = true;
		for (const topic of topics) emitter.on(topic, callback);
		return () => {
			for (const topic of topics) emitter.off(topic, callback);
		};
	}

	return { subscribe };
}
