import { formatTotal, formatTotalSuffix } from '@curvalis/domain/scoring/formatTotal';
import { getScale } from '@curvalis/domain/scoring/scales';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';

const SIZES = {
	small: { total: 'text-lg', suffix: 'text-sm' },
	large: { total: 'text-3xl', suffix: 'text-base' },
};

/** The total of `template` or of one subscale: "16 / 27", "9.8 s", or a dash while it is null. */
export function ScoreValue({ template, total, subscaleKey, size = 'large' }) {
	const suffix = formatTotalSuffix(template, subscaleKey);
	return (
		<Text
			className={twMerge(
				'shrink font-bold',
				SIZES[size].total,
				total === null && 'font-normal text-muted-foreground',
			)}
		>
			{total === null ? '–' : formatTotal(getScale(template, subscaleKey), total)}
			{suffix ? (
				<Text className={twMerge('font-medium text-muted-foreground', SIZES[size].suffix)}>
					{` ${suffix}`}
				</Text>
			) : null}
		</Text>
	);
}
