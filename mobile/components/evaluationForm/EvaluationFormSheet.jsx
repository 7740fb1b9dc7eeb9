import { SIDES } from '@curvalis/domain/schemas/evaluation';
import { useTranslation } from 'react-i18next';
import { EvaluationForm } from '@/components/evaluationForm/EvaluationForm';
import { MissingEvaluation } from '@/components/evaluations/MissingEvaluation';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { MissingTemplate } from '@/components/templates/MissingTemplate';
import { EmptyState, ReadOnlyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useSubscription } from '@/hooks/subscriptions/useSubscription';
import { useTemplate } from '@/hooks/scores/useTemplate';
import { formatPatientLabel } from '@/lib/patients/formatPatient';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';

function PremiumState() {
	const { t } = useTranslation();
	const { openPaywall } = usePaywall('templates');
	return (
		<EmptyState
			icon="sparkles-outline"
			title={t('evaluations.premium.title')}
			message={t('evaluations.premium.message')}
			actionLabel={t('evaluations.premium.action')}
			onAction={() => openPaywall()}
		/>
	);
}

/** Opens EvaluationForm once its records are loaded and the member may use it. */
export function EvaluationFormSheet({ evaluationId, side, site, consultationId, ...params }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const space = useCurrentSpace();
	const { hasPremium } = useSubscription();
	const evaluation = useRecord('evaluation', evaluationId);
	const { patientId, templateId, templateVersion } = evaluation ?? params;
	const patient = useRecord('patient', patientId);
	const template = useTemplate(templateId, templateVersion);

	function renderUnavailableState() {
		if ((patientId || evaluationId) && !canEdit('evaluations')) {
			return (
				<ReadOnlyState
					title={t('evaluations.form.readOnlyTitle')}
					message={t('common.readOnlyMessage')}
				/>
			);
		}
		if (evaluationId && !evaluation) return <MissingEvaluation />;
		if (patientId && !patient) return <MissingPatient />;
		if (!template) return <MissingTemplate />;
		const needsSubscription = Boolean(template.familyId) && !evaluation;
		// After a purchase, `hasPremium` is known one pull before the space's flag.
		const isSubscribed = hasPremium || space?.canUseCustomTemplates;
		return needsSubscription && !isSubscribed ? <PremiumState /> : null;
	}

	const unavailableState = renderUnavailableState();
	if (unavailableState) {
		return (
			<Sheet
				title={template ? formatSeriesTitle({ template }) : t('fields.entities.evaluation')}
				subtitle={patient && formatPatientLabel(patient)}
			>
				{unavailableState}
			</Sheet>
		);
	}

	// The key discards all form state, so that nothing entered for one patient is saved to another.
	return (
		<EvaluationForm
			key={[patientId, templateId, side, site, evaluationId].join('/')}
			template={template}
			patientId={patientId}
			side={SIDES.includes(side) ? side : undefined}
			site={site}
			consultationId={consultationId}
			evaluation={evaluation}
		/>
	);
}
