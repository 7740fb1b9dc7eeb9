import { getBandScale } from '@curvalis/domain/evaluations/getBandScale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';
import { PRIORITY_FILL_CLASSES } from '@/constants/tones';

const MAX_LABELLED_BAND_COUNT = 10;
const MAX_LABEL_FONT_SCALE = 1.2;

function Segment({ band, markerPosition, isLabelled }) {
	const isCurrent = markerPosition !== null;
	return (
		<View className="flex-1">
			<View className="h-5 justify-center">
				<View
					className={twMerge(
						'h-2 rounded-full',
						PRIORITY_FILL_CLASSES[band.priority],
						!isCurrent && 'opacity-25',
					)}
				/>
				{isCurrent ? (
					// The inset keeps a marker at a band's limit inside that band.
					<View className="absolute inset-x-2.5 inset-y-0">
						<View
							className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-card bg-foreground"
							style={{ left: `${markerPosition * 100}%` }}
						/>
					</View>
				) : null}
			</View>
			{isLabelled ? (
				<Text
					numberOfLines={1}
					maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
					className={twMerge(
						'text-xs text-muted-foreground',
						band.from === band.to && 'text-center',
					)}
				>
					{band.from}
				</Text>
			) : null}
		</View>
	);
}

/** Equal segments for `bands`, each above its lower limit, with a marker at `total`. */
export function BandScale({ bands, total, range }) {
	const { t } = useTranslation();
	const segments = getBandScale({ bands, total, range });
	const currentIndex = segments.findIndex(({ markerPosition }) => markerPosition !== null);
	if (segments.length < 2 || currentIndex === -1) return null;

	return (
		<View
			accessible
			role="img"
			aria-label={t('evaluations.result.bandPosition', {
				position: currentIndex + 1,
				count: segments.length,
				band: segments[currentIndex].band.label,
			})}
			className="flex-row gap-1"
		>
			{segments.map((segment, index) => (
				<Segment key={index} {...segment} isLabelled={segments.length <= MAX_LABELLED_BAND_COUNT} />
			))}
		</View>
	);
}
