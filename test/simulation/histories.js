import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { NETWORK_FAULTS } from './createFaultyNetwork.js';

const MIN_DEVICE_COUNT = 3;
const MAX_DEVICE_COUNT = 5;
const MAX_TURN_COUNT = 40;
const MAX_STEPS_PER_TURN = 5;

// An index picks from a list modulo its length. Few records and small indexes make users contend.
const index = fc.nat(3);
const entity = fc.constantFrom('note', 'note', 'note', 'consultation', 'patient');
const writeCount = fc.nat(8);
const fault = fc.oneof(fc.constant('none'), fc.constantFrom(...NETWORK_FAULTS));
const offsetMs = fc.constantFrom(
	-millisecondsInHour,
	millisecondsInHour,
	-10_000 * millisecondsInDay,
	365 * millisecondsInDay,
);
const permissions = fc.oneof(
	fc.constant({}),
	fc.constantFrom({ notes: 'none' }, { notes: 'view' }, { identity: 'none' }, null),
);

function defineStep(weight, type, parameters) {
	return { weight, arbitrary: fc.record({ type: fc.constant(type), ...parameters }) };
}

const COMMON_STEPS = [
	defineStep(6, 'createRecord', { entity, index }),
	defineStep(16, 'editRecord', { entity, index }),
	defineStep(3, 'openEditor', { entity, index }),
	defineStep(4, 'saveEditor'),
	defineStep(3, 'deleteRecord', { entity, index }),
	defineStep(3, 'restorePatient', { index }),
	defineStep(4, 'editAllergies', { index, removedCount: fc.nat(1) }),
	defineStep(2, 'resolveConflict', { index }),
	defineStep(2, 'saveDraft', { index }),
	defineStep(5, 'retryRejectedItem', { index }),
	defineStep(1, 'discardRejectedItem', { index }),
	defineStep(20, 'startSync', { faults: fc.array(fault, { maxLength: 3 }) }),
	defineStep(2, 'deliverDelayedRequest'),
	defineStep(8, 'syncUntilKilled', { writeCount }),
	defineStep(2, 'scheduleKill', { writeCount: fc.nat(2) }),
	defineStep(2, 'relaunchApp'),
	defineStep(2, 'setFreeStorage', { freeBytes: fc.nat(1500) }),
	defineStep(3, 'setFreeStorage', { freeBytes: fc.constant(Infinity) }),
	defineStep(2, 'setClockOffset', { offsetMs }),
	defineStep(2, 'expireSession'),
];

/** These erase cached records, which is safe only while the server has them too. */
const CACHE_LOSS_STEPS = [
	defineStep(1, 'revokeSession'),
	defineStep(1, 'corruptCacheEntry', { index: fc.nat(20) }),
	defineStep(6, 'changePermissions', { permissions }),
];

const RESTORE_STEPS = [defineStep(1, 'backUpServer'), defineStep(3, 'restoreServer')];

/** A turn is a few consecutive steps of one device, such as two edits and then a sync. */
function createHistoryArbitrary(stepDefinitions, initialSteps = []) {
	const turn = fc.record({
		deviceIndex: fc.nat(MAX_DEVICE_COUNT - 1),
		steps: fc.array(fc.oneof(...stepDefinitions), { minLength: 1, maxLength: MAX_STEPS_PER_TURN }),
	});
	const listSteps = ({ deviceIndex, steps }) => steps.map((step) => ({ deviceIndex, ...step }));
	return fc.record(
		{
			deviceCount: fc.integer({ min: MIN_DEVICE_COUNT, max: MAX_DEVICE_COUNT }),
			pageSize: fc.constantFrom(100, 3, 1),
			writeOrder: fc.array(fc.nat(9), { minLength: 7, maxLength: 7 }),
			steps: fc
				.array(turn, { maxLength: MAX_TURN_COUNT, size: 'max' })
				.map((turns) => [...initialSteps, ...turns.flatMap(listSteps)]),
		},
		{ noNullPrototype: true },
	);
}

export const historyWithoutRestores = createHistoryArbitrary([
	...COMMON_STEPS,
	...CACHE_LOSS_STEPS,
]);

const historyWithRestores = createHistoryArbitrary(
	[...COMMON_STEPS, ...RESTORE_STEPS],
	[{ deviceIndex: 0, type: 'backUpServer' }],
);

export const anyHistory = fc.oneof(
	{ weight: 3, arbitrary: historyWithoutRestores },
	{ weight: 1, arbitrary: historyWithRestores },
);
