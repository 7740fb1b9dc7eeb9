import { startInboxPage } from '../backend/inboxPage.mjs';

test('shows markup in a message as text', async () => {
	const message = { to: 'a@example.org', subject: '<b>Join</b>', text: '', receivedAt: new Date() };
	const inboxPage = await startInboxPage({ messages: [message] });

	const html = await (await fetch(inboxPage.url)).text();
	await inboxPage.stop();

	expect(html).toContain('&lt;b&gt;Join&lt;/b&gt;');
});
