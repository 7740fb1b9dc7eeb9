import { listChartSeries, selectSeries } from '../chartSeries.js';
import { getLatestChange, getOverallChange } from '../seriesChange.js';

function buildNumberItem(key, unit) {
	return { key, label: key, type: 'number', options: [], min: 0, max: 200, required: true, unit };
}

function buildTemplate(fields) {
	return { bands: [], subscales: [], alerts: [], ...fields };
}

const PAIN_ITEM = buildNumberItem('pain');
const TEMPLATES = {
	'pain-v1': buildTemplate({
		familyId: 'pain',
		version: 1,
		items: [PAIN_ITEM],
		bands: [{ from: 0, to: 200, label: 'Old band', priority: 'none' }],
	}),
	'pain-v2': buildTemplate({
		familyId: 'pain',
		version: 2,
		items: [PAIN_ITEM],
		bands: [{ from: 0, to: 200, label: 'New band', priority: 'low' }],
	}),
	mood: buildTemplate({
		items: [buildNumberItem('worry'), buildNumberItem('sadness')],
		subscales: [{ key: 'anxiety', label: 'Anxiety', formula: 'worry * 2', bands: [] }],
	}),
	body: buildTemplate({
		items: [buildNumberItem('weight', 'kg'), buildNumberItem('height', 'cm')],
	}),
	renal: buildTemplate({ items: [buildNumberItem('weight', 'kg'), buildNumberItem('age')] }),
	newborn: buildTemplate({ items: [buildNumberItem('weight', 'g')] }),
	'walk-v1': buildTemplate({
		familyId: 'walk',
		hasTotal: false,
		items: [buildNumberItem('distance', 'm')],
	}),
	'walk-v2': buildTemplate({
		familyId: 'walk',
		hasTotal: false,
		items: [buildNumberItem('distance', 'km')],
	}),
	survey: buildTemplate({
		items: [{ key: 'comment', label: 'Comment', type: 'text', options: [] }],
	}),
};

/** Builds one evaluation a day, from 1 January 2026, out of each of `evaluationFields`. */
function listSeries(evaluationFields) {
	const evaluations = evaluationFields.map((fields, index) => ({
		id: `evaluation-${index}`,
		templateVersion: 1,
		date: new Date(Date.UTC(2026, 0, index + 1)).toISOString(),
		side: null,
		...fields,
	}));
	return listChartSeries(evaluations, (templateId) => TEMPLATES[templateId]);
}

function getValuesByKey(seriesList) {
	return Object.fromEntries(
		seriesList.map(({ key, points }) => [key, points.map((point) => point.value)]),
	);
}

function buildPainFields(pain, templateVersion = 1) {
	return { templateId: `pain-v${templateVersion}`, templateVersion, answers: { pain } };
}

const BODY_FIELDS = { templateId: 'body', answers: { weight: 70, height: 170 } };
const RENAL_FIELDS = { templateId: 'renal', answers: { weight: 72, age: 60 } };

describe('listChartSeries', () => {
	test('lists only the total of a score with one item', () => {
		const seriesList = listSeries([buildPainFields(7), buildPainFields(4)]);

		expect(getValuesByKey(seriesList)).toEqual({ pain: [7, 4] });
	});

	test('lists one series per side', () => {
		const seriesList = listSeries([
			{ ...buildPainFields(7), side: 'left' },
			{ ...buildPainFields(4), side: 'right' },
		]);

		expect(getValuesByKey(seriesList)).toEqual({ 'pain.left': [7], 'pain.right': [4] });
	});

	test('lists the total, the subscales and the number items', () => {
		const seriesList = listSeries([{ templateId: 'mood', answers: { worry: 3, sadness: 1 } }]);

		expect(getValuesByKey(seriesList)).toEqual({
			mood: [4],
			'mood.subscale.anxiety': [6],
			'mood.item.worry': [3],
			'mood.item.sadness': [1],
		});
	});

	test('merges a shared measurement across templates', () => {
		const seriesList = listSeries([BODY_FIELDS, RENAL_FIELDS]);

		expect(getValuesByKey(seriesList)['item.weight.kg']).toEqual([70, 72]);
	});

	test('starts a new series when a version changes the unit of an item', () => {
		const seriesList = listSeries([
			{ templateId: 'walk-v1', answers: { distance: 150 } },
			{ templateId: 'walk-v2', answers: { distance: 2 } },
		]);

		expect(getValuesByKey(seriesList)).toEqual({
			'walk.item.distance.m': [150],
			'walk.item.distance.km': [2],
		});
	});

	test('keeps a shared key with another unit apart', () => {
		const seriesList = listSeries([
			BODY_FIELDS,
			{ templateId: 'newborn', answers: { weight: 150 } },
		]);

		expect(getValuesByKey(seriesList)).toMatchObject({
			'item.weight.kg': [70],
			'item.weight.g': [150],
		});
	});

	test('leaves out age', () => {
		expect(listSeries([RENAL_FIELDS]).map((series) => series.key)).toEqual([
			'renal',
			'item.weight.kg',
		]);
	});

	test('gives each point the band of its own template version', () => {
		const [series] = listSeries([buildPainFields(7, 1), buildPainFields(7, 2)]);

		expect(series.points.map((point) => point.band.label)).toEqual(['Old band', 'New band']);
	});

	test('lists nothing for an unscored form', () => {
		expect(listSeries([{ templateId: 'survey', answers: { comment: 'Fine' } }])).toEqual([]);
	});

	test('lists nothing for a missing template', () => {
		expect(listSeries([{ templateId: 'unknown', answers: {} }])).toEqual([]);
	});
});

describe('selectSeries', () => {
	const evaluationFields = [buildPainFields(7), buildPainFields(4), BODY_FIELDS];

	test('returns the requested series even with one point', () => {
		expect(selectSeries(listSeries(evaluationFields), 'body').key).toBe('body');
	});

	test('returns the requested series, not a later one that adds a site to its key', () => {
		const seriesList = [{ key: 'oedema.left.ankle' }, { key: 'oedema.left' }];

		expect(selectSeries(seriesList, 'oedema.left').key).toBe('oedema.left');
	});

	test('returns the first series with a curve for an unknown key', () => {
		expect(selectSeries(listSeries(evaluationFields), 'unknown').key).toBe('pain');
	});
});

describe('series change', () => {
	const evaluationFields = [buildPainFields(9), buildPainFields(5), buildPainFields(4)];

	test('measures the latest change from the previous point', () => {
		const [series] = listSeries(evaluationFields);

		expect(getLatestChange(series)).toMatchObject({
			change: { amount: 1 },
			since: '2026-01-02T00:00:00.000Z',
		});
	});

	test('measures the overall change from the first point', () => {
		const [series] = listSeries(evaluationFields);

		expect(getOverallChange(series)).toMatchObject({
			change: { amount: 5 },
			since: '2026-01-01T00:00:00.000Z',
		});
	});

	test('reports no change across template versions', () => {
		const [series] = listSeries([buildPainFields(9, 1), buildPainFields(4, 2)]);

		expect(getLatestChange(series)).toBeNull();
	});
});
