import { DAYS_PER_WEEK, shiftDate } from '@curvalis/domain/calendar/localTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppointmentMonth } from '@/components/calendar/AppointmentMonth';
import { PaneHeader } from '@/components/navigation/PaneHeader';
import { TabHeader } from '@/components/navigation/TabHeader';
import { ReadOnlySpaceNotice } from '@/components/subscriptions/ReadOnlySpaceNotice';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CALENDAR_FILTERS, CALENDAR_VIEWS } from '@/hooks/calendar/useCalendarSelection';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';
import { formatMonth, formatWeekdayDate } from '@/lib/calendar/formatAppointment';

/** The controls of `useCalendarSelection`. Without the sidebar, the title opens a date picker. */
export function CalendarHeader({ selection, currentDate }) {
	const { t } = useTranslation();
	const { isWide } = useWindowLayout();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const { date, selectDate } = selection;

	function pickDate(pickedDate) {
		setIsPickerOpen(false);
		selectDate(pickedDate);
	}

	const viewControl = (
		<SegmentedControl
			label={t('calendar.views.label')}
			options={CALENDAR_VIEWS.map((value) => ({
				value,
				label: t(`calendar.views.${value}`),
			}))}
			value={selection.view}
			onChange={selection.selectView}
		/>
	);

	return (
		<>
			{isWide ? (
				<PaneHeader
					title={
						selection.view === 'day'
							? formatWeekdayDate(date, currentDate)
							: formatMonth(date, currentDate)
					}
					action={viewControl}
				/>
			) : (
				<TabHeader
					title={formatMonth(date, currentDate)}
					titleActionLabel={t('calendar.goToDate')}
					onTitlePress={() => setIsPickerOpen(true)}
					action={viewControl}
				/>
			)}
			<SyncBanner className="mx-4 my-1" />
			<ReadOnlySpaceNotice className="mx-4 my-1" />
			<View className="flex-row flex-wrap items-center justify-between pl-4 pr-1">
				<ChipGroup
					label={t('calendar.filters.label')}
					options={CALENDAR_FILTERS.map((value) => ({
						value,
						label: t(`calendar.filters.${value}`),
					}))}
					value={selection.filter}
					onChange={selection.selectFilter}
				/>
				<View className="flex-row items-center">
					<IconButton
						icon="chevron-back"
						size={20}
						label={t('calendar.previousWeek')}
						onPress={() => selectDate(shiftDate(date, -DAYS_PER_WEEK))}
					/>
					<Button variant="plain" label={t('common.today')} onPress={selection.selectToday} />
					<IconButton
						icon="chevron-forward"
						size={20}
						label={t('calendar.nextWeek')}
						onPress={() => selectDate(shiftDate(date, DAYS_PER_WEEK))}
					/>
				</View>
			</View>
			<BottomDialog
				title={t('calendar.goToDate')}
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
			>
				<AppointmentMonth
					date={date}
					practitionerId={selection.practitionerId}
					onSelect={pickDate}
				/>
			</BottomDialog>
		</>
	);
}
