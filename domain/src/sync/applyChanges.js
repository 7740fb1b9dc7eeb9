import { filterRecord } from '../permissions/filterRecord.js';
import { applyChange } from './applyChange.js';
import { buildRejection } from './ChangeError.js';
import { createRecordSet } from './createRecordSet.js';

/** Returns the target of `change` as the member may see it, or undefined. */
function getVisibleRecord({ entity, entityId }, { recordSet, membership }) {
	const record = recordSet.getRecord(entity, entityId);
	if (!record || recordSet.getRecord('patient', record.patientId)?.deletedAt) return undefined;
	return filterRecord(membership, entity, record) ?? undefined;
}

function computeOutcome(change, context) {
	// A device clock may run fast. No timestamp takes part in the merge itself.
	const createdAt = change.createdAt < context.currentTime ? change.createdAt : context.currentTime;
	try {
		return { changeId: change.id, status: applyChange({ ...change, createdAt }, context) };
	} catch (error) {
		return buildRejection(change.id, error);
	}
}

/**
 * Applies one member's `changes` (parsed by `changeSchema`) to one space, in order, without I/O and
 * without modifying its arguments.
 *
 * `records` maps an entity to its stored records, and holds at least: each change's target and its
 * patient, the custom templates and template families named, the conflicts of deleted targets, and
 * the children of restored patients. `storedOutcomes` are the `newOutcomes` of earlier batches,
 * which are replayed. `currentTime` is an ISO instant.
 *
 * Returns the `results` to send; the `changedRecords`, `counter` and `newOutcomes` to store; and
 * `revisions`, one `{ change, previousRecord, record }` for each change that altered its target.
 */
export function applyChanges({
	changes,
	records,
	counter,
	storedOutcomes,
	userId,
	membership,
	canPublishTemplate,
	catalogue,
	currentTime,
	createId,
}) {
	const recordSet = createRecordSet(records, counter);
	const getTemplate = (id, version) =>
		recordSet.getRecord('template', id) ?? catalogue.getTemplate(id, version);
	const context = {
		recordSet,
		userId,
		membership,
		canPublishTemplate,
		getTemplate,
		currentTime,
		createId,
	};
	const outcomes = new Map(storedOutcomes.map((outcome) => [outcome.changeId, outcome]));
	const results = [];
	const newOutcomes = [];
	const revisions = [];

	for (const change of changes) {
		if (!outcomes.has(change.id)) {
			const previousRecord = recordSet.getRecord(change.entity, change.entityId);
			const outcome = computeOutcome(change, context);
			const record = recordSet.getRecord(change.entity, change.entityId);
			outcomes.set(change.id, outcome);
			newOutcomes.push(outcome);
			if (record !== previousRecord) revisions.push({ change, previousRecord, record });
		}
		results.push({ ...outcomes.get(change.id), record: getVisibleRecord(change, context) });
	}

	return {
		results,
		changedRecords: recordSet.getChangedRecords(),
		counter: recordSet.getCounter(),
		newOutcomes,
		revisions,
	};
}
