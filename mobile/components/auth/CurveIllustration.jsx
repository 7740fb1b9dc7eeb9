import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useTheme } from '@/hooks/ui/useTheme';

/** Positions as fractions of the illustration's width and height. */
const RELATIVE_POINTS = [
	[0.09, 0.17],
	[0.25, 0.24],
	[0.41, 0.52],
	[0.57, 0.45],
	[0.73, 0.75],
	[0.89, 0.83],
];
const RELATIVE_BAND_BOUNDARIES = [1 / 3, 2 / 3];

/** A decorative score curve that improves across three bands. It grows into the free height. */
export function CurveIllustration() {
	const { colors } = useTheme();
	const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
	const points = RELATIVE_POINTS.map(([x, y]) => [x * width, y * height]);
	const [latestX, latestY] = points.at(-1);

	return (
		<View
			aria-hidden
			onLayout={(event) => setLayout(event.nativeEvent.layout)}
			className="max-h-64 min-h-28 grow overflow-hidden rounded-3xl"
		>
			<View className="flex-1 bg-destructive-surface" />
			<View className="flex-1 bg-warning-surface" />
			<View className="flex-1 bg-success-surface" />
			<Svg width={width} height={height} style={{ position: 'absolute' }}>
				{RELATIVE_BAND_BOUNDARIES.map((y) => (
					<Line
						key={y}
						x2={width}
						y1={y * height}
						y2={y * height}
						stroke={colors['muted-foreground']}
						strokeOpacity={0.35}
						strokeDasharray="4 5"
					/>
				))}
				<Circle cx={latestX} cy={latestY} r={17} fill={colors.tint} fillOpacity={0.18} />
				<Polyline points={points.join(' ')} fill="none" stroke={colors.tint} strokeWidth={3.5} />
				{points.map(([x, y], index) => (
					<Circle
						key={index}
						cx={x}
						cy={y}
						r={6}
						fill={index === points.length - 1 ? colors.tint : colors.background}
						stroke={colors.tint}
						strokeWidth={3}
					/>
				))}
			</Svg>
		</View>
	);
}
