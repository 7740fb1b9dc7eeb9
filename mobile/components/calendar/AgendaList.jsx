import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { AgendaRow } from '@/components/calendar/AgendaRow';
import { AppointmentDialog } from '@/components/calendar/AppointmentDialog';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { useRefresh } from '@/hooks/records/useRefresh';
import { formatWeekdayDate } from '@/lib/calendar/formatAppointment';
import { formatIsoDate, formatTime } from '@/lib/formatDate';

const CONTENT_STYLE = { paddingBottom: ADD_BUTTON_CLEARANCE };
const ROW_COUNT_ABOVE_CURRENT_TIME = 2;

function CurrentTimeMark({ currentTime }) {
	const { t } = useTranslation();
	const time = formatTime(currentTime);
	return (
		<View
			accessible
			aria-label={t('calendar.currentTime', { time })}
			className="flex-row items-center gap-2 px-4 py-1"
		>
			<Text className="min-w-[52px] text-sm font-medium text-tint">{time}</Text>
			<View className="h-0.5 flex-1 rounded-full bg-tint" />
		</View>
	);
}

function DayHeading({ date, count, currentDate }) {
	const { t } = useTranslation();
	return (
		<View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pb-1 pt-4">
			<Text
				variant="rowTitle"
				role="heading"
				className={twMerge(date === currentDate && 'text-tint')}
			>
				{formatWeekdayDate(date, currentDate)}
			</Text>
			<Text variant="secondary">{t('calendar.count', { count })}</Text>
		</View>
	);
}

/** Lists the `items` of lib/calendar/agendaItems. Without a `header`, it opens at the current time. */
export function AgendaList({ items, overlappingIds, currentTime, header }) {
	const refreshProps = useRefresh();
	const listRef = useRef(null);
	const [selectedId, setSelectedId] = useState(null);

	function scrollToCurrentTime() {
		const index =
			items.findIndex(({ type }) => type === 'currentTime') - ROW_COUNT_ABOVE_CURRENT_TIME;
		if (index > 0) listRef.current?.scrollToIndex({ index, animated: false });
	}

	function renderItem({ item }) {
		if (item.type === 'currentTime') return <CurrentTimeMark currentTime={currentTime} />;
		if (item.type === 'heading') {
			return (
				<DayHeading date={item.date} count={item.count} currentDate={formatIsoDate(currentTime)} />
			);
		}
		return (
			<AgendaRow
				appointment={item.appointment}
				date={item.date}
				isOverlapping={overlappingIds.has(item.appointment.id)}
				onSelect={setSelectedId}
			/>
		);
	}

	return (
		<>
			<VirtualList
				ref={listRef}
				data={items}
				keyExtractor={(item) => item.key}
				getItemType={(item) => item.type}
				renderItem={renderItem}
				ListHeaderComponent={header}
				contentContainerStyle={CONTENT_STYLE}
				onLoad={header ? undefined : scrollToCurrentTime}
				{...refreshProps}
			/>
			<AppointmentDialog
				appointmentId={selectedId}
				onClose={() => setSelectedId(null)}
				canOpenRecord
			/>
		</>
	);
}
