// Matches '<specialty>/<id>.json', and '<specialty>/<id>.v<N>.json' for a superseded version.
const PATH_PATTERN = /[/\\]([a-z0-9-]+)(?:\.v(\d+))?\.json$/;

/**
 * Indexes the built-in templates by file name. `readTemplate(path)` is called at most once per
 * path, and only when that template is needed, so the catalogue's size does not slow start-up.
 */
export function createCatalogue({ paths, readTemplate }) {
	const currentPaths = new Map();
	const supersededPaths = new Map();
	const templatesByPath = new Map();

	for (const path of paths) {
		const match = PATH_PATTERN.exec(path);
		if (!match) throw new Error(`path ${path} does not match <specialty>/<id>[.v<N>].json`);
		const [, id, version] = match;
		if (version) supersededPaths.set(`${id}@${version}`, path);
		else currentPaths.set(id, path);
	}

	function loadTemplate(path) {
		if (!templatesByPath.has(path)) {
			templatesByPath.set(path, { ...readTemplate(path), spaceId: null });
		}
		return templatesByPath.get(path);
	}

	/** Returns `version` of template `id` (by default the current one), or undefined. */
	function getTemplate(id, version) {
		const path = supersededPaths.get(`${id}@${version}`) ?? currentPaths.get(id);
		if (!path) return undefined;
		const template = loadTemplate(path);
		return version === undefined || template.version === version ? template : undefined;
	}

	/** Returns the current version of every template. */
	function listTemplates() {
		return [...currentPaths.values()].map(loadTemplate);
	}

	return { getTemplate, listTemplates };
}
