import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const MAX_WORKER_COUNT = 8;

/** With these, the Expo CLI makes no request to the internet. */
const OFFLINE_ENVIRONMENT = {
	EXPO_OFFLINE: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_UNSTABLE_HEADLESS: '1',
};

/** Spawns the Expo CLI in `workspace` ('mobile' or 'dev') and returns the child process. */
export function spawnExpo({ workspace, args, environment, stdout = 'inherit' }) {
	return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
		cwd: new URL(`../${workspace}`, import.meta.url),
		env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
		stdio: ['ignore', stdout, 'inherit'],
	});
}

/** Writes the production bundles of `workspace` for `platforms` to `outputDirectory`. */
export async function exportBundles({ workspace, platforms, outputDirectory, extraArgs = [] }) {
	const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
	const workerArgs = ['--max-workers', String(Math.min(availableParallelism(), MAX_WORKER_COUNT))];
	const expoProcess = spawnExpo({
		workspace,
		args: ['export', ...platformArgs, ...workerArgs, '--output-dir', outputDirectory, ...extraArgs],
		environment: { NODE_ENV: 'production' },
		stdout: 'ignore',
	});
	const [exitCode] = await once(expoProcess, 'exit');
	if (exitCode !== 0) {
		throw new Error(`expo export in workspace ${workspace} exited with code ${exitCode}`);
	}
}
