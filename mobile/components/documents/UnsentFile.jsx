import { useTranslation } from 'react-i18next';
import { AttachmentContent } from '@/components/documents/AttachmentContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useIsOnDevice } from '@/hooks/documents/useIsOnDevice';
import { useShareAttachment } from '@/hooks/documents/useShareAttachment';

/** Shows the file of an unsent item, and lets the user keep a copy before discarding it. */
export function UnsentFile({ attachment }) {
	const { t } = useTranslation();
	const isOnDevice = useIsOnDevice(attachment);
	const { shareAttachment, isSharing } = useShareAttachment();
	if (!isOnDevice) return null;
	return (
		<>
			<Card className="aspect-[4/3]">
				<AttachmentContent key={attachment.id} attachment={attachment} />
			</Card>
			<Button
				variant="secondary"
				icon="share-outline"
				label={t('documents.shareFile')}
				isLoading={isSharing}
				onPress={() => shareAttachment(attachment)}
			/>
		</>
	);
}
