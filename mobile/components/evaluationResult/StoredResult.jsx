import { getStoredBand } from '@curvalis/domain/evaluations/getStoredBand';
import { formatDecimal } from '@curvalis/domain/scoring/formatAnswer';
import { useTranslation } from 'react-i18next';
import { ReviewStatus } from '@/components/evaluationResult/ReviewStatus';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

/** The total and band saved with `evaluation`, for a template that this device lacks. */
export function StoredResult({ evaluation }) {
	const { t } = useTranslation();
	const { total } = evaluation;
	return (
		<>
			{Number.isFinite(total) ? (
				<Card className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-3">
					<Text variant="title">{formatDecimal(total)}</Text>
					<BandBadge band={getStoredBand(evaluation)} />
				</Card>
			) : null}
			<ReviewStatus evaluation={evaluation} />
			<Notice
				tone="neutral"
				icon="cloud-download-outline"
				title={t('charts.latest.unknownTemplate')}
				message={t('charts.latest.unknownTemplateHint')}
			/>
		</>
	);
}
