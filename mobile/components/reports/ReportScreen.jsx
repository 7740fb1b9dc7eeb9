import { REPORT_ENTITIES } from '@curvalis/domain/reports/reportItems';
import { useTranslation } from 'react-i18next';
import { MissingEvaluation } from '@/components/evaluations/MissingEvaluation';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { ReportFlow } from '@/components/reports/ReportFlow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBody } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useRecord } from '@/hooks/records/useRecord';
import { useReportItems } from '@/hooks/reports/useReportItems';
import { navigateBack } from '@/lib/navigateBack';

function NoItems() {
	const { t } = useTranslation();
	return (
		<ScrollBody>
			<EmptyState
				icon="document-text-outline"
				title={t('reports.empty.title')}
				message={t('reports.empty.message')}
				actionLabel={t('reports.empty.action')}
				onAction={navigateBack}
			/>
		</ScrollBody>
	);
}

/** Returns what to show when no report can be made, or null. */
function renderFallback({ patient, isLoaded, items, evaluationId }) {
	if (!patient) return <MissingPatient />;
	// A report made from part of the record would have wrong curves.
	if (!isLoaded) return <SkeletonBody rowCount={4} />;
	if (evaluationId && !items.evaluation.some(({ id }) => id === evaluationId)) {
		return <MissingEvaluation />;
	}
	return REPORT_ENTITIES.every((entity) => items[entity].length === 0) ? <NoItems /> : null;
}

export function ReportScreen({ patientId, consultationId, evaluationId }) {
	const { t } = useTranslation();
	const patient = useRecord('patient', patientId);
	const patientLabel = usePatientLabel(patientId);
	const isLoaded = useIsLoaded('template', ...REPORT_ENTITIES);
	const items = useReportItems(patientId);
	const fallback = renderFallback({ patient, isLoaded, items, evaluationId });

	if (fallback) {
		return (
			<Screen>
				<ScreenHeader title={t('fields.entities.report')} subtitle={patientLabel} />
				{fallback}
			</Screen>
		);
	}
	return (
		<ReportFlow
			patient={patient}
			items={items}
			consultationId={items.consultation.find(({ id }) => id === consultationId)?.id}
			evaluationId={evaluationId}
		/>
	);
}
