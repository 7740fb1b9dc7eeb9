import {
	createApiClient,
	createUniqueEmail,
	requestSignInCode,
	signInUser,
} from '../../../test/support/apiUsers.js';
import { buildCreate, pullAll, pushChanges, pushRecord } from '../../../test/support/changes.js';
import { buildNote, buildPatient } from '../../../test/support/factories.js';
import { createPractice } from '../../../test/support/practice.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createLogger, serializeError } from '../createLogger.js';

let logEntries;
let server;

beforeAll(async () => {
	const destination = { write: (line) => logEntries.push(JSON.parse(line)) };
	const logger = createLogger({ level: 'trace', destination });
	server = await startTestServer({ logger });
});
beforeEach(() => {
	logEntries = [];
});
afterAll(() => server.stop());

/** Returns those of `values` that were logged. A six-digit code could match a timestamp by chance. */
function findLoggedValues(values) {
	expect(logEntries).not.toHaveLength(0);
	const logText = JSON.stringify(logEntries.map(({ time, pid, hostname, ...fields }) => fields));
	return values.filter((value) => logText.includes(value));
}

test('a request is logged without its query string and headers', async () => {
	const apiUser = await signInUser(server);

	await apiUser.get('/me?name=Moreau');

	expect(logEntries.at(-1).req).toEqual({ id: expect.anything(), method: 'GET', path: '/me' });
});

test('signing in logs no address, code or token', async () => {
	const email = createUniqueEmail();

	const code = await requestSignInCode(server, email);
	const { token } = (await createApiClient(server).post('/auth/verify', { email, code })).body;
	await createApiClient(server, token).get('/me').expect(200);

	expect(findLoggedValues([email, code, token])).toEqual([]);
});

test('pushing and pulling records logs none of their values', async () => {
	const { owner, space, patient } = await createPractice(server);

	const note = await pushRecord(owner, space, 'note', buildNote({ patientId: patient.id }));
	await pullAll(owner);

	expect(findLoggedValues([patient.lastName, patient.birthDate, note.text])).toEqual([]);
});

test('a rejected change logs none of its values', async () => {
	const { owner, space } = await createPractice(server);
	const values = buildPatient({ birthDate: '2999-01-01' });

	await pushChanges(owner, [buildCreate(space, 'patient', values)]);

	expect(findLoggedValues([values.lastName, values.birthDate])).toEqual([]);
});

test('a malformed body is not logged', async () => {
	const apiUser = await signInUser(server);

	await apiUser.post('/sync/push').type('json').send('{"lastName": Moreau').expect(400);

	expect(findLoggedValues(['Moreau'])).toEqual([]);
});

test('a row that the database refuses is logged by its constraint only', async () => {
	const { owner, space, patient } = await createPractice(server);
	const values = buildNote({ patientId: patient.id, text: 'Chest pain' });
	await server.pool.query(
		"ALTER TABLE notes ADD CONSTRAINT test_fault CHECK (text <> 'Chest pain')",
	);

	await owner.post('/sync/push', { changes: [buildCreate(space, 'note', values)] });

	expect(findLoggedValues(['test_fault', 'Chest pain'])).toEqual(['test_fault']);
});

test('a value that a database error quotes is not logged', async () => {
	const error = await server.pool.query('SELECT $1::uuid', ['Moreau']).catch((cause) => cause);

	expect(error.message).toContain('Moreau');
	expect(JSON.stringify(serializeError(error))).not.toContain('Moreau');
});
