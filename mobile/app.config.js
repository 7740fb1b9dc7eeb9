/** Returns the Expo config, with file paths under `mobileDirectory` (relative to the project). */
export function createAppConfig(mobileDirectory) {
	return {
		name: 'Curvalis',
		slug: 'curvalis',
		scheme: 'curvalis',
		version: '1.0.0',
		platforms: ['ios', 'android'],
		userInterfaceStyle: 'automatic',
		icon: `${mobileDirectory}/assets/icon.png`,
		ios: {
			bundleIdentifier: 'com.curvalis.app',
			supportsTablet: true,
		},
		android: {
			package: 'com.curvalis.app',
			// The cache holds patient data, and its key never leaves the device.
			allowBackup: false,
			adaptiveIcon: {
				foregroundImage: `${mobileDirectory}/assets/adaptive-icon.png`,
				backgroundColor: '#0A6CDF',
			},
		},
		plugins: [
			'expo-router',
			'expo-secure-store',
			[
				'expo-splash-screen',
				{
					image: `${mobileDirectory}/assets/splash-icon.png`,
					imageWidth: 160,
					backgroundColor: '#FFFFFF',
					dark: { backgroundColor: '#1C1C1E' },
				},
			],
			`${mobileDirectory}/plugins/withAsyncStorageSize.cjs`,
		],
	};
}

export default createAppConfig('.');
