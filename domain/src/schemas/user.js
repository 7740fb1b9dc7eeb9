import { z } from 'zod';
import { createNameSchema } from './name.js';

export const PROFESSIONS = [
	'physician',
	'nurse',
	'physiotherapist',
	'psychologist',
	'occupationalTherapist',
	'speechTherapist',
	'midwife',
	'pharmacist',
	'dietitian',
	'medicalAssistant',
	'other',
];

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;

/** Parses to the lower-case address, which is the form that identifies an account. */
export const emailSchema = z
	.string('required')
	.trim()
	.toLowerCase()
	.min(1, 'required')
	.max(MAX_EMAIL_LENGTH, 'too_long')
	.pipe(z.email('invalid_email'));

export const signInCodeSchema = z
	.string('required')
	.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'incomplete_code');

export const codeRequestSchema = z.object({ email: emailSchema });

export const profileSchema = z.object({
	displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
	profession: z.enum(PROFESSIONS, 'required'),
});
