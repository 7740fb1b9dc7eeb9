// Jest gives each test file a copy of `process`. Only the real `process.env.TZ` affects `Date`.
const { env } = process.getBuiltinModule('process');
const originalTimeZone = env.TZ;

/** Sets the time zone of this process to the IANA `timeZone`. Call `restoreTimeZone` afterwards. */
export function setTimeZone(timeZone) {
	env.TZ = timeZone;
}

export function restoreTimeZone() {
	if (originalTimeZone === undefined) delete env.TZ;
	else env.TZ = originalTimeZone;
}
