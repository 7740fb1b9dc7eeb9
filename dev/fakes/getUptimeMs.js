/** Stand-in for the uptime module in a browser and in Expo Go. Setting the clock does affect it. */
export function getUptimeMs() {
	return Date.now();
}
