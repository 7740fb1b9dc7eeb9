import { getBandSegments } from '@curvalis/domain/templates/getBandSegments';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { PRIORITY_FILL_CLASSES } from '@/constants/tones';
import { formatTotalRange } from '@/lib/templates/formatTemplate';

/** The reachable totals, above a bar that the bands fill. */
export function RangeCard({ check: { definition } }) {
	const { t } = useTranslation();
	const segments = getBandSegments(definition);
	return (
		<Card className="gap-0.5 p-3.5">
			<Text variant="label">{t('templateForm.scoring.range')}</Text>
			<Text variant="title">{formatTotalRange(definition)}</Text>
			{segments.length > 0 ? (
				<View aria-hidden className="mb-1 mt-2.5 h-2 rounded-full bg-border">
					{segments.map(({ start, end, priority }, index) => (
						<View
							key={index}
							className={twMerge(
								'absolute inset-y-0 rounded-full opacity-80',
								PRIORITY_FILL_CLASSES[priority],
							)}
							style={{ left: `${start * 100}%`, width: `${(end - start) * 100}%` }}
						/>
					))}
				</View>
			) : null}
		</Card>
	);
}
