import { hasUnacknowledgedWarning } from '@curvalis/domain/treatments/treatmentWarnings';
import upperFirst from 'lodash/upperFirst.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useRecord } from '@/hooks/records/useRecord';
import { useTreatments } from '@/hooks/treatments/useTreatments';
import { openTreatment } from '@/lib/records/recordNavigation';

/**
 * Opens the Summary with each unacknowledged allergy match, which the scores would push off screen.
 */
export function UnacknowledgedTreatments({ patientId }) {
	const { t } = useTranslation();
	const allergies = useRecord('patient', patientId)?.allergies;
	const { active } = useTreatments(patientId);
	const treatments = useMemo(
		() => active.filter((treatment) => hasUnacknowledgedWarning(treatment, allergies ?? [])),
		[active, allergies],
	);
	return treatments.map(({ id, drugName }) => (
		<Notice
			key={id}
			tone="destructive"
			icon="medkit"
			title={t('treatments.summary.unacknowledged', { drugName: upperFirst(drugName) })}
			onPress={() => openTreatment(patientId, id)}
		/>
	));
}
