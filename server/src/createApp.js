import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createAttachmentRouter } from './attachments/attachmentRoutes.js';
import { createAuditRouter } from './audit/auditRoutes.js';
import { createAuthenticate } from './auth/authenticate.js';
import { createSessionRouter } from './auth/sessionRoutes.js';
import { createSignInRouter } from './auth/signInRoutes.js';
import { createDrugRouter } from './drugs/drugRoutes.js';
import { createExportRouter } from './export/exportRoutes.js';
import { createHealthRouter } from './health/healthRoutes.js';
import { createHistoryRouter } from './history/historyRoutes.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { disableCaching } from './http/disableCaching.js';
import { handleError, handleUnknownRoute } from './http/errorHandlers.js';
import { createInvitationRouter } from './invitations/invitationRoutes.js';
import { createMemberRouter } from './members/memberRoutes.js';
import { createPasskeyRouter } from './passkeys/passkeyRoutes.js';
import { createWellKnownRouter } from './passkeys/wellKnownRoutes.js';
import { createSpaceRouter } from './spaces/spaceRoutes.js';
import { createStoreNotificationRouter } from './subscriptions/storeNotificationRoutes.js';
import { createSubscriptionRouter } from './subscriptions/subscriptionRoutes.js';
import { createSyncRouter } from './sync/syncRoutes.js';
import { createUserRouter } from './users/userRoutes.js';

/** The default, 6, takes twice as long on a page of records for a slightly smaller result. */
const GZIP_LEVEL = 3;
const ANONYMOUS_BODY_LIMIT = '16kb';
const AUTHENTICATED_BODY_LIMIT = '10mb';

export function createApp(dependencies) {
	const { config, logger } = dependencies;
	const app = express();
	app.set('trust proxy', config.trustedProxies);
	app.set('etag', false);

	app.use(createRequestLogger(logger));
	app.use(helmet());
	app.use(cors({ origin: config.allowedOrigins, exposedHeaders: 'Retry-After' }));
	app.use(compression({ level: GZIP_LEVEL }));
	app.use(disableCaching);

	app.use('/auth', express.json({ limit: ANONYMOUS_BODY_LIMIT }));
	app.use(createHealthRouter(dependencies));
	app.use(createWellKnownRouter(dependencies));
	app.use(createSignInRouter(dependencies));
	app.use(createStoreNotificationRouter(dependencies));

	// Every route below requires a session, and a large body is read only once there is one.
	app.use(createAuthenticate(dependencies));
	app.use(createAttachmentRouter(dependencies));
	app.use(express.json({ limit: AUTHENTICATED_BODY_LIMIT }));
	app.use(createSessionRouter(dependencies));
	app.use(createPasskeyRouter(dependencies));
	app.use(createUserRouter(dependencies));
	app.use(createSpaceRouter(dependencies));
	app.use(createMemberRouter(dependencies));
	app.use(createInvitationRouter(dependencies));
	app.use(createSyncRouter(dependencies));
	app.use(createHistoryRouter(dependencies));
	app.use(createAuditRouter(dependencies));
	app.use(createExportRouter(dependencies));
	app.use(createDrugRouter(dependencies));
	app.use(createSubscriptionRouter(dependencies));

	app.use(handleUnknownRoute);
	app.use(handleError);
	return app;
}
