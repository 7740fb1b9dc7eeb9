import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Avatar } from '@/components/ui/Avatar';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { useExport } from '@/hooks/spaces/useExport';
import { useUnsentCount } from '@/hooks/sync/useUnsentCount';
import { formatFileSize } from '@/lib/documents/formatFile';

function FileCard({ exportState, formatLabel }) {
	const { t } = useTranslation();
	const { fileName, receivedBytes, isDownloading, isReady } = exportState;
	const size = formatFileSize(receivedBytes);

	function formatStatus() {
		if (isReady) return t('dataExport.ready', { size });
		if (!isDownloading) return formatLabel;
		return receivedBytes > 0 ? t('dataExport.received', { size }) : t('dataExport.preparing');
	}

	return (
		<Card>
			<ListRow
				accessible
				leading={
					isReady ? <Avatar icon="checkmark" tone="success" /> : <Avatar icon="archive-outline" />
				}
				title={fileName}
				subtitle={formatStatus()}
				trailing={isDownloading ? <Spinner /> : null}
			/>
		</Card>
	);
}

/**
 * Downloads an export, then offers to share it. The share sheet never opens by itself, because the
 * app may be locked by then. `scope` is 'patient' or 'space', and `children` list the contents.
 */
export function ExportSheet({ scope, subtitle, fileTitle, request, patientId, children }) {
	const { t } = useTranslation();
	const exportState = useExport(request, fileTitle);
	const { isDownloading, isReady, error } = exportState;
	const unsentCount = useUnsentCount(patientId);
	const [unsentCountAtStart, setUnsentCountAtStart] = useState(0);
	const missingCount = isDownloading || isReady ? unsentCountAtStart : unsentCount;

	function startDownload() {
		setUnsentCountAtStart(unsentCount);
		exportState.startDownload();
	}

	function getButtonProps() {
		if (isReady) {
			return {
				icon: 'share-outline',
				label: t('dataExport.share'),
				onPress: () => exportState.shareFile(),
			};
		}
		if (isDownloading) {
			return {
				variant: 'secondary',
				label: t('common.cancel'),
				onPress: exportState.cancelDownload,
			};
		}
		return { label: t(error ? 'common.retry' : 'dataExport.start'), onPress: startDownload };
	}

	return (
		<Sheet title={t(`dataExport.${scope}.title`)} subtitle={subtitle} error={error}>
			<ScrollBody>
				{isReady || error ? null : <OfflineNotice title={t('dataExport.offline')} />}
				{missingCount > 0 ? (
					<Notice tone="warning" title={t('dataExport.unsent', { count: missingCount })} />
				) : null}
				<FileCard exportState={exportState} formatLabel={t(`dataExport.${scope}.format`)} />
				<Section title={t('dataExport.contents')} footnote={t('dataExport.footnote')}>
					{children}
				</Section>
			</ScrollBody>
			<BottomBar>
				<Button {...getButtonProps()} className="flex-1" />
			</BottomBar>
		</Sheet>
	);
}
