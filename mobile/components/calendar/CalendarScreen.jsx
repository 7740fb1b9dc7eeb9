import { DAYS_PER_WEEK, listWeekDates, shiftDate } from '@curvalis/domain/calendar/localTime';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AgendaList } from '@/components/calendar/AgendaList';
import { CalendarHeader } from '@/components/calendar/CalendarHeader';
import { CalendarSidebar } from '@/components/calendar/CalendarSidebar';
import { EmptyAgenda } from '@/components/calendar/EmptyAgenda';
import { HOUR_AXIS_WIDTH, WeekGrid } from '@/components/calendar/WeekGrid';
import { WeekStrip } from '@/components/calendar/WeekStrip';
import { TabHeader } from '@/components/navigation/TabHeader';
import { AddButton } from '@/components/ui/AddButton';
import { NotSharedState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { useCalendarDays } from '@/hooks/calendar/useCalendarDays';
import { useCalendarSelection } from '@/hooks/calendar/useCalendarSelection';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useServices } from '@/hooks/useServices';
import { buildDayItems, buildWeekItems } from '@/lib/calendar/agendaItems';
import { formatIsoDate } from '@/lib/formatDate';

function buildMarkedDates(appointmentsByDate, { selectedDate, currentDate }) {
	return Object.fromEntries(
		Object.entries(appointmentsByDate).map(([date, { length }]) => [
			date,
			{ selected: date === selectedDate, today: date === currentDate, appointmentCount: length },
		]),
	);
}

function Agenda({ selection, appointmentsByDate, overlappingIds, currentTime }) {
	const { t } = useTranslation();
	const canAdd = usePermissions().canEdit('calendar');
	const { date, view, filter } = selection;
	const dates = view === 'day' ? [date] : listWeekDates(date);
	const days = dates.map((dayDate) => ({
		date: dayDate,
		appointments: appointmentsByDate[dayDate],
	}));
	const items =
		view === 'day' ? buildDayItems(days[0], currentTime) : buildWeekItems(days, currentTime);

	function openNewAppointmentForm() {
		router.navigate({ pathname: '/appointment-form', params: { date } });
	}

	if (items.length === 0) {
		return (
			<EmptyAgenda
				view={view}
				onAdd={canAdd ? openNewAppointmentForm : undefined}
				onClearFilter={filter === 'mine' ? () => selection.selectFilter('everyone') : undefined}
			/>
		);
	}

	return (
		<>
			<AgendaList
				key={[view, dates[0], filter].join('/')}
				items={items}
				overlappingIds={overlappingIds}
				currentTime={currentTime}
				header={
					view === 'week' ? (
						<WeekGrid
							days={days}
							overlappingIds={overlappingIds}
							currentTime={currentTime}
							onSelect={selection.openDay}
						/>
					) : null
				}
			/>
			{canAdd ? <AddButton label={t('calendar.add')} onPress={openNewAppointmentForm} /> : null}
		</>
	);
}

function SpaceCalendar() {
	const { haptics } = useServices();
	const currentTime = useCurrentTime();
	const currentDate = formatIsoDate(currentTime);
	const selection = useCalendarSelection(currentDate);
	const { date, view } = selection;
	// A swipe reveals the marks of the adjacent weeks.
	const { appointmentsByDate, overlappingIds } = useCalendarDays({
		firstDate: shiftDate(listWeekDates(date)[0], -DAYS_PER_WEEK),
		dayCount: 3 * DAYS_PER_WEEK,
		practitionerId: selection.practitionerId,
	});
	const selectedDate = view === 'day' ? date : null;

	function openDay({ dateString }) {
		haptics.notifySelection();
		selection.openDay(dateString);
	}

	return (
		<SplitView sidebar={<CalendarSidebar selection={selection} currentDate={currentDate} />}>
			<Screen isFullWidth>
				<CalendarHeader selection={selection} currentDate={currentDate} />
				<View style={{ paddingLeft: view === 'week' ? HOUR_AXIS_WIDTH : 0 }}>
					<WeekStrip
						date={date}
						markedDates={buildMarkedDates(appointmentsByDate, { selectedDate, currentDate })}
						onDayPress={openDay}
						onSwipe={selection.selectDate}
					/>
				</View>
				<Agenda
					selection={selection}
					appointmentsByDate={appointmentsByDate}
					overlappingIds={overlappingIds}
					currentTime={currentTime}
				/>
			</Screen>
		</SplitView>
	);
}

export function CalendarScreen() {
	const { t } = useTranslation();
	if (usePermissions().canView('calendar')) return <SpaceCalendar />;

	return (
		<Screen>
			<TabHeader title={t('calendar.title')} />
			<NotSharedState />
		</Screen>
	);
}
