import { addMember, createSpace, signInUser } from './apiUsers.js';
import { pushRecord } from './changes.js';
import { buildPatient } from './factories.js';

/** Creates a new owner with a space that holds one patient. */
export async function createPractice(server) {
	const owner = await signInUser(server);
	const space = await createSpace(owner);
	const patient = await pushRecord(owner, space, 'patient', buildPatient());
	return { owner, space, patient };
}

/** Creates a new user who is a member of `space`. */
export async function createMember(server, space, permissions, role = 'member') {
	const member = await signInUser(server);
	await addMember(server, space, member, { role, permissions });
	return member;
}

/** Adds "Jonas Lind" to `space`, with view on identity and `permissions`. */
export async function createColleague(server, space, permissions = { notes: 'edit' }) {
	const colleague = await signInUser(server, { displayName: 'Jonas Lind' });
	await addMember(server, space, colleague, { permissions: { identity: 'view', ...permissions } });
	return colleague;
}
