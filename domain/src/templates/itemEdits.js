import { parseDecimal } from '../scoring/parseDecimal.js';
import { getItemValues, getOptionValues } from './formValues.js';

// These functions take and return the form values of items.

export function hasOptions({ type }) {
	return type !== 'number' && type !== 'text';
}

/** Returns options with `labels`, worth 0, 1, 2 and so on. */
export function createOptions(labels) {
	return labels.map((label, points) => getOptionValues({ label, points }));
}

/** Adds a blank option, worth the next whole number of points. */
export function appendOption(options) {
	const lastPoints = parseDecimal(options.at(-1).points ?? '') ?? 0;
	return [...options, getOptionValues({ label: '', points: Math.floor(lastPoints) + 1 })];
}

/**
 * A key comes from the random `uuid`, never from the label or the position. It therefore has no
 * fixed meaning, as `age` has, and no other version of the template uses it for another item.
 */
function createItemKey(uuid) {
	return `item_${uuid.replaceAll('-', '').slice(0, 12)}`;
}

/** Returns a blank item. It repeats the answers of `previousItem`, as questionnaires usually do. */
export function createItem(uuid, previousItem) {
	const item = getItemValues({ key: createItemKey(uuid), label: '', required: true });
	const { type, options } =
		previousItem && hasOptions(previousItem)
			? previousItem
			: { type: 'single', options: createOptions(['', '']) };
	return { ...item, type, options };
}

export function duplicateItem(items, index, uuid) {
	const copy = { ...items[index], key: createItemKey(uuid) };
	return [...items.slice(0, index + 1), copy, ...items.slice(index + 1)];
}

export function moveItem(items, index, newIndex) {
	const otherItems = items.filter((_item, itemIndex) => itemIndex !== index);
	return [...otherItems.slice(0, newIndex), items[index], ...otherItems.slice(newIndex)];
}

/** The options that `type` cannot use are kept as `otherOptions`, so changing back restores them. */
export function changeItemType(item, type, yesNoLabels) {
	const defaultOptions = createOptions(type === 'yesno' ? yesNoLabels : ['', '']);
	const isSwap = (type === 'yesno') !== (item.type === 'yesno');
	const options = isSwap ? item.otherOptions : item.options;
	return {
		...item,
		type,
		options: options?.length > 0 ? options : defaultOptions,
		...(isSwap && { otherOptions: item.options }),
	};
}

/** Drops the alternate units, whose factors convert to the previous unit. */
export function changeItemUnit({ alternateUnits, ...item }, unit) {
	return { ...item, unit };
}

/** Reverses the order of the points. An option that is not applicable stays so. */
export function reversePoints(options) {
	const points = options.map((option) => option.points).filter((text) => text !== null);
	return options.map((option) =>
		option.points === null ? option : { ...option, points: points.pop() },
	);
}
