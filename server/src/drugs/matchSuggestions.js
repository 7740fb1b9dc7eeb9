const collator = new Intl.Collator('en', { numeric: true });

const splitTokens = (text) => text.toLowerCase().match(/[a-z]+|[\d.]+/g) ?? [];
const isCombination = (name) => name.includes(' / ');
const isBranded = (name) => name.includes('[');
// "24 HR metformin ..." and packs, whose names start with "{".
const hasPrefix = (name) => !/^[a-z]/i.test(name);

/** Most products of a common drug are combinations, which would otherwise fill the list. */
function compareNames(first, second) {
	return (
		isCombination(first) - isCombination(second) ||
		isBranded(first) - isBranded(second) ||
		hasPrefix(first) - hasPrefix(second) ||
		collator.compare(first, second)
	);
}

/** Returns the longest run of leading words of `text` that is a key of `namesByKey`, or null. */
export function findLeadingName(namesByKey, text) {
	const words = text.split(' ');
	for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
		const key = words.slice(0, wordCount).join(' ');
		if (namesByKey.has(key)) return key;
	}
	return null;
}

/** Returns the names that complete `text`, as suggestions without an `rxcui`. */
export function matchNames(namesByKey, text) {
	return [...namesByKey.keys()]
		.filter((key) => key.startsWith(text) && key !== text)
		.map((key) => namesByKey.get(key))
		.sort(compareNames)
		.map((name) => ({ rxcui: null, name }));
}

/** Returns the `products` that have a word starting with each word of `filterText`: "500 cap". */
export function matchProducts(products, filterText) {
	const prefixes = splitTokens(filterText);
	return products
		.filter(({ name }) => {
			const tokens = splitTokens(name);
			return prefixes.every((prefix) => tokens.some((token) => token.startsWith(prefix)));
		})
		.sort((first, second) => compareNames(first.name, second.name));
}
