import { Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 768, height: 1024 };

export function setWindowSize(size) {
	const dimensions = { ...size, scale: 2, fontScale: 1 };
	Dimensions.set({ window: dimensions, screen: dimensions });
}
