import { useTranslation } from 'react-i18next';
import { SyncRow } from '@/components/sync/SyncRow';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useUnsentItemText } from '@/hooks/sync/useUnsentItemText';
import { formatFieldRows } from '@/lib/records/fieldRows';
import { openUnsentItem } from '@/lib/records/recordNavigation';

export function UnsentItemRow({ item }) {
	const { t } = useTranslation();
	const { title, patientLabel, actionText, rows } = useUnsentItemText(item);
	const isRejected = item.status === 'rejected';
	return (
		<SyncRow
			icon={ENTITY_ICONS[item.entity] ?? 'alert-circle-outline'}
			tone={isRejected ? 'destructive' : 'tint'}
			title={title}
			patientLabel={patientLabel}
			excerpt={formatFieldRows(rows, ' · ')}
			status={
				isRejected
					? t([`sync.reasons.${item.reason}.title`, 'sync.reasons.unknown.title'])
					: actionText
			}
			onPress={() => openUnsentItem(item)}
		/>
	);
}
