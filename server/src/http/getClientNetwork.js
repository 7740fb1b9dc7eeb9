import ipaddr from 'ipaddr.js';

/** Returns the rate-limit key of `ip`. One IPv6 subscriber can use every address of a /64. */
export function getClientNetwork(ip) {
	// A trusted proxy can forward a value that is not an address, such as "unknown".
	if (!ipaddr.isValid(ip)) return ip;
	const address = ipaddr.process(ip);
	if (address.kind() === 'ipv4') return address.toString();
	return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
