import { Redirect } from 'expo-router';
import { AppStack } from '@/components/navigation/AppStack';
import { LaunchScreen } from '@/components/navigation/LaunchScreen';
import { useCheckIn } from '@/hooks/checkIn/useCheckIn';
import { useSession } from '@/hooks/account/useSession';

export default function SignedInLayout() {
	const { status, user } = useSession();
	const checkIn = useCheckIn();
	if (status === 'loading') return <LaunchScreen />;
	if (status !== 'signedIn') return <Redirect href="/sign-in" />;
	if (checkIn) return <Redirect href="/check-in" />;
	if (!user.displayName) return <Redirect href="/profile-setup" />;
	return <AppStack key={user.id} />;
}
