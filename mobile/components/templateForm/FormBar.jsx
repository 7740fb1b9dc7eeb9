import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatTotalRange } from '@/lib/templates/formatTemplate';

/**
 * The reachable range and the state of the bands, on every tab. `check` is of `checkFormValues`.
 */
export function FormBar({ check: { definition, limits, bandProblems, getErrorCode }, onPreview }) {
	const { t } = useTranslation();
	const itemCount = t('scores.itemCount', { count: definition.items.length });
	const bandCount = t('templateForm.bandCount', { count: definition.bands.length });
	const hasUnfinishedItem = definition.items.length > 0 && getErrorCode('items');
	const noRangeText = t(hasUnfinishedItem ? 'templateForm.unfinished' : 'templates.noTotal');
	return (
		<BottomBar>
			<View className="flex-1">
				<Text variant="rowTitle">
					{limits ? t('templates.total', { range: formatTotalRange(definition) }) : itemCount}
				</Text>
				{bandProblems.length > 0 ? (
					<Text className="text-sm font-medium text-destructive">
						{t('templateForm.problemCount', { count: bandProblems.length })}
					</Text>
				) : (
					<Text variant="secondary">{limits ? `${itemCount} · ${bandCount}` : noRangeText}</Text>
				)}
			</View>
			<Button
				variant="tinted"
				icon="eye-outline"
				label={t('templateForm.preview.action')}
				onPress={() => onPreview()}
			/>
		</BottomBar>
	);
}
