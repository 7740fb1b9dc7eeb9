import { Keyboard, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** A field that shows `valueLabel` and opens a picker when pressed. */
export function PickerField({
	label,
	isLabelHidden = false,
	valueLabel,
	placeholder,
	icon = 'chevron-down',
	error,
	onPress,
	...fieldProps
}) {
	function openPicker() {
		Keyboard.dismiss();
		onPress();
	}

	return (
		<Field label={isLabelHidden ? undefined : label} error={error} {...fieldProps}>
			<Pressable
				role="button"
				aria-label={`${label}, ${valueLabel ?? placeholder}`}
				onPress={openPicker}
				className={twMerge(
					'min-h-11 flex-row items-center gap-2 rounded-xl border bg-card px-3.5 py-2 active:opacity-70',
					error ? 'border-destructive' : 'border-card',
				)}
			>
				<Text className={twMerge('flex-1 text-lg', !valueLabel && 'text-muted-foreground')}>
					{valueLabel ?? placeholder}
				</Text>
				<Icon name={icon} size={18} />
			</Pressable>
		</Field>
	);
}
