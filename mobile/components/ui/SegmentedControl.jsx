import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

/** A single choice among two to four `options` (`{ value, label }`). */
export function SegmentedControl({ label, options, value, onChange, className }) {
	const { haptics } = useServices();

	function selectOption(option) {
		haptics.notifySelection();
		onChange(option.value);
	}

	return (
		<View
			role="radiogroup"
			aria-label={label}
			className={twMerge('max-w-full flex-row flex-wrap px-0.5', className)}
		>
			{/* The track is drawn shorter than the 44 pt touch targets above it. */}
			<View className="absolute inset-x-0 inset-y-1 rounded-[10px] bg-border" />
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						onPress={() => selectOption(option)}
						className="min-h-11 min-w-11 shrink grow py-1.5 active:opacity-70"
					>
						<View
							className={twMerge(
								'grow items-center justify-center rounded-lg px-2.5 py-1',
								isSelected ? 'bg-primary' : 'bg-border',
							)}
						>
							<Text
								className={twMerge(
									'text-center text-sm font-medium',
									isSelected && 'text-primary-foreground',
								)}
							>
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
