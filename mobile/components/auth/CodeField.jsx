import { SIGN_IN_CODE_LENGTH } from '@curvalis/domain/schemas/user';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';

/** One cell per digit, under a single invisible input so that paste and autofill work. */
export function CodeField({ label, hint, error, value, onChange, ...inputProps }) {
	const [isFocused, setIsFocused] = useState(false);

	return (
		<Field label={label} hint={hint} error={error}>
			<View>
				<View aria-hidden className="flex-row gap-2">
					{Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
						<View
							key={index}
							className={twMerge(
								'min-h-[60px] flex-1 items-center justify-center rounded-xl border border-border bg-card',
								isFocused && index === value.length && 'border-2 border-tint',
								error && 'border-destructive',
							)}
						>
							<Text className="text-2xl font-semibold">{value[index]}</Text>
						</View>
					))}
				</View>
				<TextInput
					aria-label={label}
					value={value}
					onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					keyboardType="number-pad"
					autoComplete="one-time-code"
					caretHidden
					// iOS sends no touches to a view whose opacity is 0.01 or less.
					className="absolute inset-0 text-transparent opacity-[0.02]"
					{...inputProps}
				/>
			</View>
		</Field>
	);
}
