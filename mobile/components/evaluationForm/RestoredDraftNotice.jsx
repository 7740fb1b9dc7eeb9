import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { formatDateTime } from '@/lib/formatDate';

export function RestoredDraftNotice({ startedAt, onRestart }) {
	const { t } = useTranslation();
	const { clock } = useServices();
	const confirm = useConfirm();

	async function confirmRestart() {
		const isConfirmed = await confirm({
			title: t('common.discard.title'),
			message: t('common.discard.message'),
			confirmLabel: t('common.discard.confirm'),
			isDestructive: true,
		});
		if (isConfirmed) onRestart();
	}

	return (
		<View className="flex-row flex-wrap items-center gap-x-3 rounded-xl bg-tint-surface px-3.5 py-1.5">
			<Icon name="time-outline" size={22} color="tint" />
			<View className="min-w-28 flex-1">
				<Text className="font-semibold text-tint">{t('evaluations.draft.restored')}</Text>
				<Text className="text-sm">
					{t('evaluations.draft.startedAt', { time: formatDateTime(startedAt, clock.now()) })}
				</Text>
			</View>
			<Button variant="plain" label={t('evaluations.draft.restart')} onPress={confirmRestart} />
		</View>
	);
}
