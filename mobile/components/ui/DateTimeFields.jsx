import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { TimeField } from '@/components/ui/TimeField';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';
import { getValidationMessage } from '@/lib/errorMessages';

/** The fields of `dateTimeSchema` side by side. The time's error takes the width of both. */
export function DateTimeFields({ control, dateLabel, timeLabel, maxDate }) {
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ control, name: 'time' });
	const { isTextLarge } = useWindowLayout();

	return (
		<View className="gap-1.5">
			<View className={twMerge('gap-2.5', !isTextLarge && 'flex-row')}>
				<FormField
					control={control}
					name="date"
					as={DateField}
					label={dateLabel}
					maxDate={maxDate}
					className={!isTextLarge && 'flex-[3]'}
				/>
				<TimeField
					ref={ref}
					label={timeLabel}
					value={value}
					onChange={onChange}
					hasError={Boolean(error)}
					className={!isTextLarge && 'flex-[2]'}
				/>
			</View>
			{error ? (
				<FieldError label={timeLabel} message={getValidationMessage(error.message)} />
			) : null}
		</View>
	);
}
