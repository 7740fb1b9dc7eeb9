import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMarkReviewed } from '@/hooks/evaluations/useMarkReviewed';
import { usePermissions } from '@/hooks/spaces/usePermissions';

export function LatestScoreReview({ evaluation }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const markReviewed = useMarkReviewed();
	return (
		<View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-1.5 bg-destructive-surface px-3.5">
			<Icon name="alert-circle" size={16} color="destructive" />
			<Text className="grow text-sm font-semibold text-destructive">
				{t('charts.review.needed')}
			</Text>
			{canEdit('evaluations') ? (
				<Button
					variant="plain"
					label={t('charts.review.mark')}
					onPress={() => markReviewed(evaluation)}
				/>
			) : null}
		</View>
	);
}
