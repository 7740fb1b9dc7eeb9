import { buildAppointments } from './appointments.mjs';
import { seedAttachments } from './attachments.mjs';
import { buildConsultations } from './consultations.mjs';
import { seedDevices } from './devices.mjs';
import { seedEdits } from './edits.mjs';
import { buildEvaluations } from './evaluations.mjs';
import { buildNotes } from './notes.mjs';
import { seedOpenings } from './openings.mjs';
import { buildPatients } from './patients.mjs';
import { seedPractice } from './practice.mjs';
import { pushRecords } from './pushRecords.mjs';
import { seedDeletedPatient, seedInvitation } from './sharing.mjs';
import { seedSubscriptions } from './subscriptions.mjs';
import { buildTemplates } from './templates.mjs';
import { buildTreatments } from './treatments.mjs';

/**
 * Pushed in this order. Each returns `[{ entity, key, payload, createdAt, author }]`: the record's
 * id is `getSeedId(entity, key)`, and `author` names a test login (default 'owner').
 */
export const RECORD_BUILDERS = [
	buildPatients,
	buildEvaluations,
	buildTemplates,
	buildConsultations,
	buildNotes,
	buildAppointments,
	buildTreatments,
];

/** Seeds the test logins, their space and their subscriptions, and returns `{ space, users }`. */
export async function seedDemoAccounts({ pool, store }) {
	const practice = await seedPractice(pool);
	await seedSubscriptions({ pool, store }, practice);
	return practice;
}

/** Adds whatever the demo practice lacks, and leaves edited and deleted records as they are. */
export async function seedDemoPractice({ pool, catalogue, apiUrl, store }) {
	const practice = await seedDemoAccounts({ pool, store });
	for (const buildRecords of RECORD_BUILDERS) {
		const records = buildRecords({ catalogue, users: practice.users });
		// Not fatal: a developer may have deleted the record's patient or removed its author.
		for (const { entity, key, error } of await pushRecords({ pool, apiUrl }, practice, records)) {
			console.warn(`Seed record ${entity} ${key} was rejected: ${error.code} (${error.message})`);
		}
	}
	await seedEdits({ pool, apiUrl }, practice);
	await seedOpenings(pool, practice);
	await seedAttachments({ pool, apiUrl }, practice);
	await seedDeletedPatient({ pool, apiUrl }, practice);
	await seedInvitation(pool, practice);
	await seedDevices(pool, practice);
	return practice;
}
