import { getPatientId } from './patients.mjs';
import { getPastInstant, getSeedId } from './seedValues.mjs';

const buildOptions = (...labels) => labels.map((label, points) => ({ label, points }));
const buildItem = (key, label, type, options) => ({ key, label, type, required: true, options });

const SEVERITY = buildOptions('None', 'Mild', 'Moderate', 'Severe');
const DIFFICULTY = buildOptions(
	'No difficulty',
	'Some difficulty',
	'Much difficulty',
	'Unable to do it',
);
const FIRST_ITEMS = [
	buildItem('pain', 'Pain in the knee when you walk', 'single', SEVERITY),
	buildItem('swelling', 'Swelling at the end of the day', 'single', SEVERITY),
	buildItem('stairs', 'Going down stairs', 'single', DIFFICULTY),
];

function buildBands(slowFrom, reviewFrom, maxTotal) {
	return [
		{ from: 0, to: slowFrom - 1, label: 'On track', priority: 'none' },
		{ from: slowFrom, to: reviewFrom - 1, label: 'Slow progress', priority: 'low' },
		{ from: reviewFrom, to: maxTotal, label: 'See this week', priority: 'high' },
	];
}

const FIRST_VERSION = {
	title: 'Knee recovery',
	specialty: 'rehabilitation',
	description: 'Our own follow-up questions after a knee injury or operation.',
	instructions: 'Think about the last 3 days.',
	recommended: false,
	isCheckIn: true,
	scoreDirection: 'higherIsWorse',
	items: FIRST_ITEMS,
	bands: buildBands(3, 7, 9),
};

export const KNEE_FAMILY_ID = getSeedId('template', 'knee/1');

const SECOND_VERSION = {
	...FIRST_VERSION,
	familyId: KNEE_FAMILY_ID,
	baseTemplateId: KNEE_FAMILY_ID,
	items: [...FIRST_ITEMS, buildItem('chair', 'Getting up from a low chair', 'single', DIFFICULTY)],
	bands: buildBands(4, 9, 12),
};

/** Days ago, template version, and answers. */
const EVALUATIONS = [
	[45, 1, { pain: 2, swelling: 3, stairs: 3 }],
	[32, 1, { pain: 2, swelling: 1, stairs: 2 }],
	[19, 2, { pain: 1, swelling: 1, stairs: 2, chair: 2 }],
	[5, 2, { pain: 0, swelling: 1, stairs: 1, chair: 0 }],
];

export function buildTemplates() {
	const evaluations = EVALUATIONS.map(([dayCount, templateVersion, answers]) => ({
		entity: 'evaluation',
		key: `bauer/knee/${dayCount}`,
		createdAt: getPastInstant(dayCount),
		payload: {
			patientId: getPatientId('bauer'),
			templateId: getSeedId('template', `knee/${templateVersion}`),
			templateVersion,
			answers,
			date: getPastInstant(dayCount),
		},
	}));
	return [
		{ entity: 'template', key: 'knee/1', createdAt: getPastInstant(60), payload: FIRST_VERSION },
		{ entity: 'template', key: 'knee/2', createdAt: getPastInstant(24), payload: SECOND_VERSION },
		...evaluations,
	];
}
