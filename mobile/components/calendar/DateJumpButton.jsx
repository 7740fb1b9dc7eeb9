import { parseISO, startOfMonth } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { IconButton } from '@/components/ui/IconButton';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { useCalendarDays } from '@/hooks/useCalendarDays';
import { formatIsoDate } from '@/lib/formatDate';

const MAX_DAYS_PER_MONTH = 31;

function MarkedMonth({ date, practitionerId, onSelect }) {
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

/** Opens a month grid that marks the days with appointments. */
export function DateJumpButton({ date, practitionerId, onSelect }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);

	function selectDate(selectedDate) {
		setIsOpen(false);
		onSelect(selectedDate);
	}

	return (
		<>
			<IconButton
				icon="calendar-number-outline"
				label={t('calendar.goToDate')}
				onPress={() => setIsOpen(true)}
			/>
			<BottomDialog title={t('calendar.goToDate')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<MarkedMonth date={date} practitionerId={practitionerId} onSelect={selectDate} />
			</BottomDialog>
		</>
	);
}
