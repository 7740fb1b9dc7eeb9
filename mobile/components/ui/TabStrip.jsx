import { Pressable, ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';
import { useScrollToSelected } from '@/hooks/ui/useScrollToSelected';
import { useServices } from '@/hooks/useServices';

/** A scrolling row of underlined tabs, one for each of `options` (`{ value, label }`). */
export function TabStrip({ options, value, onChange }) {
	const { haptics } = useServices();
	const { scrollViewProps, storeOptionLayout } = useScrollToSelected(value);

	function selectOption(option) {
		haptics.notifySelection();
		onChange(option.value);
	}

	return (
		<View>
			<View className="absolute inset-x-0 bottom-0 h-px bg-border" />
			<ScrollView
				{...scrollViewProps}
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
			>
				<View role="tablist" className="flex-row px-2">
					{options.map((option) => {
						const isSelected = option.value === value;
						return (
							<Pressable
								key={option.value}
								role="tab"
								aria-selected={isSelected}
								onLayout={(event) => storeOptionLayout(option.value, event)}
								onPress={() => selectOption(option)}
								className="min-h-11 justify-center px-2 active:opacity-60"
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
									<View className="absolute inset-x-0 bottom-0 mx-2 h-0.5 bg-tint" />
								) : null}
							</Pressable>
						);
					})}
				</View>
			</ScrollView>
		</View>
	);
}
