/** Presses the button `buttonName`, and answers the file dialog with `{ name, mimeType, buffer }`. */
export async function pickFile(page, buttonName, file) {
	const fileChooser = page.waitForEvent('filechooser');
	await page.getByRole('button', { name: buttonName }).click();
	await (await fileChooser).setFiles(file);
}

export function buildJpegFile(buffer) {
	return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}
