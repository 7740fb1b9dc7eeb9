import { useLocalSearchParams } from 'expo-router';
import { MemberAccessSheet } from '@/components/sharing/MemberAccessSheet';
import { OwnerSheetGate } from '@/components/sharing/OwnerSheetGate';

export default function MemberAccessRoute() {
	const { userId } = useLocalSearchParams();
	return (
		<OwnerSheetGate>
			{(space) => <MemberAccessSheet space={space} userId={userId} />}
		</OwnerSheetGate>
	);
}
