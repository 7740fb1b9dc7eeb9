import { useTranslation } from 'react-i18next';
import { useGetUnsentTemplate } from '@/hooks/sync/useGetUnsentTemplate';
import { formatFieldValue } from '@/lib/records/formatFieldValue';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';

/** The field that distinguishes a record from the patient's other records of its entity. */
const TITLE_FIELDS = {
	appointment: 'start',
	attachment: 'title',
	consultation: 'date',
	evaluation: 'date',
	template: 'title',
	treatment: 'drugName',
};

/** Returns "Treatment · Sertraline", or just "Treatment" if `record` is undefined or partial. */
export function useRecordTitle(entity, record = {}) {
	const { t } = useTranslation();
	const template = useGetUnsentTemplate()(record.templateId, record.templateVersion);
	const field = TITLE_FIELDS[entity];
	return [
		template ? formatSeriesTitle({ template }) : t(`fields.entities.${entity}`),
		field && formatFieldValue(entity, field, record[field]),
	]
		.filter(Boolean)
		.join(' · ');
}
