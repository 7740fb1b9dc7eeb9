import { partitionAppointments } from '@curvalis/domain/calendar/selectAppointments';
import { format, isSameYear } from 'date-fns';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppointmentCard } from '@/components/calendar/AppointmentCard';
import { AppointmentDialog } from '@/components/calendar/AppointmentDialog';
import { ConflictBadge } from '@/components/conflicts/ConflictMarks';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { useAppointmentDetails } from '@/hooks/calendar/useAppointmentDetails';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';
import { formatTimeRange } from '@/lib/calendar/formatAppointment';

const LIST_PADDING = 16;

/** Returns the appointments, with the translation key of a heading before each group. */
function buildItems(appointments, currentTime) {
	const { upcoming, past } = partitionAppointments(appointments, currentTime);
	return [
		{ headingKey: upcoming.length > 0 ? 'upcoming' : 'noUpcoming' },
		...upcoming,
		...(past.length > 0 ? [{ headingKey: 'past' }, ...past] : []),
	];
}

function PatientAppointmentRow({ appointment, currentTime, onSelect }) {
	const details = useAppointmentDetails(appointment);
	const { start } = appointment;
	return (
		<AppointmentCard
			leadingTitle={format(start, 'd MMM')}
			leadingSubtitle={format(start, isSameYear(start, currentTime) ? 'EEE' : 'yyyy')}
			title={formatTimeRange(appointment)}
			details={details}
			onPress={() => onSelect(appointment.id)}
		>
			<ConflictBadge record={appointment} />
		</AppointmentCard>
	);
}

export function PatientCalendarTab({ patientId }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const canAdd = usePermissions().canEdit('calendar');
	const refreshProps = useRefresh();
	const currentTime = useCurrentTime();
	const isLoaded = useIsLoaded('appointment');
	const appointments = usePatientRecords('appointment', patientId);
	const [selectedId, setSelectedId] = useState(null);

	function openNewAppointmentForm() {
		router.navigate({ pathname: '/appointment-form', params: { patientId } });
	}

	function renderItem({ item }) {
		return item.headingKey ? (
			<Text variant="label" role="heading" className="px-4 pb-1 pt-3.5">
				{t(`calendar.record.${item.headingKey}`)}
			</Text>
		) : (
			<PatientAppointmentRow
				appointment={item}
				currentTime={currentTime}
				onSelect={setSelectedId}
			/>
		);
	}

	if (appointments.length === 0) {
		return (
			<ScrollBody {...refreshProps}>
				{isLoaded ? (
					<EmptyState
						icon="calendar-clear-outline"
						title={t('calendar.record.emptyTitle')}
						message={t(canAdd ? 'calendar.record.emptyMessage' : 'calendar.empty.readOnlyMessage')}
						actionLabel={t('calendar.add')}
						onAction={canAdd ? openNewAppointmentForm : undefined}
					/>
				) : (
					<SkeletonList rowCount={3} />
				)}
			</ScrollBody>
		);
	}

	return (
		<>
			<VirtualList
				data={buildItems(appointments, currentTime)}
				keyExtractor={(item) => item.headingKey ?? item.id}
				getItemType={(item) => (item.headingKey ? 'heading' : 'appointment')}
				renderItem={renderItem}
				ListHeaderComponent={
					canAdd ? (
						<Button
							variant="secondary"
							icon="add"
							label={t('calendar.add')}
							onPress={openNewAppointmentForm}
							className="mx-4 mt-3"
						/>
					) : null
				}
				contentContainerStyle={{ paddingBottom: insets.bottom + LIST_PADDING }}
				{...refreshProps}
			/>
			<AppointmentDialog appointmentId={selectedId} onClose={() => setSelectedId(null)} />
		</>
	);
}
