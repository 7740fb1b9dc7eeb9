import { readDatabaseUrl } from './config.js';
import { createLogger } from './createLogger.js';
import { runMigrations } from './database/runMigrations.js';

const migrationNames = await runMigrations(readDatabaseUrl(process.env));
createLogger().info({ migrationNames }, 'database is up to date');
