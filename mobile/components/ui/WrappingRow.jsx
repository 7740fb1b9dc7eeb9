import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

/**
 * Text with `trailing` beside it. With large text, a wide `trailing` moves to a line of its own.
 */
export function WrappingRow({ trailing, className, children }) {
	const { isTextLarge } = useWindowLayout();
	return (
		<View
			className={twMerge(
				'flex-row items-center gap-x-3 gap-y-1',
				isTextLarge && 'flex-wrap',
				className,
			)}
		>
			<View className={isTextLarge ? 'w-[72%] grow' : 'flex-1'}>{children}</View>
			{trailing}
		</View>
	);
}
