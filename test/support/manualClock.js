import { add } from 'date-fns';

/** A clock that moves only on `advance(duration)`, where `duration` is like `{ minutes: 10 }`. */
export function createManualClock() {
	let currentTime = new Date();
	return {
		now: () => currentTime,
		advance(duration) {
			currentTime = add(currentTime, duration);
		},
	};
}
