/**
 * Returns the two of `photos` (newest first) to compare with `photoId`, earlier first. The other
 * one has the same title if any does, and is the previous photo if there is one.
 */
export function selectPhotoPair(photos, photoId) {
	const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
	const sameTitlePhotos = photos.filter(({ title }) => title === photo.title);
	const series = sameTitlePhotos.length > 1 ? sameTitlePhotos : photos;
	const index = series.indexOf(photo);
	return index + 1 < series.length ? [series[index + 1], photo] : [photo, series[index - 1]];
}
