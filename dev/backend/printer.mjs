import cors from 'cors';
import express from 'express';
import { launchChromium } from '../launchChromium.mjs';
import { startHttpServer } from './httpServer.mjs';

const MAX_HTML_SIZE = '100mb';

/** Returns `html` as an A4 PDF. As on a phone that is offline, the page can load nothing. */
export async function printHtml(html) {
	const browser = await launchChromium();
	try {
		const page = await browser.newPage({ offline: true });
		await page.setContent(html);
		return await page.pdf({ format: 'A4', printBackground: true });
	} finally {
		await browser.close();
	}
}

/** Prints, on loopback only, the HTML that a preview at one of `allowedOrigins` posts. */
export function startPrinter({ allowedOrigins }) {
	const app = express();
	app.use((request, response, next) => {
		if (allowedOrigins.includes(request.get('Origin'))) next();
		else response.sendStatus(403);
	});
	app.use(cors({ origin: allowedOrigins }));
	app.use(express.text({ type: 'text/html', limit: MAX_HTML_SIZE }));
	app.post('/', async (request, response) => {
		response.type('pdf').send(await printHtml(request.body));
	});
	return startHttpServer(app);
}
