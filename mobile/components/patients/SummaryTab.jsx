import { useTranslation } from 'react-i18next';
import { EvaluationDrafts } from '@/components/evaluations/EvaluationDrafts';
import { LatestScores, OtherScores } from '@/components/evaluations/LatestScores';
import { ContactsSection } from '@/components/patients/ContactsSection';
import { NotSharedSection } from '@/components/patients/NotSharedSection';
import { ActiveTreatments } from '@/components/treatments/ActiveTreatments';
import { UnacknowledgedTreatments } from '@/components/treatments/UnacknowledgedTreatments';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';

export function SummaryTab({ patientId }) {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	const refreshProps = useRefresh();
	return (
		<ScrollBody {...refreshProps}>
			{canView('treatments') ? <UnacknowledgedTreatments patientId={patientId} /> : null}
			<EvaluationDrafts patientId={patientId} />
			{canView('evaluations') ? (
				<LatestScores patientId={patientId} />
			) : (
				<NotSharedSection title={t('patients.record.scores')} />
			)}
			<ActiveTreatments patientId={patientId} />
			{canView('evaluations') ? <OtherScores patientId={patientId} /> : null}
			<ContactsSection patientId={patientId} />
		</ScrollBody>
	);
}
