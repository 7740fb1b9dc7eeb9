import { findNearestPoint } from '@curvalis/domain/charts/findNearestPoint';
import { getChartGeometry } from '@curvalis/domain/charts/getChartGeometry';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { ChartDrawing } from '@/components/charts/ChartDrawing';
import { Text } from '@/components/ui/Text';
import { describePoint, describeSeries, getChartFormatters } from '@/lib/evaluations/formatSeries';

const INITIAL_WIDTH = 330;
const FONT_SIZE = 11;
// The list under the chart repeats every value at the full text size.
const MAX_FONT_SCALE = 1.4;
const TOUCH_RADIUS = 22;

function PointButton({ point, points, label, onOpenPoint }) {
	const left = point.x - TOUCH_RADIUS;
	const top = point.y - TOUCH_RADIUS;

	// Targets overlap on a dense curve. A press by screen reader or keyboard has no location.
	function openNearestPoint({ nativeEvent }) {
		const { locationX = TOUCH_RADIUS, locationY = TOUCH_RADIUS } = nativeEvent;
		onOpenPoint(findNearestPoint(points, { x: left + locationX, y: top + locationY }));
	}

	return (
		<Pressable
			role="button"
			aria-label={label}
			testID="chart-point"
			onPress={openNearestPoint}
			className="absolute h-11 w-11 rounded-full border-2 border-transparent active:border-tint"
			style={{ left, top }}
		/>
	);
}

/** The curve of a series with two or more points, as wide as its parent. */
export function SeriesChart({ series, height, onOpenPoint }) {
	const { t } = useTranslation();
	const [width, setWidth] = useState(INITIAL_WIDTH);
	const { fontScale } = useWindowDimensions();
	const fontSize = FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
	const geometry = useMemo(
		() => getChartGeometry(series, { width, height, fontSize, ...getChartFormatters(series) }),
		[series, width, height, fontSize],
	);

	function updateWidth({ nativeEvent: { layout } }) {
		// A hidden screen can report a width of 0.
		if (layout.width > 0) setWidth(layout.width);
	}

	return (
		<View onLayout={updateWidth}>
			<View accessible role="img" aria-label={describeSeries(series)}>
				<ChartDrawing geometry={geometry} />
			</View>
			{geometry.points.map((point) => (
				<PointButton
					key={point.evaluationId}
					point={point}
					points={geometry.points}
					label={describePoint(series, point)}
					onOpenPoint={onOpenPoint}
				/>
			))}
			{geometry.versionMarkers.length > 0 ? (
				<Text variant="secondary" className="mt-2">
					{t('charts.versionNote')}
				</Text>
			) : null}
		</View>
	);
}
