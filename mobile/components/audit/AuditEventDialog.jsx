import { isReceivedLate } from '@curvalis/domain/audit/eventTimes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PatientAvatar } from '@/components/patients/PatientAvatar';
import { AccessOverview } from '@/components/sharing/AccessOverview';
import { Avatar } from '@/components/ui/Avatar';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAuditPatient } from '@/hooks/useAuditPatient';
import { useRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import { formatActorName, formatAuditAction, formatChangedFields } from '@/lib/formatAudit';
import { formatDate, formatDateTime } from '@/lib/formatDate';
import { formatPatientName } from '@/lib/formatPatient';

function EventPatientRow({ patient, onOpen }) {
	const { t } = useTranslation();
	const isActive = Boolean(useRecord('patient', patient.id));
	return (
		<ListRow
			leading={<PatientAvatar patient={patient} />}
			title={formatPatientName(patient)}
			subtitle={patient.birthDate && formatDate(patient.birthDate)}
			value={isActive ? undefined : t('audit.details.deleted')}
			onPress={isActive ? onOpen : undefined}
		/>
	);
}

export function AuditEventDialog({ event, onClose }) {
	const { t } = useTranslation();
	const now = useServices().clock.now();
	const patient = useAuditPatient(event);
	const { occurredAt, receivedAt, access } = event;
	const actorName = formatActorName(event);
	const details = {
		time: formatDateTime(occurredAt, now),
		received: isReceivedLate(occurredAt, receivedAt) && formatDateTime(receivedAt, now),
		fields: formatChangedFields(event),
		role: access && t(`spaces.roles.${access.role}`),
	};

	function openPatient() {
		onClose();
		router.navigate(`/patient/${patient.id}`);
	}

	return (
		<BottomDialog isOpen title={formatAuditAction(event)} onClose={onClose}>
			<GroupedCard>
				<ListRow
					leading={<Avatar name={actorName} />}
					title={actorName}
					subtitle={event.actorEmail ?? t('audit.details.accountDeleted')}
				/>
				{patient ? <EventPatientRow patient={patient} onOpen={openPatient} /> : null}
			</GroupedCard>
			<GroupedCard>
				{Object.entries(details).map(([key, value]) =>
					value ? <ListRow key={key} title={t(`audit.details.${key}`)} value={value} /> : null,
				)}
				{access ? (
					<View className="p-3.5">
						<AccessOverview membership={access} />
					</View>
				) : null}
			</GroupedCard>
		</BottomDialog>
	);
}
