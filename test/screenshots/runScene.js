import path from 'node:path';
import { findAccessibilityProblems } from '../support/browser/findAccessibilityProblems.js';
import { openDevice } from '../support/browser/openDevice.js';
import { startDemoServer } from '../support/browser/startDemoServer.js';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 450;

function getFilePath({ feature, name }, stepName, { size, fontScale, colorScheme }) {
	const nameParts = [
		feature,
		name,
		stepName,
		size !== 'phone' && size,
		fontScale !== 1 && `text${Math.round(fontScale * 100)}`,
		colorScheme,
	];
	return path.join(OUTPUT_DIRECTORY, `${nameParts.filter(Boolean).join('-')}.png`);
}

function reportFailure(message) {
	console.error(message);
	process.exitCode = 1;
}

async function captureScene({ scene, variant, page, server, checksAccessibility }) {
	async function saveScreenshot(stepName) {
		const filePath = getFilePath(scene, stepName, variant);
		await page.waitForTimeout(ANIMATION_DURATION_MS);
		await page.screenshot({ path: filePath });
		console.log(filePath);
		return filePath;
	}

	async function capture(stepName) {
		const filePath = await saveScreenshot(stepName);
		const problems = checksAccessibility ? await findAccessibilityProblems(page) : [];
		for (const problem of problems) reportFailure(`${filePath}: ${problem}`);
	}

	try {
		await scene.run({ page, server, capture });
		await capture();
	} catch (error) {
		await saveScreenshot('failed');
		throw error;
	}
}

/**
 * Runs `scene` as `variant` (`{ size, colorScheme, fontScale }`) on its own demo server, so that
 * what it changes affects no other scene. A failure is printed and sets the exit code.
 */
export async function runScene({ scene, variant }, options) {
	const { browser, previewUrl, templateName, checksAccessibility } = options;
	const sceneId = `${scene.feature}/${scene.name}`;
	const server = await startDemoServer({ allowedOrigins: [previewUrl], templateName });
	const pageErrors = new Set();
	const onError = (message) => pageErrors.add(message);
	let page;
	try {
		page = await openDevice({
			browser,
			previewUrl,
			server,
			onError,
			login: 'owner',
			...variant,
			...scene,
		});
		await captureScene({ scene, variant, page, server, checksAccessibility });
	} catch (error) {
		reportFailure(`Scene ${sceneId} failed: ${error.message}`);
	} finally {
		await page?.context().close();
		await server.stop();
	}
	for (const message of pageErrors) console.error(`Scene ${sceneId} logged: ${message}`);
}
