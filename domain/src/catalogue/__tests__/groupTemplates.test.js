import { groupTemplates } from '../groupTemplates.js';

const TEMPLATES = [
	{ id: 'tug', title: 'TUG', specialty: 'rehabilitation', recommended: true },
	{ id: 'phq', title: 'PHQ', specialty: 'psychiatry', recommended: true },
	{ id: 'dass', title: 'DASS', specialty: 'psychiatry', recommended: false },
];
const DEFAULT_OPTIONS = { filter: 'all', favouriteIds: [], recentIds: [], patientScoreIds: [] };

function describeGroups(options, templates = TEMPLATES) {
	return groupTemplates(templates, { ...DEFAULT_OPTIONS, ...options }).map(
		(group) => `${group.key}: ${group.templates.map(({ id }) => id).join(' ')}`,
	);
}

test('groups templates by specialty, sorted by name', () => {
	expect(describeGroups({})).toEqual(['psychiatry: dass phq', 'rehabilitation: tug']);
});

test("puts the patient's scores first, then the other recent ones", () => {
	const groups = describeGroups({ patientScoreIds: ['phq'], recentIds: ['tug', 'phq', 'dass'] });

	expect(groups.slice(0, 2)).toEqual(['patient: phq', 'recent: tug dass']);
});

test("starts the whole catalogue with the profession's specialties", () => {
	expect(describeGroups({ profession: 'physiotherapist' })).toEqual([
		'rehabilitation: tug',
		'psychiatry: dass phq',
	]);
});

test("starts the recommended templates with the profession's specialties", () => {
	expect(describeGroups({ filter: 'recommended', profession: 'physiotherapist' })).toEqual([
		'rehabilitation: tug',
		'psychiatry: phq',
	]);
});

test('keeps a custom template among the favourites after a new version', () => {
	const newVersion = { id: 'second', familyId: 'first', title: 'Own', specialty: 'pain' };

	expect(
		describeGroups({ filter: 'favourites', favouriteIds: ['first'] }, [...TEMPLATES, newVersion]),
	).toEqual(['pain: second']);
});

test('keeps a favourite whose specialty is not in the catalogue', () => {
	const template = { id: 'own', title: 'Own', specialty: 'Podiatry' };

	const groups = describeGroups({ filter: 'favourites', favouriteIds: ['own'] }, [template]);

	expect(groups).toEqual(['Podiatry: own']);
});

test('shows one specialty when it is the filter', () => {
	expect(describeGroups({ filter: 'rehabilitation' })).toEqual(['rehabilitation: tug']);
});
