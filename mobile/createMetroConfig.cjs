const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro config of the Expo project in `projectRoot`. */
function createMetroConfig(projectRoot) {
	const config = getDefaultConfig(projectRoot);
	// The PDF viewer's image decoders.
	config.resolver.assetExts.push('wasm');
	return withNativeWind(config, {
		input: path.join(__dirname, 'global.css'),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	});
}

module.exports = { createMetroConfig };
