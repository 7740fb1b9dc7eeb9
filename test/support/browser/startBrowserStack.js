import { launchChromium } from '../../../dev/launchChromium.mjs';
import { openDevice } from './openDevice.js';
import { startDemoServer } from './startDemoServer.js';
import { startPreview } from './startPreview.js';

/** Starts the preview, a demo server and Chromium. `openDevice` takes the options of openDevice.js. */
export async function startBrowserStack() {
	const browser = await launchChromium();
	const preview = await startPreview();
	const server = await startDemoServer({ allowedOrigins: [preview.url] });

	return {
		server,
		openDevice: (options) => openDevice({ browser, server, previewUrl: preview.url, ...options }),
		async stop() {
			await browser.close();
			await server.stop();
			await preview.stop();
		},
	};
}
