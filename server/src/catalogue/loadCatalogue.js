import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createCatalogue } from '@curvalis/domain/catalogue/createCatalogue';

const domainManifestPath = createRequire(import.meta.url).resolve('@curvalis/domain/package.json');
const CATALOGUE_DIRECTORY = path.join(path.dirname(domainManifestPath), 'catalogue');

/** Returns the catalogue of built-in templates, read from the domain package's files. */
export function loadCatalogue() {
	return createCatalogue({
		paths: readdirSync(CATALOGUE_DIRECTORY, { recursive: true }).filter((entry) =>
			entry.endsWith('.json'),
		),
		readTemplate: (templatePath) =>
			JSON.parse(readFileSync(path.join(CATALOGUE_DIRECTORY, templatePath), 'utf8')),
	});
}
