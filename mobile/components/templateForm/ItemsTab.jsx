import { getReferencedKeys } from '@curvalis/domain/templates/calculation';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ItemRow } from '@/components/templateForm/ItemRow';
import { Button } from '@/components/ui/Button';
import { GroupedCell } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useNewItemStep } from '@/hooks/useNewItemStep';

export function ItemsTab({ editor, notices, onOpenStep }) {
	const { t } = useTranslation();
	const { items } = editor.values;
	const referencedKeys = getReferencedKeys(editor.values);
	const openNewItem = useNewItemStep(items, onOpenStep);
	const addLabel = t('templateForm.items.add');

	function renderRow({ item, index }) {
		return (
			<GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
				<ItemRow
					editor={editor}
					index={index}
					isReferenced={referencedKeys.has(item.key)}
					onPress={() => onOpenStep({ name: 'item', index })}
				/>
			</GroupedCell>
		);
	}

	const footer = openNewItem ? (
		<Button
			variant="secondary"
			icon="add"
			label={addLabel}
			onPress={openNewItem}
			className="mt-2.5"
		/>
	) : (
		<Notice title={t('templateForm.items.limit', { count: items.length })} className="mt-2.5" />
	);
	const emptyState = (
		<EmptyState
			icon="list-outline"
			title={t('templateForm.items.emptyTitle')}
			message={t('templateForm.items.emptyMessage')}
			actionLabel={addLabel}
			onAction={openNewItem}
		/>
	);

	return (
		<FlashList
			data={items}
			keyExtractor={({ key }) => key}
			renderItem={renderRow}
			ListHeaderComponent={<View className="gap-2.5 py-2">{notices}</View>}
			ListEmptyComponent={emptyState}
			ListFooterComponent={items.length > 0 ? footer : null}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
			maintainVisibleContentPosition={{ disabled: true }}
		/>
	);
}
