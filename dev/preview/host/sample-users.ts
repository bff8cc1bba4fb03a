import type { FakeImapServer } from '../../../test/imap-server/fake-imap-server';
import type { FakeUser } from '../../../test/imap-server/fake-user';
import { MESSAGE_LIMIT } from '../../../src/core/limits';
import { generateEdgeCaseMail } from '../../sample-mail/generate-edge-case-mail';
import { generateSampleMail } from '../../sample-mail/generate-sample-mail';
import { SAMPLE_OWNER, type SampleMessage } from '../../sample-mail/sample-message';
import type { SeedName } from '../protocol';

export const SAMPLE_LOGIN = { username: SAMPLE_OWNER.address, password: 'sample-password' };
export const WORK_USERNAME = 'n.lindqvist@work.example.com';

const USED_QUOTA_FRACTION = 0.92;

const SAMPLE_SETS: Record<SeedName, () => Iterable<SampleMessage>> = {
  typical: () => generateSampleMail(),
  full: () => generateSampleMail({ count: MESSAGE_LIMIT }),
  edgeCases: () => generateEdgeCaseMail(),
};

function addMessages(user: FakeUser, messages: Iterable<SampleMessage>): void {
  for (const { mailboxName, rawMessage, flags, internalDate } of messages) {
    user.addMessage(mailboxName, rawMessage, { flags, internalDate });
  }
}

/** Sets the quota that the user's mail nearly fills. */
export function fitQuotaToUsage(user: FakeUser): void {
  user.quotaBytes = Math.round(user.getUsedBytes() / USED_QUOTA_FRACTION);
}

/** Replaces the sample user with one whose quota `seedName` nearly fills. */
export function addSampleUser(server: FakeImapServer, seedName: SeedName): void {
  const user = server.addUser(SAMPLE_LOGIN.username, SAMPLE_LOGIN.password);
  user.addMailbox('Sent', { attributes: ['\\Sent'] });
  user.addMailbox('Spam', { attributes: ['\\Junk'] });
  addMessages(user, SAMPLE_SETS[seedName]());
  fitQuotaToUsage(user);
}

export function addWorkUser(server: FakeImapServer, username: string): void {
  const user = server.addUser(username, SAMPLE_LOGIN.password);
  addMessages(user, generateSampleMail({ count: 60, seed: 2 }));
}
