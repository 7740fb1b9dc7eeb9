const ITEM_NAME = 'curvalis.session';

/** Returns `{ userId, token }` of the signed-in account, or null. */
export async function readCredentials(keyStore) {
	const json = await keyStore.getItem(ITEM_NAME);
	return json ? JSON.parse(json) : null;
}

export function writeCredentials(keyStore, { userId, token }) {
	return keyStore.setItem(ITEM_NAME, JSON.stringify({ userId, token }));
}

export function deleteCredentials(keyStore) {
	return keyStore.deleteItem(ITEM_NAME);
}
