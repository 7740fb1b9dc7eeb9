import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createLogger } from '@curvalis/server/createLogger';
import { createPool } from '@curvalis/server/database/createPool';
import { withTransaction } from '@curvalis/server/database/withTransaction';
import { startInbox } from '../../dev/backend/inbox.mjs';
import { findLatestCode } from '../support/mailbox.js';
import { TEST_ENVIRONMENT } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const runProgram = promisify(execFile);

function waitForPort(child) {
	return new Promise((resolve, reject) => {
		createInterface(child.stdout).on('line', (line) => {
			const { msg: message, port } = JSON.parse(line);
			if (message === 'server listening') resolve(port);
		});
		child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
	});
}

/** Runs the production entry point of the project in `directory`, on `databaseUrl` and a local inbox. */
export async function createDeployment({ databaseUrl, directory = PROJECT_DIRECTORY }) {
	const inbox = await startInbox();
	const pool = createPool({ databaseUrl, logger: createLogger({ level: 'error' }) });
	const mailbox = { getLatestCode: async (email) => findLatestCode(inbox.messages, email) };
	const settings = { ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl };
	const servers = [];

	/** The server's `stop(signal)` resolves to the exit code of its process. */
	async function startServer() {
		const child = spawn(process.execPath, ['server/src/main.js'], {
			cwd: directory,
			env: settings,
			stdio: ['ignore', 'pipe', 'inherit'],
		});
		const exitEvent = once(child, 'exit');
		async function stop(signal = 'SIGTERM') {
			child.kill(signal);
			const [exitCode] = await exitEvent;
			return exitCode;
		}
		const server = { url: `http://127.0.0.1:${await waitForPort(child)}`, pool, mailbox, stop };
		servers.push(server);
		return server;
	}

	async function isPushBlocked() {
		const { rowCount } = await pool.query(
			`SELECT FROM pg_stat_activity WHERE datname = current_database()
				AND wait_event_type = 'Lock' AND query LIKE '%INTO change_outcomes%'`,
		);
		return rowCount > 0;
	}

	return {
		startServer,

		runServerScript: (scriptName) =>
			runProgram('npm', ['run', scriptName, '-w', 'server'], {
				cwd: directory,
				env: { ...process.env, DATABASE_URL: databaseUrl },
			}),

		/** Syncs `device`, and calls `interrupt` when its push has written but not yet committed. */
		async interruptPush(device, interrupt) {
			let sync;
			await withTransaction(pool, async (client) => {
				await client.query('LOCK TABLE change_outcomes IN SHARE MODE');
				sync = device.client.syncNow();
				await waitUntil(isPushBlocked);
				await interrupt();
			});
			await sync;
		},

		async stop() {
			await Promise.all(servers.map((server) => server.stop('SIGKILL')));
			await pool.end();
			await inbox.stop();
		},
	};
}

/** Sends each later request of `device` to the server that `selectServer` returns, as a proxy would. */
export function routeRequests(device, selectServer) {
	device.getSession().api.interceptors.request.use((config) => ({
		...config,
		baseURL: selectServer().url,
	}));
}
