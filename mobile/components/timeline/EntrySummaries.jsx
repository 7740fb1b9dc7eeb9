import { scoreEvaluation } from '@curvalis/domain/scoring/scoreEvaluation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { useTemplate } from '@/hooks/scores/useTemplate';
import { formatExcerpt } from '@/lib/formatExcerpt';
import { formatEvaluationTitle } from '@/lib/evaluations/formatSeries';

function Title({ children }) {
	return (
		<Text variant="rowTitle" numberOfLines={2} className="shrink">
			{children}
		</Text>
	);
}

function Excerpt({ text }) {
	return text ? <Text numberOfLines={3}>{formatExcerpt(text)}</Text> : null;
}

function ConsultationSummary({ record }) {
	const { t } = useTranslation();
	return (
		<>
			<Title>
				{[t('fields.entities.consultation'), record.reason].filter(Boolean).join(' · ')}
			</Title>
			<Excerpt text={record.note} />
		</>
	);
}

function NoteSummary({ record }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	return (
		<>
			<Title>
				{record.updatedBy === record.authorId
					? t('fields.entities.note')
					: t('timeline.editedNote', { name: getMemberName(record.updatedBy) })}
			</Title>
			<Excerpt text={record.text} />
		</>
	);
}

/** Beside a total, a subscale is listed only if its band has a priority. */
function listBands({ total, band, subscales }) {
	const subscaleBands = subscales
		.filter((subscale) => subscale.band && (total === null || subscale.band.priority !== 'none'))
		.map((subscale) => ({ ...subscale.band, label: `${subscale.label}: ${subscale.band.label}` }));
	return band ? [band, ...subscaleBands] : subscaleBands;
}

function EvaluationSummary({ record }) {
	const { t } = useTranslation();
	const template = useTemplate(record.templateId, record.templateVersion);
	if (!template) {
		return (
			<>
				<Title>{t('fields.entities.evaluation')}</Title>
				<Excerpt text={t('timeline.unknownScore')} />
			</>
		);
	}

	const result = scoreEvaluation(template, record.answers);
	return (
		<>
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Title>{formatEvaluationTitle(record, template)}</Title>
				{result.total === null ? null : (
					<ScoreValue size="small" template={template} total={result.total} />
				)}
			</View>
			<View className="flex-row flex-wrap gap-1.5">
				{listBands(result).map((band, index) => (
					<BandBadge key={index} band={band} />
				))}
				{result.alerts.length > 0 ? (
					<Badge tone="destructive" icon="warning" label={t('timeline.alertMark')} />
				) : null}
			</View>
		</>
	);
}

function AttachmentSummary({ record }) {
	const { t } = useTranslation();
	return (
		<>
			<Title>{t(`fields.kind.${record.kind}`)}</Title>
			<Excerpt text={record.title} />
		</>
	);
}

/** The content of a Timeline row, by entity. Each component receives `record`. */
export const ENTRY_SUMMARIES = {
	consultation: ConsultationSummary,
	note: NoteSummary,
	evaluation: EvaluationSummary,
	attachment: AttachmentSummary,
};
