/** Presses the button `buttonName`, and answers the file dialog with `{ name, mimeType, buffer }`. */
export async function pickFile(page, buttonName, file) {
	const [fileChooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		page.getByRole('button', { name: buttonName }).click(),
	]);
	await fileChooser.setFiles(file);
}

export function buildJpegFile(buffer) {
	return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Moves two fingers apart at the centre of the screen, to five times their distance. */
export async function pinchOut(page) {
	const session = await page.context().newCDPSession(page);
	const { width, height } = page.viewportSize();
	const sendTouch = (type, offsets) =>
		session.send('Input.dispatchTouchEvent', {
			type,
			touchPoints: offsets.map((offset) => ({ x: width / 2 + offset, y: height / 2 })),
		});

	await sendTouch('touchStart', [-30, 30]);
	for (let offset = 40; offset <= 150; offset += 10)
		await sendTouch('touchMove', [-offset, offset]);
	await sendTouch('touchEnd', []);
}
