import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { openRecord } from '@/lib/records/recordNavigation';

/** `filter` is 'all' or an entity. */
export function EmptyTimeline({ patientId, filter }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const offersNote = canEdit('notes') && (filter === 'all' || filter === 'note');
	return (
		<EmptyState
			icon={ENTITY_ICONS[filter] ?? 'time-outline'}
			title={t(`timeline.empty.${filter}`)}
			message={t(filter === 'all' ? 'timeline.empty.message' : 'timeline.empty.filteredMessage')}
			actionLabel={t('timeline.empty.action')}
			onAction={offersNote ? () => openRecord('note', { patientId }) : undefined}
		/>
	);
}
