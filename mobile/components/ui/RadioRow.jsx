import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

/** A ListRow that is one option of a GroupedCard with the role `radiogroup`. */
export function RadioRow({ isSelected, ...rowProps }) {
	return (
		<ListRow
			role="radio"
			aria-checked={isSelected}
			leading={
				isSelected ? (
					<Icon name="checkmark-circle" size={22} color="tint" />
				) : (
					<Icon name="ellipse-outline" size={22} />
				)
			}
			hasChevron={false}
			{...rowProps}
		/>
	);
}
