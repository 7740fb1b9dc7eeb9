import { MAX_SCAN_PAGE_COUNT } from '@curvalis/domain/attachments/buildScanHtml';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrivateImage } from '@/components/documents/PrivateImage';
import { RemoveButton } from '@/components/documents/RemoveButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

function ScanPage({ file, pageNumber, onRemove }) {
	const { t } = useTranslation();
	return (
		<View className="w-1/3 p-1">
			<Card className="aspect-[3/4] items-start justify-end border border-border p-1.5">
				<PrivateImage mime={file.mime} base64={file.base64} />
				<Badge label={t('documents.form.page', { pageNumber })} />
				<RemoveButton label={t('documents.form.removePage', { pageNumber })} onPress={onRemove} />
			</Card>
		</View>
	);
}

/** The camera shots of a `useFileSelection` that become one PDF. */
export function ScanPages({ selection }) {
	const { t } = useTranslation();
	const { files, addFile, removeFile, isPicking } = selection;
	return (
		<Section title={t('documents.form.pageCount', { count: files.length })}>
			<View className="-m-1 flex-row flex-wrap">
				{files.map((file, index) => (
					<ScanPage
						key={file.id}
						file={file}
						pageNumber={index + 1}
						onRemove={() => removeFile(file)}
					/>
				))}
			</View>
			{files.length < MAX_SCAN_PAGE_COUNT ? (
				<Button
					variant="secondary"
					icon="camera-outline"
					label={t('documents.form.addPage')}
					isLoading={isPicking}
					onPress={() => addFile('scan')}
				/>
			) : (
				<Notice tone="neutral" title={t('documents.form.pageLimit', { count: files.length })} />
			)}
		</Section>
	);
}
