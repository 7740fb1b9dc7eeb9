import { FlashList } from '@shopify/flash-list';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Thumbnail } from '@/components/documents/Thumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/formatDate';

const CONTENT_STYLE = { paddingHorizontal: 11 };

function PhotoOption({ photo, isSelected, onPress }) {
	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			className={twMerge(
				'mx-[5px] w-32 overflow-hidden rounded-xl border-2 bg-card active:opacity-70',
				isSelected ? 'border-tint' : 'border-card',
			)}
		>
			<Thumbnail attachment={photo} className="h-32" />
			<View className="px-2.5 py-2">
				<View className="flex-row items-center justify-between">
					<Text className="shrink text-sm font-semibold">{formatDate(photo.createdAt)}</Text>
					{isSelected ? <Icon name="checkmark-circle" size={18} color="tint" /> : null}
				</View>
				<Text variant="secondary" numberOfLines={1}>
					{photo.title}
				</Text>
			</View>
		</Pressable>
	);
}

/** A choice of one of `photos`, in a row that scrolls under the 16 pt padding of its parent. */
export function PhotoStrip({ label, photos, value, onChange }) {
	return (
		<View role="radiogroup" aria-label={label} className="-mx-4 min-h-48">
			<FlashList
				horizontal
				data={photos}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => (
					<PhotoOption photo={item} isSelected={item === value} onPress={() => onChange(item)} />
				)}
				contentContainerStyle={CONTENT_STYLE}
			/>
		</View>
	);
}
