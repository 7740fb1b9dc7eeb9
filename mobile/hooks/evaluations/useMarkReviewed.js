import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/** Returns `markReviewed(evaluation)`, which reports success or failure in a toast. */
export function useMarkReviewed() {
	const { t } = useTranslation();
	const { clock, haptics } = useServices();
	const { updateRecord } = useRecordActions();

	async function markReviewed(evaluation) {
		await updateRecord('evaluation', evaluation, { reviewedAt: clock.now().toISOString() });
		haptics.notifySuccess();
		showSuccessToast(t('charts.review.marked'));
	}

	return useAsyncAction(markReviewed, { onError: showErrorToast }).run;
}
