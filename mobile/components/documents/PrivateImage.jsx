import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent with a decrypted image, which must never reach expo-image's disk cache. */
export function PrivateImage({ mime, base64, label, ...props }) {
	return (
		<Image
			source={{ uri: `data:${mime};base64,${base64}` }}
			cachePolicy="none"
			accessible={Boolean(label)}
			accessibilityLabel={label ?? ''}
			style={StyleSheet.absoluteFill}
			{...props}
		/>
	);
}
