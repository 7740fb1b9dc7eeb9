import { formatIsoDate } from '@/lib/formatDate';

/** Returns the list items of one day: its appointments and, today, the current time among them. */
export function buildDayItems({ date, appointments }, currentTime) {
	const items = appointments.map((appointment) => ({
		type: 'appointment',
		key: `${date}/${appointment.id}`,
		date,
		appointment,
	}));
	if (items.length > 0 && date === formatIsoDate(currentTime)) {
		const startedCount = appointments.filter(({ start }) => start <= currentTime).length;
		items.splice(startedCount, 0, { type: 'currentTime', key: 'currentTime' });
	}
	return items;
}

/** Returns the items of each of `days` that has an appointment, under a heading. */
export function buildWeekItems(days, currentTime) {
	return days
		.filter(({ appointments }) => appointments.length > 0)
		.flatMap((day) => [
			{ type: 'heading', key: day.date, date: day.date, count: day.appointments.length },
			...buildDayItems(day, currentTime),
		]);
}
