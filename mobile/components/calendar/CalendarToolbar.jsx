import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateJumpButton } from '@/components/calendar/DateJumpButton';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';

const FILTERS = ['everyone', 'mine'];

/** The filter, Today and the date picker. `selection` is the result of `useCalendarSelection`. */
export function CalendarToolbar({ selection }) {
	const { t } = useTranslation();
	return (
		<View className="flex-row flex-wrap items-center gap-x-1.5 pl-4 pr-1.5">
			<View className="grow">
				<ChipGroup
					label={t('calendar.filters.label')}
					options={FILTERS.map((value) => ({ value, label: t(`calendar.filters.${value}`) }))}
					value={selection.filter}
					onChange={selection.selectFilter}
				/>
			</View>
			<Button variant="plain" label={t('common.today')} onPress={selection.selectToday} />
			<DateJumpButton
				date={selection.date}
				practitionerId={selection.practitionerId}
				onSelect={selection.selectDate}
			/>
		</View>
	);
}
