import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/tones';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { getErrorMessage } from '@/lib/errorMessages';

const DEFAULT_ICONS = {
	neutral: 'information-circle-outline',
	tint: 'information-circle-outline',
	success: 'checkmark-circle',
	warning: 'alert-circle',
	destructive: 'warning',
};

/** A coloured banner: a one-line `title`, an optional `message`, and a chevron with `onPress`. */
export function Notice({
	title,
	message,
	tone = 'tint',
	icon = DEFAULT_ICONS[tone],
	onPress,
	className,
	children,
	...props
}) {
	const { color, text, surface } = TONES[tone];
	useAnnouncement(props.role === 'alert' && [title, message].filter(Boolean).join('. '));
	const classes = twMerge(
		'justify-center gap-1.5 rounded-xl px-3.5 py-2.5',
		tone === 'neutral' ? 'bg-card' : surface,
		className,
	);
	const content = (
		<>
			<View className="flex-row items-center gap-2">
				<Icon name={icon} size={18} color={color} />
				<Text className={twMerge('flex-1', message ? 'font-semibold' : 'font-medium', text)}>
					{title}
				</Text>
				{onPress ? <Icon name="chevron-forward" size={16} color={color} /> : null}
			</View>
			{message ? <Text>{message}</Text> : null}
			{children}
		</>
	);

	if (!onPress)
		return (
			<View className={classes} {...props}>
				{content}
			</View>
		);
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className={twMerge(classes, 'min-h-11 active:opacity-70')}
			{...props}
		>
			{content}
		</Pressable>
	);
}

/** Shows the user's text for `error`, or nothing when `error` is null. */
export function ErrorNotice({ error, className }) {
	if (!error) return null;
	return (
		<Notice
			role="alert"
			aria-live="assertive"
			tone="destructive"
			title={getErrorMessage(error)}
			className={className}
		/>
	);
}
