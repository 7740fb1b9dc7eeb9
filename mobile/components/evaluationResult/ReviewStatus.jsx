import { getEvaluationsNeedingReview } from '@curvalis/domain/patients/getEvaluationsNeedingReview';
import { useTranslation } from 'react-i18next';
import { LatestScoreReview } from '@/components/evaluations/LatestScoreReview';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { formatDate } from '@/lib/formatDate';

/** Who reviewed `evaluation`, or that it needs review. Otherwise renders nothing. */
export function ReviewStatus({ evaluation }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const getTemplate = useGetTemplate();
	const evaluations = usePatientRecords('evaluation', evaluation.patientId);

	if (evaluation.reviewedAt) {
		const name = getMemberName(evaluation.reviewedBy);
		const date = formatDate(evaluation.reviewedAt);
		return <Notice tone="success" title={t('evaluations.result.reviewed', { name, date })} />;
	}

	const flaggedEvaluations = getEvaluationsNeedingReview(evaluations, getTemplate);
	if (!flaggedEvaluations.some(({ id }) => id === evaluation.id)) return null;
	return (
		<Card>
			<LatestScoreReview evaluation={evaluation} />
		</Card>
	);
}
