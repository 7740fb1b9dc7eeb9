import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

// Leaves part of the previous tab visible, which shows that the strip scrolls.
const SELECTED_TAB_INSET = 120;

/** A scrolling row of underlined tabs, one for each of `options` (`{ value, label }`). */
export function TabStrip({ options, value, onChange }) {
	const { haptics } = useServices();
	const isMotionReduced = useReducedMotion();
	const scrollViewRef = useRef(null);
	const [offsetsByValue, setOffsetsByValue] = useState({});
	const selectedOffset = offsetsByValue[value] ?? 0;

	useEffect(() => {
		const x = Math.max(selectedOffset - SELECTED_TAB_INSET, 0);
		scrollViewRef.current.scrollTo({ x, animated: !isMotionReduced });
	}, [selectedOffset, isMotionReduced]);

	function storeOffset(option, { x }) {
		setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: x }));
	}

	function selectOption(option) {
		haptics.notifySelection();
		onChange(option.value);
	}

	return (
		<View>
			<View className="absolute inset-x-0 bottom-0 h-px bg-border" />
			<ScrollView
				ref={scrollViewRef}
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
			>
				<View role="tablist" className="flex-row px-1.5">
					{options.map((option) => {
						const isSelected = option.value === value;
						return (
							<Pressable
								key={option.value}
								role="tab"
								aria-selected={isSelected}
								onLayout={(event) => storeOffset(option, event.nativeEvent.layout)}
								onPress={() => selectOption(option)}
								className="min-h-11 justify-center px-2.5 active:opacity-60"
							>
								<Text
									className={twMerge(
										'font-medium',
										isSelected ? 'text-tint' : 'text-muted-foreground',
									)}
								>
									{option.label}
								</Text>
								{isSelected ? (
									<View className="absolute inset-x-2.5 bottom-0 h-0.5 bg-tint" />
								) : null}
							</Pressable>
						);
					})}
				</View>
			</ScrollView>
		</View>
	);
}
