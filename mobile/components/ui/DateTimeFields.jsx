import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { TimeField } from '@/components/ui/TimeField';
import { getValidationMessage } from '@/lib/errorMessages';

/** The fields of `dateTimeSchema` side by side. The time's error takes the width of both. */
export function DateTimeFields({ control, dateLabel, timeLabel, maxDate }) {
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ control, name: 'time' });

	return (
		<View className="gap-1.5">
			<View className="flex-row gap-2.5">
				<FormField
					control={control}
					name="date"
					as={DateField}
					label={dateLabel}
					maxDate={maxDate}
					className="flex-[3]"
				/>
				<TimeField
					ref={ref}
					label={timeLabel}
					value={value}
					onChange={onChange}
					hasError={Boolean(error)}
					className="flex-[2]"
				/>
			</View>
			{error ? <FieldError message={getValidationMessage(error.message)} /> : null}
		</View>
	);
}
