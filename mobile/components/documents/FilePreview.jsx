import { isImage } from '@curvalis/domain/attachments/fileTypes';
import { useTranslation } from 'react-i18next';
import { PrivateImage } from '@/components/documents/PrivateImage';
import { RemoveButton } from '@/components/documents/RemoveButton';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { formatFileDetails } from '@/lib/documents/formatFile';

/** The one photo or PDF of a `useFileSelection`. */
export function FilePreview({ selection }) {
	const { t } = useTranslation();
	const [file] = selection.files;
	const { mime, base64, bytes, name } = file;
	const removeProps = {
		label: t('documents.form.removeFile'),
		onPress: () => selection.removeFile(file),
	};

	if (isImage(file)) {
		return (
			<Card className="aspect-[4/3]">
				<PrivateImage
					mime={mime}
					base64={base64}
					label={t('documents.form.preview')}
					contentFit="contain"
				/>
				<RemoveButton {...removeProps} />
			</Card>
		);
	}
	return (
		<Card>
			<ListRow
				leading={<Avatar icon="document-text-outline" />}
				title={name}
				subtitle={formatFileDetails({ mime, sizeBytes: bytes.length })}
				trailing={<IconButton icon="close-circle" color="muted-foreground" {...removeProps} />}
			/>
		</Card>
	);
}
