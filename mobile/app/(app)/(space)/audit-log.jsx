import { useLocalSearchParams } from 'expo-router';
import { AuditLogScreen } from '@/components/audit/AuditLogScreen';

export default function AuditLogRoute() {
	const { patientId } = useLocalSearchParams();
	return <AuditLogScreen key={patientId} patientId={patientId} />;
}
