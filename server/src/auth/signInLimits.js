import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import { createRateLimit } from '../http/createRateLimit.js';
import { getClientNetwork } from '../http/getClientNetwork.js';

export const MAX_CODE_REQUESTS_PER_EMAIL = 5;
export const MAX_VERIFICATIONS_PER_EMAIL = 15;
// Sized for a clinic of 50 behind one IP address, each sending several requests.
export const MAX_SIGN_IN_REQUESTS_PER_IP = 600;

const REQUEST_WINDOW_SECONDS = 15 * secondsInMinute;

export function createSignInLimits({ pool }) {
	const requestsPerIp = createRateLimit({
		pool,
		name: 'sign_in_requests_per_ip',
		limit: MAX_SIGN_IN_REQUESTS_PER_IP,
		windowSeconds: REQUEST_WINDOW_SECONDS,
	});
	const codeRequestsPerEmail = createRateLimit({
		pool,
		name: 'code_requests_per_email',
		limit: MAX_CODE_REQUESTS_PER_EMAIL,
		windowSeconds: REQUEST_WINDOW_SECONDS,
	});
	// Only a successful sign-in resets this count, so requesting a new code gives no new guesses.
	const verificationsPerEmail = createRateLimit({
		pool,
		name: 'verifications_per_email',
		limit: MAX_VERIFICATIONS_PER_EMAIL,
		windowSeconds: secondsInDay,
	});

	const countRequest = (ip) => requestsPerIp.consume(getClientNetwork(ip));

	return {
		countRequest,
		async countCodeRequest({ email, ip }) {
			await countRequest(ip);
			await codeRequestsPerEmail.consume(email);
		},
		async countVerification({ email, ip }) {
			await countRequest(ip);
			await verificationsPerEmail.consume(email);
		},
		async resetEmailCounts(email) {
			await codeRequestsPerEmail.reset(email);
			await verificationsPerEmail.reset(email);
		},
	};
}
