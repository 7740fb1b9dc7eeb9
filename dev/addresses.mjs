import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Interfaces of containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
	/^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale)/i;

/** Returns `preferredPort` when nothing listens on it, and otherwise any free port. */
export async function findFreePort(preferredPort = 0) {
	const server = createServer().listen(preferredPort);
	try {
		await once(server, 'listening');
	} catch (error) {
		if (error.code === 'EADDRINUSE') return findFreePort();
		throw error;
	}
	const { port } = server.address();
	await once(server.close(), 'close');
	return port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanHostname() {
	const addresses = Object.entries(networkInterfaces())
		.filter(([interfaceName]) => !VIRTUAL_INTERFACE_PATTERN.test(interfaceName))
		.flatMap(([, assignments]) => assignments)
		.filter(({ family, internal }) => family === 'IPv4' && !internal)
		.map(({ address }) => address);
	return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || addresses[0] || 'localhost';
}
