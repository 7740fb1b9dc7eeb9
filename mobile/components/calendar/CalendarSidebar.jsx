import { useTranslation } from 'react-i18next';
import { AppointmentMonth } from '@/components/calendar/AppointmentMonth';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { formatMonth } from '@/lib/calendar/formatAppointment';

export function CalendarSidebar({ selection: { date, practitionerId, selectDate }, currentDate }) {
	const { t } = useTranslation();
	return (
		<Screen>
			<TabHeader title={t('calendar.title')} />
			<ScrollBody>
				<AppointmentMonth
					// The key makes the grid follow the selection into another month.
					key={formatMonth(date, currentDate)}
					date={date}
					practitionerId={practitionerId}
					onSelect={selectDate}
				/>
			</ScrollBody>
		</Screen>
	);
}
