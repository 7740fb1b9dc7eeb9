import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { changeAccess, createSpace, signInUser } from '../support/apiUsers.js';
import { buildCreate, buildDelete, buildUpdate, pullAll, pushChanges } from '../support/changes.js';
import { buildEvaluation, buildPatient } from '../support/factories.js';
import { MARKED_FIELDS, createMarkedSpace, findMarkers } from '../support/markedSpace.js';
import { createMember } from '../support/practice.js';
import { startTestServer } from '../support/testServer.js';

let server;
let owner;
let space;
let records;
let conflicts;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, records, conflicts } = await createMarkedSpace(
		server,
		await signInUser(server),
	));
});
afterAll(() => server.stop());

/** Returns an update that changes nothing for each record, which asks for its server copy. */
function buildEmptyUpdates() {
	const entities = [...Object.keys(MARKED_FIELDS), 'evaluation', 'template'];
	return [
		...entities.map((entity) => buildUpdate(entity, records[entity], {})),
		...conflicts.map((conflict) => buildUpdate('conflict', conflict, {})),
	];
}

test('a patient stub has no field to search or to derive a priority from', async () => {
	const member = await createMember(server, space, { notes: 'edit' });

	const pull = await pullAll(member);

	const stub = pull.records.patient.find(({ id }) => id === records.patient.id);
	expect(Object.keys(stub).sort()).toEqual(['deletedAt', 'id', 'spaceId', 'version']);
});

test('a high-priority evaluation sends nothing to a member with evaluations=none', async () => {
	const permissions = { ...buildUniformPermissions('edit'), evaluations: 'none' };
	const member = await createMember(server, space, permissions);
	const { cursor } = await pullAll(member);
	await pushChanges(owner, [buildCreate(space, 'evaluation', records.evaluation)]);

	const pull = await pullAll(member, cursor);

	expect(Object.values(pull.records).flat()).toEqual([]);
});

test('a conflict on the answers of an evaluation is hidden with evaluations=none', async () => {
	const permissions = { ...buildUniformPermissions('edit'), evaluations: 'none' };
	const member = await createMember(server, space, permissions);

	const pull = await pullAll(member);

	expect(pull.records.conflict.map(({ entity }) => entity)).not.toContain('evaluation');
});

describe('a replayed push', () => {
	test('returns only the sections that the member still views', async () => {
		const member = await createMember(server, space, buildUniformPermissions('edit'));
		const changes = buildEmptyUpdates();
		await pushChanges(member, changes);
		await changeAccess(owner, space, member, { permissions: { calendar: 'view' } });

		const results = await pushChanges(member, changes);

		expect(findMarkers(results)).toEqual(['calendar']);
	});

	test('returns nothing to a member who has since been removed', async () => {
		const member = await createMember(server, space, buildUniformPermissions('edit'));
		const changes = buildEmptyUpdates();
		await pushChanges(member, changes);
		await owner.delete(`/spaces/${space.id}/members/${member.user.id}`);

		const results = await pushChanges(member, changes);

		expect(results.filter(({ record }) => record)).toEqual([]);
	});

	test("with the owner's change ids returns no hidden content to a member", async () => {
		const member = await createMember(server, space, {});
		const changes = buildEmptyUpdates();
		await pushChanges(owner, changes);

		const results = await pushChanges(member, changes);

		expect(findMarkers(results)).toEqual([]);
	});
});

describe('ids from another space', () => {
	test.each(['update', 'delete'])('give no server copy as the target of %s', async (op) => {
		const outsider = await signInUser(server);
		const { id: spaceId } = await createSpace(outsider);
		const changes = buildEmptyUpdates().map((change) => ({ ...change, spaceId, op }));

		const results = await pushChanges(outsider, changes);

		expect(results.filter(({ status, record }) => status !== 'rejected' || record)).toEqual([]);
	});

	test('cannot score an evaluation with a custom template', async () => {
		const outsider = await signInUser(server);
		const otherSpace = await createSpace(outsider);
		const patientCreate = buildCreate(otherSpace, 'patient', buildPatient());
		const values = buildEvaluation({ ...records.evaluation, patientId: patientCreate.entityId });

		const [, result] = await pushChanges(outsider, [
			patientCreate,
			buildCreate(otherSpace, 'evaluation', values),
		]);

		expect(result.error.code).toBe('validation_failed');
	});
});

test('a change to a deleted record returns none of its content to a member', async () => {
	const member = await createMember(server, space, buildUniformPermissions('edit'));

	const results = await pushChanges(member, [
		buildUpdate('patient', records.deletedPatient, {}),
		buildDelete('patient', records.deletedPatient),
		buildUpdate('note', records.deletedPatientNote, {}),
		buildUpdate('note', records.deletedNote, {}),
	]);

	expect(findMarkers(results)).toEqual([]);
});

test('a correct and a wrong guess at a hidden value get the same result', async () => {
	const member = await createMember(server, space, { notes: 'edit' });
	const buildGuess = (birthDate) => buildDelete('patient', { ...records.patient, birthDate });

	const [correctResult, wrongResult] = await pushChanges(member, [
		buildGuess(records.patient.birthDate),
		buildGuess('2001-01-01'),
	]);

	expect(wrongResult).toEqual({ ...correctResult, changeId: wrongResult.changeId });
});

test.each([{ sourceSections: [] }, { kind: 'document' }])(
	'a report cannot be shown to more members by changing it to %j',
	async (payload) => {
		const [result] = await pushChanges(owner, [
			buildUpdate('attachment', records.notesReport, payload),
		]);

		expect(result.error.code).toBe('validation_failed');
	},
);

test("a member's pull holds no address and no permissions of a colleague", async () => {
	const member = await createMember(server, space, {});

	const { spaces } = await pullAll(member);

	expect(Object.keys(spaces[0].members[0]).sort()).toEqual([
		'displayName',
		'profession',
		'role',
		'userId',
	]);
});
