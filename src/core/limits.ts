const MEGABYTE = 1024 * 1024;

export const MESSAGE_LIMIT = 10_000;
export const MAX_MESSAGE_BYTES = 100 * MEGABYTE;
export const MAX_HEADER_BYTES = MEGABYTE;
export const MAX_MIME_DEPTH = 50;
export const MAX_MIME_PART_COUNT = 5_000;
export const MIN_FREE_BYTES = 200 * MEGABYTE;
export const MAX_MAILBOX_NAME_LENGTH = 100;
