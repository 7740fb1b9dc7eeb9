import { printHtml } from '../../dev/backend/printer.mjs';
import { drawWoundPhoto } from '../../dev/seed/drawWoundPhoto.mjs';
import { buildConsultation, buildTemplate, buildTreatment } from '../support/factories.js';
import { readPdfPages } from '../support/readPdfPages.js';
import { buildResult, buildSampleHtml } from '../support/sampleReports.js';
import { restoreTimeZone, setTimeZone } from '../support/timeZone.js';

const MIN_MARGIN = 40;
const PHOTO = {
	kind: 'photo',
	mime: 'image/jpeg',
	base64: Buffer.from(drawWoundPhoto({ lengthCm: 2, sloughCount: 0 })).toString('base64'),
};

afterEach(restoreTimeZone);

async function printPages(options) {
	return readPdfPages(await printHtml(buildSampleHtml(options)));
}

const listNumbers = (count) => Array.from({ length: count }, (_, index) => index + 1);
const joinTexts = (pages) => pages.map(({ text }) => text).join(' ');

function listRunsInMargins(pages) {
	return pages.flatMap(({ runs, width }) =>
		runs.filter(
			({ left, right, baseline }) => Math.min(left, width - right, baseline) < MIN_MARGIN,
		),
	);
}

/** Returns the options of a report in which `getText(maxLength)` fills each field that users write. */
function fillEveryField(getText) {
	const band = { from: 0, to: 20, label: getText(120), description: getText(160), priority: 'low' };
	const template = buildTemplate({
		id: 'custom',
		version: 1,
		title: getText(120),
		citation: getText(1000),
		items: [
			{ key: 'site', label: getText(500), type: 'text', required: true },
			{ key: 'pain', label: getText(500), type: 'number', unit: getText(30), required: true },
		],
		subscales: [
			{ key: 'part', label: getText(120), formula: 'pain', unit: getText(30), bands: [band] },
		],
		alerts: [{ condition: 'pain > 0', label: getText(300) }],
	});
	const dosing = { dose: getText(200), route: getText(200), frequency: getText(200) };
	return {
		patient: {
			lastName: getText(100),
			firstName: getText(100),
			recordNumber: getText(60),
			allergies: listNumbers(20).map(() => getText(200)),
		},
		letterhead: {
			practiceName: getText(60),
			author: { displayName: getText(80), profession: 'nurse' },
			getMemberName: () => getText(80),
		},
		selection: { message: getText(5000) },
		templates: [template],
		records: {
			consultation: [buildConsultation({ reason: getText(1000), note: getText(300) })],
			treatment: [buildTreatment({ drugName: getText(1000), endDate: null, ...dosing })],
			note: [{ text: getText(300) }],
			attachment: [{ ...PHOTO, title: getText(200) }],
			evaluation: ['2026-11-19', '2027-01-06'].map((day) =>
				buildResult(template, day, { site: getText(3000), pain: 4 }),
			),
		},
	};
}

describe('a report with a note of over 10 pages and a score of 60 items', () => {
	const words = listNumbers(6000).map((number) => `word${number}`);
	const items = listNumbers(60).map((number) => ({
		key: `q${number}`,
		label: `Start${number} ${'of a question that takes several lines '.repeat(4)}End${number}`,
		type: 'number',
		required: true,
	}));
	let pages;

	beforeAll(async () => {
		const template = buildTemplate({ id: 'custom', version: 1, items });
		const answers = Object.fromEntries(items.map(({ key }) => [key, 1]));
		const evaluation = [buildResult(template, '2027-01-06', answers)];
		const note = [{ text: words.join(' ') }];
		pages = await printPages({ templates: [template], records: { evaluation, note } });
	});

	test('names the patient on every page', () => {
		for (const { text } of pages) expect(text).toMatch(/Moreau, Hélène .*14 Mar 1959/);
	});

	test('numbers every page out of the number printed', () => {
		const labels = pages.map(({ text }) => text.match(/Page \d+ of \d+/)?.[0]);

		expect(labels).toEqual(pages.map((_, index) => `Page ${index + 1} of ${pages.length}`));
	});

	test('has every word of the note, in order', () => {
		expect(joinTexts(pages).match(/word\d+/g)).toEqual(words);
	});

	test('has each table row whole on one page', () => {
		const wholeRows = pages.flatMap(({ text }) => text.match(/Start(\d+) .*?End\1\b/g) ?? []);

		expect(wholeRows).toHaveLength(60);
	});

	test('has no text in the margins', () => {
		expect(listRunsInMargins(pages)).toEqual([]);
	});
});

test('an unbroken word of 300 characters is printed whole', async () => {
	const pages = await printPages({ records: { note: [{ text: 'Q'.repeat(300) }] } });

	expect(joinTexts(pages).match(/Q/g)).toHaveLength(300);
});

test.each([
	['the widest Latin letter', 'W'],
	['line breaks', 'a\n'],
	['Cyrillic, Greek and Chinese', 'ЖЩΨω漢字'],
	['wide Arabic letters', 'صش'],
])('long fields of %s stay out of the margins', async (_name, pattern) => {
	const pages = await printPages(fillEveryField((maxLength) => ''.padEnd(maxLength, pattern)));

	expect(listRunsInMargins(pages)).toEqual([]);
});

describe('markup in every field that users write', () => {
	const markup = '</text></svg><b id="x">&amp;</b>';
	const options = fillEveryField(() => markup);

	test('adds no element to the HTML', () => {
		expect(buildSampleHtml(options)).not.toMatch(/<\/?b[ >]/);
	});

	test('prints as text', async () => {
		expect(joinTexts(await printPages(options))).toContain(`Allergies: ${markup}`);
	});
});

test.each(['Pacific/Tongatapu', 'America/Los_Angeles', 'Europe/Paris'])(
	'the birth date 1980-03-01 prints as 1 Mar 1980 in %s',
	async (timeZone) => {
		setTimeZone(timeZone);

		const [page] = await printPages({ patient: { birthDate: '1980-03-01' } });

		expect(page.text).toContain('Birth date 1 Mar 1980');
	},
);

test.each([
	['Allergies: Not recorded', {}],
	['No known allergies', { hasNoKnownAllergies: true }],
	['Allergies: latex', { allergies: ['latex'] }],
])('"%s" is the only statement on allergies for %j', async (expectedText, patient) => {
	const [{ runs }] = await printPages({ patient });

	expect(runs.filter(({ text }) => /allerg/i.test(text))).toMatchObject([{ text: expectedText }]);
});

test('a photo is in a PDF that is printed offline', async () => {
	const [page] = await printPages({ records: { attachment: [{ ...PHOTO, title: 'Left heel' }] } });

	expect(page.imageCount).toBe(1);
});
