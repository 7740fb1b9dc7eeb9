import { randomUUID } from 'node:crypto';
import { buildOpening, readAuditEvents, sendDeviceEvents } from '../../../../test/support/audit.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { AUDIT_PAGE_SIZE } from '../auditRoutes.js';
import { MAX_FORMER_MEMBER_REQUESTS_PER_DAY } from '../createReceiveDeviceEvents.js';
import { EXPORT_BATCH_SIZE } from '../generateAuditCsv.js';
import { recordAuditEvents } from '../recordAuditEvent.js';

const PAST_TIME = '2025-03-03T09:00:00.000Z';

let server;
let owner;
let space;
let patient;
let member;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	member = await createMember(server, space, { notes: 'view' });
});
afterAll(() => server.stop());

const readOpenings = (filter) => readAuditEvents(owner, space, { kind: 'opening', ...filter });
const sendOpening = (fields) => sendDeviceEvents(member, space, [buildOpening(patient, fields)]);
const removeMember = () => owner.delete(`/spaces/${space.id}/members/${member.user.id}`);

/** Every opening has the same time, and a patient id of its own. */
function insertOpenings(openingCount) {
	const events = Array.from({ length: openingCount }, () =>
		buildOpening({ id: randomUUID() }, { occurredAt: PAST_TIME }),
	);
	return recordAuditEvents(server.pool, { spaceId: space.id, actorId: member.user.id }, events);
}

test.each([
	"UPDATE audit_events SET actor_name = 'Someone Else'",
	'DELETE FROM audit_events',
	'TRUNCATE audit_events',
])('PostgreSQL refuses %s', async (statement) => {
	await expect(server.pool.query(statement)).rejects.toThrow('audit_events is append-only');
});

describe('an event from a device', () => {
	test("keeps the device's time", async () => {
		await sendOpening({ occurredAt: PAST_TIME });

		expect(await readOpenings()).toMatchObject([
			{ actorId: member.user.id, patientId: patient.id, occurredAt: PAST_TIME },
		]);
	});

	test('gets the time of its arrival when the device clock is fast', async () => {
		await sendOpening({ occurredAt: '2999-01-01T00:00:00.000Z' });

		const [event] = await readOpenings();

		expect(event.occurredAt).toBe(event.receivedAt);
	});

	test('is recorded once when it is sent twice', async () => {
		const id = randomUUID();

		await Promise.all([sendOpening({ id }).expect(204), sendOpening({ id }).expect(204)]);

		expect(await readOpenings()).toHaveLength(1);
	});

	test('cannot have an action that the server records', async () => {
		expect((await sendOpening({ action: 'member_removed' })).status).toBe(400);
	});

	test('is recorded after its member was removed', async () => {
		await removeMember();

		await sendOpening();

		expect(await readOpenings()).toHaveLength(1);
	});

	test('is rate-limited after its member was removed', async () => {
		await removeMember();
		await Promise.all(
			Array.from({ length: MAX_FORMER_MEMBER_REQUESTS_PER_DAY }, () => sendOpening()),
		);

		expect((await sendOpening()).status).toBe(429);
	});
});

describe('reading the log', () => {
	const requestPage = (query) => owner.get(`/spaces/${space.id}/audit-events`).query(query);

	test('patientId leaves out other patients and the events of the space', async () => {
		await sendOpening({ patientId: randomUUID() });

		const events = await readAuditEvents(owner, space, { patientId: patient.id });

		expect(events).toMatchObject([{ action: 'record_created' }]);
	});

	test('actorId leaves out other members', async () => {
		await sendOpening();

		const events = await readAuditEvents(owner, space, { actorId: member.user.id });

		expect(events).toMatchObject([{ action: 'patient_opened' }]);
	});

	test('from is inclusive and to is exclusive', async () => {
		const times = ['02', '03', '04'].map((day) => `2025-03-${day}T00:00:00.000Z`);
		await Promise.all(times.map((occurredAt) => sendOpening({ occurredAt })));

		const events = await readOpenings({ from: times[1], to: times[2] });

		expect(events).toMatchObject([{ occurredAt: times[1] }]);
	});

	test('events with the same time each appear on exactly one page', async () => {
		await insertOpenings(AUDIT_PAGE_SIZE + 1);
		const firstPage = (await requestPage({ kind: 'opening' })).body;

		const lastPage = (await requestPage({ kind: 'opening', cursor: firstPage.nextCursor })).body;

		expect(lastPage).toEqual({ events: [expect.any(Object)], nextCursor: null });
		expect(firstPage.events).not.toContainEqual(lastPage.events[0]);
	});

	test.each([{ cursor: 'next' }, { kind: 'unknown' }, { from: 'yesterday' }])(
		'the query %j gives 400',
		async (query) => {
			expect((await requestPage(query)).status).toBe(400);
		},
	);

	test('the actors include a member who has deleted their account', async () => {
		await member.delete('/me', { email: member.user.email }).expect(204);

		const response = await owner.get(`/spaces/${space.id}/audit-actors`);

		expect(response.body.actors).toEqual([
			{ userId: owner.user.id, displayName: owner.user.displayName, isMember: true },
			{ userId: member.user.id, displayName: member.user.displayName, isMember: false },
		]);
	});
});

describe('the CSV export', () => {
	async function readCsvLines(filter) {
		const response = await owner.get(`/spaces/${space.id}/audit-events/export`).query(filter);
		return response.text.trimEnd().split('\r\n').slice(1);
	}

	test('has one line for each matching event, across batches', async () => {
		await insertOpenings(EXPORT_BATCH_SIZE + 1);

		const lines = await readCsvLines({ kind: 'opening' });

		expect([lines.length, new Set(lines).size]).toEqual([
			EXPORT_BATCH_SIZE + 1,
			EXPORT_BATCH_SIZE + 1,
		]);
	});

	test('escapes a member name that is a formula', async () => {
		await member.patch('/me', { displayName: '=1+1' }).expect(200);
		await sendOpening();

		const [line] = await readCsvLines({ kind: 'opening' });

		expect(line).toContain(`,"'=1+1",`);
	});

	test('is itself recorded', async () => {
		await readCsvLines({ patientId: patient.id });

		const events = await readAuditEvents(owner, space, { kind: 'export' });

		expect(events).toMatchObject([{ action: 'audit_log_exported', patientId: patient.id }]);
	});
});
