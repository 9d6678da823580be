export const MAX_OPS_PER_BATCH = 500;
export const MAX_BATCH_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const MAX_MATERIAL_PAGES = 60;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_QUANTITY = 1_000_000;
export const MAX_LIST_LENGTH = 500;
export const MAX_SIGNATURE_LENGTH = 100_000;

/** How far back a device holds visits, movements, routes and log entries. */
export const HISTORY_DAYS = { rep: 400, supervisor: 35, admin: 35 } as const;
