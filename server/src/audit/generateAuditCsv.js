import { buildCsvRow, formatCsv, formatCsvRows } from '@curvalis/domain/csv/formatCsv';
import { SECTIONS } from '@curvalis/domain/permissions/permissions';
import { listAuditEvents } from './auditQueries.js';

export const EXPORT_BATCH_SIZE = 2000;

function formatPermissions({ permissions }) {
	return SECTIONS.map((section) => `${section}:${permissions[section]}`).join(' ');
}

const COLUMNS = {
	'Time (UTC)': (event) => event.occurredAt.toISOString(),
	'Received (UTC)': (event) => event.receivedAt.toISOString(),
	Member: (event) => event.actorName,
	'Member e-mail': (event) => event.actorEmail,
	'Member id': (event) => event.actorId,
	Kind: (event) => event.kind,
	Action: (event) => event.action,
	'Patient id': (event) => event.patientId,
	'Record type': (event) => event.entity,
	'Record id': (event) => event.entityId,
	'Changed fields': (event) => event.changedFields?.join(' '),
	'Affected member': (event) => event.memberName ?? event.invitedEmail,
	'Affected member id': (event) => event.memberId,
	Role: (event) => event.access?.role,
	Permissions: (event) => event.access && formatPermissions(event.access),
};

/** Yields the CSV of the matching events. It holds no connection while the reader is slow. */
export async function* generateAuditCsv(pool, { spaceId, filter }) {
	yield formatCsv(Object.keys(COLUMNS));
	let events = [];
	do {
		const before = events.at(-1);
		events = await listAuditEvents(pool, { spaceId, filter, before, limit: EXPORT_BATCH_SIZE });
		yield formatCsvRows(events.map((event) => buildCsvRow(COLUMNS, event)));
	} while (events.length === EXPORT_BATCH_SIZE);
}
