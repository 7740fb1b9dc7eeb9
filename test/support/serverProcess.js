import { fork } from 'node:child_process';
import { once } from 'node:events';
import pg from 'pg';
import { findLatestCode } from './mailbox.js';

function waitUntilListening(child) {
	return new Promise((resolve, reject) => {
		child.once('message', resolve);
		child.once('exit', (exitCode) => reject(new Error(`Test server exited with code ${exitCode}`)));
	});
}

/**
 * Runs `startTestServer(options)` in a child process, for screen tests: the React Native
 * presets cannot load the server's ES modules. Returns `{ url, storeUrl, pool, mailbox, stop }`.
 */
export async function startServerProcess(options = {}) {
	const child = fork('test/support/serverProcessMain.js', [JSON.stringify(options)]);
	const { url, databaseUrl, storeUrl } = await waitUntilListening(child);
	const pool = new pg.Pool({ connectionString: databaseUrl });

	// The child responds in order, so each response belongs to the oldest request.
	const pendingResolvers = [];
	child.on('message', (messages) => pendingResolvers.shift()(messages));

	function getMessages() {
		child.send('getMessages');
		return new Promise((resolve) => pendingResolvers.push(resolve));
	}

	return {
		url,
		storeUrl,
		pool,
		mailbox: {
			getMessages,
			getLatestCode: async (email) => findLatestCode(await getMessages(), email),
		},
		async stop() {
			await pool.end();
			child.disconnect();
			await once(child, 'exit');
		},
	};
}
