import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 768;
// Android's own threshold for a tablet. The shorter side does not change with the orientation.
const MIN_TABLET_SIDE = 600;
const MAX_SHORT_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.3;

/**
 * `isWide` selects two panes, `isTablet` centred sheets and dialogs, `isTextLarge` stacked rows,
 * `isShort` compact empty states.
 */
export function useWindowLayout() {
	const { width, height, fontScale } = useWindowDimensions();
	return {
		isWide: width >= MIN_WIDE_WIDTH,
		isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
		isShort: height <= MAX_SHORT_HEIGHT,
		isTextLarge: fontScale >= MIN_LARGE_FONT_SCALE,
	};
}
