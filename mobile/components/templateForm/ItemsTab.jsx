import { getReferencedKeys } from '@curvalis/domain/templates/calculation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ItemRow } from '@/components/templateForm/ItemRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { GroupedList } from '@/components/ui/VirtualList';
import { useNewItemStep } from '@/hooks/templates/useNewItemStep';

export function ItemsTab({ editor, notices, onOpenStep }) {
	const { t } = useTranslation();
	const { items } = editor.values;
	const referencedKeys = getReferencedKeys(editor.values);
	const openNewItem = useNewItemStep(items, onOpenStep);
	const addLabel = t('templateForm.items.add');

	function renderRow(item, index) {
		return (
			<ItemRow
				editor={editor}
				index={index}
				isReferenced={referencedKeys.has(item.key)}
				onPress={() => onOpenStep({ name: 'item', index })}
			/>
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
		<GroupedList
			data={items}
			keyExtractor={({ key }) => key}
			renderRow={renderRow}
			ListHeaderComponent={<View className="gap-2.5 py-2">{notices}</View>}
			ListEmptyComponent={emptyState}
			ListFooterComponent={items.length > 0 ? footer : null}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
		/>
	);
}
