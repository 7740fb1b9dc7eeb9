// Exports the production iOS and Android bundles and fails if either holds a file that must not ship.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { exportBundles } from '../dev/expoCli.mjs';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../mobile/dist');
const ENTRY_SOURCE = '/mobile/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server|bench)\/|^\/(mobile|domain)\/.*__tests__\//;

/** Returns the paths, from the repository root, of the modules in the bundle for `platform`. */
async function readBundleSources(platform) {
	const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
	const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
	return JSON.parse(await readFile(path.join(bundleDirectory, mapName), 'utf8')).sources;
}

await exportBundles({
	workspace: 'mobile',
	platforms: PLATFORMS,
	outputDirectory: OUTPUT_DIRECTORY,
	// The Hermes compiler has no build for Linux on Arm.
	extraArgs: ['--source-maps', '--no-bytecode'],
});

for (const platform of PLATFORMS) {
	const sources = await readBundleSources(platform);
	if (!sources.includes(ENTRY_SOURCE)) {
		throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
	}
	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
	if (forbiddenSources.length > 0) {
		throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
	}
	console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or server/`);
}
