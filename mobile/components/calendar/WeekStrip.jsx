import { listWeekDates } from '@curvalis/domain/calendar/localTime';
import { differenceInCalendarISOWeeks, parseISO } from 'date-fns';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { WeekStripDay } from '@/components/calendar/WeekStripDay';

/** The space on each side of the seven day columns. */
export const WEEK_PADDING = 6;

const STRIP_HEIGHT = 76;
const THEME = { calendarBackground: 'transparent' };
const WEEK_STYLE = {
	marginTop: 0,
	marginBottom: 0,
	paddingLeft: WEEK_PADDING,
	paddingRight: WEEK_PADDING,
};

function PagedWeeks({ date, markedDates, width, onDayPress, onSwipe }) {
	// WeekCalendar holds a limited range of weeks, so a jump remounts it around the new date.
	const [selection, setSelection] = useState({ date, jumpCount: 0 });
	if (selection.date !== date) {
		const weekCount = differenceInCalendarISOWeeks(parseISO(date), parseISO(selection.date));
		setSelection({ date, jumpCount: selection.jumpCount + (Math.abs(weekCount) > 1 ? 1 : 0) });
	}

	function handleDateChange(newDate, updateSource) {
		if (updateSource !== 'weekScroll') return;
		const weekdayIndex = listWeekDates(date).indexOf(date);
		onSwipe(listWeekDates(newDate)[weekdayIndex]);
	}

	return (
		<CalendarProvider key={selection.jumpCount} date={date} onDateChanged={handleDateChange}>
			<WeekCalendar
				firstDay={1}
				hideDayNames
				allowShadow={false}
				calendarWidth={width}
				calendarHeight={STRIP_HEIGHT}
				theme={THEME}
				style={WEEK_STYLE}
				markedDates={markedDates}
				dayComponent={WeekStripDay}
				onDayPress={onDayPress}
			/>
		</CalendarProvider>
	);
}

function StaticWeek({ date, markedDates, onDayPress }) {
	return (
		<View className="flex-row" style={WEEK_STYLE}>
			{listWeekDates(date).map((dateString) => (
				<View key={dateString} className="flex-1">
					<WeekStripDay
						date={{ dateString }}
						marking={markedDates[dateString]}
						onPress={onDayPress}
					/>
				</View>
			))}
		</View>
	);
}

/**
 * The week of `date`. `onDayPress` receives `{ dateString }`, and `onSwipe` the same weekday of
 * another week. `markedDates` maps a date to the `marking` of WeekStripDay.
 */
export function WeekStrip(props) {
	const isFocused = useIsFocused();
	const [width, setWidth] = useState(0);

	// WeekCalendar reads its width only when it mounts, and throws if a hidden screen has no size.
	return (
		<View
			testID="week-strip"
			style={{ height: STRIP_HEIGHT }}
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
		>
			{isFocused && width > 0 ? (
				<PagedWeeks key={width} width={width} {...props} />
			) : (
				<StaticWeek {...props} />
			)}
		</View>
	);
}
