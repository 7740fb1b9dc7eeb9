import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 768;
// Android's own threshold for a tablet. The shorter side does not change with the orientation.
const MIN_TABLET_SIDE = 600;
const MIN_LARGE_FONT_SCALE = 1.3;

/**
 * `isWide` selects two panes, `isTablet` centred sheets and dialogs, `isTextLarge` stacked rows.
 */
export function useWindowLayout() {
	const { width, height, fontScale } = useWindowDimensions();
	return {
		isWide: width >= MIN_WIDE_WIDTH,
		isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
		isTextLarge: fontScale >= MIN_LARGE_FONT_SCALE,
	};
}
