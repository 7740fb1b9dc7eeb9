import { createStore } from 'zustand/vanilla';

import { createApi } from '../api/createApi.js';
import { deleteCurrentSession } from '../api/sessionApi.js';
import { deleteUser } from '../api/userApi.js';
import {
	openAccountStorage,
	wipeAccountStorage,
	wipeConfirmedRecords,
} from '../storage/accountStorage.js';
import { createMutex } from '../storage/createMutex.js';
import { deleteCredentials, readCredentials, writeCredentials } from '../storage/credentials.js';
import { readInterruptedPhoto } from '../storage/readInterruptedPhoto.js';
import { createAccountStores } from '../stores/createAccountStores.js';
import { resetAppLock } from './loadAppLock.js';
import { resetCheckIn } from './loadCheckIn.js';
import { openAccount } from './openAccount.js';

const PROFILE_ENTRY_NAME = 'profile';

/**
 * Returns the root of the app's data layer, which owns the session and its account.
 * Without `start` nothing runs by itself: call `restoreSession` or `signIn`, then drive
 * `sessionStore.getState().account.engine` step by step.
 */
export function createClient(services) {
	const { apiUrl, httpAdapter, keyStore, catalogue, temporaryFiles } = services;
	const runExclusive = createMutex();
	const signedOutSession = {
		status: 'signedOut',
		signOutReason: null,
		user: null,
		account: null,
		api: createApi({ apiUrl, httpAdapter }),
		stores: createAccountStores({ userId: null, catalogue }),
	};
	const sessionStore = createStore(() => ({ ...signedOutSession, status: 'loading' }));
	const getAccount = () => sessionStore.getState().account;
	let isStarted = false;
	let interruptedPhoto = null;

	async function openSession({ storage, token, user }) {
		const api = createApi({
			apiUrl,
			httpAdapter,
			token,
			onError: (error, path) => handleApiError({ api, error, path }),
		});
		const account = await openAccount({ services, storage, api, userId: user.id });
		const { stores } = account;
		// Before the session is published, so that no screen is drawn ahead of the lock.
		if (isStarted) account.lock.start();
		sessionStore.setState({ status: 'signedIn', signOutReason: null, user, account, api, stores });
		if (isStarted) {
			account.scheduler.start();
			account.attachments.start();
			account.billing.start();
			account.auditQueue.start();
		}
	}

	async function closeSession(sessionFields) {
		const account = getAccount();
		sessionStore.setState({ ...signedOutSession, ...sessionFields });
		await account?.close();
		await temporaryFiles.deleteAllFiles();
	}

	/** Signs out but keeps the unsent work, which resumes when the same user signs in. */
	async function expireSession(api, signOutReason) {
		if (sessionStore.getState().api !== api) return;
		const { userId } = getAccount();
		await closeSession({ signOutReason });
		if (signOutReason === 'session_revoked') await wipeConfirmedRecords(services, userId);
		await deleteCredentials(keyStore);
	}

	async function wipeDeletedAccount(api) {
		if (sessionStore.getState().api !== api) return;
		await wipeSession(getAccount().userId, 'account_deleted');
	}

	async function handleApiError({ api, error, path }) {
		if (error.code === 'unauthenticated' || error.code === 'session_revoked') {
			await runExclusive(() => expireSession(api, error.code));
		} else if (error.code === 'account_deleted') {
			await runExclusive(() => wipeDeletedAccount(api));
		} else if (error.code === 'forbidden' && !path.startsWith('/sync')) {
			getAccount()?.scheduler.requestSync();
		}
	}

	async function restoreSession() {
		// A kill can leave the plaintext of a picked, shared or printed file.
		await temporaryFiles.deleteAllFiles();
		const credentials = await readCredentials(keyStore);
		if (!credentials) return closeSession();

		const storage = await openAccountStorage(services, credentials.userId);
		const user = await storage.readValue(PROFILE_ENTRY_NAME);
		if (user) return openSession({ storage, token: credentials.token, user });

		// The iOS keychain outlives a reinstall, unlike the profile. So does an interrupted sign-out.
		await deleteCredentials(keyStore);
		return closeSession();
	}

	async function signIn({ token, user }) {
		if (getAccount()) await closeSession();
		const storage = await openAccountStorage(services, user.id);
		await storage.writeValue(PROFILE_ENTRY_NAME, user);
		await resetAppLock({ services, storage });
		await resetCheckIn({ storage });
		await writeCredentials(keyStore, { userId: user.id, token });
		await openSession({ storage, token, user });
	}

	async function wipeSession(userId, signOutReason = null) {
		await closeSession({ signOutReason });
		await wipeAccountStorage(services, userId);
		await deleteCredentials(keyStore);
	}

	async function updateUser(user) {
		const account = getAccount();
		if (account?.userId !== user.id) return;
		await account.storage.writeValue(PROFILE_ENTRY_NAME, user);
		sessionStore.setState({ user });
		account.scheduler.requestSync();
	}

	return {
		sessionStore,
		restoreSession: () => runExclusive(restoreSession),
		signIn: (session) => runExclusive(() => signIn(session)),
		updateUser: (user) => runExclusive(() => updateUser(user)),

		/** Erases the account from the device, unsent work included. */
		async signOut() {
			const { account, api } = sessionStore.getState();
			if (!account) return;
			await runExclusive(() => wipeSession(account.userId));
			await account.auditQueue.sendEvents();
			// Signing out must work offline. The only copy of the token is gone in either case.
			await Promise.allSettled([deleteCurrentSession(api)]);
		},

		/** Ends the session but keeps the account's data, for when the device cannot unlock the app. */
		async requireSignIn() {
			const { account, api } = sessionStore.getState();
			if (!account) return;
			await runExclusive(() => expireSession(api, 'sign_in_required'));
			await Promise.allSettled([deleteCurrentSession(api)]);
		},

		/** Deletes the account on the server, and then erases it from the device. */
		async deleteAccount(email) {
			const { account, api } = sessionStore.getState();
			await account.auditQueue.sendEvents();
			await deleteUser(api, email);
			await runExclusive(() => wipeDeletedAccount(api));
		},

		/** Never rejects. A failure is published as the `error` of the sync store. */
		async syncNow() {
			await getAccount()?.scheduler.syncNow();
		},

		/** Resolves, once, what `readInterruptedPhoto` found at the start. */
		async consumeInterruptedPhoto() {
			const photo = interruptedPhoto;
			interruptedPhoto = null;
			return photo;
		},

		/** Opens the cached session, with no network, and syncs automatically from then on. */
		start: () =>
			runExclusive(async () => {
				isStarted = true;
				// `restoreSession` deletes the photo's file. A failure goes to whoever takes the photo.
				interruptedPhoto = readInterruptedPhoto(services);
				await Promise.allSettled([interruptedPhoto]);
				return restoreSession();
			}),

		stop: () =>
			runExclusive(() => {
				isStarted = false;
				return closeSession({ status: 'loading' });
			}),
	};
}
