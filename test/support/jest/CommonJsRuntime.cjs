const { default: Runtime } = require('jest-runtime');

/**
 * Loads every file as CommonJS through Babel, as Jest does without --experimental-vm-modules.
 * That flag is process-wide and the Node projects need it, but under it Jest refuses to require()
 * a file of a "type": "module" package, and the React Native presets support only require().
 */
module.exports = class CommonJsRuntime extends Runtime {
	unstable_shouldLoadAsEsm() {
		return false;
	}
};
