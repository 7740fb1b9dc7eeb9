import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { appendOutcome } from '@/lib/evaluations/formatScoreChange';

export const DIRECTION_ICONS = { up: 'trending-up', down: 'trending-down', same: 'remove' };
export const OUTCOME_TONES = { better: 'success', worse: 'destructive' };

export function ChangeBadge({ change, label }) {
	return (
		<View accessible aria-label={appendOutcome(label, change)} className="shrink flex-row">
			<Badge
				label={label}
				icon={DIRECTION_ICONS[change.direction]}
				tone={OUTCOME_TONES[change.outcome]}
			/>
		</View>
	);
}
