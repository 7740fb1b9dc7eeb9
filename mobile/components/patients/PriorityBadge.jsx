import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { PRIORITY_TONES } from '@/constants/tones';

const PRIORITY_ICONS = { high: 'flag', low: 'flag-outline' };

/** Renders nothing for the priority 'none'. */
export function PriorityBadge({ priority }) {
	const { t } = useTranslation();
	if (priority === 'none') return null;
	return (
		<View accessible aria-label={t(`patients.priorityLabel.${priority}`)}>
			<Badge
				label={t(`patients.priority.${priority}`)}
				icon={PRIORITY_ICONS[priority]}
				tone={PRIORITY_TONES[priority]}
			/>
		</View>
	);
}
