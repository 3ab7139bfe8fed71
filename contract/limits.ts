const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** How long a pairing code can be joined. */
export const INVITE_TTL_MS = DAY_MS;

export const EVENT_TTL_MS = DAY_MS;

/** The limit applies to the encrypted bytes, nonce and tag included. */
export const MAX_BLOB_BYTES = 3 * 1024 * 1024;

/** The longest lifetime of an unopened blob. */
export const MAX_BLOB_TTL_MS = 7 * DAY_MS;

/** The lifetime of a blob after `startBlobExpiry`. */
export const OPENED_BLOB_TTL_MS = 20 * MINUTE_MS;

/** How long a pair keeps Premium past `expiresAt`, until the buyer's device reports the renewal. */
export const RENEWAL_GRACE_PERIOD_MS = 3 * DAY_MS;

export const MAX_RECEIPT_LENGTH = 100_000;
