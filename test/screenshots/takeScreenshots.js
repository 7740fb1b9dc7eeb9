// `npm run screenshots`: see docs/development.md for the options and the scene format.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { launchChromium } from '../../dev/launchChromium.mjs';
import { SCREEN_SIZES } from '../support/browser/openDevice.js';
import { createDemoTemplate } from '../support/browser/startDemoServer.js';
import { startPreview } from '../support/browser/startPreview.js';
import { loadScenes } from './loadScenes.js';
import { runScene } from './runScene.js';

const optionsSchema = z.object({
	size: z.array(z.enum(Object.keys(SCREEN_SIZES))),
	scheme: z.array(z.enum(['light', 'dark'])),
	'font-scale': z.coerce.number().positive(),
	jobs: z.coerce.number().int().positive(),
	axe: z.boolean(),
});

function readArguments() {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			size: { type: 'string', multiple: true, default: ['phone'] },
			scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
			'font-scale': { type: 'string', default: '1' },
			jobs: { type: 'string', default: '2' },
			axe: { type: 'boolean', default: false },
		},
	});
	const { data: options, error } = optionsSchema.safeParse(values);
	if (error) throw new Error(`Invalid options:\n${z.prettifyError(error)}`);
	return { options, selectors: positionals };
}

const { options, selectors } = readArguments();
const variants = options.size.flatMap((size) =>
	options.scheme.map((colorScheme) => ({ size, colorScheme, fontScale: options['font-scale'] })),
);
const scenes = await loadScenes(selectors);
const queue = scenes.flatMap((scene) => variants.map((variant) => ({ scene, variant })));
const preview = await startPreview();
const browser = await launchChromium();
const template = await createDemoTemplate();

async function runQueuedScenes() {
	while (queue.length > 0) {
		await runScene(queue.shift(), {
			browser,
			previewUrl: preview.url,
			templateName: template.name,
			checksAccessibility: options.axe,
		});
	}
}

try {
	await Promise.all(Array.from({ length: options.jobs }, runQueuedScenes));
} finally {
	await browser.close();
	await template.drop();
	await preview.stop();
}
