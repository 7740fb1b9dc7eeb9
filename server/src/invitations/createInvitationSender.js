import { secondsInDay } from 'date-fns/constants';
import { createRateLimit } from '../http/createRateLimit.js';
import { requireOwner } from '../members/spaceAccess.js';
import { buildInvitationMail } from './buildInvitationMail.js';
import { createInvitation, renewInvitation, requireSentInvitation } from './sentInvitations.js';

export const MAX_DAILY_MAILS_PER_SENDER = 200;
export const MAX_DAILY_MAILS_PER_RECIPIENT = 5;

/**
 * Saves invitations and mails them within the rate limits. The mail follows the commit, so that a
 * slow SMTP server never holds a space's lock. If it fails, the invitation stays valid.
 */
export function createInvitationSender({ pool, mailer, clock }) {
	const mailsPerSender = createRateLimit({
		pool,
		name: 'invitation_mails_per_sender',
		limit: MAX_DAILY_MAILS_PER_SENDER,
		windowSeconds: secondsInDay,
	});
	const mailsPerRecipient = createRateLimit({
		pool,
		name: 'invitation_mails_per_recipient',
		limit: MAX_DAILY_MAILS_PER_RECIPIENT,
		windowSeconds: secondsInDay,
	});

	async function countMail({ actorId, email }) {
		// Keyed by sender too, so that nobody can block other people's invitations to an address.
		await mailsPerRecipient.consume(`${actorId}/${email}`);
		await mailsPerSender.consume(actorId);
	}

	async function sendInvitation({ spaceId, actorId, ...values }) {
		await requireOwner(pool, { spaceId, userId: actorId });
		await countMail({ actorId, email: values.email });
		const now = clock.now();
		const invitation = await createInvitation(pool, { spaceId, actorId, ...values, now });
		await mailer.sendMail(buildInvitationMail(invitation));
		return invitation;
	}

	async function resendInvitation({ spaceId, actorId, invitationId }) {
		await requireOwner(pool, { spaceId, userId: actorId });
		const now = clock.now();
		const { email } = await requireSentInvitation(pool, { spaceId, invitationId, now });
		await countMail({ actorId, email });
		const invitation = await renewInvitation(pool, { spaceId, actorId, invitationId, now });
		await mailer.sendMail(buildInvitationMail(invitation));
		return invitation;
	}

	return { sendInvitation, resendInvitation };
}
