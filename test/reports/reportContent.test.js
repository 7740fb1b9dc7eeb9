import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildConsultation, buildPhq9Answers, buildTemplate } from '../support/factories.js';
import { readReportText } from '../support/readReportText.js';
import { buildResult, buildSampleHtml, catalogue } from '../support/sampleReports.js';

const EXAMPLES_DIRECTORY = 'domain/catalogue-examples';

const phq9 = catalogue.getTemplate('phq-9');
const buildCustomTemplate = (overrides) =>
	buildTemplate({ id: 'diary', familyId: 'diary', spaceId: 'space', version: 1, ...overrides });
const buildPhq9Result = (day, total) => buildResult(phq9, day, buildPhq9Answers(total));

function readScores(evaluation, options) {
	return readReportText(buildSampleHtml({ records: { evaluation }, ...options }));
}

function readCustomScore(template, answers, overrides) {
	const evaluation = buildResult(template, '2027-01-06', answers, overrides);
	return readScores([evaluation], { templates: [template], selection: { includesAnswers: false } });
}

test('a result has its total, band and change since last time', () => {
	const text = readScores([buildPhq9Result('2026-11-19', 12), buildPhq9Result('2027-01-06', 16)]);

	expect(text).toContain('16 / 27 Moderately severe Up 4 · worse Was 12 on 19 Nov 2026');
});

test.each([true, false])('includesAnswers=%s decides whether answers print', (includesAnswers) => {
	const text = readScores([buildPhq9Result('2027-01-06', 3)], { selection: { includesAnswers } });

	expect(text.includes(`${phq9.items[0].options[3].label} 3`)).toBe(includesAnswers);
});

test('adapted wording is noted', () => {
	expect(readScores([buildPhq9Result('2027-01-06', 3)])).toContain('Adapted wording');
});

describe('a result with an alert', () => {
	const evaluation = [buildResult(phq9, '2027-01-06', { ...buildPhq9Answers(5), q9: 1 })];

	test('has it before the consultation', () => {
		const html = buildSampleHtml({ records: { evaluation, consultation: [buildConsultation()] } });

		expect(readReportText(html)).toMatch(/Alert: .+ \(PHQ-9, 6 Jan 2027\) Consultation of/);
	});

	test('does not have the milder guidance of its band', () => {
		expect(readScores(evaluation)).not.toContain('Guidance for this band');
	});
});

test('the title of a score has its side and site', () => {
	const siteItem = { key: 'site', label: 'Joint', type: 'text', required: true };
	const template = buildCustomTemplate({ items: [siteItem, ...buildTemplate().items] });

	const text = readCustomScore(template, { site: 'Knee', pain: 4 }, { side: 'left' });

	expect(text).toContain('Pain diary · Knee (left)');
});

test('a score without a total has each subscale, and no zero for an empty one', () => {
	const sleepItem = { key: 'sleep', label: 'Hours', type: 'number', required: false };
	const template = buildCustomTemplate({
		hasTotal: false,
		items: [...buildTemplate().items, sleepItem],
		subscales: [
			{ key: 'day', label: 'By day', formula: 'pain', bands: [], unit: 'points' },
			{ key: 'night', label: 'By night', formula: 'sleep', bands: [] },
		],
	});

	const text = readCustomScore(template, { pain: 4 });

	expect(text).toContain('By day 4 points By night – Not calculated');
});

test('an unscored form has its answers even when answers are left out', () => {
	const items = [{ key: 'goal', label: 'Your goal', type: 'text', required: true }];

	const text = readCustomScore(buildCustomTemplate({ items }), { goal: 'To garden again' });

	expect(text).toContain('Your goal To garden again');
});

test('a result of an old version keeps the band of that version', () => {
	const oldTemplate = buildCustomTemplate();
	const bands = [{ from: 0, to: 20, label: 'Expected', priority: 'none' }];
	const newTemplate = buildCustomTemplate({ id: 'diary2', version: 2, bands });
	const evaluations = [
		buildResult(oldTemplate, '2026-11-19', { pain: 14 }),
		buildResult(newTemplate, '2027-01-06', { pain: 14 }),
	];

	const text = readScores(evaluations, { templates: [oldTemplate, newTemplate] });

	expect(text).toContain('Version 1 Result: 14 / 20 · Severe');
});

test('a result whose template is not on the device has its stored total and band', () => {
	const evaluation = buildResult(buildCustomTemplate(), '2027-01-06', { pain: 14 });

	expect(readScores([evaluation])).toContain('14 Severe This is the result as it was saved.');
});

test('a treatment past its end date is not listed as current', () => {
	const dates = { startDate: '2026-10-01', endDate: '2026-10-08' };
	const treatment = [{ drugName: 'Doxycycline', status: 'active', ...dates }];

	const text = readReportText(buildSampleHtml({ records: { treatment } }));

	expect(text).toMatch(/Past treatments .+ Doxycycline Started 1 Oct 2026 Ended 8 Oct 2026/);
});

test('no built-in score prints a missing value or coordinate', () => {
	const examplePaths = readdirSync(EXAMPLES_DIRECTORY, { recursive: true }).filter((filePath) =>
		/\/[^.]+\.json$/.test(filePath),
	);

	const faultyPaths = examplePaths.filter((filePath) => {
		const template = catalogue.getTemplate(path.basename(filePath, '.json'));
		const examples = JSON.parse(readFileSync(path.join(EXAMPLES_DIRECTORY, filePath), 'utf8'));
		const evaluation = examples.map(({ answers }, index) =>
			buildResult(template, `${2000 + index}-01-06`, answers),
		);
		return /\b(NaN|undefined|Infinity)\b/.test(buildSampleHtml({ records: { evaluation } }));
	});

	expect(faultyPaths).toEqual([]);
});
