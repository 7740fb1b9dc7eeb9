import { INVITATION_LIFETIME_DAYS } from '@curvalis/domain/schemas/membership';
import escapeHtml from 'escape-html';

/**
 * Anyone can choose a display name and a space name, so the subject holds neither, and the body
 * gives the inviter's verified address beside them.
 */
export function buildInvitationMail({ email, spaceName, inviterName, inviterEmail }) {
	const inviter = inviterName ? `${inviterName} (${inviterEmail})` : inviterEmail;
	const paragraphs = [
		`${inviter} has invited you to the space “${spaceName}” on Curvalis, where colleagues share patient records.`,
		`To accept or decline, open the Curvalis app and sign in as ${email}. If you have no account yet, signing in creates one.`,
		`The invitation expires in ${INVITATION_LIFETIME_DAYS} days. If you do not know the sender, you can ignore this message.`,
	];
	return {
		to: email,
		subject: 'You are invited to a space on Curvalis',
		text: `${paragraphs.join('\n\n')}\n`,
		html: `<div style="font-family: system-ui, sans-serif; font-size: 16px; max-width: 480px">
	${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('\n\t')}
</div>`,
	};
}
