import { deleteUnusedBlobs } from '../attachments/deleteBlobs.js';
import { deleteOldInvitations } from '../invitations/invitationQueries.js';
import { refreshDueSubscriptions } from '../subscriptions/refreshDueSubscriptions.js';
import { deleteExpiredCredentials } from './deleteExpiredCredentials.js';
import { eraseExpiredPatients } from './eraseExpiredPatients.js';
import { eraseExpiredSpaces } from './eraseExpiredSpaces.js';

const HOURLY = '0 * * * *';

/** `run` receives the server's dependencies. It must be idempotent: a failed run is retried. */
export const SCHEDULED_JOBS = [
	{ name: 'erase-expired-patients', cron: HOURLY, run: eraseExpiredPatients },
	{ name: 'erase-expired-spaces', cron: HOURLY, run: eraseExpiredSpaces },
	{ name: 'delete-old-invitations', cron: HOURLY, run: deleteOldInvitations },
	{ name: 'delete-expired-credentials', cron: HOURLY, run: deleteExpiredCredentials },
	{ name: 'delete-unused-blobs', cron: HOURLY, run: deleteUnusedBlobs },
	{ name: 'refresh-due-subscriptions', cron: HOURLY, run: refreshDueSubscriptions },
];
