// What a subject may do with the fixture of markedSpace.js. Each row has a `name` and
// `isAllowed(rights)`. A new kind of content, change or route is a new row here.
import { SECTIONS } from '@curvalis/domain/permissions/permissions';
import { buildUpload } from '../support/attachments.js';
import { buildOpening, requestHistory, sendDeviceEvents } from '../support/audit.js';
import { buildCreate, buildDelete, buildRestore, buildUpdate } from '../support/changes.js';
import { requestPatientExport, requestSpaceExport } from '../support/exports.js';
import { buildPatient } from '../support/factories.js';
import {
	buildEditedValues,
	buildMarkedChildren,
	buildMarkedTemplate,
} from '../support/markedSpace.js';

const FLAG_TIME = '2026-11-03T09:00:00.000Z';

const requireView =
	(...sections) =>
	(rights) =>
		rights.canView(...sections);
const requireEdit =
	(...sections) =>
	(rights) =>
		rights.canEdit(...sections);
const isOwner = (rights) => rights.isOwner;
const isNobody = () => false;
const canViewAllergies = ({ canView }) => canView('identity') || canView('treatments');
const canEditNotesReport = ({ canEdit, canView }) => canEdit('documents') && canView('notes');

/** The markers that a subject may receive. Those of deleted notes have no row: nobody does. */
const MARKERS = [
	...SECTIONS.map((section) => ({ name: section, isAllowed: requireView(section) })),
	{ name: 'allergies', isAllowed: canViewAllergies },
	{ name: 'notesReport', isAllowed: requireView('documents', 'notes') },
	{ name: 'fullReport', isAllowed: requireView(...SECTIONS) },
	{ name: 'deletedPatient', isAllowed: isOwner },
];

export function listVisibleMarkers(rights) {
	const markers = MARKERS.filter(({ isAllowed }) => isAllowed(rights));
	return markers.map(({ name }) => name).sort();
}

/** Returns the rows that update and then delete the fixture's record `recordName`. */
function listEditRows(entity, isAllowed, recordName = entity) {
	return [
		{
			name: `update ${recordName}`,
			isAllowed,
			buildChange: ({ records: { [recordName]: record } }) =>
				buildUpdate(entity, record, buildEditedValues(entity, record)),
		},
		{
			name: `delete ${recordName}`,
			isAllowed: entity === 'patient' ? requireEdit(...SECTIONS) : isAllowed,
			buildChange: ({ records: { [recordName]: record } }) =>
				buildDelete(entity, { ...record, ...buildEditedValues(entity, record) }),
		},
	];
}

function listChildRows(entity, section) {
	const createRow = {
		name: `create ${entity}`,
		isAllowed: requireEdit(section),
		buildChange: ({ space, records }) =>
			buildCreate(space, entity, buildMarkedChildren(records)[entity]),
	};
	return [createRow, ...listEditRows(entity, requireEdit(section))];
}

function buildResolveRow(recordName, field, isAllowed) {
	function buildChange({ records, conflicts }) {
		const isTarget = (item) => item.entityId === records[recordName].id && item.field === field;
		return buildUpdate('conflict', conflicts.find(isTarget), { resolvedAt: FLAG_TIME });
	}
	return { name: `resolve conflict on ${recordName}.${field}`, isAllowed, buildChange };
}

/** Pushed as one batch in this order, so a row comes before the one that deletes its target. */
export const CHANGES = [
	buildResolveRow('patient', 'contacts', requireEdit('identity')),
	buildResolveRow('patient', 'allergies', requireEdit('identity')),
	buildResolveRow('treatment', 'prescription', requireEdit('treatments')),
	buildResolveRow('consultation', 'note', requireEdit('consultations')),
	buildResolveRow('note', 'text', requireEdit('notes')),
	buildResolveRow('evaluation', 'answers', requireEdit('evaluations')),
	buildResolveRow('appointment', 'note', requireEdit('calendar')),
	buildResolveRow('attachment', 'title', requireEdit('documents')),
	buildResolveRow('notesReport', 'title', canEditNotesReport),
	...listChildRows('treatment', 'treatments'),
	...listChildRows('consultation', 'consultations'),
	...listChildRows('note', 'notes'),
	{
		name: 'mark evaluation reviewed',
		isAllowed: requireEdit('evaluations'),
		buildChange: ({ records }) =>
			buildUpdate('evaluation', records.evaluation, { reviewedAt: FLAG_TIME }),
	},
	...listChildRows('evaluation', 'evaluations'),
	...listChildRows('appointment', 'calendar'),
	...listEditRows('attachment', requireEdit('documents')),
	...listEditRows('attachment', canEditNotesReport, 'notesReport'),
	{
		name: 'publish template',
		isAllowed: requireEdit('evaluations'),
		buildChange: ({ space }) => buildCreate(space, 'template', buildMarkedTemplate()),
	},
	{
		name: 'archive template',
		isAllowed: requireEdit('evaluations'),
		buildChange: ({ records }) =>
			buildUpdate('template', records.template, { archivedAt: FLAG_TIME }),
	},
	{
		name: 'create patient',
		isAllowed: requireEdit('identity'),
		buildChange: ({ space }) => buildCreate(space, 'patient', buildPatient()),
	},
	...listEditRows('patient', requireEdit('identity')),
	{
		name: 'restore patient',
		isAllowed: isOwner,
		buildChange: ({ records }) => buildRestore(records.deletedPatient),
	},
];

