import { useTranslation } from 'react-i18next';
import { EvaluationsGate } from '@/components/charts/EvaluationsGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/lib/navigateBack';

/** The body of a screen whose evaluation is loading, hidden, deleted or in another space. */
export function MissingEvaluation() {
	const { t } = useTranslation();
	return (
		<EvaluationsGate>
			<EmptyState
				icon="clipboard-outline"
				tone="neutral"
				title={t('evaluations.result.notFoundTitle')}
				message={t('evaluations.result.notFoundMessage')}
				actionLabel={t('common.back')}
				onAction={navigateBack}
			/>
		</EvaluationsGate>
	);
}
