import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/ui/useTheme';

const DAY_MARGIN = 2;
const DAY_PADDING = 3;
const DAY_RADIUS = 8;
const BLOCK_GAP = 1;
const BLOCK_RADIUS = 2;

/** The palette colour of each kind of block. */
export const BLOCK_COLORS = { mine: 'tint', others: 'muted-foreground', overlap: 'warning' };

function buildRoundedRectPath({ x, y, width, height }) {
	const radius = Math.min(BLOCK_RADIUS, width / 2, height / 2);
	const arc = `a${radius},${radius} 0 0 1`;
	return [
		`M${x + radius},${y}`,
		`H${x + width - radius} ${arc} ${radius},${radius}`,
		`V${y + height - radius} ${arc} ${-radius},${radius}`,
		`H${x + radius} ${arc} ${-radius},${-radius}`,
		`V${y + radius} ${arc} ${radius},${-radius}Z`,
	].join('');
}

/**
 * Draws `blocksByDay` of `getWeekLayout`. `getY` converts an hour, and `getKind` gives a block's key
 * in BLOCK_COLORS. A day has one path per kind, so a busy week costs no more views than a quiet one.
 */
export function WeekGridDrawing({ blocksByDay, gridHours, today, width, height, getY, getKind }) {
	const { colors } = useTheme();
	const dayPitch = width / blocksByDay.length;
	const dayWidth = dayPitch - 2 * DAY_MARGIN;

	function buildBlockPath({ startHour, endHour, columnIndex, columnCount }) {
		const columnPitch = (dayWidth - 2 * DAY_PADDING + BLOCK_GAP) / columnCount;
		return buildRoundedRectPath({
			x: DAY_PADDING + columnIndex * columnPitch,
			y: getY(startHour),
			width: Math.max(columnPitch - BLOCK_GAP, 1),
			height: Math.max(getY(endHour) - getY(startHour) - BLOCK_GAP, 1),
		});
	}

	function renderCurrentTime() {
		const y = getY(today.hour);
		return (
			<>
				<Line x1={0} x2={dayWidth} y1={y} y2={y} stroke={colors.foreground} strokeWidth={2} />
				<Circle cx={0} cy={y} r={3.5} fill={colors.foreground} />
			</>
		);
	}

	return (
		<Svg width={width} height={height}>
			{blocksByDay.map((blocks, dayIndex) => (
				<G key={dayIndex} transform={`translate(${dayIndex * dayPitch + DAY_MARGIN}, 0)`}>
					<Rect
						width={dayWidth}
						height={height}
						rx={DAY_RADIUS}
						fill={colors[dayIndex === today.index ? 'tint-surface' : 'card']}
					/>
					<Path
						d={gridHours.map((hour) => `M0,${getY(hour)}H${dayWidth}`).join('')}
						stroke={colors.border}
					/>
					{Object.entries(BLOCK_COLORS).map(([kind, color]) => (
						<Path
							key={kind}
							d={blocks
								.filter((block) => getKind(block) === kind)
								.map(buildBlockPath)
								.join('')}
							fill={colors[color]}
						/>
					))}
					{dayIndex === today.index ? renderCurrentTime() : null}
				</G>
			))}
		</Svg>
	);
}
