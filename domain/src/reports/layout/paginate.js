import { getStackHeight } from './blocks.js';

/** Returns the runs of blocks that `keepsWithNext` joins. */
function groupKeptBlocks(blocks) {
	const groups = [];
	for (const [index, block] of blocks.entries()) {
		if (blocks[index - 1]?.keepsWithNext) groups.at(-1).push(block);
		else groups.push([block]);
	}
	return groups;
}

function startPage(group) {
	return [...(group[0].continuation ?? []), ...group];
}

/** Returns the blocks of each page. A run that no page can hold is divided between its blocks. */
export function paginate(blocks, pageHeight) {
	const fitsOnPage = (pageBlocks) => getStackHeight(pageBlocks) <= pageHeight;
	const groups = groupKeptBlocks(blocks).flatMap((group) =>
		fitsOnPage(startPage(group)) ? [group] : group.map((block) => [block]),
	);

	const pages = [[]];
	for (const group of groups) {
		if (fitsOnPage([...pages.at(-1), ...group])) {
			pages.at(-1).push(...group);
		} else if (fitsOnPage(startPage(group))) {
			pages.push(startPage(group));
		} else {
			throw new Error(`A block of height ${group[0].height} exceeds pageHeight ${pageHeight}`);
		}
	}
	return pages;
}
