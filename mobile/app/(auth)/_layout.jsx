import { Redirect, Stack } from 'expo-router';
import { LaunchScreen } from '@/components/navigation/LaunchScreen';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useSession } from '@/hooks/account/useSession';

export default function AuthLayout() {
	const { status, user } = useSession();
	const isSignedIn = status === 'signedIn';
	if (status === 'loading') return <LaunchScreen />;
	if (isSignedIn && user.displayName) return <Redirect href="/" />;

	return (
		<OverlayHost>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Protected guard={!isSignedIn}>
					<Stack.Screen name="sign-in" />
					<Stack.Screen name="sign-in-code" />
				</Stack.Protected>
				<Stack.Protected guard={isSignedIn}>
					<Stack.Screen name="profile-setup" />
				</Stack.Protected>
			</Stack>
		</OverlayHost>
	);
}
