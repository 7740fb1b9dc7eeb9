import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProgram } from './createDeployment.js';

async function readOutput(program, programArguments) {
	const { stdout } = await runProgram(program, programArguments);
	return stdout.trim();
}

async function findFreePort() {
	const server = createServer().listen(0, '127.0.0.1');
	await once(server, 'listening');
	const { port } = server.address();
	await once(server.close(), 'close');
	return port;
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
async function getClusterOwner() {
	if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
	return {
		uid: Number(await readOutput('id', ['-u', 'nobody'])),
		gid: Number(await readOutput('id', ['-g', 'nobody'])),
	};
}

/** Starts a new PostgreSQL cluster in a temporary directory, on a free port. `stop` deletes it. */
export async function startCluster() {
	const programDirectory = await readOutput('pg_config', ['--bindir']);
	const directory = await mkdtemp(path.join(tmpdir(), 'curvalis-cluster-'));
	const owner = await getClusterOwner();
	await chown(directory, owner.uid, owner.gid);
	const port = await findFreePort();

	// The environment is replaced, so that no inherited PG* variable names another cluster.
	const env = {
		LC_ALL: 'C',
		PGDATA: path.join(directory, 'data'),
		PGHOST: '127.0.0.1',
		PGPORT: String(port),
		PGUSER: 'postgres',
	};
	const runTool = (name, ...toolArguments) =>
		runProgram(path.join(programDirectory, name), toolArguments, { cwd: directory, env, ...owner });
	const serverOptions = '-c listen_addresses=127.0.0.1 -c unix_socket_directories=';
	const startPostgres = () =>
		runTool('pg_ctl', 'start', '--log=postgres.log', `--options=${serverOptions}`);
	const stopPostgres = (mode) => runTool('pg_ctl', 'stop', `--mode=${mode}`);

	await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
	await startPostgres();
	await runTool('createdb', 'curvalis');

	return {
		databaseUrl: `postgres://postgres@127.0.0.1:${port}/curvalis`,
		runTool,

		/** Stops in the shutdown `mode` of pg_ctl, and returns the result of `whileStopped()`. */
		async restartPostgres(mode, whileStopped = () => {}) {
			await stopPostgres(mode);
			try {
				return await whileStopped();
			} finally {
				await startPostgres();
			}
		},

		async stop() {
			await stopPostgres('immediate');
			await rm(directory, { recursive: true });
		},
	};
}
