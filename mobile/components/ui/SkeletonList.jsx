import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupedCard } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';

/** The first-load state of a list. */
export function SkeletonList({ rowCount = 5 }) {
	const { t } = useTranslation();
	return (
		<GroupedCard accessible role="progressbar" aria-label={t('common.loading')}>
			{Array.from({ length: rowCount }, (_, index) => (
				<View key={index} className="flex-row items-center gap-3 px-3.5 py-3">
					<View className="h-10 w-10 rounded-full bg-border" />
					<View className="flex-1 gap-2">
						<View className="h-3.5 w-1/2 rounded-full bg-border" />
						<View className="h-2.5 w-1/3 rounded-full bg-border" />
					</View>
				</View>
			))}
		</GroupedCard>
	);
}

/** The first-load state of a whole screen or tab. */
export function SkeletonBody({ rowCount = 3 }) {
	return (
		<ScrollBody>
			<SkeletonList rowCount={rowCount} />
		</ScrollBody>
	);
}
