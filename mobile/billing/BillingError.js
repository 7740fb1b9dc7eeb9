/** A purchase or a restore that did not succeed. `code` is a key of `subscriptions.failures`. */
export class BillingError extends Error {
	constructor(code, options) {
		super(`Billing failed with code ${code}`, options);
		this.name = 'BillingError';
		this.code = code;
	}
}
