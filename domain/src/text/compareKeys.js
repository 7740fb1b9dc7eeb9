/** Orders strings by code unit. On Hermes this is several times faster than `localeCompare`. */
export function compareKeys(firstKey, secondKey) {
	if (firstKey === secondKey) return 0;
	return firstKey < secondKey ? -1 : 1;
}
