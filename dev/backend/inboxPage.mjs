import escapeHtml from 'escape-html';
import { renderPage } from './htmlPage.mjs';
import { startHttpServer } from './httpServer.mjs';

function renderMessage({ to, subject, text, code, receivedAt }) {
	return `<article>
		<h2>${escapeHtml(subject)}</h2>
		<small>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}</small>
		${code ? `<strong>${code}</strong>` : ''}
		<pre>${escapeHtml(text)}</pre>
	</article>`;
}

function renderInbox(messages) {
	const articles = messages.toReversed().map(renderMessage).join('');
	const content = articles || '<p>No mail yet. Ask for a sign-in code in the app.</p>';
	return renderPage('Inbox', `<a href="/">Check for new mail</a>${content}`);
}

/** Lists `messages`, newest first. Loopback only, because a code signs its reader in. */
export function startInboxPage({ messages, port }) {
	function handleRequest(_request, response) {
		response.setHeader('Content-Type', 'text/html; charset=utf-8');
		response.end(renderInbox(messages));
	}
	return startHttpServer(handleRequest, { port });
}
