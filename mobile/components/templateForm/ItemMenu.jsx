import { MAX_ITEM_COUNT } from '@curvalis/domain/schemas/template';
import { duplicateItem, moveItem } from '@curvalis/domain/templates/itemEdits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { MenuButton } from '@/components/ui/MenuButton';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useServices } from '@/hooks/useServices';

export function ItemMenu({ editor: { values, setItems }, index, canDelete }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { createId } = useServices();
	const [isMoving, setIsMoving] = useState(false);
	const { items } = values;
	const position = index + 1;

	function moveToIndex(newIndex) {
		setIsMoving(false);
		setItems(moveItem(items, index, newIndex));
	}

	async function confirmDelete() {
		const isConfirmed = await confirm({
			title: t('templateForm.items.deleteTitle', { position }),
			message: items[index].label,
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (isConfirmed) setItems(items.filter((item) => item !== items[index]));
	}

	const createAction = (name, icon, onPress) => ({
		label: t(`templateForm.items.${name}`),
		icon,
		onPress,
	});
	const actions = [
		index > 0 && createAction('moveUp', 'arrow-up', () => moveToIndex(index - 1)),
		position < items.length && createAction('moveDown', 'arrow-down', () => moveToIndex(index + 1)),
		items.length > 2 && createAction('moveTo', 'swap-vertical', () => setIsMoving(true)),
		items.length < MAX_ITEM_COUNT &&
			createAction('duplicate', 'copy-outline', () =>
				setItems(duplicateItem(items, index, createId())),
			),
		canDelete && { ...createAction('delete', 'trash-outline', confirmDelete), isDestructive: true },
	];

	return (
		<>
			<MenuButton
				icon="ellipsis-horizontal"
				size={20}
				label={t('templateForm.items.menu', { position })}
				title={t('templateForm.item.title', { position })}
				actions={actions.filter(Boolean)}
			/>
			{isMoving ? (
				<BottomDialog
					isOpen
					title={t('templateForm.items.moveTo')}
					onClose={() => setIsMoving(false)}
				>
					<ChipGroup
						label={t('templateForm.items.moveTo')}
						options={items.map((_item, value) => ({ value, label: String(value + 1) }))}
						value={index}
						onChange={moveToIndex}
					/>
				</BottomDialog>
			) : null}
		</>
	);
}
