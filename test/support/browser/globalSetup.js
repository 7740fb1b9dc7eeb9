import { startPreview } from './startPreview.js';

/** Exports and serves the preview once per Jest run. Test files find it through `PREVIEW_URL`. */
export default async function startSharedPreview() {
	globalThis.sharedPreview = await startPreview();
	process.env.PREVIEW_URL = globalThis.sharedPreview.url;
}
