// Lengths are in points, and colours are keys of the app's palette.

export const PAGE_WIDTH = 595;
// A4 is 842 points high. The difference keeps a printer's rounding from adding a blank page.
export const PAGE_HEIGHT = 833;
export const SIDE_MARGIN = 54;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;
export const CONTENT_TOP = 46;
export const CONTENT_HEIGHT = 730;
export const FOOTER_TOP = 792;

export const TEXT_STYLES = {
	total: { fontSize: 22, lineHeight: 27, isBold: true, color: 'foreground' },
	title: { fontSize: 17, lineHeight: 22, isBold: true, color: 'foreground' },
	heading: { fontSize: 12.5, lineHeight: 17, isBold: true, color: 'foreground' },
	subheading: { fontSize: 10, lineHeight: 14.5, isBold: true, color: 'foreground' },
	body: { fontSize: 10, lineHeight: 14.5, color: 'foreground' },
	cell: { fontSize: 9, lineHeight: 12.5, color: 'foreground' },
	secondary: { fontSize: 9, lineHeight: 12.5, color: 'muted-foreground' },
	caption: { fontSize: 8, lineHeight: 11, color: 'muted-foreground' },
};
