import { MAX_ITEM_COUNT } from '@curvalis/domain/schemas/template';
import { createItem } from '@curvalis/domain/templates/itemEdits';
import { useServices } from '@/hooks/useServices';

/** Returns the function that opens the builder's step for one more item, or null at the limit. */
export function useNewItemStep(items, onOpenStep) {
	const { createId } = useServices();
	if (items.length >= MAX_ITEM_COUNT) return null;
	return () =>
		onOpenStep({
			name: 'item',
			index: items.length,
			newEntry: createItem(createId(), items.at(-1)),
		});
}
