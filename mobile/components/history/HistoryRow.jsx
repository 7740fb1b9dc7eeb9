import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { openHistory } from '@/lib/records/recordNavigation';

/** The row of a GroupedCard that opens the history of `record`. */
export function HistoryRow({ entity, record }) {
	const { t } = useTranslation();
	return (
		<ListRow
			icon="time-outline"
			title={t('history.title')}
			onPress={() => openHistory(entity, record)}
		/>
	);
}
