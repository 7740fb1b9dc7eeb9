import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/tones';

export function Badge({ label, icon, tone = 'tint', className }) {
	const { color, text, surface } = TONES[tone];
	return (
		<View
			className={twMerge(
				'shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1',
				surface,
				className,
			)}
		>
			{icon ? <Icon name={icon} size={12} color={color} /> : null}
			<Text className={twMerge('shrink text-xs font-semibold', text)}>{label}</Text>
		</View>
	);
}
