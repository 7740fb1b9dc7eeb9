import { z } from 'zod';
import {
	createNullableTextSchema,
	createOptionalTextSchema,
	createRequiredTextSchema,
	createSetSchema,
	dateSchema,
	idSchema,
	instantSchema,
} from './fields.js';

const TREATMENT_STATUSES = ['active', 'stopped'];
export const MIN_DRUG_SEARCH_LENGTH = 3;

/** The text for which the drug lookup gives suggestions. */
export const drugSearchTextSchema = z.string().trim().min(MIN_DRUG_SEARCH_LENGTH).max(100);

/** The allergies that the prescriber was warned of. The server sets the record's `acknowledgedBy`. */
const allergyAcknowledgementSchema = z.object({
	allergies: createSetSchema(createRequiredTextSchema(200), 100),
	acknowledgedAt: instantSchema,
});

export const treatmentSchema = z
	.object({
		patientId: idSchema,
		drugName: createRequiredTextSchema(1000),
		rxcui: createNullableTextSchema(20),
		ingredients: createSetSchema(createRequiredTextSchema(300), 50),
		dose: createOptionalTextSchema(200),
		route: createOptionalTextSchema(200),
		frequency: createOptionalTextSchema(200),
		allergyAcknowledgement: allergyAcknowledgementSchema.nullable().default(null),
		startDate: dateSchema,
		endDate: dateSchema.nullable().default(null),
		status: z.enum(TREATMENT_STATUSES, 'required').default('active'),
	})
	.refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
		path: ['endDate'],
		error: 'end_before_start',
	});
