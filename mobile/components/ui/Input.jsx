import { TextInput } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useTheme } from '@/hooks/ui/useTheme';

/** A text box without a visible label; TextField adds one. */
export function Input({ hasError = false, multiline = false, className, ...props }) {
	const { colors } = useTheme();
	return (
		<TextInput
			multiline={multiline}
			textAlignVertical={multiline ? 'top' : 'center'}
			placeholderTextColor={colors['muted-foreground']}
			cursorColor={colors.tint}
			selectionHandleColor={colors.tint}
			className={twMerge(
				'min-h-11 rounded-xl border bg-card px-3.5 py-2.5 text-[16px] text-foreground',
				hasError ? 'border-destructive focus:border-destructive' : 'border-card focus:border-tint',
				multiline && 'min-h-28',
				props.readOnly && 'text-muted-foreground',
				className,
			)}
			{...props}
		/>
	);
}
