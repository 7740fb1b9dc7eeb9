import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AttachmentContent } from '@/components/documents/AttachmentContent';
import { PhotoStrip } from '@/components/documents/PhotoStrip';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/formatDate';

/** One side of a comparison: `photo`, and a caption that replaces it with another of `photos`. */
export function PhotoPane({ photo, photos, onChange }) {
	const { t } = useTranslation();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const date = formatDate(photo.createdAt);

	function selectPhoto(newPhoto) {
		setIsPickerOpen(false);
		onChange(newPhoto);
	}

	return (
		<Card className="flex-1">
			<AttachmentContent key={photo.id} attachment={photo} />
			<Pressable
				role="button"
				aria-label={t('documents.compare.change', { title: photo.title, date })}
				onPress={() => setIsPickerOpen(true)}
				className="min-h-12 flex-row items-center gap-1 border-t border-border px-3 py-2 active:bg-border"
			>
				<View className="flex-1">
					<Text className="font-semibold">{date}</Text>
					<Text variant="secondary" numberOfLines={1}>
						{photo.title}
					</Text>
				</View>
				<Icon name="chevron-down" size={16} color="tint" />
			</Pressable>
			<BottomDialog
				title={t('documents.compare.choose')}
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
			>
				<PhotoStrip
					label={t('documents.compare.choose')}
					photos={photos}
					value={photo}
					onChange={selectPhoto}
				/>
			</BottomDialog>
		</Card>
	);
}
