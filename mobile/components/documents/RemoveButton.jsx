import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

/** A close button in the corner of a preview, on a disc so that it shows over any photo. */
export function RemoveButton({ label, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
		>
			<View className="h-7 w-7 items-center justify-center rounded-full bg-foreground">
				<Icon name="close" size={18} color="background" />
			</View>
		</Pressable>
	);
}
