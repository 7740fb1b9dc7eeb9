import { setSubscription } from '../support/apiUsers.js';
import { pullAll, pushChanges } from '../support/changes.js';
import { listDocumentTexts } from '../support/exports.js';
import { createMarkedSpace, findMarkers } from '../support/markedSpace.js';
import { startTestServer } from '../support/testServer.js';
import { CHANGES, REQUESTS, listVisibleMarkers } from './operations.js';
import { MEMBER_SUBJECTS, OUTSIDER_SUBJECTS, createApiUser } from './subjects.js';

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

/** Returns `{ rowName: value }`, so that the diff of a failed test names the operation. */
function mapRows(rows, getValue) {
	return Object.fromEntries(rows.map((row, index) => [row.name, getValue(row, index)]));
}

function getRequestOutcome({ ok, status }) {
	if (ok) return 'allowed';
	return [403, 404].includes(status) ? 'refused' : status;
}

describe.each([...MEMBER_SUBJECTS, ...OUTSIDER_SUBJECTS])('$name', ({ rights, createUser }) => {
	let pull;
	let responses;
	let results;

	beforeAll(async () => {
		const fixture = await createMarkedSpace(server, await createApiUser(server));
		const apiUser = await createUser(server, fixture);
		await setSubscription(server, apiUser, { status: 'active' });

		pull = await pullAll(apiUser);
		responses = await Promise.all(REQUESTS.map((row) => row.sendRequest(apiUser, fixture)));
		results = await pushChanges(
			apiUser,
			CHANGES.map((row) => row.buildChange(fixture)),
		);
	});

	test('pulls the space only as a member', () => {
		expect(pull.spaces).toHaveLength(rights.isMember ? 1 : 0);
	});

	test('pulls exactly the content that they may view', () => {
		expect(findMarkers(pull)).toEqual(listVisibleMarkers(rights));
	});

	test('applies exactly the changes that they may make', () => {
		const expected = mapRows(CHANGES, (row) => (row.isAllowed(rights) ? 'applied' : 'forbidden'));

		const outcomes = mapRows(
			CHANGES,
			(_row, index) => results[index].error?.code ?? results[index].status,
		);

		expect(outcomes).toEqual(expected);
	});

	test('is answered on exactly the routes that they may call', () => {
		const expected = mapRows(REQUESTS, (row) => (row.isAllowed(rights) ? 'allowed' : 'refused'));

		const outcomes = mapRows(REQUESTS, (_row, index) => getRequestOutcome(responses[index]));

		expect(outcomes).toEqual(expected);
	});

	test('exports exactly the content that they may view', () => {
		const { body: bundle } = responses[REQUESTS.findIndex(({ name }) => name === 'export patient')];
		const expected = listVisibleMarkers(rights).filter((name) => name !== 'deletedPatient');

		expect(findMarkers([bundle, listDocumentTexts(bundle)])).toEqual(expected);
	});

	test('gets no hidden content in a push result, a response or an error', () => {
		const markers = findMarkers([results, responses.map(({ text }) => text)]);

		expect(listVisibleMarkers(rights)).toEqual(expect.arrayContaining(markers));
	});
});
