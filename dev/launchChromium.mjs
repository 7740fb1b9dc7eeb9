import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
	'/Applications/Chromium.app/Contents/MacOS/Chromium',
	'/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
	const commandPaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
		COMMAND_NAMES.map((name) => path.join(directory, name)),
	);
	const executablePath = [...commandPaths, ...MACOS_PATHS].find(existsSync);
	if (!executablePath) {
		throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
	}
	return executablePath;
}

export function launchChromium() {
	return chromium.launch({ executablePath: process.env.CHROMIUM_PATH || findChromium() });
}
