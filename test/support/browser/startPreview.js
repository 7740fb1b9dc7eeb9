import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { startHttpServer } from '../../../dev/backend/httpServer.mjs';
import { exportBundles } from '../../../dev/expoCli.mjs';

/** Returns the preview at `PREVIEW_URL`. Without one, exports the dev entry and serves that. */
export async function startPreview() {
	if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => {} };

	const outputDirectory = await mkdtemp(path.join(tmpdir(), 'curvalis-preview-'));
	await exportBundles({
		workspace: 'dev',
		platforms: ['web'],
		outputDirectory,
		extraArgs: ['--no-minify'],
	});

	const app = express();
	app.use(express.static(outputDirectory));
	app.use((_request, response) => response.sendFile('index.html', { root: outputDirectory }));
	const server = await startHttpServer(app);

	return {
		// A passkey's relying party cannot be an IP address.
		url: server.url.replace('127.0.0.1', 'localhost'),
		async stop() {
			await server.stop();
			await rm(outputDirectory, { recursive: true });
		},
	};
}
