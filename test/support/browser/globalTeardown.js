export default async function stopSharedPreview() {
	await globalThis.sharedPreview.stop();
}
