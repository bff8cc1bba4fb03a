import { BACKUP_ERROR_TEXTS } from './backup-errors';
import type { ErrorText } from './error-text';
import { FILE_ERROR_TEXTS } from './file-errors';
import { SERVER_ERROR_TEXTS } from './server-errors';
import { SERVER_WRITE_ERROR_TEXTS } from './server-write-errors';
import { STORAGE_ERROR_TEXTS } from './storage-errors';
import { VAULT_ERROR_TEXTS } from './vault-errors';

const ERROR_TEXTS = {
  ...STORAGE_ERROR_TEXTS,
  ...SERVER_ERROR_TEXTS,
  ...SERVER_WRITE_ERROR_TEXTS,
  ...FILE_ERROR_TEXTS,
  ...VAULT_ERROR_TEXTS,
  ...BACKUP_ERROR_TEXTS,
};

/** Codes are stored in run history, so renaming one needs a migration. */
export type ErrorCode = keyof typeof ERROR_TEXTS;

/** An anticipated failure. `message` is for developers; users see the text of `code`. */
export class ArchiveError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ArchiveError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ArchiveError ? error.code : 'unexpected';
}

export function getErrorText(code: ErrorCode): ErrorText {
  return ERROR_TEXTS[code];
}
