// What users do. Each step takes the simulation's state, with the acting `device`, and its own
// generated parameters. A step whose target does not exist does nothing.
import { ENTITIES } from '@curvalis/domain/entities';
import { isPatientStub } from '@curvalis/domain/patients/patientStub';
import { canEdit } from '@curvalis/domain/permissions/permissions';
import { canRetryItem } from '../../mobile/sync/createRejectedActions.js';
import { buildConsultation, buildNote, buildPatient } from '../support/factories.js';
import { TEXT_FIELDS, findTexts, getRejectedContent } from './texts.js';

const FACTORIES = { patient: buildPatient, note: buildNote, consultation: buildConsultation };

const pickItem = (items, index) => items[index % items.length];

/** Follows the permissions that the device last pulled, as the screens do. */
function isEditable({ app }, entity) {
	const [space] = app.getState('sync').spaces ?? [];
	return space !== undefined && canEdit(space, ENTITIES[entity].section);
}

/** Leaves out patient stubs, which a new grant replaces only page by page. */
function listEditableRecords(device, entity) {
	if (!isEditable(device, entity)) return [];
	return device.app
		.listRecords(entity)
		.filter((record) => entity !== 'patient' || !isPatientStub(record));
}

/** Runs `save(text)` with a new text that takes the place of `replacedValue`. */
async function saveText({ device, ledger }, replacedValue, save) {
	const text = ledger.createText();
	const isSaved = await device.app.runTask(() => save(text));
	if (isSaved) {
		ledger.releaseTexts(replacedValue);
		ledger.requiredTexts.add(text);
	}
	return isSaved;
}

async function removeTexts({ device, ledger }, removedValue, remove) {
	if (await device.app.runTask(remove)) ledger.releaseTexts(removedValue);
}

async function createRecord(state, { entity, index }) {
	const { app } = state.device;
	const patient = pickItem(app.listRecords('patient'), index);
	if (!isEditable(state.device, entity) || (entity !== 'patient' && !patient)) return;
	await saveText(state, null, (text) => {
		const values = FACTORIES[entity]({ patientId: patient?.id, [TEXT_FIELDS[entity]]: text });
		return app.getActions().createRecord(entity, values);
	});
}

function openEditor({ device }, { entity, index }) {
	const record = pickItem(listEditableRecords(device, entity), index);
	device.editor = record ? { entity, record } : null;
}

async function saveEditor(state) {
	const { device } = state;
	if (!device.editor) return;
	const { entity, record } = device.editor;
	const field = TEXT_FIELDS[entity];
	device.editor = null;
	const isSaved = await saveText(state, record[field], (text) =>
		device.app.getActions().updateRecord(entity, record, { [field]: text }),
	);
	if (isSaved) device.replacedTexts.add(record[field]);
}

async function editRecord(state, target) {
	openEditor(state, target);
	await saveEditor(state);
}

async function deleteRecord(state, { entity, index }) {
	const { app } = state.device;
	const record = pickItem(listEditableRecords(state.device, entity), index);
	if (!record) return;
	const conflicts = app.listRecords('conflict').filter(({ entityId }) => entityId === record.id);
	// A deleted patient can be restored, so all of their texts stay required.
	const removedValue = entity === 'patient' ? null : [record, conflicts];
	await removeTexts(state, removedValue, () => app.getActions().deleteRecord(entity, record));
}

async function restorePatient({ device: { app } }, { index }) {
	const patients = app.getTable('patient').listConfirmedRecords();
	const patient = pickItem(
		patients.filter(({ deletedAt }) => deletedAt),
		index,
	);
	if (patient) await app.runTask(() => app.getActions().restorePatient(patient));
}

/** Adds an allergy, and removes the first `removedCount`. */
async function editAllergies(state, { index, removedCount }) {
	const patient = pickItem(listEditableRecords(state.device, 'patient'), index);
	if (!patient) return;
	await saveText(state, patient.allergies.slice(0, removedCount), (text) => {
		const allergies = [...patient.allergies.slice(removedCount), text];
		return state.device.app.getActions().updateRecord('patient', patient, { allergies });
	});
}

async function resolveConflict(state, { index }) {
	const { app } = state.device;
	const conflicts = app.listRecords('conflict').filter(({ resolvedAt }) => !resolvedAt);
	const conflict = pickItem(conflicts, index);
	if (!conflict) return;
	const resolvedAt = app.services.clock.now().toISOString();
	await removeTexts(state, conflict.replacedValue, () =>
		app.getActions().updateRecord('conflict', conflict, { resolvedAt }),
	);
}

async function saveDraft(state, { index }) {
	const { app } = state.device;
	const patient = pickItem(app.listRecords('patient'), index);
	if (!patient || !isEditable(state.device, 'note')) return;
	const { drafts } = app.getAccount();
	const draft = { id: patient.id, spaceId: patient.spaceId, entity: 'note', patientId: patient.id };
	await saveText(state, drafts.getItem(draft.id), (text) =>
		drafts.putItems([{ ...draft, value: { text } }]),
	);
}

async function retryRejectedItem({ device: { app }, ledger }, { index }) {
	const item = pickItem(app.listRejectedItems().filter(canRetryItem), index);
	if (!item) return;
	// A device that loses access never learns whether its last push was applied.
	if (['forbidden', 'server_restored'].includes(item.reason)) {
		for (const text of findTexts(getRejectedContent(item))) ledger.resentTexts.add(text);
	}
	if (item.kind === 'record') {
		// The user puts a lost copy back over the older one from the backup.
		const record = app.getTable(item.entity).getConfirmedRecord(item.record.id);
		if (record?.version < item.record.version) ledger.releaseTexts(record);
	}
	await app.runTask(() => app.getAccount().rejectedActions.retryItem(item.id));
}

async function discardRejectedItem(state, { index }) {
	const { app } = state.device;
	const item = pickItem(app.listRejectedItems(), index);
	if (!item) return;
	await removeTexts(state, getRejectedContent(item), () =>
		app.getAccount().rejectedActions.discardItem(item.id),
	);
}

export const USER_STEPS = {
	createRecord,
	openEditor,
	saveEditor,
	editRecord,
	deleteRecord,
	restorePatient,
	editAllergies,
	resolveConflict,
	saveDraft,
	retryRejectedItem,
	discardRejectedItem,
};
