import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { getDraftRoute } from '@/lib/records/draftNavigation';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';

/**
 * Links to the patient's evaluations that were started and never saved. The parent sets the gap.
 */
export function EvaluationDrafts({ patientId }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const getTemplate = useGetTemplate();
	const draftItems = useAccountStore('drafts', ({ items }) => items).filter(
		(item) => item.entity === 'evaluation' && item.patientId === patientId && !item.openedRecord,
	);
	if (!canEdit('evaluations')) return null;

	return draftItems.map((draft) => {
		const { templateId, initialSide, details } = draft.value;
		const side = details.side ?? initialSide;
		const title = formatSeriesTitle({ template: getTemplate(templateId), side });
		return (
			<Notice
				key={draft.id}
				icon="time-outline"
				title={t('evaluations.continueDraft', { title })}
				onPress={() => router.push(getDraftRoute(draft))}
			/>
		);
	});
}
