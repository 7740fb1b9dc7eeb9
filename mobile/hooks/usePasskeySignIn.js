import { authenticateWithPasskey } from '@/api/passkeyApi';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

/** Returns the action that signs in with a passkey, and whether the device `isSupported`. */
export function usePasskeySignIn() {
	const api = useApi();
	const { signIn } = useSession();
	const { passkeys, deviceName, haptics } = useServices();
	const action = useAsyncAction(
		async () => {
			const session = await authenticateWithPasskey(api, { passkeys, deviceName });
			if (!session) return;
			await signIn(session);
			haptics.notifySuccess();
		},
		{ onError: () => haptics.notifyError() },
	);
	return { ...action, isSupported: passkeys.isSupported() };
}
