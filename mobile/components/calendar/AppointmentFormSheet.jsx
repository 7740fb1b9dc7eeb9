import { dateSchema } from '@curvalis/domain/schemas/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentForm } from '@/components/calendar/AppointmentForm';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { MissingRecord } from '@/components/records/MissingRecord';
import { NotSharedState, ReadOnlyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';

/** Opens AppointmentForm once the member may edit and the appointment or patient is loaded. */
export function AppointmentFormSheet({ appointmentId, patientId, date }) {
	const { t } = useTranslation();
	const { canView, canEdit } = usePermissions();
	const appointment = useRecord('appointment', appointmentId);
	const [openedAppointment, setOpenedAppointment] = useState(appointment);
	if (appointment && !openedAppointment) setOpenedAppointment(appointment);
	const initialPatientId = openedAppointment?.patientId ?? patientId;
	const patient = useRecord('patient', initialPatientId);

	function renderBlockingState() {
		if (!canView('calendar')) return <NotSharedState />;
		if (!canEdit('calendar')) {
			return (
				<ReadOnlyState
					title={t('calendar.form.readOnlyTitle')}
					message={t('calendar.form.readOnlyMessage')}
				/>
			);
		}
		if (appointmentId && !openedAppointment) {
			return (
				<MissingRecord
					entity="appointment"
					icon="calendar-clear-outline"
					title={t('calendar.form.notFoundTitle')}
					message={t('calendar.form.notFoundMessage')}
				/>
			);
		}
		return initialPatientId && !patient ? <MissingPatient /> : null;
	}

	const blockingState = renderBlockingState();
	if (blockingState) {
		return (
			<Sheet title={t(appointmentId ? 'calendar.form.editTitle' : 'calendar.add')}>
				{blockingState}
			</Sheet>
		);
	}

	return (
		<AppointmentForm
			openedAppointment={openedAppointment}
			initialPatientId={initialPatientId}
			calendarDate={dateSchema.safeParse(date).data}
		/>
	);
}
