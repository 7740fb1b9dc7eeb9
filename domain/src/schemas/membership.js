import { z } from 'zod';
import { LEVELS, SECTIONS } from '../permissions/permissions.js';
import { emailSchema } from './user.js';

export const INVITATION_LIFETIME_DAYS = 14;

/** The owner role changes hands only through an ownership offer. */
export const ASSIGNABLE_ROLES = ['member', 'readonly'];

const levelSchema = z.enum(LEVELS).default('none');

/** What an owner grants to one member. A section that is omitted is hidden. */
export const accessSchema = z.object({
	role: z.enum(ASSIGNABLE_ROLES),
	permissions: z.strictObject(
		Object.fromEntries(SECTIONS.map((section) => [section, levelSchema])),
	),
});

export const invitationSchema = accessSchema.extend({ email: emailSchema });
