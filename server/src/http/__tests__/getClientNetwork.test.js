import { getClientNetwork } from '../getClientNetwork.js';

test.each([
	['192.0.2.1', '192.0.2.1'],
	['::ffff:192.0.2.1', '192.0.2.1'],
	['2001:db8:0:1:aaaa::7', '2001:db8:0:1::'],
	['unknown', 'unknown'],
])('counts %s as %s', (ip, expectedNetwork) => {
	expect(getClientNetwork(ip)).toBe(expectedNetwork);
});
