import { useTranslation } from 'react-i18next';
import { authenticateWithPasskey } from '@/api/passkeyApi';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/account/useSession';

export function PasskeySignInButton() {
	const { t } = useTranslation();
	const api = useApi();
	const isConnected = useIsConnected();
	const { signIn } = useSession();
	const { passkeys, deviceName, haptics } = useServices();
	const { run, isRunning, error } = useAsyncAction(
		async () => {
			const session = await authenticateWithPasskey(api, { passkeys, deviceName });
			if (!session) return;
			await signIn(session);
			haptics.notifySuccess();
		},
		{ onError: () => haptics.notifyError() },
	);

	if (!passkeys.isSupported()) return null;
	return (
		<>
			<Button
				variant="secondary"
				icon="key-outline"
				label={t('security.passkeys.signIn')}
				isLoading={isRunning}
				onPress={run}
			/>
			{isConnected ? <ErrorNotice error={error} /> : null}
		</>
	);
}
