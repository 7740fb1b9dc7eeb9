import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { PrivateImage } from '@/components/documents/PrivateImage';
import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from '@/lib/documents/zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

/** A PrivateImage that a pinch or a double tap enlarges, and a drag then moves. */
export function ZoomableImage(imageProps) {
	const size = useSharedValue({ width: 0, height: 0 });
	const transform = useSharedValue(IDENTITY_TRANSFORM);

	const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
		transform.set(
			zoomTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, size.get()),
		);
	});
	const pan = Gesture.Pan()
		.averageTouches(true)
		// Leaves the drag to the swipe-back gesture while there is nothing to move.
		.onTouchesMove(({ numberOfTouches }, gestureState) => {
			if (numberOfTouches === 1 && transform.get().scale === 1) gestureState.fail();
		})
		.onChange(({ changeX, changeY }) => {
			transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, size.get()));
		});
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.onEnd(({ x, y }) => {
			const zoomed = zoomTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, size.get());
			transform.set(withTiming(transform.get().scale > 1 ? IDENTITY_TRANSFORM : zoomed));
		});

	const animatedStyle = useAnimatedStyle(() => {
		const { x, y, scale } = transform.get();
		return { flex: 1, transform: [{ translateX: x }, { translateY: y }, { scale }] };
	});

	return (
		<GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
			<View
				collapsable={false}
				className="flex-1 overflow-hidden bg-card"
				onLayout={({ nativeEvent: { layout } }) =>
					size.set({ width: layout.width, height: layout.height })
				}
			>
				<Animated.View style={animatedStyle}>
					<PrivateImage contentFit="contain" allowDownscaling={false} {...imageProps} />
				</Animated.View>
			</View>
		</GestureDetector>
	);
}
