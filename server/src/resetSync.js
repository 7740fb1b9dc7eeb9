import { readDatabaseUrl } from './config.js';
import { createLogger } from './createLogger.js';
import { createPool } from './database/createPool.js';
import { resetSyncAfterRestore } from './sync/databaseRestore.js';

const logger = createLogger();
const pool = createPool({ databaseUrl: readDatabaseUrl(process.env), logger });
const spaceCount = await resetSyncAfterRestore(pool);
await pool.end();
logger.info({ spaceCount }, 'sync epochs replaced');
