import { Pressable, ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';
import { useScrollToSelected } from '@/hooks/ui/useScrollToSelected';
import { useServices } from '@/hooks/useServices';

function Chip({ label, isSelected, onPress, onLayout }) {
	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			onLayout={onLayout}
			className="min-h-11 justify-center py-1 active:opacity-70"
		>
			<View
				className={twMerge(
					'min-h-9 min-w-11 items-center justify-center rounded-full px-3.5',
					isSelected ? 'bg-foreground' : 'bg-card',
				)}
			>
				<Text className={twMerge('text-[14px] font-medium', isSelected && 'text-background')}>
					{label}
				</Text>
			</View>
		</Pressable>
	);
}

/**
 * A single choice among `options` (`{ value, label }`). The chips wrap, or with `isScrollable` form
 * one row that scrolls under the 16 pt padding of the parent.
 */
export function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
	const { haptics } = useServices();
	const { scrollViewProps, storeOptionLayout } = useScrollToSelected(value);

	function selectOption(option) {
		haptics.notifySelection();
		onChange(option.value);
	}

	const chips = (
		<View
			role="radiogroup"
			aria-label={label}
			className={twMerge('flex-row gap-x-2', isScrollable ? 'px-4' : 'flex-wrap')}
		>
			{options.map((option) => (
				<Chip
					key={option.value}
					label={option.label}
					isSelected={option.value === value}
					onPress={() => selectOption(option)}
					onLayout={isScrollable ? (event) => storeOptionLayout(option.value, event) : undefined}
				/>
			))}
		</View>
	);

	if (!isScrollable) return chips;
	return (
		<View className="-mx-4">
			<ScrollView
				{...scrollViewProps}
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
			>
				{chips}
			</ScrollView>
		</View>
	);
}