function listFileRows(recordName, sourceSections) {
	const canViewFile = requireView('documents', ...sourceSections);
	return [
		{
			name: `download ${recordName}`,
			isAllowed: canViewFile,
			sendRequest: (apiUser, { records }) => apiUser.get(`/attachments/${records[recordName].id}`),
		},
		{
			name: `announce ${recordName}`,
			isAllowed: (rights) => rights.canEdit('documents') && canViewFile(rights),
			sendRequest(apiUser, { records }) {
				const { kind } = records[recordName];
				return apiUser.post('/attachments', buildUpload(records.patient, { kind, sourceSections }));
			},
		},
	];
}

function buildHistoryRow(entity, isAllowed, recordName = entity) {
	return {
		name: `read history of ${recordName}`,
		isAllowed,
		sendRequest: (apiUser, { records }) => requestHistory(apiUser, entity, records[recordName]),
	};
}

/**
 * Routes outside sync. `sendRequest(apiUser, fixture)` returns the response, and must leave the
 * fixture's records unchanged. Routes that change the space are in administration.test.js.
 */
export const REQUESTS = [
	...listFileRows('attachment', []),
	...listFileRows('notesReport', ['notes']),
	...listFileRows('fullReport', SECTIONS),
	buildHistoryRow('patient', canViewAllergies),
	buildHistoryRow('treatment', requireView('treatments')),
	buildHistoryRow('consultation', requireView('consultations')),
	buildHistoryRow('note', requireView('notes')),
	buildHistoryRow('evaluation', requireView('evaluations')),
	buildHistoryRow('appointment', requireView('calendar')),
	buildHistoryRow('attachment', requireView('documents')),
	buildHistoryRow('attachment', requireView('documents', 'notes'), 'notesReport'),
	buildHistoryRow('patient', isOwner, 'deletedPatient'),
	buildHistoryRow('note', isNobody, 'deletedNote'),
	buildHistoryRow('note', isNobody, 'deletedPatientNote'),
	{
		name: 'report an opening',
		isAllowed: ({ isMember, wasRemoved }) => isMember || wasRemoved,
		sendRequest: (apiUser, { space, records }) =>
			sendDeviceEvents(apiUser, space, [buildOpening(records.patient)]),
	},
	...['audit-events', 'audit-events/export', 'audit-actors'].map((path) => ({
		name: `read ${path}`,
		isAllowed: isOwner,
		sendRequest: (apiUser, { space }) => apiUser.get(`/spaces/${space.id}/${path}`),
	})),
	{
		name: 'export patient',
		isAllowed: ({ isMember }) => isMember,
		sendRequest: (apiUser, { records }) => requestPatientExport(apiUser, records.patient),
	},
	{
		name: 'export deletedPatient',
		isAllowed: isNobody,
		sendRequest: (apiUser, { records }) => requestPatientExport(apiUser, records.deletedPatient),
	},
	{
		name: 'export space',
		isAllowed: isOwner,
		sendRequest: (apiUser, { space }) => requestSpaceExport(apiUser, space),
	},
	{
		name: 'list members',
		isAllowed: isOwner,
		sendRequest: (apiUser, { space }) => apiUser.get(`/spaces/${space.id}/members`),
	},
	{
		name: 'list invitations',
		isAllowed: isOwner,
		sendRequest: (apiUser, { space }) => apiUser.get(`/spaces/${space.id}/invitations`),
	},
];
