import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { FILLED_TONE, TONES } from '@/constants/tones';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

const VARIANTS = {
	primary: FILLED_TONE,
	secondary: { ...TONES.tint, surface: 'bg-card' },
	tinted: TONES.tint,
	destructive: TONES.destructive,
	plain: { ...TONES.tint, surface: 'min-h-11 min-w-11 px-0' },
};

export function Button({
	label,
	icon,
	variant = 'primary',
	isLarge = false,
	isLoading = false,
	disabled = false,
	className,
	...props
}) {
	const { color, text, surface } = VARIANTS[variant];
	const { isTextLarge } = useWindowLayout();
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			className={twMerge(
				'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-5 py-2 active:opacity-70',
				isTextLarge && 'px-3',
				surface,
				isLarge && 'min-h-14 px-6',
				disabled && 'opacity-50',
				className,
			)}
			{...props}
		>
			{isLoading ? <Spinner color={color} /> : null}
			{icon && !isLoading ? <Icon name={icon} color={color} /> : null}
			<Text
				variant="rowTitle"
				className={twMerge('shrink text-center', isLarge && 'text-xl', text)}
			>
				{label}
			</Text>
		</Pressable>
	);
}
