import fc from 'fast-check';

import { findNearestPoint } from '../findNearestPoint.js';
import { getChartGeometry } from '../getChartGeometry.js';
import { getSparklineGeometry } from '../getSparklineGeometry.js';
import { overlapsAnyBox } from '../labels.js';

const OPTIONS = {
	width: 320,
	height: 230,
	fontSize: 11,
	formatValue: String,
	formatDate: (date) => date.slice(5, 10),
	formatVersion: (versionNumber) => `v${versionNumber}`,
};

const BOUNDED_SCORE = {
	range: { min: 0, max: 20 },
	bands: [
		{ from: 0, to: 4, label: 'Minimal', priority: 'none' },
		{ from: 5, to: 9, label: 'Moderate', priority: 'low' },
		{ from: 10, to: 20, label: 'Severe', priority: 'high' },
	],
};

const OPEN_ENDED_SCORE = {
	decimalPlaces: 1,
	bands: [
		{ from: 12, to: null, label: 'At risk', priority: 'high' },
		{ from: null, to: 11.9, label: 'Low risk', priority: 'none' },
	],
};

/** Each of `entries` is `[dayOfYear, value, versionNumber?]`. */
function buildSeries(entries, overrides) {
	const points = entries.map(([dayOfYear, value, versionNumber = 1]) => ({
		date: new Date(Date.UTC(2026, 0, dayOfYear)).toISOString(),
		value,
		versionNumber,
	}));
	return { range: null, bands: [], points, ...overrides };
}

function buildGeometry(entries, overrides) {
	return getChartGeometry(buildSeries(entries, overrides), OPTIONS);
}

function buildDailyEntries(values) {
	return values.map((value, index) => [index + 1, value]);
}

function getTexts(labels) {
	return labels.map((label) => label.text);
}

describe('time axis', () => {
	test('spaces points in proportion to elapsed time', () => {
		const [first, second, third] = buildGeometry([
			[1, 5],
			[11, 6],
			[41, 7],
		]).points;

		expect(third.x - second.x).toBeCloseTo(3 * (second.x - first.x));
	});

	test('separates points that all share one instant', () => {
		const [first, second] = buildGeometry([
			[1, 5],
			[1, 5],
		]).points;

		expect(second.x - first.x).toBeGreaterThan(44);
	});

	test('labels a day with several points once', () => {
		const { dateLabels } = buildGeometry([
			[1, 5],
			[1, 9],
		]);

		expect(getTexts(dateLabels)).toEqual(['01-01']);
	});

	test('marks a version change midway between its two points', () => {
		const { points, versionMarkers } = buildGeometry([
			[1, 5, 1],
			[2, 6, 1],
			[4, 7, 2],
		]);

		expect(versionMarkers).toEqual([{ x: (points[1].x + points[2].x) / 2, versionNumber: 2 }]);
	});
});

describe('value axis', () => {
	test('spans the whole range of a bounded score', () => {
		const { plot, points } = buildGeometry(buildDailyEntries([10, 11]), BOUNDED_SCORE);

		expect(points[0].y).toBeCloseTo((plot.top + plot.bottom) / 2);
	});

	test('extends to a value above the current range', () => {
		const { plot, points } = buildGeometry(buildDailyEntries([30, 11]), BOUNDED_SCORE);

		expect(points[0].y).toBeCloseTo(plot.top);
	});

	test('centres a flat series', () => {
		const { plot, points } = buildGeometry(buildDailyEntries([70, 70]));

		expect(points[0].y).toBeCloseTo((plot.top + plot.bottom) / 2);
	});

	test('uses round ticks without bands', () => {
		const { tickLabels } = buildGeometry(buildDailyEntries([0.31, 0.58]));

		expect(getTexts(tickLabels)).toEqual(['0.3', '0.4', '0.5', '0.6']);
	});
});

