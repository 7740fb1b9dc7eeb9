import { BottomDialog } from '@/components/ui/BottomDialog';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** A menu of `actions`, each `{ label, icon, onPress, isDestructive? }`. */
export function ActionMenu({ title, actions, isOpen, onClose }) {
	function runAction(action) {
		onClose();
		action.onPress();
	}

	return (
		<BottomDialog title={title} isOpen={isOpen} onClose={onClose}>
			<GroupedCard>
				{actions.map((action) => (
					<ListRow
						key={action.label}
						title={action.label}
						icon={action.icon}
						tone={action.isDestructive ? 'destructive' : undefined}
						hasChevron={false}
						onPress={() => runAction(action)}
					/>
				))}
			</GroupedCard>
		</BottomDialog>
	);
}
