import { listWeekDates } from '@curvalis/domain/calendar/localTime';
import { addMonths, format, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_DAY_FONT_SCALE, MonthCalendarDay } from '@/components/ui/MonthCalendarDay';
import { Text } from '@/components/ui/Text';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatIsoDate } from '@/lib/formatDate';

// Fits six weeks, so that the arrows stay in position from one month to the next.
const CALENDAR_STYLE = { minHeight: 316, paddingLeft: 0, paddingRight: 0 };
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const MIN_SWIPE_DISTANCE = 30;

function WeekdayNames() {
	const currentDate = useCurrentDate();
	return (
		<View aria-hidden className="flex-row pb-1">
			{listWeekDates(currentDate).map((date) => (
				<Text
					key={date}
					variant="secondary"
					maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
					className="flex-1 text-center"
				>
					{format(parseISO(date), 'EEE')}
				</Text>
			))}
		</View>
	);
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
	const { t } = useTranslation();
	const currentDate = useCurrentDate();
	const [visibleDate, setVisibleDate] = useState(value ?? minDate ?? currentDate);
	const markings = Object.fromEntries(markedDates.map((date) => [date, { marked: true }]));
	if (value) markings[value] = { ...markings[value], selected: true };

	function shiftMonth(monthCount) {
		const date = formatIsoDate(addMonths(parseISO(visibleDate), monthCount));
		setVisibleDate(date);
		onMonthChange?.(date);
	}

	const swipe = Gesture.Pan()
		.activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
		.runOnJS(true)
		.onEnd(({ translationX }) => shiftMonth(translationX < 0 ? 1 : -1));

	return (
		<GestureDetector gesture={swipe}>
			<View collapsable={false}>
				<View className="flex-row items-center">
					<IconButton
						icon="chevron-back"
						size={20}
						label={t('common.previousMonth')}
						onPress={() => shiftMonth(-1)}
					/>
					<Text variant="rowTitle" role="heading" className="flex-1 text-center">
						{format(parseISO(visibleDate), 'MMMM yyyy')}
					</Text>
					<IconButton
						icon="chevron-forward"
						size={20}
						label={t('common.nextMonth')}
						onPress={() => shiftMonth(1)}
					/>
				</View>
				<Calendar
					theme={THEME}
					style={CALENDAR_STYLE}
					initialDate={visibleDate}
					minDate={minDate}
					maxDate={maxDate}
					firstDay={1}
					hideExtraDays
					markedDates={markings}
					customHeader={WeekdayNames}
					dayComponent={MonthCalendarDay}
					onDayPress={(day) => onChange(day.dateString)}
				/>
			</View>
		</GestureDetector>
	);
}
