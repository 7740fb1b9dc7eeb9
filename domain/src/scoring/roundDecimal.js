const SIGNIFICANT_DIGIT_COUNT = 12;

/** Removes binary floating-point error, so that 0.1 + 0.2 equals 0.3 at a cut-off. */
export function removeFloatError(value) {
	return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Rounds half away from zero in decimal: 1.005 gives 1.01, and -2.5 gives -3. */
export function roundDecimal(value, decimalPlaces = 0) {
	const scale = 10 ** decimalPlaces;
	const magnitude = Math.round(removeFloatError(Math.abs(value) * scale)) / scale;
	return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
