/** The server ends a session that has made no request for this long. */
export const SESSION_IDLE_TIMEOUT_DAYS = 30;
