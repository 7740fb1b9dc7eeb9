// The app's own adapters on the web builds of their libraries. A phone runs the native builds.
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { getPatientId } from '../../dev/seed/patients.mjs';
import { TEST_LOGINS } from '../../dev/seed/testLogins.mjs';
import { signInUser } from '../support/apiUsers.js';
import { buildJpegFile, pickFile, pinchOut } from '../support/browser/documentActions.js';
import { startBrowserStack } from '../support/browser/startBrowserStack.js';
import { LATITUDE_BYTES, buildExifJpeg } from '../support/buildExifJpeg.js';
import { waitUntil } from '../support/waitUntil.js';

let stack;
let owner;
let page;

beforeAll(async () => {
	stack = await startBrowserStack();
	owner = await signInUser(stack.server, TEST_LOGINS.owner);
});
beforeEach(async () => {
	const location = `/patient/${getPatientId('weiss')}?tab=documents`;
	page = await stack.openDevice({ login: owner, location, size: 'tablet' });
});
afterEach(() => page.context().close());
afterAll(() => stack.stop());

const pressButton = (name) => page.getByRole('button', { name }).first().click();
const buildPhoto = (options) => buildJpegFile(buildExifJpeg({ orientation: 1, ...options }));

/** Imports `file` through the form, and returns the bytes that the server then holds. */
async function importFile(file) {
	await pressButton('Add document or photo');
	await pickFile(page, /Import a file/, file);
	const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
	await pressButton(/^Save$/);
	const { attachment } = await (await upload).json();
	return (await owner.get(`/attachments/${attachment.id}`)).body;
}

function isRedAt(image, x, y) {
	const context = createCanvas(image.width, image.height).getContext('2d');
	context.drawImage(image, 0, 0);
	return context.getImageData(x, y, 1, 1).data[0] > 200;
}

test('a 4032 x 3024 photo with EXIF orientation 6 is stored upright at 1875 x 2500', async () => {
	const bytes = await importFile(buildPhoto({ width: 4032, height: 3024, orientation: 6 }));

	const image = await loadImage(bytes);
	expect([image.width, image.height]).toEqual([1875, 2500]);
	expect([isRedAt(image, 100, 100), isRedAt(image, 1800, 100)]).toEqual([false, true]);
});

test('an 800 px JPEG, which needs no resizing, is stored without its location', async () => {
	const bytes = await importFile(buildPhoto({ width: 800, height: 600 }));

	expect(bytes.includes(LATITUDE_BYTES)).toBe(false);
});

test('a portrait and a landscape shot open as a PDF of two pages', async () => {
	await pressButton('Add document or photo');
	await pickFile(page, /Scan pages/, buildPhoto({ width: 900, height: 1600 }));
	await pickFile(page, 'Add page', buildPhoto({ width: 1600, height: 1200 }));
	await page.getByLabel('Title').fill('Consent form');
	await pressButton(/^Save$/);

	await pressButton(/^Consent form/);

	expect(await page.getByText(/^Page 1 of/).textContent()).toBe('Page 1 of 2');
});

test.each([
	['photo', /^Left ankle ulcer/, () => page.getByRole('img', { name: 'Left ankle ulcer' })],
	['PDF page', /^Vascular clinic letter/, () => page.getByText('Dear Dr Marin')],
])('a pinch enlarges a %s', async (_name, tileName, getContent) => {
	await pressButton(tileName);
	const getWidth = async () => (await getContent().boundingBox()).width;
	const initialWidth = await getWidth();

	await pinchOut(page);

	await waitUntil(async () => (await getWidth()) > 1.5 * initialWidth);
});
