import { getAppointmentEnd } from '@curvalis/domain/calendar/selectAppointments';
import { getPatientFlags } from '@curvalis/domain/patients/patientIndicators';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppointmentCard } from '@/components/calendar/AppointmentCard';
import { ConflictBadge } from '@/components/conflicts/ConflictMarks';
import { PatientBadges } from '@/components/patients/PatientBadges';
import { Badge } from '@/components/ui/Badge';
import { useAppointmentDetails } from '@/hooks/calendar/useAppointmentDetails';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { useRecord } from '@/hooks/records/useRecord';
import { formatDuration } from '@/lib/calendar/formatAppointment';
import { formatIsoDate, formatTime } from '@/lib/formatDate';
import { formatPatientName } from '@/lib/patients/formatPatient';

/** An appointment in the list of `date`. One that began the day before shows its end instead. */
export const AgendaRow = memo(function AgendaRow({ appointment, date, isOverlapping, onSelect }) {
	const { t } = useTranslation();
	const patient = useRecord('patient', appointment.patientId);
	const evaluations = usePatientRecords('evaluation', appointment.patientId);
	const getTemplate = useGetTemplate();
	const details = useAppointmentDetails(appointment);
	const [leadingTitle, leadingSubtitle] =
		formatIsoDate(appointment.start) === date
			? [formatTime(appointment.start), formatDuration(appointment.durationMin)]
			: [t('calendar.until'), formatTime(getAppointmentEnd(appointment))];
	if (!patient) return null;

	return (
		<AppointmentCard
			leadingTitle={leadingTitle}
			leadingSubtitle={leadingSubtitle}
			title={formatPatientName(patient)}
			details={details}
			onPress={() => onSelect(appointment.id)}
		>
			<View className="items-end gap-1">
				<PatientBadges {...getPatientFlags(evaluations, getTemplate)} />
				<ConflictBadge record={appointment} />
				{isOverlapping ? (
					<Badge label={t('calendar.overlap.badge')} icon="copy-outline" tone="warning" />
				) : null}
			</View>
		</AppointmentCard>
	);
});
