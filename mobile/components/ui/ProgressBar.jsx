import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** `progress` is between 0 and 1. */
export function ProgressBar({ label, progress, className }) {
	const percent = Math.round(progress * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className={twMerge('h-[3px] overflow-hidden bg-border', className)}
		>
			<View className="h-full bg-tint" style={{ width: `${percent}%` }} />
		</View>
	);
}
