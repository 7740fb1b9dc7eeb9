import { buildTemplate } from '../../scoring/__tests__/templateFactories.js';
import { buildSearchIndex, searchTemplates } from '../searchTemplates.js';

const SEARCH_INDEX = buildSearchIndex(
	[
		{
			id: 'das28',
			title: 'Disease Activity Score',
			abbreviation: 'DAS28',
			specialty: 'rheumatology',
		},
		{
			id: 'phq-9',
			title: 'Patient Health Questionnaire-9',
			abbreviation: 'PHQ-9',
			keywords: ['depression'],
		},
		{
			id: 'dass-21',
			title: 'Depression Anxiety Stress Scales',
			abbreviation: 'DASS-21',
			recommended: true,
		},
		{
			id: 'vasc',
			title: 'Stroke Risk',
			abbreviation: 'CHA₂DS₂-VASc',
			keywords: ['atrial fibrillation'],
		},
		{ id: 'fagerstrom', title: 'Fagerström Test' },
	].map((overrides) => buildTemplate(overrides)),
);

function searchIds(query) {
	return searchTemplates(SEARCH_INDEX, query).map((template) => template.id);
}

test.each([
	['phq9', 'phq-9'],
	['PHQ 9', 'phq-9'],
	['das-28', 'das28'],
	['health pat', 'phq-9'],
	['cha2ds2vasc', 'vasc'],
	['fibrillation', 'vasc'],
	['fagerstrom', 'fagerstrom'],
	['rheum', 'das28'],
])('the query %j finds only %s', (query, expectedId) => {
	expect(searchIds(query)).toEqual([expectedId]);
});

test('ranks a title match above a keyword match', () => {
	expect(searchIds('depression')).toEqual(['dass-21', 'phq-9']);
});

test('ranks a recommended template first among equal matches', () => {
	expect(searchIds('das')).toEqual(['dass-21', 'das28']);
});

test('finds nothing when one word of the query has no match', () => {
	expect(searchIds('depression stroke')).toEqual([]);
});
