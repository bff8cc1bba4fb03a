import {
  createAccount,
  isSameLogin,
  updateAccount,
} from '../../src/core/archive/accounts/edit-account';
import type { Archive } from '../../src/core/archive/archive';
import { DEFAULT_IMAP_PORT } from '../../src/core/archive/server/providers';
import { MAX_MAILBOX_NAME_LENGTH } from '../../src/core/limits';
import { listAccounts, type AccountConnection } from '../../src/core/storage/accounts';
import { UsageError } from './command';

interface AccountLogin {
  connection: AccountConnection;
  password: string;
}

function decodeCredential(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    throw new UsageError('USER and PASSWORD must be percent-encoded, with "%" as "%25"');
  }
}

export function parseAccountUrl(text: string): AccountLogin {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'imaps:' || url.username === '' || url.password === '') {
    throw new UsageError('URL must have the form imaps://USER:PASSWORD@HOST:PORT');
  }
  const username = decodeCredential(url.username);
  return {
    connection: {
      label: username.slice(0, MAX_MAILBOX_NAME_LENGTH),
      provider: 'imap',
      authMethod: 'password',
      // A URL encloses an IPv6 address in brackets.
      host: url.hostname.toLowerCase().replace(/^\[|\]$/g, ''),
      port: url.port === '' ? DEFAULT_IMAP_PORT : Number(url.port),
      username,
    },
    password: decodeCredential(url.password),
  };
}

/**
 * Returns the id of the account with the URL's user, host and port, and creates it if none exists.
 * The password goes to the secrets port, which the CLI keeps in memory.
 */
export async function findOrCreateAccount(archive: Archive, url: string): Promise<string> {
  const { connection, password } = parseAccountUrl(url);
  const accounts = await listAccounts(archive.database);
  const account = accounts.find((candidate) => isSameLogin(candidate, connection));
  if (account === undefined) return createAccount(archive, connection, password);
  await updateAccount(archive, account.id, account, password);
  return account.id;
}
