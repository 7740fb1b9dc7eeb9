import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useAuditPatient } from '@/hooks/audit/useAuditPatient';
import { formatActorName, formatAuditAction } from '@/lib/audit/formatAudit';
import { formatTime } from '@/lib/formatDate';
import { formatPatientLabel } from '@/lib/patients/formatPatient';

const KIND_STYLES = {
	opening: { icon: 'eye-outline', tone: 'tint' },
	change: { icon: 'create-outline', tone: 'success' },
	download: { icon: 'download-outline', tone: 'tint' },
	export: { icon: 'share-outline', tone: 'warning' },
	membership: { icon: 'people-outline', tone: 'neutral' },
};

function getEventStyle({ kind, action, entity }) {
	if (action === 'record_deleted') return { icon: 'trash-outline', tone: 'destructive' };
	const style = KIND_STYLES[kind];
	return kind === 'change' ? { ...style, icon: ENTITY_ICONS[entity] } : style;
}

export function AuditRow({ event, showsPatient, onPress }) {
	const patient = useAuditPatient(event);
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-border"
		>
			<Avatar {...getEventStyle(event)} />
			<View className="flex-1">
				<View className="flex-row items-baseline gap-2">
					<Text variant="rowTitle" className="flex-1">
						{formatActorName(event)}
					</Text>
					<Text variant="secondary">{formatTime(event.occurredAt)}</Text>
				</View>
				<Text>{formatAuditAction(event)}</Text>
				{showsPatient && patient ? (
					<Text variant="secondary">{formatPatientLabel(patient)}</Text>
				) : null}
			</View>
		</Pressable>
	);
}
