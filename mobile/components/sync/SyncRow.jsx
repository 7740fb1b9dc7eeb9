import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/tones';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { useSpaces } from '@/hooks/spaces/useSpaces';
import { formatExcerpt } from '@/lib/formatExcerpt';

/** A row of the Sync screen. `status` is its last line, in the colour of `tone`. */
export function SyncRow({ icon, tone = 'tint', title, patientLabel, excerpt, status, onPress }) {
	const { spaces } = useSpaces();
	const space = useCurrentSpace();
	const subtitle = [patientLabel, spaces.length > 1 && space?.name].filter(Boolean).join(' · ');
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="flex-row gap-3 px-3.5 py-3 active:bg-border"
		>
			<Avatar icon={icon} tone={tone} />
			<View className="flex-1 gap-0.5">
				<Text variant="rowTitle" numberOfLines={2}>
					{title}
				</Text>
				{subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
				{excerpt ? <Text numberOfLines={2}>{formatExcerpt(excerpt)}</Text> : null}
				<Text className={twMerge('text-sm font-medium', TONES[tone].text)}>{status}</Text>
			</View>
			<View className="justify-center">
				<Icon name="chevron-forward" size={16} />
			</View>
		</Pressable>
	);
}
