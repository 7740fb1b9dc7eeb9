import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { TextField } from '@/components/ui/TextField';
import { formatDuration } from '@/lib/calendar/formatAppointment';

const COMMON_DURATIONS = ['15', '20', '30', '45', '60'];
const OTHER = 'other';

/** Common durations as chips, and any other typed. `value` is the number of minutes, as text. */
export function DurationField({ label, value, onChange, ...inputProps }) {
	const { t } = useTranslation();
	const [isTyped, setIsTyped] = useState(!COMMON_DURATIONS.includes(value));
	const options = [
		...COMMON_DURATIONS.map((minutes) => ({
			value: minutes,
			label: formatDuration(Number(minutes)),
		})),
		{ value: OTHER, label: t('common.otherOption') },
	];

	function selectOption(option) {
		setIsTyped(option === OTHER);
		if (option !== OTHER) onChange(option);
	}

	return (
		<>
			<ChoiceField
				label={label}
				options={options}
				value={isTyped ? OTHER : value}
				onChange={selectOption}
			/>
			{isTyped ? (
				<TextField
					label={t('calendar.form.minutes')}
					keyboardType="number-pad"
					returnKeyType="done"
					selectTextOnFocus
					value={value}
					onChange={onChange}
					{...inputProps}
				/>
			) : null}
		</>
	);
}
