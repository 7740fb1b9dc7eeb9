import { isReceivedLate } from '@curvalis/domain/audit/eventTimes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventPatientRow, EventRecordRow } from '@/components/audit/EventTargetRows';
import { AccessOverview } from '@/components/sharing/AccessOverview';
import { Avatar } from '@/components/ui/Avatar';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { formatActorName, formatAuditAction, formatChangedFields } from '@/lib/audit/formatAudit';
import { formatDateTime } from '@/lib/formatDate';

export function AuditEventDialog({ event, onClose }) {
	const { t } = useTranslation();
	const now = useServices().clock.now();
	const { occurredAt, receivedAt, access } = event;
	const actorName = formatActorName(event);
	const details = {
		time: formatDateTime(occurredAt, now),
		received: isReceivedLate(occurredAt, receivedAt) && formatDateTime(receivedAt, now),
		fields: formatChangedFields(event),
		role: access && t(`spaces.roles.${access.role}`),
	};

	return (
		<BottomDialog isOpen title={formatAuditAction(event)} onClose={onClose}>
			<GroupedCard>
				<ListRow
					leading={<Avatar name={actorName} />}
					title={actorName}
					subtitle={event.actorEmail ?? t('audit.details.accountDeleted')}
				/>
				{event.patientId ? <EventPatientRow event={event} onNavigate={onClose} /> : null}
				{event.entity ? <EventRecordRow event={event} onNavigate={onClose} /> : null}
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
