import { Image } from 'react-native';

const CORNER_RATIO = 0.225;

export function Logo({ size = 72 }) {
	return (
		<Image
			aria-hidden
			source={require('../../assets/icon.png')}
			style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
		/>
	);
}
