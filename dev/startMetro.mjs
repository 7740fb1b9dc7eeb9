import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { spawnExpo } from './expoCli.mjs';
import { SetupError } from './SetupError.mjs';

const POLL_INTERVAL_MS = 250;

function isServing(port) {
	return fetch(`http://localhost:${port}/status`).then(
		(response) => response.ok,
		() => false,
	);
}

/** Starts Expo's bundler for the dev entry, and resolves with its process once it responds. */
export async function startMetro({ hostname, port, apiPort, printerUrl, storePort }) {
	const metroProcess = spawnExpo({
		workspace: 'dev',
		args: ['start', '--port', String(port)],
		environment: {
			EXPO_PUBLIC_API_PORT: String(apiPort),
			EXPO_PUBLIC_PRINTER_URL: printerUrl,
			EXPO_PUBLIC_STORE_PORT: storePort,
			REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
		},
	});
	process.once('exit', () => metroProcess.kill());
	await once(metroProcess, 'spawn');

	while (!(await isServing(port))) {
		const exitStatus = metroProcess.exitCode ?? metroProcess.signalCode;
		if (exitStatus !== null) throw new SetupError(`Expo exited with status ${exitStatus}.`);
		await setTimeout(POLL_INTERVAL_MS);
	}
	return metroProcess;
}
