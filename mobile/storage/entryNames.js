const DIGIT_COUNT = 10;

/** Returns those of `names` that are under `directory`. */
export function filterNames(names, directory) {
	return names.filter((name) => name.startsWith(`${directory}/`));
}

/** Returns `createName()`, whose results are under `directory` and sort after `existingNames`. */
export function createNameSequence(directory, existingNames) {
	let sequenceNumber = Number(existingNames.at(-1)?.slice(-DIGIT_COUNT) ?? 0);

	return function createName() {
		sequenceNumber += 1;
		return `${directory}/${String(sequenceNumber).padStart(DIGIT_COUNT, '0')}`;
	};
}
