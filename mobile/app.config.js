/** iOS offers passkeys only for the domains listed here, which must match the server's. */
function getAssociatedDomains({ PASSKEY_RP_ID, EXPO_PUBLIC_API_URL }) {
	const rpId = PASSKEY_RP_ID || (EXPO_PUBLIC_API_URL && new URL(EXPO_PUBLIC_API_URL).hostname);
	return rpId ? [`webcredentials:${rpId}`] : undefined;
}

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
			associatedDomains: getAssociatedDomains(process.env),
		},
		android: {
			package: 'com.curvalis.app',
			// The cache holds patient data, and its key never leaves the device.
			allowBackup: false,
			// expo-screen-capture asks for it to detect screenshots, which the app does not do.
			blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
			adaptiveIcon: {
				foregroundImage: `${mobileDirectory}/assets/adaptive-icon.png`,
				backgroundColor: '#0A6CDF',
			},
		},
		plugins: [
			'expo-router',
			'expo-secure-store',
			[
				'expo-image-picker',
				{
					cameraPermission: 'Curvalis uses the camera to add photos and scans to a patient record.',
					photosPermission: 'Curvalis adds the photos that you choose to a patient record.',
					microphonePermission: false,
				},
			],
			[
				'expo-local-authentication',
				{ faceIDPermission: 'Curvalis uses Face ID to unlock your patient records.' },
			],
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
