import { createContext, useCallback, useContext, useRef } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

const SCROLL_MARGIN = 16;
// Leaves room for a field's error line between the caret and the keyboard.
const KEYBOARD_OFFSET = 56;

const ScrollIntoViewContext = createContext(null);

/** Returns `scrollIntoView(view)` for a native view inside the enclosing ScrollBody. */
export function useScrollIntoView() {
	return useContext(ScrollIntoViewContext);
}

/** Padded scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({
	refreshing = false,
	onRefresh,
	keyboardOffset = KEYBOARD_OFFSET,
	className,
	children,
}) {
	const scrollViewRef = useRef(null);
	const contentRef = useRef(null);
	const insets = useSafeAreaInsets();
	const isMotionReduced = useReducedMotion();

	const scrollIntoView = useCallback(
		(view) => {
			view.measureLayout(contentRef.current, (_left, top) => {
				scrollViewRef.current.scrollTo({
					y: Math.max(0, top - SCROLL_MARGIN),
					animated: !isMotionReduced,
				});
			});
		},
		[isMotionReduced],
	);

	return (
		<ScrollIntoViewContext value={scrollIntoView}>
			<KeyboardAwareScrollView
				ref={scrollViewRef}
				style={{ flex: 1 }}
				contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
				bottomOffset={keyboardOffset}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="interactive"
				refreshControl={
					onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
				}
			>
				<View
					ref={contentRef}
					collapsable={false}
					className={twMerge('grow gap-2.5 px-4 pb-6 pt-3', className)}
				>
					{children}
				</View>
			</KeyboardAwareScrollView>
		</ScrollIntoViewContext>
	);
}
