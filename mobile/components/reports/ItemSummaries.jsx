import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Thumbnail } from '@/components/documents/Thumbnail';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { Text } from '@/components/ui/Text';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useIsOnDevice } from '@/hooks/documents/useIsOnDevice';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { useTemplate } from '@/hooks/scores/useTemplate';
import { formatDate, formatFullDateTime } from '@/lib/formatDate';
import { formatExcerpt } from '@/lib/formatExcerpt';
import { formatEvaluationTitle } from '@/lib/evaluations/formatSeries';
import { formatTreatmentDetails, formatTreatmentTitle } from '@/lib/treatments/formatTreatment';

function Summary({ title, details, trailing }) {
	return (
		<View className="flex-row items-center gap-3">
			<View className="flex-1">
				<Text variant="rowTitle" numberOfLines={2}>
					{title}
				</Text>
				<Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
			</View>
			{trailing ? <View className="max-w-[40%]">{trailing}</View> : null}
		</View>
	);
}

function ConsultationSummary({ record: { reason, date, authorId } }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	return (
		<Summary
			title={formatExcerpt(reason) || t('fields.entities.consultation')}
			details={[formatDate(date), getMemberName(authorId)]}
		/>
	);
}

function EvaluationSummary({ record }) {
	const { templateId, templateVersion, date, total } = record;
	const template = useTemplate(templateId, templateVersion);
	const hasValue = template && Number.isFinite(total);
	return (
		<Summary
			title={formatEvaluationTitle(record, template)}
			details={[formatFullDateTime(date)]}
			trailing={hasValue ? <ScoreValue size="small" template={template} total={total} /> : null}
		/>
	);
}

function TreatmentSummary({ record }) {
	const currentDate = useCurrentDate();
	return (
		<Summary
			title={formatTreatmentTitle(record)}
			details={[formatTreatmentDetails(record, currentDate)]}
		/>
	);
}

function NoteSummary({ record: { text, createdAt, authorId } }) {
	const getMemberName = useMemberName();
	return (
		<Summary
			title={formatExcerpt(text)}
			details={[formatDate(createdAt), getMemberName(authorId)]}
		/>
	);
}

function PhotoSummary({ record }) {
	const { t } = useTranslation();
	const isOnDevice = useIsOnDevice(record);
	return (
		<Summary
			title={record.title}
			details={[formatDate(record.createdAt), !isOnDevice && t('documents.notDownloaded')]}
			trailing={<Thumbnail attachment={record} className="h-12 w-12 rounded-lg" />}
		/>
	);
}

/** The content of a report item's row, by entity. Each component receives `record`. */
export const ITEM_SUMMARIES = {
	consultation: ConsultationSummary,
	evaluation: EvaluationSummary,
	treatment: TreatmentSummary,
	note: NoteSummary,
	attachment: PhotoSummary,
};
