import { HISTORY_ENTITIES } from '@curvalis/domain/history/revisions';
import { useLocalSearchParams } from 'expo-router';
import { HistorySheet } from '@/components/history/HistorySheet';

/** The history of the record that `noteId` or another `<entity>Id` names, else of `patientId`. */
export default function HistoryRoute() {
	const params = useLocalSearchParams();
	const entity =
		HISTORY_ENTITIES.find((name) => name !== 'patient' && params[`${name}Id`]) ?? 'patient';
	const recordId = params[`${entity}Id`];
	return <HistorySheet key={recordId} entity={entity} recordId={recordId} />;
}
