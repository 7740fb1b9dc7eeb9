import { CLASSES, INGREDIENTS } from './data/drugTable.js';

// A substance is an ingredient or a class, identified by its `name` in the drug table.

const indexByName = (entries) => new Map(entries.map((entry) => [entry.name, entry]));
const INGREDIENTS_BY_NAME = indexByName(INGREDIENTS);
const CLASSES_BY_NAME = indexByName(CLASSES);

/** Returns the entry of the class `substance`, or undefined for an ingredient. */
export function getClass(substance) {
	return CLASSES_BY_NAME.get(substance);
}

/** Returns `substance`, then each class that it belongs to, a subclass before its parents. */
export function getLineage(substance) {
	const { classes = [] } = INGREDIENTS_BY_NAME.get(substance) ?? getClass(substance);
	return [substance, ...classes.flatMap(getLineage)];
}

/** Returns whether `substance` is `ancestor` or belongs to it. */
export function isKindOf(substance, ancestor) {
	return getLineage(substance).includes(ancestor);
}
