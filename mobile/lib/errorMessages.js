import { formatDistanceStrict } from 'date-fns';
import { formatFileError } from '@/lib/documents/formatFile';
import { i18n } from '@/lib/i18n';

/** Returns the user's text for an error's `code`. `error.message` is for programmers only. */
export function getErrorMessage(error) {
	if (error.file) return formatFileError(error);
	if (error.code === 'rate_limited' && error.retryAfterSeconds) {
		const delay = formatDistanceStrict(error.retryAfterSeconds * 1000, 0, {
			roundingMethod: 'ceil',
		});
		return i18n.t('errors.rate_limited_with_delay', { delay });
	}
	return i18n.t([`errors.${error.code}`, 'errors.unknown'], error.textValues);
}

/** Returns the user's text for a schema message such as `too_long`. */
export function getValidationMessage(code) {
	return i18n.t([`validation.${code}`, 'validation.invalid'], { nsSeparator: false });
}
