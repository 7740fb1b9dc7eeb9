import {
	MAX_DEVICE_EVENTS_PER_REQUEST,
	auditFilterSchema,
	deviceEventSchema,
} from '@curvalis/domain/schemas/audit';
import { Router } from 'express';
import { z } from 'zod';
import { parsePathIds } from '../http/parsePathIds.js';
import { sendChunks } from '../http/sendChunks.js';
import { requireOwner } from '../members/spaceAccess.js';
import { auditCursorSchema, formatAuditCursor } from './auditCursor.js';
import { listAuditActors, listAuditEvents } from './auditQueries.js';
import { createReceiveDeviceEvents } from './createReceiveDeviceEvents.js';
import { generateAuditCsv } from './generateAuditCsv.js';
import { recordAuditEvent } from './recordAuditEvent.js';

export const AUDIT_PAGE_SIZE = 50;

const listQuerySchema = auditFilterSchema.extend({ cursor: auditCursorSchema.optional() });

const deviceEventsSchema = z.object({
	events: z.array(z.unknown()).max(MAX_DEVICE_EVENTS_PER_REQUEST).pipe(z.array(deviceEventSchema)),
});

export function createAuditRouter({ pool }) {
	const receiveDeviceEvents = createReceiveDeviceEvents({ pool });
	const router = Router();

	router.post('/spaces/:spaceId/audit-events', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		const { events } = deviceEventsSchema.parse(request.body);
		await receiveDeviceEvents({ spaceId, userId: request.user.id, events });
		response.status(204).end();
	});

	router.get('/spaces/:spaceId/audit-events', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		const { cursor, ...filter } = listQuerySchema.parse(request.query);
		await requireOwner(pool, { spaceId, userId: request.user.id });

		const limit = AUDIT_PAGE_SIZE + 1;
		const rows = await listAuditEvents(pool, { spaceId, filter, before: cursor, limit });
		const events = rows.slice(0, AUDIT_PAGE_SIZE);
		const nextCursor = rows.length === limit ? formatAuditCursor(events.at(-1)) : null;
		response.json({ events, nextCursor });
	});

	router.get('/spaces/:spaceId/audit-events/export', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		const filter = auditFilterSchema.parse(request.query);
		const actorId = request.user.id;
		await requireOwner(pool, { spaceId, userId: actorId });

		const { patientId } = filter;
		await recordAuditEvent(pool, { spaceId, actorId, action: 'audit_log_exported', patientId });
		response.attachment('audit-log.csv');
		await sendChunks(response, generateAuditCsv(pool, { spaceId, filter }));
	});

	router.get('/spaces/:spaceId/audit-actors', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		await requireOwner(pool, { spaceId, userId: request.user.id });
		response.json({ actors: await listAuditActors(pool, spaceId) });
	});

	return router;
}
