import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Centres the option `selectedValue` in a horizontal ScrollView. Spread `scrollViewProps` on the
 * ScrollView, and call `storeOptionLayout(value, event)` from each option's `onLayout`.
 */
export function useScrollToSelected(selectedValue) {
	const isMotionReduced = useReducedMotion();
	const scrollViewRef = useRef(null);
	const [viewportWidth, setViewportWidth] = useState(0);
	const [centresByValue, setCentresByValue] = useState({});
	const selectedCentre = centresByValue[selectedValue];

	useEffect(() => {
		if (viewportWidth === 0 || selectedCentre === undefined) return;
		const x = Math.max(selectedCentre - viewportWidth / 2, 0);
		scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
	}, [selectedCentre, viewportWidth, isMotionReduced]);

	function storeOptionLayout(value, event) {
		const { x, width } = event.nativeEvent.layout;
		setCentresByValue((centres) => ({ ...centres, [value]: x + width / 2 }));
	}

	const scrollViewProps = {
		ref: scrollViewRef,
		onLayout: (event) => setViewportWidth(event.nativeEvent.layout.width),
	};
	return { scrollViewProps, storeOptionLayout };
}
