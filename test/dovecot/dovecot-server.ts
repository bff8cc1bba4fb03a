import { createNodeTls } from '../../dev/node/tls';
import { getCaCertificate } from '../imap-server/certificates';
import type { ServerAddress } from '../imap-server/fake-imap-server';
import { LOOPBACK_HOST } from '../imap-server/loopback-server';
import type { DovecotOptions } from './configuration';
import { startDovecotProcess } from './dovecot-process';
import { DovecotUser } from './dovecot-user';

interface DovecotServer extends ServerAddress {
  /** Every user name exists, with empty INBOX, Drafts, Junk, Sent and Trash mailboxes. */
  getUser(username: string): DovecotUser;
  /** Also deletes the stored mail. */
  stop(): Promise<void>;
}

/** Starts Dovecot with implicit TLS on a free loopback port, as root or as an ordinary user. */
export async function startDovecot(options: DovecotOptions = {}): Promise<DovecotServer> {
  const { password = 'test-password' } = options;
  const { port, stop } = await startDovecotProcess(password, options);
  const address = { host: LOOPBACK_HOST, port, caCertificate: await getCaCertificate() };
  const tls = createNodeTls([address.caCertificate]);
  return {
    ...address,
    getUser: (username) =>
      new DovecotUser(username, password, (client) => client.connect(tls, address)),
    stop,
  };
}
