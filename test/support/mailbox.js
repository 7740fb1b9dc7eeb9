/** Returns the code in the latest of `messages` that was sent to `email`. */
export function findLatestCode(messages, email) {
	const message = messages.findLast(({ to }) => to === email.toLowerCase());
	if (!message) throw new Error(`No message was sent to ${email}`);
	return message.text.match(/\b\d{6}\b/)[0];
}

/** An in-memory stand-in for the server's mailer. */
export function createMailbox() {
	const messages = [];
	return {
		messages,
		async sendMail(message) {
			messages.push(message);
		},
		getLatestCode: async (email) => findLatestCode(messages, email),
	};
}
