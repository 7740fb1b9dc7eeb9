import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { PrivateImage } from '@/components/documents/PrivateImage';
import { Icon } from '@/components/ui/Icon';
import { useThumbnail } from '@/hooks/documents/useThumbnail';

const ICONS_BY_KIND = {
	photo: 'image-outline',
	scan: 'scan-outline',
	document: 'document-text-outline',
	report: 'analytics-outline',
};

/** The attachment's small image. Without one, its category's icon above `children`. */
export function Thumbnail({ attachment, iconSize = 22, className, children }) {
	const base64 = useThumbnail(attachment);
	return (
		<View
			className={twMerge(
				'items-center justify-center gap-1 overflow-hidden bg-tint-surface',
				className,
			)}
		>
			{base64 ? (
				<PrivateImage mime={attachment.mime} base64={base64} recyclingKey={attachment.id} />
			) : (
				<>
					<Icon name={ICONS_BY_KIND[attachment.kind]} size={iconSize} color="tint" />
					{children}
				</>
			)}
		</View>
	);
}
