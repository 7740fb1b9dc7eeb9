import { requireNativeModule } from 'expo';

// A local module, because the uptime of expo-device stops while the device sleeps.
const uptimeModule = requireNativeModule('CurvalisUptime');

/** Returns the time since the device started, including sleep. Setting the clock has no effect. */
export function getUptimeMs() {
	return uptimeModule.getUptimeMs();
}
