// Expo's template and libraries declare these. Two others look unused but must stay: the camera
// needs WRITE_EXTERNAL_STORAGE up to Android 9, and expo-screen-capture needs DETECT_SCREEN_CAPTURE.
const UNUSED_ANDROID_PERMISSIONS = [
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.READ_MEDIA_IMAGES',
	'android.permission.SYSTEM_ALERT_WINDOW',
];

/** What the server stores, in Apple's categories. Libraries declare the system APIs that they use. */
const PRIVACY_MANIFEST = {
	NSPrivacyTracking: false,
	NSPrivacyCollectedDataTypes: [
		'EmailAddress',
		'Health',
		'Name',
		'OtherUserContent',
		'PhotosorVideos',
		'ProductInteraction',
		'PurchaseHistory',
		'UserID',
	].map((dataType) => ({
		NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
		NSPrivacyCollectedDataTypeLinked: true,
		NSPrivacyCollectedDataTypeTracking: false,
		NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
	})),
};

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
		orientation: 'default',
		userInterfaceStyle: 'automatic',
		icon: `${mobileDirectory}/assets/icon.png`,
		ios: {
			bundleIdentifier: 'com.curvalis.app',
			supportsTablet: true,
			associatedDomains: getAssociatedDomains(process.env),
			// TLS and AES both come from the operating system.
			config: { usesNonExemptEncryption: false },
			privacyManifests: PRIVACY_MANIFEST,
		},
		android: {
			package: 'com.curvalis.app',
			// The cache holds patient data, and its key never leaves the device.
			allowBackup: false,
			blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
			adaptiveIcon: {
				foregroundImage: `${mobileDirectory}/assets/adaptive-icon.png`,
				backgroundColor: '#0A6CDF',
			},
		},
		plugins: [
			// The sitemap is a route outside the root layout, and so outside the app lock.
			['expo-router', { sitemap: false }],
			// Without the scene life cycle, an app built with Xcode 27 crashes at launch.
			['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
