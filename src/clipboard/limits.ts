const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** In UTF-16 units. A longer clip is not stored, and a longer pin is refused. */
export const MAX_TEXT_LENGTH = 20_000;

export const MAX_IMAGE_MEGABYTES = 10;
export const MAX_IMAGE_BYTE_COUNT = MAX_IMAGE_MEGABYTES * 1024 * 1024;

/** These two apply to unpinned entries only. */
export const MAX_RECENT_COUNT = 50;
export const RETENTION_DAYS = 7;
export const RETENTION_MS = RETENTION_DAYS * DAY_MS;

export const MAX_SCREENSHOT_COUNT = 6;

/** The paste chip offers a clip for this long after the copy. */
export const PASTE_OFFER_DURATION_MS = 2 * MINUTE_MS;
