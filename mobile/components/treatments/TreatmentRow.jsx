import { isTreatmentActive } from '@curvalis/domain/treatments/treatmentPhase';
import { getTreatmentWarnings } from '@curvalis/domain/treatments/treatmentWarnings';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ConflictNotice } from '@/components/conflicts/ConflictMarks';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { useRecord } from '@/hooks/records/useRecord';
import { useSyncMarks } from '@/hooks/sync/useSyncMarks';
import { formatAcknowledgement, formatWarningTitle } from '@/lib/treatments/formatAllergyWarning';
import { formatTreatmentDetails, formatTreatmentTitle } from '@/lib/treatments/formatTreatment';
import { openTreatment } from '@/lib/records/recordNavigation';

/** Uses the patient's current allergies, so that one added later flags the treatment too. */
function AllergyFlag({ treatment }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const allergies = useRecord('patient', treatment.patientId)?.allergies;
	const warnings = useMemo(
		() => getTreatmentWarnings(treatment, allergies ?? []),
		[treatment, allergies],
	);
	if (warnings.length === 0) return null;

	const isAcknowledged = warnings.every((warning) => warning.isAcknowledged);
	return (
		<View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
			<Badge
				icon="warning"
				tone={isAcknowledged ? 'warning' : 'destructive'}
				label={formatWarningTitle(warnings)}
			/>
			<Text variant="secondary" className="shrink">
				{isAcknowledged
					? formatAcknowledgement(treatment, getMemberName)
					: t('treatments.warning.notAcknowledged')}
			</Text>
		</View>
	);
}

export function TreatmentRow({ treatment }) {
	const currentDate = useCurrentDate();
	const getSyncMarks = useSyncMarks(treatment.patientId);
	const { isPending, conflict } = getSyncMarks(treatment.id);
	return (
		<>
			<Pressable
				role="button"
				onPress={() => openTreatment(treatment.patientId, treatment.id)}
				className="min-h-12 flex-row items-center gap-3 px-3.5 py-2.5 active:bg-border"
			>
				<View className="flex-1">
					<Text variant="rowTitle">{formatTreatmentTitle(treatment)}</Text>
					<View className="flex-row flex-wrap items-center gap-x-2">
						<Text variant="secondary" className="shrink">
							{formatTreatmentDetails(treatment, currentDate)}
						</Text>
						{isPending ? <PendingBadge /> : null}
					</View>
					{isTreatmentActive(treatment, currentDate) ? <AllergyFlag treatment={treatment} /> : null}
				</View>
				<Icon name="chevron-forward" size={16} />
			</Pressable>
			{conflict ? <ConflictNotice conflict={conflict} className="rounded-none" /> : null}
		</>
	);
}
