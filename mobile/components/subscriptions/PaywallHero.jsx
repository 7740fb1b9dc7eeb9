import { MAX_FREE_REPORT_SHARES } from '@curvalis/domain/subscriptions/freeLimits';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';

/** On a shorter screen, the illustration would push the plans out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;
const ROW_OFFSETS = [22, 44, 66];
const CURVE_POINTS = [
	[16, 52],
	[34, 58],
	[52, 74],
	[70, 70],
	[88, 86],
];

/** Three pages rising from the bottom edge: a team, a questionnaire and a report with its curve. */
function PagesIllustration() {
	const { colors } = useTheme();
	const inkColor = colors.primary;
	const pageColor = colors['primary-foreground'];

	return (
		<Svg aria-hidden width={272} height={100} viewBox="0 0 272 100">
			<G transform="translate(8 28) rotate(-9)">
				<Rect width={92} height={100} rx={10} fill={pageColor} fillOpacity={0.24} />
				{ROW_OFFSETS.map((y) => (
					<G key={y} fill={pageColor}>
						<Circle cx={20} cy={y - 3} r={3.5} />
						<Path d={`M13.5 ${y + 7} a6.5 5.5 0 0 1 13 0 z`} />
						<Rect x={34} y={y - 2} width={34} height={5} rx={2.5} fillOpacity={0.7} />
					</G>
				))}
			</G>
			<G transform="translate(173 14) rotate(9)">
				<Rect width={92} height={100} rx={10} fill={pageColor} fillOpacity={0.24} />
				{ROW_OFFSETS.map((y, index) => (
					<G key={y} fill={pageColor}>
						<Circle
							cx={36}
							cy={y}
							r={5}
							stroke={pageColor}
							strokeWidth={1.5}
							fillOpacity={index === 1 ? 1 : 0}
						/>
						<Rect x={48} y={y - 2.5} width={32} height={5} rx={2.5} fillOpacity={0.7} />
					</G>
				))}
			</G>
			<G transform="translate(84 0)">
				<Rect width={104} height={120} rx={12} fill={pageColor} />
				<Rect x={14} y={15} width={46} height={7} rx={3.5} fill={inkColor} />
				<Rect x={14} y={28} width={70} height={5} rx={2.5} fill={inkColor} fillOpacity={0.22} />
				<Polyline points={CURVE_POINTS.join(' ')} fill="none" stroke={inkColor} strokeWidth={2.5} />
				{CURVE_POINTS.map(([x, y]) => (
					<Circle
						key={x}
						cx={x}
						cy={y}
						r={3.5}
						fill={pageColor}
						stroke={inkColor}
						strokeWidth={2}
					/>
				))}
			</G>
		</Svg>
	);
}

/** `reason` is a key of `subscriptions.reasons`. */
export function PaywallHero({ reason }) {
	const { t } = useTranslation();
	const { height } = useWindowDimensions();
	return (
		<View className="items-center gap-1 overflow-hidden rounded-3xl bg-primary px-4 pt-4">
			<Text variant="heading" role="heading" className="text-center text-primary-foreground">
				{t(`subscriptions.reasons.${reason}.title`)}
			</Text>
			<Text className="mb-4 text-center text-sm text-primary-foreground">
				{t(`subscriptions.reasons.${reason}.message`, { reportLimit: MAX_FREE_REPORT_SHARES })}
			</Text>
			{height >= MIN_ILLUSTRATED_HEIGHT ? <PagesIllustration /> : null}
		</View>
	);
}
