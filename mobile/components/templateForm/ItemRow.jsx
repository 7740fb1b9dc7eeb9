import { isSummed } from '@curvalis/domain/templates/calculation';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ItemMenu } from '@/components/templateForm/ItemMenu';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatTotalRange } from '@/lib/templates/formatTemplate';

function ItemSummary({ editor: { values, check }, index }) {
	const { t } = useTranslation();
	const item = check.definition.items[index];
	if (check.getErrorCode(`items.${index}`)) {
		return (
			<Text className="text-sm font-medium text-destructive">{t('templateForm.unfinished')}</Text>
		);
	}
	const parts = [
		t(`templateForm.types.${item.type}`),
		isSummed(item, values.scoring) && formatTotalRange({ items: [{ ...item, required: true }] }),
		!item.required && t('common.optional'),
	];
	return <Text variant="secondary">{parts.filter(Boolean).join(' · ')}</Text>;
}

export function ItemRow({ editor, index, isReferenced, onPress }) {
	const { t } = useTranslation();
	const { label } = editor.values.items[index];
	return (
		<View className="flex-row items-center pr-1">
			<Pressable
				role="button"
				onPress={onPress}
				className="min-h-14 flex-1 flex-row gap-2 py-2.5 pl-3.5 pr-1 active:opacity-60"
			>
				<Text variant="rowTitle" className="min-w-5 text-muted-foreground">
					{index + 1}
				</Text>
				<View className="flex-1">
					<Text variant="rowTitle" numberOfLines={2}>
						{label.trim() || t('templates.untitled')}
					</Text>
					<ItemSummary editor={editor} index={index} />
				</View>
			</Pressable>
			{isReferenced ? <Icon name="lock-closed-outline" size={16} /> : null}
			<ItemMenu editor={editor} index={index} canDelete={!isReferenced} />
		</View>
	);
}