describe('bands', () => {
	test('draws one line where two adjacent bands meet', () => {
		const { gridLines } = buildGeometry(buildDailyEntries([3, 12]), BOUNDED_SCORE);

		expect(gridLines.map((line) => line.value)).toEqual([0, 5, 10, 20]);
	});

	test('fills the plot with open-ended bands', () => {
		const { plot, bandAreas } = buildGeometry(buildDailyEntries([9, 15]), OPEN_ENDED_SCORE);

		expect(bandAreas[0].height + bandAreas[1].height).toBeCloseTo(plot.bottom - plot.top);
	});

	test('shows the nearest cut-off when all values are below it', () => {
		const { tickLabels } = buildGeometry(buildDailyEntries([7, 8]), OPEN_ENDED_SCORE);

		expect(getTexts(tickLabels)).toEqual(['12']);
	});

	test('leaves a value between two distant bands outside both areas', () => {
		const bands = [BOUNDED_SCORE.bands[0], BOUNDED_SCORE.bands[2]];

		const { bandAreas, points } = buildGeometry(buildDailyEntries([7, 7]), {
			...BOUNDED_SCORE,
			bands,
		});

		expect(
			bandAreas.filter(({ y, height }) => y <= points[0].y && points[0].y <= y + height),
		).toEqual([]);
	});

	test('shortens a band label that is wider than the plot', () => {
		const bands = [{ from: 0, to: 20, label: 'Very long label '.repeat(8), priority: 'none' }];

		const { bandLabels } = buildGeometry(buildDailyEntries([1, 2]), { ...BOUNDED_SCORE, bands });

		expect(bandLabels[0].text).toMatch(/^Very long label.*…$/);
	});
});

describe('labels', () => {
	test('labels every value of a sparse curve', () => {
		const { valueLabels } = buildGeometry(buildDailyEntries([0, 9, 20]), BOUNDED_SCORE);

		expect(getTexts(valueLabels).sort()).toEqual(['0', '20', '9']);
	});

	test('labels only the ends and extremes of 200 points', () => {
		const values = Array(200).fill(10).with(60, 2).with(130, 18);

		const { valueLabels } = buildGeometry(buildDailyEntries(values), BOUNDED_SCORE);

		expect(getTexts(valueLabels)).toEqual(['10', '10', '18', '2']);
	});

	const entryArbitrary = fc.tuple(
		fc.integer({ min: 1, max: 365 }),
		fc.integer({ min: -5, max: 40 }),
		fc.integer({ min: 1, max: 2 }),
	);
	const labelBoxesArbitrary = fc
		.tuple(
			fc.oneof(
				fc.array(entryArbitrary, { minLength: 2, maxLength: 16 }),
				fc.array(entryArbitrary, { minLength: 17, maxLength: 200, size: 'max' }),
			),
			fc.constantFrom({}, BOUNDED_SCORE, OPEN_ENDED_SCORE),
		)
		.map(([entries, overrides]) => {
			const geometry = buildGeometry(
				entries.toSorted((first, second) => first[0] - second[0]),
				overrides,
			);
			const { tickLabels, dateLabels, valueLabels, bandLabels, versionLabels } = geometry;
			return [tickLabels, dateLabels, valueLabels, bandLabels, versionLabels]
				.flat()
				.map((label) => label.box);
		});

	test('never overlaps two labels', () => {
		fc.assert(
			fc.property(labelBoxesArbitrary, (boxes) => {
				expect(boxes.filter((box, index) => overlapsAnyBox(box, boxes.slice(index + 1)))).toEqual(
					[],
				);
			}),
		);
	});

	test('keeps every label inside the chart', () => {
		const isOutside = (box) =>
			box.left < -0.01 ||
			box.top < 0 ||
			box.right > OPTIONS.width + 0.01 ||
			box.bottom > OPTIONS.height;

		fc.assert(
			fc.property(labelBoxesArbitrary, (boxes) => {
				expect(boxes.filter(isOutside)).toEqual([]);
			}),
		);
	});
});

describe('getSparklineGeometry', () => {
	const SIZE = { width: 110, height: 40 };

	test('draws a flat series across the middle', () => {
		const { linePath } = getSparklineGeometry(buildSeries(buildDailyEntries([0, 0])), SIZE);

		expect(linePath).toBe('M5.0 20.0 L105.0 20.0');
	});

	test('draws a small change on a wide scale as a shallow slope', () => {
		const series = buildSeries(buildDailyEntries([10, 11]), BOUNDED_SCORE);

		expect(getSparklineGeometry(series, SIZE).linePath).toBe('M5.0 22.5 L105.0 17.5');
	});
});

describe('findNearestPoint', () => {
	test('returns the closer of two points whose touch targets overlap', () => {
		const points = [
			{ x: 100, y: 50 },
			{ x: 110, y: 50 },
		];

		expect(findNearestPoint(points, { x: 102, y: 55 })).toBe(points[0]);
	});
});
