import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ITEM_SUMMARIES } from '@/components/reports/ItemSummaries';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/useServices';
import { useSyncMarks } from '@/hooks/useSyncMarks';

export function ReportItemRow({ entity, record, isSelected, onToggle }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const getSyncMarks = useSyncMarks(record.patientId);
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
				{getSyncMarks(record.id).conflict ? (
					<Badge
						tone="warning"
						icon="git-merge-outline"
						label={t('conflicts.mark')}
						className="self-start"
					/>
				) : null}
			</View>
		</Pressable>
	);
}
