import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';

/** The users of the demo practice. They sign in like anyone else, with an e-mailed code. */
export const TEST_LOGINS = {
	owner: {
		email: 'sofia@example.org',
		displayName: 'Dr Sofia Marin',
		profession: 'physician',
		description: 'owner, with Premium',
	},
	member: {
		email: 'jonas@example.org',
		displayName: 'Jonas Lind',
		profession: 'physiotherapist',
		description: 'member: treatments hidden, identity and notes view only',
		role: 'member',
		permissions: {
			identity: 'view',
			treatments: 'none',
			consultations: 'edit',
			notes: 'view',
			evaluations: 'edit',
			documents: 'edit',
			calendar: 'edit',
		},
	},
	readonly: {
		email: 'amira@example.org',
		displayName: 'Amira Benali',
		profession: 'nurse',
		description: 'read-only member',
		role: 'readonly',
		permissions: buildUniformPermissions('view'),
	},
	invitee: {
		email: 'noah@example.org',
		displayName: 'Noah Weiss',
		profession: 'psychologist',
		description: 'invited, and has not answered yet',
		role: 'member',
		permissions: {
			...buildUniformPermissions('edit'),
			identity: 'view',
			treatments: 'view',
			documents: 'none',
		},
	},
};
