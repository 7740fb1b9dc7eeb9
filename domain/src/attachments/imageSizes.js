export const MAX_IMAGE_SIDE = 2500;
export const THUMBNAIL_SIDE = 480;

/** Returns the size scaled down, never up, until its longest side is at most `maxSide` pixels. */
export function fitImageSize({ width, height }, maxSide) {
	const scale = Math.min(1, maxSide / Math.max(width, height));
	const scaleSide = (side) => Math.max(1, Math.round(side * scale));
	return { width: scaleSide(width), height: scaleSide(height) };
}
