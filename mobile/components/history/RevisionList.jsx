import { useTranslation } from 'react-i18next';
import { fetchHistoryPage } from '@/api/historyApi';
import { RevisionCard } from '@/components/history/RevisionCard';
import { PagedList } from '@/components/records/PagedList';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecordTitle } from '@/hooks/records/useRecordTitle';
import { useServerPages } from '@/hooks/useServerPages';
import { useSyncMarks } from '@/hooks/sync/useSyncMarks';

/** The versions of a `record` that the server has. */
export function RevisionList({ entity, record, patientId }) {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	const recordTitle = useRecordTitle(entity, record);
	const { isPending } = useSyncMarks(patientId)(record.id);
	const pages = useServerPages('history', fetchHistoryPage, {
		parameters: { entity, recordId: record.id },
		refreshKey: record.version,
	});

	const header = (
		<>
			<Text variant="heading" role="heading" className="pt-1">
				{recordTitle}
			</Text>
			{isPending ? <Notice icon="cloud-upload-outline" title={t('history.pending')} /> : null}
			{entity === 'patient' && !canView('identity') ? (
				<Notice tone="neutral" icon="eye-off-outline" title={t('history.allergiesOnly')} />
			) : null}
		</>
	);

	return (
		<PagedList
			pages={pages}
			header={header}
			offlineTitle={t('history.offline')}
			renderItem={({ item, index }) => (
				<RevisionCard entity={entity} revision={item} isLatest={index === 0} />
			)}
		/>
	);
}
