import { jest } from '@jest/globals';

import { createCatalogue } from '../createCatalogue.js';

const FILES = {
	'pain/peg.json': { id: 'peg', version: 2 },
	'pain/peg.v1.json': { id: 'peg', version: 1 },
	'./sleep/nosas.json': { id: 'nosas', version: 1 },
};

function createTestCatalogue(readTemplate = (path) => FILES[path]) {
	return createCatalogue({ paths: Object.keys(FILES), readTemplate });
}

test.each([
	[undefined, 2],
	[2, 2],
	[1, 1],
])('resolves version %p to version %d', (version, expectedVersion) => {
	expect(createTestCatalogue().getTemplate('peg', version).version).toBe(expectedVersion);
});

test.each([
	['peg', 3],
	['unknown', 1],
	['constructor', undefined],
])('returns undefined for id %s and version %p', (id, version) => {
	expect(createTestCatalogue().getTemplate(id, version)).toBeUndefined();
});

test('lists only current versions', () => {
	expect(createTestCatalogue().listTemplates()).toMatchObject([
		{ id: 'peg', version: 2 },
		{ id: 'nosas' },
	]);
});

test('reads only the requested file, once', () => {
	const readTemplate = jest.fn((path) => FILES[path]);
	const catalogue = createTestCatalogue(readTemplate);

	catalogue.getTemplate('peg');
	catalogue.getTemplate('peg', 2);

	expect(readTemplate.mock.calls).toEqual([['pain/peg.json']]);
});
