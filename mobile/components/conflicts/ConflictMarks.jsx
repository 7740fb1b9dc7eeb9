import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useRecordConflicts } from '@/hooks/sync/useRecordConflicts';
import { getFieldLabel } from '@/lib/records/fieldRows';
import { openConflict } from '@/lib/records/recordNavigation';

/** Opens `conflict`. Other props go to the Notice. */
export function ConflictNotice({ conflict, ...props }) {
	const { t } = useTranslation();
	return (
		<Notice
			tone="warning"
			icon={ENTITY_ICONS.conflict}
			title={t('conflicts.mark')}
			onPress={() => openConflict(conflict)}
			{...props}
		/>
	);
}

/** Names each field of `record` that has an open conflict. The parent sets the gap. */
export function FieldConflicts({ record, onOpen = openConflict }) {
	const { t } = useTranslation();
	return useRecordConflicts(record).map((conflict) => (
		<ConflictNotice
			key={conflict.id}
			conflict={conflict}
			title={t('conflicts.row.text', { field: getFieldLabel(conflict.field) })}
			onPress={onOpen ? () => onOpen(conflict) : undefined}
		/>
	));
}

/** Marks `record` inside a row that is itself a control. */
export function ConflictBadge({ record, className }) {
	const { t } = useTranslation();
	const conflicts = useRecordConflicts(record);
	if (conflicts.length === 0) return null;
	return (
		<Badge
			tone="warning"
			icon={ENTITY_ICONS.conflict}
			label={t('conflicts.title')}
			className={className}
		/>
	);
}
