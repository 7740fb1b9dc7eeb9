import { Thumbnail } from '@/components/documents/Thumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { useUploadStatus } from '@/hooks/documents/useUploadStatus';
import { formatAttachmentDetails } from '@/lib/documents/formatFile';

/** A ListRow with the attachment's thumbnail, title, category and date. */
export function AttachmentRow({ attachment, ...rowProps }) {
	const upload = useUploadStatus(attachment.id);
	return (
		<ListRow
			leading={<Thumbnail attachment={attachment} className="h-12 w-12 rounded-lg" />}
			title={attachment.title}
			subtitle={[formatAttachmentDetails(attachment), upload.label].filter(Boolean).join(' · ')}
			{...rowProps}
		/>
	);
}
