import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OpeningRecorder } from '@/components/audit/OpeningRecorder';
import { FieldConflicts } from '@/components/conflicts/ConflictMarks';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useConfirmDeletion } from '@/hooks/records/useConfirmDeletion';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { usePractitionerName } from '@/hooks/calendar/usePractitionerName';
import { useRecord } from '@/hooks/records/useRecord';
import { formatTimeRange, formatWeekdayDate } from '@/lib/calendar/formatAppointment';
import { formatTime } from '@/lib/formatDate';
import { openConflict } from '@/lib/records/recordNavigation';
import { showErrorToast } from '@/lib/toast';

/** The details and permitted actions of an appointment; open while `appointmentId` names one. */
export function AppointmentDialog({ appointmentId, canOpenRecord = false, onClose }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const confirmDeletion = useConfirmDeletion('appointment');
	const currentDate = useCurrentDate();
	const getPractitionerName = usePractitionerName();
	const appointment = useRecord('appointment', appointmentId);
	const patientLabel = usePatientLabel(appointment?.patientId);
	if (!appointment) return null;

	const { patientId } = appointment;
	const date = formatWeekdayDate(appointment.start, currentDate);

	function openRoute(pathname, params) {
		onClose();
		router.navigate({ pathname, params });
	}

	function showConflict(conflict) {
		onClose();
		openConflict(conflict);
	}

	async function cancelAppointment() {
		onClose();
		const time = formatTime(appointment.start);
		await confirmDeletion(appointment, {
			title: t('calendar.cancel.title'),
			message: t('calendar.cancel.message', { patient: patientLabel, date, time }),
			confirmLabel: t('calendar.cancel.action'),
			cancelLabel: t('calendar.cancel.keep'),
			doneMessage: t('calendar.cancel.done'),
		});
	}

	return (
		<BottomDialog title={patientLabel} isOpen onClose={onClose}>
			<OpeningRecorder params={{ patientId }} />
			<FieldConflicts record={appointment} onOpen={showConflict} />
			<GroupedCard>
				<ListRow
					icon="time-outline"
					title={`${date}, ${formatTimeRange(appointment)}`}
					subtitle={getPractitionerName(appointment)}
				/>
				{appointment.note.trim() ? (
					<Text selectable className="px-3.5 py-3">
						{appointment.note.trim()}
					</Text>
				) : null}
			</GroupedCard>
			{canEdit('consultations') ? (
				<Button
					label={t('patients.record.actions.startConsultation')}
					onPress={() => openRoute('/consultation', { patientId, appointmentId })}
				/>
			) : null}
			<GroupedCard>
				{canOpenRecord ? (
					<ListRow
						icon="person-outline"
						title={t('calendar.actions.openRecord')}
						onPress={() => openRoute('/patient/[patientId]', { patientId })}
					/>
				) : null}
				{canEdit('calendar') ? (
					<ListRow
						icon="create-outline"
						title={t('calendar.form.editTitle')}
						onPress={() => openRoute('/appointment-form', { appointmentId })}
					/>
				) : null}
				{canEdit('calendar') ? (
					<ListRow
						icon="close-circle-outline"
						tone="destructive"
						title={t('calendar.cancel.action')}
						onPress={() => cancelAppointment().catch(showErrorToast)}
					/>
				) : null}
			</GroupedCard>
		</BottomDialog>
	);
}
