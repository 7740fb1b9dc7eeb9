import { BUNDLE_FORMAT } from '@curvalis/domain/export/exportFormats';

/** Returns the JSON of `bundle` with one entry on each line, ending with the format's trailer. */
export function formatBundle({ entry, ...header }) {
	const opening = `${JSON.stringify(header).slice(0, -1)},"entry":[\n`;
	const lines = entry.map((element) => JSON.stringify(element));
	return opening + lines.join(',\n') + BUNDLE_FORMAT.trailer.signature;
}
