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

test('rejects a former subscriber’s template that no evaluation uses', async () => {
	await setSubscription(server, owner, { status: 'expired' });

	const [result] = await pushChanges(owner, [buildCreate(space, 'template', buildTemplate())]);

	expect(result.error.code).toBe('subscription_required');
});

test('rejects the template of a user who never subscribed, even with an evaluation', async () => {
	expect(await pushTemplateWithEvaluation()).toEqual(['rejected', 'rejected']);
});
