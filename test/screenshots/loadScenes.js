import { readdir } from 'node:fs/promises';
import path from 'node:path';

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);

/** Returns the scenes that `selectors` name as `feature` or `feature/scene`; all without any. */
export async function loadScenes(selectors) {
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
