import { getBandScale } from '../getBandScale.js';

const bands = [
	{ from: 20, to: null, label: 'Severe' },
	{ from: null, to: 9, label: 'Mild' },
	{ from: 10, to: 18, label: 'Moderate' },
	{ from: 19, to: 19, label: 'Borderline' },
];

const getMarkerPositions = (total, range = null) =>
	getBandScale({ bands, total, range }).map((segment) => segment.markerPosition);

test('orders the bands from lowest to highest', () => {
	const labels = getBandScale({ bands, total: 0, range: null }).map(({ band }) => band.label);

	expect(labels).toEqual(['Mild', 'Moderate', 'Borderline', 'Severe']);
});

test('positions the marker proportionally inside the band of the total', () => {
	expect(getMarkerPositions(12)).toEqual([null, 0.25, null, null]);
});

test('bounds an open-ended band with the score range', () => {
	expect(getMarkerPositions(30, { min: 0, max: 30 })).toEqual([null, null, null, 1]);
});

test('centres the marker in an open-ended band of a score with no range', () => {
	expect(getMarkerPositions(45)).toEqual([null, null, null, 0.5]);
});

test('centres the marker in a band of one value', () => {
	expect(getMarkerPositions(19)).toEqual([null, null, 0.5, null]);
});
