import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/records/MissingRecord';
import { navigateBack } from '@/lib/navigateBack';

/** The body of a screen whose evaluation is loading, hidden, deleted or in another space. */
export function MissingEvaluation() {
	const { t } = useTranslation();
	return (
		<MissingRecord
			entity="evaluation"
			icon="clipboard-outline"
			title={t('evaluations.result.notFoundTitle')}
			message={t('common.notFoundMessage')}
			actionLabel={t('common.back')}
			onAction={navigateBack}
		/>
	);
}
