import { useLocalSearchParams } from 'expo-router';
import { ConflictSheet } from '@/components/conflicts/ConflictSheet';
import { SpaceScope } from '@/components/providers/SpaceScope';

export default function ConflictRoute() {
	const { spaceId, conflictId } = useLocalSearchParams();
	return (
		<SpaceScope value={spaceId}>
			<ConflictSheet key={conflictId} conflictId={conflictId} />
		</SpaceScope>
	);
}
