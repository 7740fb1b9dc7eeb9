import { setSubscription } from '../../../../test/support/apiUsers.js';
import { buildCreate, pullAll, pushChanges, pushRecord } from '../../../../test/support/changes.js';
import { buildEvaluation, buildTemplate } from '../../../../test/support/factories.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
});
afterAll(() => server.stop());

async function pushTemplateWithEvaluation() {
	const templateChange = buildCreate(space, 'template', buildTemplate());
	const values = {
		patientId: patient.id,
		templateId: templateChange.entityId,
		answers: { pain: 14 },
	};
	const evaluationChange = buildCreate(space, 'evaluation', buildEvaluation(values));
	const results = await pushChanges(owner, [templateChange, evaluationChange]);
	return results.map(({ status }) => status);
}

test('keeps both versions when two members publish at once', async () => {
	const member = await createMember(server, space, { evaluations: 'edit' });
	await setSubscription(server, owner, { status: 'active' });
	await setSubscription(server, member, { status: 'active' });
	const { id } = await pushRecord(owner, space, 'template', buildTemplate());
	const nextVersion = buildTemplate({ familyId: id, baseTemplateId: id });

	await Promise.all(
		[owner, member].map((user) => pushRecord(user, space, 'template', nextVersion)),
	);

	expect((await pullAll(member)).records.template).toMatchObject([
		{ versionNumber: 1 },
		{ versionNumber: 2, baseTemplateId: id },
		{ versionNumber: 3, baseTemplateId: id },
	]);
});

test('accepts a former subscriber’s template together with an evaluation that uses it', async () => {
	await setSubscription(server, owner, { status: 'expired' });

	expect(await pushTemplateWithEvaluation()).toEqual(['applied', 'applied']);
});

test('accepts a template that was published offline before the subscription expired', async () => {
	await setSubscription(server, owner, { status: 'expired', expiresAt: new Date('2026-01-10') });
	const change = buildCreate(space, 'template', buildTemplate());

	const [result] = await pushChanges(owner, [{ ...change, createdAt: '2026-01-09T09:00:00Z' }]);

	expect(result.status).toBe('applied');
});

test('rejects a former subscriber’s template that no evaluation uses', async () => {
	await setSubscription(server, owner, { status: 'expired' });

	const [result] = await pushChanges(owner, [buildCreate(space, 'template', buildTemplate())]);

	expect(result.error.code).toBe('subscription_required');
});

test('rejects the template of a user who never subscribed, even with an evaluation', async () => {
	expect(await pushTemplateWithEvaluation()).toEqual(['rejected', 'rejected']);
});

describe('a template from another client', () => {
	const ITEM = { key: 'q1', label: 'Pain', options: [], min: null, max: null, required: true };

	beforeEach(() => setSubscription(server, owner, { status: 'active' }));

	test.each([
		['a specialty of its own', { specialty: 'Podiatry' }],
		['a number item without limits', { items: [{ ...ITEM, type: 'number' }] }],
		['a hyphen in an item key', { items: [{ ...ITEM, type: 'number', key: 'pain-at-rest' }] }],
		['one option', { items: [{ ...ITEM, type: 'multi', options: [{ label: 'A', points: 1 }] }] }],
	])('is stored unchanged with %s', async (_description, fields) => {
		const template = await pushRecord(owner, space, 'template', buildTemplate(fields));

		expect(template).toMatchObject(fields);
	});

	test('gets a No and a Yes without points for a yesno item that has no options', async () => {
		const items = [{ ...ITEM, type: 'yesno' }];

		const template = await pushRecord(owner, space, 'template', buildTemplate({ items }));

		expect(template.items[0].options).toEqual([
			{ label: 'No', points: 0 },
			{ label: 'Yes', points: 0 },
		]);
	});
});
