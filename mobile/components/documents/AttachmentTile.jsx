import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Thumbnail } from '@/components/documents/Thumbnail';
import { UploadBadge } from '@/components/documents/UploadBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsOnDevice } from '@/hooks/documents/useIsOnDevice';
import { useRetryUpload } from '@/hooks/documents/useRetryUpload';
import { useUploadStatus } from '@/hooks/documents/useUploadStatus';
import { formatAttachmentDetails, formatFileDetails } from '@/lib/documents/formatFile';
import { openRecord } from '@/lib/records/recordNavigation';

export const AttachmentTile = memo(function AttachmentTile({ attachment }) {
	const { t } = useTranslation();
	const upload = useUploadStatus(attachment.id);
	const isOnDevice = useIsOnDevice(attachment);
	const retryUploads = useRetryUpload();
	const { id, title } = attachment;
	const details = formatAttachmentDetails(attachment);

	return (
		<Card className="grow">
			<Pressable
				role="button"
				aria-label={[title, details, upload.label].filter(Boolean).join(', ')}
				onPress={() => openRecord('attachment', attachment)}
				className="grow active:opacity-70"
			>
				<View>
					<Thumbnail attachment={attachment} iconSize={36} className="aspect-[4/3]">
						<Text className="px-2 text-center text-xs font-semibold text-tint">
							{isOnDevice ? formatFileDetails(attachment) : t('documents.notDownloaded')}
						</Text>
					</Thumbnail>
					{upload.state === 'uploading' ? (
						<ProgressBar
							label={upload.label}
							progress={upload.percent / 100}
							className="absolute inset-x-0 bottom-0 h-1"
						/>
					) : null}
				</View>
				<View className="items-start gap-0.5 px-3 py-2.5">
					<Text numberOfLines={2} className="font-semibold">
						{title}
					</Text>
					<Text variant="secondary">{details}</Text>
					<UploadBadge upload={upload} className="mt-1" />
				</View>
			</Pressable>
			{upload.state === 'failed' ? (
				<Button
					variant="plain"
					icon="refresh"
					label={t('common.retry')}
					aria-label={t('documents.upload.retry', { title })}
					onPress={() => retryUploads([id])}
					className="rounded-none border-t border-border"
				/>
			) : null}
		</Card>
	);
});
