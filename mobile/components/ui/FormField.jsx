import { useController } from 'react-hook-form';
import { TextField } from '@/components/ui/TextField';
import { getValidationMessage } from '@/lib/errorMessages';

/**
 * Binds the form value `name` to a field component that takes `ref`, `value`, `onChange` and
 * `error`: `<FormField control={control} name="birthDate" as={TypedDateField} label="…" />`.
 */
export function FormField({ control, name, as: Component = TextField, ...props }) {
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ control, name });
	return (
		<Component
			ref={ref}
			value={value}
			onChange={onChange}
			error={error && getValidationMessage(error.message)}
			{...props}
		/>
	);
}
