import { millisecondsInMinute } from 'date-fns/constants';
import { isLockRequired } from '../isLockRequired.js';

const LAST_USE = {
	wallClockMs: Date.parse('2027-01-08T09:00:00Z'),
	uptimeMs: 600 * millisecondsInMinute,
};

function advanceClocks({ wallClockMinutes, uptimeMinutes }) {
	return {
		wallClockMs: LAST_USE.wallClockMs + wallClockMinutes * millisecondsInMinute,
		uptimeMs: LAST_USE.uptimeMs + uptimeMinutes * millisecondsInMinute,
	};
}

test.each([
	['no time has passed', 0],
	['just under 15 minutes have passed', 14.999],
])('does not lock when %s', (_condition, minutes) => {
	const now = advanceClocks({ wallClockMinutes: minutes, uptimeMinutes: minutes });

	expect(isLockRequired(LAST_USE, now)).toBe(false);
});

test.each([
	['15 minutes have passed', { wallClockMinutes: 15, uptimeMinutes: 15 }],
	['the clock was set to before the last use', { wallClockMinutes: -1, uptimeMinutes: 1 }],
	['the clock was set back into the timeout', { wallClockMinutes: 5, uptimeMinutes: 120 }],
	['the device was restarted', { wallClockMinutes: 5, uptimeMinutes: -598 }],
	['a restarted device has a similar uptime', { wallClockMinutes: 700, uptimeMinutes: 5 }],
	['a clock has no value', { wallClockMinutes: 5, uptimeMinutes: NaN }],
])('locks when %s', (_condition, elapsedTimes) => {
	expect(isLockRequired(LAST_USE, advanceClocks(elapsedTimes))).toBe(true);
});

test('locks when the last use is unknown', () => {
	expect(isLockRequired(null, LAST_USE)).toBe(true);
});
