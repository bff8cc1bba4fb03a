import { CommandError } from '../command';
import { createDovecotProfile } from './dovecot';
import type { ServerProfile } from './server-profile';

const CAPABILITIES = ['IMAP4rev1', 'SPECIAL-USE', 'ID', 'LITERAL+', 'UIDPLUS'];

export function createNeteaseProfile(): ServerProfile {
  return {
    ...createDovecotProfile(),
    loginCapabilities: CAPABILITIES,
    capabilities: CAPABILITIES,
    initialMailboxes: {
      INBOX: [],
      草稿箱: ['\\Drafts'],
      已发送: ['\\Sent'],
      已删除: ['\\Trash'],
      垃圾邮件: ['\\Junk'],
    },
    authenticationFailureText: 'LOGIN Login error or password error',
    reportsUidNext: false,
    sendsCapabilitiesAtLogin: false,
    checkCommand({ hasSentId }, { name }) {
      if (!hasSentId && (name === 'SELECT' || name === 'EXAMINE')) {
        throw new CommandError('NO', `${name} Unsafe Login. Please contact support for help`);
      }
    },
  };
}
