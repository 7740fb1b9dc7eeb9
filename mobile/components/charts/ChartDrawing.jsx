import Svg, { Circle, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { PRIORITY_TONES } from '@/constants/tones';
import { useTheme } from '@/hooks/ui/useTheme';

function Labels({ labels, ...textProps }) {
	return labels.map(({ text, x, y, anchor, fontSize }) => (
		<SvgText key={`${x} ${y}`} x={x} y={y} textAnchor={anchor} fontSize={fontSize} {...textProps}>
			{text}
		</SvgText>
	));
}

/** Draws the result of `getChartGeometry` in the theme's colours. */
export function ChartDrawing({ geometry }) {
	const { colors } = useTheme();
	const { plot, pointRadius, tickLabels, dateLabels, bandLabels, versionLabels } = geometry;
	const mutedColor = colors['muted-foreground'];

	return (
		<Svg width={geometry.width} height={geometry.height}>
			{geometry.bandAreas.map(({ band, y, height }) => (
				<Rect
					key={y}
					x={plot.left}
					y={y}
					width={plot.right - plot.left}
					height={height}
					fill={colors[`${PRIORITY_TONES[band.priority]}-surface`]}
				/>
			))}
			{geometry.gridLines.map(({ value, y }) => (
				<Line
					key={value}
					testID={`grid-line-${value}`}
					x1={plot.left}
					x2={plot.right}
					y1={y}
					y2={y}
					stroke={mutedColor}
					strokeOpacity={0.45}
					strokeDasharray="3 3"
				/>
			))}
			{geometry.versionMarkers.map(({ x }, index) => (
				<Line
					key={index}
					x1={x}
					x2={x}
					y1={plot.top}
					y2={plot.bottom}
					stroke={mutedColor}
					strokeDasharray="5 3"
				/>
			))}
			<Labels
				labels={[...tickLabels, ...dateLabels, ...bandLabels, ...versionLabels]}
				fill={mutedColor}
			/>
			<Path
				d={geometry.linePath}
				fill="none"
				stroke={colors.tint}
				strokeWidth={2.5}
				strokeLinejoin="round"
			/>
			{geometry.points.map(({ evaluationId, x, y }) => (
				<Circle
					key={evaluationId}
					cx={x}
					cy={y}
					r={pointRadius}
					fill={colors.background}
					stroke={colors.tint}
					strokeWidth={2.25}
				/>
			))}
			<Labels labels={geometry.valueLabels} fill={colors.foreground} fontWeight="600" />
		</Svg>
	);
}
