/**
 * A report that cannot be made. `textValues` fill the placeholders of the user's text for `code`.
 */
export class ReportError extends Error {
	constructor(code, message, { textValues, cause } = {}) {
		super(message, { cause });
		this.name = 'ReportError';
		this.code = code;
		this.textValues = textValues;
	}
}
