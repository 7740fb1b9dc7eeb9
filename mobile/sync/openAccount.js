import { createBilling } from '../billing/createBilling.js';
import { REJECTED_DIRECTORY } from '../storage/accountStorage.js';
import { createRecordCache } from '../storage/createRecordCache.js';
import { loadCheckpoint } from '../storage/loadCheckpoint.js';
import { loadPreferences } from '../storage/loadPreferences.js';
import { loadStoredList } from '../storage/loadStoredList.js';
import { createAccountStores } from '../stores/createAccountStores.js';
import { loadUploads } from './attachments/loadUploads.js';
import { openAttachments } from './attachments/openAttachments.js';
import { createRecordActions } from './createRecordActions.js';
import { createRejectedActions } from './createRejectedActions.js';
import { createSyncEngine } from './createSyncEngine.js';
import { createSyncScheduler } from './createSyncScheduler.js';
import { loadAppLock } from './loadAppLock.js';
import { loadAuditQueue } from './loadAuditQueue.js';
import { loadCheckIn } from './loadCheckIn.js';
import { loadQueue } from './loadQueue.js';

/** A move between two lists writes first and removes second, so a kill can leave both. */
async function finishInterruptedMoves({ queue, uploads, rejected }) {
	const items = queue.listItems();
	await rejected.removeItems(items.map((item) => item.retriedItemId).filter(rejected.getItem));
	await queue.removeItems(items.map((item) => item.id).filter(rejected.getItem));
	const uploadIds = uploads.listItems().map((item) => item.id);
	await rejected.removeItems(uploadIds.filter(rejected.getItem));
}

/** Loads all of an account's data except its records, which the engine's first step reads. */
export async function openAccount({ services, storage, api, userId }) {
	const stores = createAccountStores({ userId, catalogue: services.catalogue });
	const allNames = await storage.listNames();
	const [checkpoint, preferences, queue, uploads, rejected, drafts, lock, checkIn] =
		await Promise.all([
			loadCheckpoint({ storage, store: stores.sync }),
			loadPreferences({ storage, store: stores.preferences }),
			loadQueue({ storage, allNames, stores }),
			loadUploads({ storage, allNames, stores }),
			loadStoredList({ storage, allNames, directory: REJECTED_DIRECTORY, store: stores.rejected }),
			loadStoredList({ storage, allNames, directory: 'drafts', store: stores.drafts }),
			loadAppLock({ services, storage, store: stores.lock }),
			loadCheckIn({ services, storage, allNames, store: stores.checkIn }),
		]);
	await finishInterruptedMoves({ queue, uploads, rejected });

	const lists = [queue, uploads, rejected, drafts];
	const context = {
		services,
		api,
		storage,
		stores,
		checkpoint,
		queue,
		rejected,
		drafts,
		cache: createRecordCache({ storage, allNames, store: stores.records }),
		unreadableNames: lists.flatMap((list) => list.unreadableNames),
	};
	const attachments = await openAttachments({
		...context,
		userId,
		uploads,
		getRecordActions: (spaceId) => createRecordActions({ services, queue, stores, spaceId }),
		syncNow: () => scheduler.syncNow(),
	});
	const auditQueue = await loadAuditQueue({ ...context, allNames, syncStore: stores.sync });
	const engine = createSyncEngine({ ...context, attachments });
	const scheduler = createSyncScheduler({ services, engine, stores });
	const billing = createBilling({ services, api, stores, scheduler, userId });

	return {
		userId,
		storage,
		stores,
		engine,
		scheduler,
		billing,
		lock,
		checkIn,
		preferences,
		drafts,
		attachments,
		auditQueue,
		rejectedActions: createRejectedActions({ ...context, attachments }),
		getRecordActions: attachments.getRecordActions,

		/** Once this resolves, nothing of this account object writes to storage again. */
		async close() {
			scheduler.stop();
			lock.stop();
			billing.stop();
			await auditQueue.close();
			await attachments.close();
			await Promise.all(lists.map((list) => list.waitForWrites()));
			await storage.close();
		},
	};
}
