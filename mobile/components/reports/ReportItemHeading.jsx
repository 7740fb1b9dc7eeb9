import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function ReportItemHeading({ entity, count, selectedCount, onSelectAll, onClear }) {
	const { t } = useTranslation();
	const title = t(`reports.items.${entity}`);
	const isAllSelected = selectedCount === count;
	const action = t(isAllSelected ? 'common.clear' : 'reports.items.selectAll');
	return (
		<View className="px-0.5 pt-2">
			<View className="flex-row items-center justify-between gap-3">
				<Text variant="label" role="heading" className="shrink">
					{t('reports.items.heading', { title, selectedCount, count })}
				</Text>
				<Button
					variant="plain"
					label={action}
					aria-label={t('reports.items.sectionAction', { action, title })}
					onPress={isAllSelected ? onClear : onSelectAll}
				/>
			</View>
			{entity === 'evaluation' ? (
				<Text variant="secondary" className="-mt-1 pb-2">
					{t('reports.items.curveNote')}
				</Text>
			) : null}
		</View>
	);
}
