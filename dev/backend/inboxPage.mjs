import { startHttpServer } from './httpServer.mjs';

const STYLES = `
	:root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
	body { max-width: 640px; margin: 32px auto; padding: 0 16px; }
	article { margin: 10px 0; padding: 16px; border-radius: 12px; background: light-dark(#f2f2f7, #2c2c2e); }
	h2 { margin: 0; font-size: 16px; }
	strong { display: block; font-size: 30px; letter-spacing: 4px; user-select: all; }
	pre { margin: 8px 0 0; font: inherit; white-space: pre-wrap; }`;

function escapeHtml(text) {
	return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderMessage({ to, subject, text, code, receivedAt }) {
	return `<article>
		<h2>${escapeHtml(subject)}</h2>
		<small>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}</small>
		${code ? `<strong>${code}</strong>` : ''}
		<pre>${escapeHtml(text)}</pre>
	</article>`;
}

function renderPage(messages) {
	const articles = messages.toReversed().map(renderMessage).join('');
	return `<!doctype html>
		<html lang="en">
		<title>Curvalis inbox</title>
		<style>${STYLES}</style>
		<h1>Inbox</h1>
		<a href="/">Check for new mail</a>
		${articles || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`;
}

/** Lists `messages`, newest first. Loopback only, because a code signs its reader in. */
export function startInboxPage({ messages, port }) {
	function handleRequest(_request, response) {
		response.setHeader('Content-Type', 'text/html; charset=utf-8');
		response.end(renderPage(messages));
	}
	return startHttpServer(handleRequest, { port });
}
