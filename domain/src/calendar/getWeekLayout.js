import range from 'lodash/range.js';
import { getDateInterval } from './localTime.js';
import { getAppointmentEnd } from './selectAppointments.js';

const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 18;
const HOURS_PER_DAY = 24;
const MAX_GRID_STEP_COUNT = 6;

/** Returns the local time of day of `instant` in hours: 9.5 for 09:30. */
export function getHourOfDay(instant) {
	const time = new Date(instant);
	return time.getHours() + time.getMinutes() / 60;
}

/** Returns `{ appointment, end, columnIndex, columnCount }`, with simultaneous ones side by side. */
function assignColumns(sortedAppointments) {
	const groups = [];
	for (const appointment of sortedAppointments) {
		const isColumnFree = (columnEnd) => columnEnd <= appointment.start;
		if (groups.length === 0 || groups.at(-1).columnEnds.every(isColumnFree)) {
			groups.push({ columnEnds: [], blocks: [] });
		}
		const { columnEnds, blocks } = groups.at(-1);
		const freeIndex = columnEnds.findIndex(isColumnFree);
		const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
		columnEnds[columnIndex] = getAppointmentEnd(appointment);
		blocks.push({ appointment, end: columnEnds[columnIndex], columnIndex });
	}
	return groups.flatMap(({ columnEnds, blocks }) =>
		blocks.map((block) => ({ ...block, columnCount: columnEnds.length })),
	);
}

function getDayBlocks({ date, appointments }) {
	const day = getDateInterval(date);
	return assignColumns(appointments).map(({ end, ...block }) => ({
		...block,
		startHour: block.appointment.start < day.start ? 0 : getHourOfDay(block.appointment.start),
		endHour: end >= day.end ? HOURS_PER_DAY : getHourOfDay(end),
	}));
}

/**
 * Lays out `days` (`{ date, appointments }`, in order) on a time grid. Returns its whole `startHour`
 * and `endHour`, the labelled `gridHours`, and `blocksByDay`, in which each block is
 * `{ appointment, startHour, endHour, columnIndex, columnCount }`.
 */
export function getWeekLayout(days) {
	const blocksByDay = days.map(getDayBlocks);
	const hours = new Set(blocksByDay.flat().flatMap((block) => [block.startHour, block.endHour]));
	const startHour = Math.floor(Math.min(DEFAULT_START_HOUR, ...hours));
	const endHour = Math.ceil(Math.max(DEFAULT_END_HOUR, ...hours));
	const gridStep = Math.ceil((endHour - startHour) / MAX_GRID_STEP_COUNT);
	return { startHour, endHour, gridHours: range(startHour, endHour + 1, gridStep), blocksByDay };
}
