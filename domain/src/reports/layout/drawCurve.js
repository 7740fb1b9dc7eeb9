import { drawElement, drawText } from './svg.js';

function drawLabels(labels, style) {
	return labels.map((label) => drawText(label, { ...style, fontSize: label.fontSize }));
}

function drawDashedLine(coordinates, opacity) {
	return drawElement('line', {
		...coordinates,
		class: 'stroke-muted-foreground',
		'stroke-width': 0.6,
		'stroke-opacity': opacity,
		'stroke-dasharray': '2 2',
	});
}

/** Returns the markup of a `getChartGeometry` result whose bands each have a `tone`. */
export function drawCurve(geometry) {
	const { plot, tickLabels, dateLabels, bandLabels, versionLabels } = geometry;
	const { left, right, top, bottom } = plot;
	const curveStroke = { 'stroke-width': 1.6, 'stroke-linejoin': 'round' };

	return [
		...geometry.bandAreas.map(({ band, y, height }) =>
			drawElement('rect', {
				x: left,
				y,
				width: right - left,
				height,
				class: `fill-${band.tone}-surface`,
			}),
		),
		...geometry.gridLines.map(({ y }) =>
			drawDashedLine({ x1: left, x2: right, y1: y, y2: y }, 0.5),
		),
		...geometry.versionMarkers.map(({ x }) =>
			drawDashedLine({ x1: x, x2: x, y1: top, y2: bottom }, 1),
		),
		...drawLabels([...tickLabels, ...dateLabels, ...bandLabels, ...versionLabels], {
			color: 'muted-foreground',
		}),
		drawElement('path', {
			d: geometry.linePath,
			fill: 'none',
			class: 'stroke-tint',
			...curveStroke,
		}),
		...geometry.points.map(({ x, y }) =>
			drawElement('circle', {
				cx: x,
				cy: y,
				r: geometry.pointRadius * 0.7,
				class: 'fill-background stroke-tint',
				...curveStroke,
			}),
		),
		...drawLabels(geometry.valueLabels, { color: 'foreground', isBold: true }),
	].join('');
}
