import { createCatalogue } from '@curvalis/domain/catalogue/createCatalogue';

/** Returns the built-in templates. Metro bundles every file, and runs one only when it is read. */
export function createBundledCatalogue() {
	const requireTemplate = require.context('../../domain/catalogue', true, /\.json$/);
	return createCatalogue({ paths: requireTemplate.keys(), readTemplate: requireTemplate });
}
