import { diffText } from '@curvalis/domain/text/diffText';
import { memo } from 'react';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/tones';

/** Shows `text`, with the words that `comparedText` lacks highlighted in `tone`. */
export const DiffText = memo(function DiffText({ text, comparedText, tone = 'tint' }) {
	const highlightClasses = twMerge('font-medium', TONES[tone].text, TONES[tone].surface);
	return (
		<Text selectable className="shrink">
			{diffText(text, comparedText).map((segment, index) =>
				segment.isChanged ? (
					<Text key={index} className={highlightClasses}>
						{segment.text}
					</Text>
				) : (
					segment.text
				),
			)}
		</Text>
	);
});
