import { Pressable, View } from 'react-native';
import { ConflictBadge } from '@/components/conflicts/ConflictMarks';
import { ITEM_SUMMARIES } from '@/components/reports/ItemSummaries';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/useServices';

export function ReportItemRow({ entity, record, isSelected, onToggle }) {
	const { haptics } = useServices();
	const Summary = ITEM_SUMMARIES[entity];

	function toggleItem() {
		haptics.notifySelection();
		onToggle();
	}

	return (
		<Pressable
			role="checkbox"
			aria-checked={isSelected}
			onPress={toggleItem}
			className="min-h-12 flex-row items-center gap-3 px-3.5 py-2.5 active:bg-border"
		>
			<Icon
				name={isSelected ? 'checkbox' : 'square-outline'}
				size={22}
				color={isSelected ? 'tint' : 'muted-foreground'}
			/>
			<View className="flex-1 gap-1">
				<Summary record={record} />
				<ConflictBadge record={record} className="self-start" />
			</View>
		</Pressable>
	);
}
