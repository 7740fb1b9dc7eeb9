import { EventEmitter, once } from 'node:events';
import axios from 'axios';
import { yieldToEventLoop } from '../../mobile/lib/runInSlices.js';

export const NETWORK_FAULTS = [
	'dropRequest',
	'dropResponse',
	'duplicateRequest',
	'delayRequest',
	'holdResponse',
	'failAtGateway',
];

const createNetworkError = (config) => new axios.AxiosError('Network Error', 'ERR_NETWORK', config);

/**
 * The network of one app process. Each request suffers the next of the faults given to `setFaults`.
 * A delayed request is added to `delayedRequests`, as a function that delivers it.
 */
export function createFaultyNetwork({ sendRequest, delayedRequests, isKilled }) {
	const events = new EventEmitter().setMaxListeners(0);
	let faults = [];

	const handlers = {
		none: sendRequest,

		async dropRequest(config) {
			throw createNetworkError(config);
		},

		async dropResponse(config) {
			await Promise.allSettled([sendRequest(config)]);
			throw createNetworkError(config);
		},

		async duplicateRequest(config) {
			await Promise.allSettled([sendRequest(config)]);
			return sendRequest(config);
		},

		async delayRequest(config) {
			delayedRequests.push(() => Promise.allSettled([sendRequest(config)]));
			throw new axios.AxiosError('Timeout', 'ETIMEDOUT', config);
		},

		/** The history goes on while the response is in transit. */
		async holdResponse(config) {
			const response = await sendRequest(config);
			// The client stores its previous page first, so that a history replays identically.
			await yieldToEventLoop();
			events.emit('hold');
			await once(events, 'release');
			return response;
		},

		async failAtGateway(config) {
			await Promise.allSettled([sendRequest(config)]);
			const response = { status: 502, data: 'Bad Gateway', headers: {}, config };
			throw new axios.AxiosError('Status 502', 'ERR_BAD_RESPONSE', config, null, response);
		},
	};

	return {
		httpAdapter(config) {
			const fault = isKilled() ? 'dropRequest' : (faults.shift() ?? 'none');
			return handlers[fault](config);
		},
		setFaults(newFaults) {
			faults = [...newFaults];
		},
		waitForHeldResponse: () => once(events, 'hold'),
		releaseResponse: () => events.emit('release'),
	};
}
