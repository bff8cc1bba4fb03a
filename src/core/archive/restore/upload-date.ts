import type { Message } from '../../storage/messages';

/** Dovecot turns a date before 1970 into one after 2038. The margin covers every time zone. */
const MIN_SERVER_TIME = Date.UTC(1970, 0, 3);

/** Servers ignore a future date. `archivedAt` bounds it, so that every attempt sends the same. */
export function clampToServerTime(time: number, { archivedAt }: Message): number {
  const clampedTime = Math.max(MIN_SERVER_TIME, Math.min(time, archivedAt));
  return clampedTime - (clampedTime % 1000);
}

/** Returns the INTERNALDATE of the uploaded copy, in whole seconds as IMAP carries it. */
export function getUploadDate(message: Message): number {
  return clampToServerTime(message.internalDate ?? message.date, message);
}
