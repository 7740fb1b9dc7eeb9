import { getDateInterval } from '@curvalis/domain/calendar/localTime';

/** `actor` is an item of `fetchAuditActors`. The dates are local and inclusive. */
export const EMPTY_AUDIT_FILTER = { kind: null, actor: null, firstDate: null, lastDate: null };

/** Returns the query parameters of the audit routes. */
export function buildAuditParameters({ kind, actor, firstDate, lastDate }, patientId) {
	return {
		...(patientId && { patientId }),
		...(kind && { kind }),
		...(actor && { actorId: actor.userId }),
		...(firstDate && { from: getDateInterval(firstDate).start }),
		...(lastDate && { to: getDateInterval(lastDate).end }),
	};
}
