import { z } from 'zod';
import {
	createNullableTextSchema,
	createOptionalTextSchema,
	createRequiredTextSchema,
	createSetSchema,
	dateSchema,
} from './fields.js';

export const SEXES = ['f', 'm', 'other', 'unknown'];
const MAX_AGE_YEARS = 130;

/** The rules that do not depend on the current date. Forms use `createPatientSchema`. */
export const patientSchema = z.object({
	lastName: createRequiredTextSchema(100),
	firstName: createRequiredTextSchema(100),
	birthDate: dateSchema,
	sex: z.enum(SEXES, 'required'),
	recordNumber: createNullableTextSchema(60),
	allergies: createSetSchema(createRequiredTextSchema(200), 100),
	hasNoKnownAllergies: z.boolean().default(false),
	contacts: createOptionalTextSchema(5000),
});

/** Returns the error code for `birthDate` on `currentDate` (both `YYYY-MM-DD`), or null. */
export function getBirthDateError(birthDate, currentDate) {
	if (birthDate > currentDate) return 'birth_date_in_future';
	const cutoffYear = Number(currentDate.slice(0, 4)) - MAX_AGE_YEARS - 1;
	return birthDate <= `${cutoffYear}${currentDate.slice(4)}` ? 'birth_date_too_old' : null;
}

/** Returns `patientSchema` with the birth date checked against `currentDate` (`YYYY-MM-DD`). */
export function createPatientSchema(currentDate) {
	return patientSchema.extend({
		birthDate: dateSchema.superRefine((birthDate, context) => {
			const message = getBirthDateError(birthDate, currentDate);
			if (message) context.addIssue({ code: 'custom', message });
		}),
	});
}
