import { isImage } from '@curvalis/domain/attachments/fileTypes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttachmentContent } from '@/components/documents/AttachmentContent';
import { MissingAttachment } from '@/components/documents/MissingAttachment';
import { UploadNotice } from '@/components/documents/UploadNotice';
import { RecordHeading } from '@/components/records/RecordHeading';
import { ReportShareCount } from '@/components/subscriptions/ReportShareCount';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { MenuButton } from '@/components/ui/MenuButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useAttachmentMenu } from '@/hooks/documents/useAttachmentMenu';
import { useAttachments } from '@/hooks/documents/useAttachments';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useShareAttachment } from '@/hooks/documents/useShareAttachment';
import { formatTime } from '@/lib/formatDate';
import { formatAttachmentDetails } from '@/lib/documents/formatFile';

function ViewerActionBar({ attachment }) {
	const { t } = useTranslation();
	const { id: attachmentId, patientId } = attachment;
	const photoCount = useAttachments(patientId).filter(isImage).length;
	const { shareAttachment, isSharing } = useShareAttachment();
	return (
		<BottomBar>
			{isImage(attachment) && photoCount > 1 ? (
				<Button
					variant="secondary"
					icon="git-compare-outline"
					label={t('documents.compare.action')}
					onPress={() =>
						router.navigate({ pathname: '/compare-photos', params: { patientId, attachmentId } })
					}
					className="flex-1 px-2"
				/>
			) : null}
			<Button
				icon="share-outline"
				label={t('documents.share')}
				isLoading={isSharing}
				onPress={() => shareAttachment(attachment)}
				className="flex-1 px-2"
			/>
		</BottomBar>
	);
}

function AttachmentViewer({ attachment }) {
	const getMemberName = useMemberName();
	const menuActions = useAttachmentMenu(attachment);
	const { id, title, createdAt, authorId } = attachment;

	return (
		<Screen isFullWidth>
			<ScreenHeader action={<MenuButton title={title} actions={menuActions} />} />
			<View className="px-4 pb-3">
				<RecordHeading title={title} patientId={attachment.patientId} />
				<Text variant="secondary">
					{`${formatAttachmentDetails(attachment)}, ${formatTime(createdAt)} · ${getMemberName(authorId)}`}
				</Text>
				{attachment.kind === 'report' ? <ReportShareCount /> : null}
				<UploadNotice attachmentId={id} className="mt-2" />
			</View>
			<AttachmentContent attachment={attachment} />
			<ViewerActionBar attachment={attachment} />
		</Screen>
	);
}

export function AttachmentScreen({ attachmentId }) {
	const { canView } = usePermissions();
	const attachment = useRecord('attachment', attachmentId);
	const patient = useRecord('patient', attachment?.patientId);

	if (!canView('documents') || !attachment || !patient) {
		return (
			<Screen>
				<ScreenHeader />
				<MissingAttachment />
			</Screen>
		);
	}
	return <AttachmentViewer key={attachmentId} attachment={attachment} />;
}
