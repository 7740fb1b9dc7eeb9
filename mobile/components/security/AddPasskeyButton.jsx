import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addPasskey } from '@/api/passkeyApi';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { showSuccessToast } from '@/lib/toast';

export function AddPasskeyButton({ reloadList }) {
	const { t } = useTranslation();
	const api = useApi();
	const { passkeys, deviceName, haptics } = useServices();
	const { run, isRunning, error } = useAsyncAction(async () => {
		const passkey = await addPasskey(api, { passkeys, deviceName });
		if (!passkey) return;
		await reloadList();
		haptics.notifySuccess();
		showSuccessToast(t('security.passkeys.added'));
	});

	if (!passkeys.isSupported()) {
		return (
			<Notice tone="neutral" title={t('security.passkeys.unsupported')} className="self-stretch" />
		);
	}
	return (
		<View className="mt-1.5 gap-2.5 self-stretch">
			<ErrorNotice error={error} />
			<Button icon="add" label={t('security.passkeys.add')} isLoading={isRunning} onPress={run} />
		</View>
	);
}
