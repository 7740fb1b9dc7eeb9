const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const TYPED_DATE_PATTERN = /^(\d{2})\/(\d{2})\/(\d{4})$/;

/** Returns the DD/MM/YYYY text for a YYYY-MM-DD `value`; an incomplete value is unchanged. */
export function formatTypedDate(value) {
	return value.replace(ISO_DATE_PATTERN, '$3/$2/$1');
}

/**
 * Returns YYYY-MM-DD for complete typed or pasted `text`. Incomplete text is returned with its
 * slashes inserted, so that it stays in the field and fails validation.
 */
export function parseTypedDate(text) {
	const digits = formatTypedDate(text.trim())
		.replace(/^(\d)(?=\D)/, '0$1')
		.replace(/^(\d{2}\D+)(\d)(?=\D)/, '$10$2')
		.replace(/\D/g, '');
	const parts = [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)];
	return parts.filter(Boolean).join('/').replace(TYPED_DATE_PATTERN, '$3-$2-$1');
}
