import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';

/** A labelled text box. `onChange` receives the text; other props go to the TextInput. */
export function TextField({
	label,
	hint,
	error,
	value,
	onChange,
	className,
	inputClassName,
	...inputProps
}) {
	return (
		<Field label={label} hint={hint} error={error} className={className}>
			<Input
				aria-label={label}
				accessibilityHint={error || hint}
				value={value ?? ''}
				onChangeText={onChange}
				hasError={Boolean(error)}
				className={inputClassName}
				{...inputProps}
			/>
		</Field>
	);
}
