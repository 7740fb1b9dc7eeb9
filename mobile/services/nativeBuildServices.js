import { getUptimeMs } from '@/services/getUptimeMs';
import { passkeys } from '@/services/passkeys';

/** The adapters whose native modules exist only in a build of this app. Expo Go cannot load them. */
export const nativeBuildServices = { getUptimeMs, passkeys };
