import { isImage } from '@curvalis/domain/attachments/fileTypes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZoomableImage } from '@/components/documents/ZoomableImage';
import { PdfViewer } from '@/components/pdf/PdfViewer';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAttachmentContent } from '@/hooks/documents/useAttachmentContent';
import { formatFileSize } from '@/lib/documents/formatFile';

/**
 * Fills its parent with the photo or the PDF's pages. Give it a new `key` for another attachment.
 */
export function AttachmentContent({ attachment }) {
	const { t } = useTranslation();
	const { base64, error, retry, isOnDevice, isUnavailable } = useAttachmentContent(attachment);

	if (base64 && isImage(attachment)) {
		return <ZoomableImage mime={attachment.mime} base64={base64} label={attachment.title} />;
	}
	if (base64) return <PdfViewer base64={base64} />;
	if (isUnavailable) {
		return (
			<ScrollBody className="px-0">
				<EmptyState
					icon="cloud-offline-outline"
					title={t('documents.viewer.offlineTitle')}
					message={t('documents.viewer.offlineMessage')}
				/>
			</ScrollBody>
		);
	}
	if (error) {
		return (
			<ScrollBody className="px-0">
				<ErrorState error={error} onRetry={retry} />
			</ScrollBody>
		);
	}
	return (
		<View className="flex-1 items-center justify-center gap-3 bg-card">
			<Spinner size="large" />
			{isOnDevice ? null : (
				<Text variant="secondary">
					{t('documents.viewer.downloading', { size: formatFileSize(attachment.sizeBytes) })}
				</Text>
			)}
		</View>
	);
}
