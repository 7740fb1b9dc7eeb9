import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';

/** A 44 pt button with an icon. `label` is what a screen reader announces. */
export function IconButton({ icon, label, color = 'tint', size = 24, className, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className={twMerge(
				'h-11 w-11 items-center justify-center active:opacity-60',
				props.disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			<Icon name={icon} size={size} color={color} />
		</Pressable>
	);
}
