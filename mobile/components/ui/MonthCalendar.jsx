import { Calendar } from 'react-native-calendars';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';

/** Returns the `theme` prop of react-native-calendars for the palette `colors`. */
export function buildCalendarTheme(colors) {
	return {
		calendarBackground: colors.background,
		monthTextColor: colors.foreground,
		dayTextColor: colors.foreground,
		textSectionTitleColor: colors['muted-foreground'],
		textDisabledColor: colors.border,
		todayTextColor: colors.tint,
		selectedDayBackgroundColor: colors.primary,
		selectedDayTextColor: colors['primary-foreground'],
		textMonthFontWeight: '600',
		textDayFontWeight: '500',
	};
}

/** A month grid. `value`, `minDate` and `maxDate` are YYYY-MM-DD strings. */
export function MonthCalendar({ value, minDate, maxDate, onChange }) {
	const { colors, scheme } = useTheme();
	return (
		<Calendar
			// The library reads `theme` only when it mounts.
			key={scheme}
			theme={buildCalendarTheme(colors)}
			initialDate={value ?? minDate}
			minDate={minDate}
			maxDate={maxDate}
			firstDay={1}
			hideExtraDays
			enableSwipeMonths
			disableAllTouchEventsForDisabledDays
			markedDates={value ? { [value]: { selected: true } } : undefined}
			renderArrow={(direction) => (
				<Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} color="tint" />
			)}
			onDayPress={(day) => onChange(day.dateString)}
		/>
	);
}
