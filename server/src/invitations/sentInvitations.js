import { getEffectivePermissions } from '@curvalis/domain/permissions/permissions';
import { INVITATION_LIFETIME_DAYS } from '@curvalis/domain/schemas/membership';
import { millisecondsInDay } from 'date-fns/constants';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { HttpError } from '../http/HttpError.js';
import { findMemberByEmail } from '../members/memberQueries.js';
import { withOwnedSpaceLock } from '../members/spaceAccess.js';
import {
	findUnansweredInvitation,
	setInvitationStatus,
	upsertInvitation,
} from './invitationQueries.js';

export async function requireSentInvitation(database, { spaceId, invitationId, now }) {
	const invitation = await findUnansweredInvitation(database, { invitationId, now });
	if (invitation?.spaceId !== spaceId) {
		const message = `Space ${spaceId} has no unanswered invitation ${invitationId}`;
		throw new HttpError(404, 'not_found', message);
	}
	return invitation;
}

async function saveInvitation(client, { spaceId, actorId, email, role, permissions, now }) {
	const access = { role, permissions: getEffectivePermissions({ role, permissions }) };
	const invitationId = await upsertInvitation(client, {
		spaceId,
		email,
		...access,
		inviterId: actorId,
		expiresAt: new Date(now.getTime() + INVITATION_LIFETIME_DAYS * millisecondsInDay),
	});
	await recordAuditEvent(client, {
		spaceId,
		actorId,
		action: 'invitation_sent',
		invitationId,
		access,
	});
	return findUnansweredInvitation(client, { invitationId, now });
}

/** Returns the invitation, which replaces an unanswered one to the same address. */
export function createInvitation(pool, { spaceId, actorId, email, role, permissions, now }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		if (await findMemberByEmail(client, { spaceId, email })) {
			throw new HttpError(409, 'already_member', `email belongs to a member of space ${spaceId}`);
		}
		return saveInvitation(client, { spaceId, actorId, email, role, permissions, now });
	});
}

/** Restarts the lifetime of a pending or expired invitation, and returns it. */
export function renewInvitation(pool, { spaceId, actorId, invitationId, now }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		const invitation = await requireSentInvitation(client, { spaceId, invitationId, now });
		return saveInvitation(client, { ...invitation, actorId, now });
	});
}

export function revokeInvitation(pool, { spaceId, actorId, invitationId, now }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		await requireSentInvitation(client, { spaceId, invitationId, now });
		await setInvitationStatus(client, invitationId, 'revoked');
		await recordAuditEvent(client, {
			spaceId,
			actorId,
			action: 'invitation_revoked',
			invitationId,
		});
	});
}
