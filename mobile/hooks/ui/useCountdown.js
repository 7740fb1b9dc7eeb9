import { differenceInSeconds } from 'date-fns';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';

const TICK_INTERVAL_MS = 250;

/** Counts down from mount by the clock, since timers pause while the app is in the background. */
export function useCountdown(durationSeconds) {
	const { clock } = useServices();
	const [startTime, setStartTime] = useState(() => clock.now());
	const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

	useEffect(() => {
		const interval = setInterval(() => {
			const elapsedSeconds = differenceInSeconds(clock.now(), startTime);
			setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
			if (elapsedSeconds >= durationSeconds) clearInterval(interval);
		}, TICK_INTERVAL_MS);
		return () => clearInterval(interval);
	}, [clock, durationSeconds, startTime]);

	function restartCountdown() {
		setStartTime(clock.now());
		setRemainingSeconds(durationSeconds);
	}

	return { remainingSeconds, restartCountdown };
}
