// `npm run screenshots`: see docs/development.md for the options and the scene format.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../../dev/launchChromium.mjs';
import { openDevice } from '../support/browser/openDevice.js';
import { startDemoServer } from '../support/browser/startDemoServer.js';
import { startPreview } from '../support/browser/startPreview.js';

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);
const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 450;

/** Returns the scenes that `selectors` name as `feature` or `feature/scene`; all without any. */
async function loadScenes(selectors) {
	const features = (await readdir(SCENES_DIRECTORY)).map((name) => path.parse(name).name);
	const scenes = [];
	for (const selector of selectors.length > 0 ? selectors : features) {
		const [feature, sceneName] = selector.split('/');
		const sceneModule = await import(new URL(`${feature}.js`, SCENES_DIRECTORY));
		const matches = sceneModule.scenes.filter(({ name }) => !sceneName || name === sceneName);
		if (matches.length === 0) throw new Error(`No scene matches ${selector}`);
		scenes.push(...matches.map((scene) => ({ ...scene, feature })));
	}
	return scenes;
}

/** Runs `scene` on its own demo server, so that what it changes affects no other scene. */
async function runScene({ feature, name, run, ...sceneOptions }, deviceOptions) {
	const { previewUrl, size, colorScheme } = deviceOptions;
	const server = await startDemoServer({ allowedOrigins: [previewUrl] });
	const page = await openDevice({ server, login: 'owner', ...deviceOptions, ...sceneOptions });

	async function capture(stepName) {
		const nameParts = [feature, name, stepName, size !== 'phone' && size, colorScheme];
		const filePath = path.join(OUTPUT_DIRECTORY, `${nameParts.filter(Boolean).join('-')}.png`);
		await page.waitForTimeout(ANIMATION_DURATION_MS);
		await page.screenshot({ path: filePath });
		console.log(filePath);
	}

	try {
		await run({ page, server, capture });
		await capture();
	} catch (error) {
		console.error(`Scene ${feature}/${name} failed: ${error.message}`);
		process.exitCode = 1;
		await capture('failed');
	} finally {
		await page.context().close();
		await server.stop();
	}
}

const { values, positionals } = parseArgs({
	allowPositionals: true,
	options: {
		size: { type: 'string', multiple: true, default: ['phone'] },
		scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
	},
});
const scenes = await loadScenes(positionals);
const browser = await launchChromium();
const preview = await startPreview();

for (const scene of scenes) {
	for (const size of values.size) {
		for (const colorScheme of values.scheme) {
			await runScene(scene, { browser, previewUrl: preview.url, size, colorScheme });
		}
	}
}
await browser.close();
await preview.stop();
