import { parseISO, startOfMonth } from 'date-fns';
import { useState } from 'react';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { useCalendarDays } from '@/hooks/calendar/useCalendarDays';
import { formatIsoDate } from '@/lib/formatDate';

const MAX_DAYS_PER_MONTH = 31;

/** A month grid that marks the days with appointments, of `practitionerId` if given. */
export function AppointmentMonth({ date, practitionerId, onSelect }) {
	const [visibleDate, setVisibleDate] = useState(date);
	const { appointmentsByDate } = useCalendarDays({
		firstDate: formatIsoDate(startOfMonth(parseISO(visibleDate))),
		dayCount: MAX_DAYS_PER_MONTH,
		practitionerId,
	});

	return (
		<MonthCalendar
			value={date}
			markedDates={Object.keys(appointmentsByDate).filter(
				(monthDate) => appointmentsByDate[monthDate].length > 0,
			)}
			onChange={onSelect}
			onMonthChange={setVisibleDate}
		/>
	);
}
