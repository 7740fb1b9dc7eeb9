import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useConfirmDiscard } from '@/hooks/ui/useConfirmDiscard';

/** Says that the draft of `draftForm` (from `useDraftForm`) was restored or cannot be stored. */
export function DraftNotice({ draftForm }) {
	const { t } = useTranslation();
	const confirmDiscard = useConfirmDiscard();
	const { draftError, isRestored, isDirty, resetForm } = draftForm;

	async function confirmReset() {
		if (await confirmDiscard()) resetForm();
	}

	if (draftError) return <Notice role="alert" tone="warning" title={t('common.draft.failed')} />;
	if (!isRestored || !isDirty) return null;
	return (
		<View className="flex-row items-center gap-2 rounded-xl bg-tint-surface px-3.5">
			<Icon name="time-outline" size={18} color="tint" />
			<Text className="flex-1 font-medium text-tint">{t('common.draft.restored')}</Text>
			<Button
				variant="plain"
				label={t('common.draft.discard')}
				onPress={confirmReset}
				className="max-w-[50%]"
			/>
		</View>
	);
}
