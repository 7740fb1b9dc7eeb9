import { getTreatmentPhase } from '@curvalis/domain/treatments/treatmentPhase';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useMemberName } from '@/hooks/spaces/useMemberName';

const PHASE_TONES = { planned: 'tint', ongoing: 'success', ended: 'neutral', stopped: 'neutral' };

/** A saved treatment's phase and author. */
export function TreatmentByline({ treatment }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const phase = getTreatmentPhase(treatment, useCurrentDate());
	return (
		<View className="flex-row flex-wrap items-center gap-2">
			<Badge tone={PHASE_TONES[phase]} label={t(`treatments.phases.${phase}`)} />
			<Text variant="secondary" className="shrink">
				{t('treatments.addedBy', { name: getMemberName(treatment.authorId) })}
			</Text>
		</View>
	);
}
