/** File systems allow 255 bytes in a name, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Curvalis';
// A file URL leaves square brackets unescaped, and Android's URI parser rejects them.
const SEPARATOR_PATTERN = /[\s\p{C}/\\:*?"<>|#%[\]]+/gu;

/** Returns a name that is valid on every file system and cannot be read as a path. */
export function buildBaseName(title) {
	const characters = [...title.replace(SEPARATOR_PATTERN, ' ').replace(/^[ .]+/, '')];
	return characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || FALLBACK_BASE_NAME;
}

export function buildFileName(title, extension) {
	return `${buildBaseName(title)}.${extension}`;
}

/** Returns "Discharge letter" for "Discharge_letter.pdf". */
export function getTitleFromFileName(fileName) {
	return fileName
		.replace(/\.[a-z]{3,4}$/i, '')
		.replaceAll('_', ' ')
		.trim();
}
