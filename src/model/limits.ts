const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_NAME_LENGTH = 60;
export const MAX_NODE_COUNT = 500;
export const MAX_EXECUTED_STEP_COUNT = 200;
export const MAX_EXECUTION_MS = 10 * 60_000;
export const MAX_EXECUTING_RUN_COUNT = 3;
/** Applies to queued and waiting runs together. */
export const MAX_PENDING_RUN_COUNT = 1000;
/** Applies to an HTTP response and to any resolved value. */
export const MAX_VALUE_BYTES = 5 * MEGABYTE;
export const MAX_LOGGED_VALUE_BYTES = 32 * KILOBYTE;
export const MAX_JSON_DEPTH = 100;
export const MAX_IMPORT_BYTES = 10 * MEGABYTE;
export const MAX_ROW_BYTES = 64 * KILOBYTE;
export const MAX_WEBHOOK_BODY_BYTES = MEGABYTE;
export const MAX_WEBHOOK_HEADER_BYTES = 16 * KILOBYTE;
export const MAX_WEBHOOK_IDLE_MS = 10_000;
export const MAX_WEBHOOK_CONNECTION_COUNT = 32;
