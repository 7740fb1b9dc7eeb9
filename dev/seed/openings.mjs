import { recordAuditEvents } from '@curvalis/server/audit/recordAuditEvent';
import { addMinutes } from 'date-fns';
import { getPatientId } from './patients.mjs';
import { getPastInstant, getSeedId } from './seedValues.mjs';

/** Test login to rows of patient key, days ago, and minutes after that day's morning visit. */
const OPENINGS = {
	owner: [
		['moreau', 1, 281],
		['quinn', 1, 274],
		['moreau', 2, 358],
		['papadakis', 3, 436],
		['haddad', 5, 229],
	],
	member: [
		['bauer', 1, 395],
		['moreau', 2, 74],
		['bauer', 4, -4],
	],
	readonly: [
		['moreau', 1, 452],
		['haddad', 1, 38],
		['thompson', 2, 131],
		['moreau', 6, 17],
	],
};

/** Adds a week of openings to the audit log, once: the event ids are the same on every run. */
export async function seedOpenings(pool, { space, users }) {
	for (const [loginName, rows] of Object.entries(OPENINGS)) {
		const events = rows.map(([patientKey, dayCount, minuteCount]) => ({
			action: 'patient_opened',
			patientId: getPatientId(patientKey),
			occurredAt: addMinutes(getPastInstant(dayCount), minuteCount),
			deviceEventId: getSeedId('opening', patientKey, dayCount),
		}));
		await recordAuditEvents(pool, { spaceId: space.id, actorId: users[loginName].id }, events);
	}
}
