import { Redirect } from 'expo-router';
import { CheckInScreen } from '@/components/checkIn/CheckInScreen';
import { LaunchScreen } from '@/components/navigation/LaunchScreen';
import { SpaceScope } from '@/components/providers/SpaceScope';
import { useCheckIn } from '@/hooks/checkIn/useCheckIn';
import { useEndCheckIn } from '@/hooks/checkIn/useEndCheckIn';
import { useSession } from '@/hooks/account/useSession';

/** A relaunch returns to the check-in, so staff must be able to end one that cannot be rendered. */
export function ErrorBoundary() {
	return <CheckInRoute hasCrashed />;
}

export default function CheckInRoute({ hasCrashed = false }) {
	const { status } = useSession();
	const checkIn = useCheckIn();
	const exit = useEndCheckIn();
	if (!checkIn)
		return status === 'loading' || exit.isRunning ? <LaunchScreen /> : <Redirect href="/" />;
	return (
		<SpaceScope value={checkIn.spaceId}>
			<CheckInScreen checkIn={checkIn} exit={exit} hasCrashed={hasCrashed} />
		</SpaceScope>
	);
}
