import { Calendar } from 'react-native-calendars';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';

// Fits six weeks, so that the arrows stay in position from one month to the next.
const CALENDAR_STYLE = { minHeight: 356 };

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
		dotColor: colors.tint,
		selectedDotColor: colors['primary-foreground'],
		textMonthFontWeight: '600',
		textDayFontWeight: '500',
	};
}

/** A month grid, with a dot under each of `markedDates`. Every date is a YYYY-MM-DD string. */
export function MonthCalendar({
	value,
	minDate,
	maxDate,
	markedDates = [],
	onChange,
	onMonthChange,
}) {
	const { colors, scheme } = useTheme();
	const markings = Object.fromEntries(markedDates.map((date) => [date, { marked: true }]));
	if (value) markings[value] = { ...markings[value], selected: true };
	return (
		<Calendar
			// The library reads `theme` only when it mounts.
			key={scheme}
			theme={buildCalendarTheme(colors)}
			style={CALENDAR_STYLE}
			initialDate={value ?? minDate}
			minDate={minDate}
			maxDate={maxDate}
			firstDay={1}
			hideExtraDays
			enableSwipeMonths
			disableAllTouchEventsForDisabledDays
			markedDates={markings}
			renderArrow={(direction) => (
				<Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} color="tint" />
			)}
			onDayPress={(day) => onChange(day.dateString)}
			onMonthChange={(month) => onMonthChange?.(month.dateString)}
		/>
	);
}
