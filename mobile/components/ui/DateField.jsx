import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { Button } from '@/components/ui/Button';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { PickerField } from '@/components/ui/PickerField';
import { formatDate } from '@/lib/formatDate';

/** A date near today, chosen on a calendar. `value` is YYYY-MM-DD, or null when `isClearable`. */
export function DateField({
	label,
	value,
	onChange,
	minDate,
	maxDate,
	isClearable = false,
	...fieldProps
}) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);

	function selectDate(date) {
		onChange(date);
		setIsOpen(false);
	}

	return (
		<>
			<PickerField
				label={label}
				icon="calendar-outline"
				placeholder={t('common.chooseDate')}
				valueLabel={value ? formatDate(value) : undefined}
				onPress={() => setIsOpen(true)}
				{...fieldProps}
			/>
			<BottomDialog title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<MonthCalendar value={value} minDate={minDate} maxDate={maxDate} onChange={selectDate} />
				{isClearable && value ? (
					<Button variant="secondary" label={t('common.clear')} onPress={() => selectDate(null)} />
				) : null}
			</BottomDialog>
		</>
	);
}
