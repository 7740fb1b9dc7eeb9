/** Returns the band saved with an evaluation, or null. It needs no template. */
export function getStoredBand({ bandLabel, bandPriority }) {
	return bandLabel ? { label: bandLabel, priority: bandPriority } : null;
}
