import { MAX_FREE_REPORT_SHARES } from '@curvalis/domain/subscriptions/freeLimits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

const BENEFIT_ICONS = { spaces: 'people', templates: 'create', reports: 'document-text' };

/** What Premium adds, each with what the free plan has instead. */
export function BenefitList() {
	const { t } = useTranslation();
	return (
		<View className="gap-2.5 px-1 py-2">
			{Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
				<View key={benefit} accessible className="flex-row items-center gap-3">
					<Avatar icon={icon} />
					<View className="flex-1">
						<Text variant="rowTitle">{t(`subscriptions.benefits.${benefit}.title`)}</Text>
						<Text variant="secondary">
							{t(`subscriptions.benefits.${benefit}.message`, {
								reportLimit: MAX_FREE_REPORT_SHARES,
							})}
						</Text>
					</View>
				</View>
			))}
		</View>
	);
}
