import { CommandError, type Command } from '../command';
import type { Session } from '../session';
import { handleAppend } from './append';
import { handleAuthenticate, handleLogin } from './authentication';
import { handleFetch } from './fetch';
import { handleList } from './list';
import { handleGetQuotaRoot, handleSelect, handleStatus } from './mailbox';
import { handleClose, handleCopy, handleExpunge, handleMove, handleStore } from './modification';
import { handleSearch } from './search';

/** The text of the tagged OK, or a continuation request. */
export type CommandResult =
  string | { challenge: string; onResponse: (line: string) => CommandResult };

type CommandHandler = (session: Session, command: Command) => CommandResult;

const MAX_COMMAND_LENGTH = 65_536;

function handleCapability(session: Session): string {
  session.sendLine(`* CAPABILITY ${session.capabilities.join(' ')}`);
  return 'Capability completed.';
}

function handleId(session: Session): string {
  session.requireCapability('ID');
  session.hasSentId = true;
  session.sendLine('* ID ("name" "FakeImapServer")');
  return 'ID completed.';
}

function handleNamespace(session: Session): string {
  session.requireUser();
  session.requireCapability('NAMESPACE');
  session.sendLine(`* NAMESPACE ${session.server.profile.namespaces}`);
  return 'Namespace completed.';
}

function handleLogout(session: Session): string {
  session.sendLine('* BYE Logging out');
  session.selection = null;
  session.isLoggedOut = true;
  return 'Logout completed.';
}

const HANDLERS: Record<string, CommandHandler> = {
  APPEND: handleAppend,
  AUTHENTICATE: handleAuthenticate,
  CAPABILITY: handleCapability,
  CLOSE: handleClose,
  EXAMINE: handleSelect,
  EXPUNGE: handleExpunge,
  FETCH: handleFetch,
  GETQUOTAROOT: handleGetQuotaRoot,
  ID: handleId,
  LIST: handleList,
  LOGIN: handleLogin,
  LOGOUT: handleLogout,
  NAMESPACE: handleNamespace,
  NOOP: () => 'NOOP completed.',
  SELECT: handleSelect,
  STATUS: handleStatus,
  'UID COPY': handleCopy,
  'UID EXPUNGE': handleExpunge,
  'UID FETCH': handleFetch,
  'UID MOVE': handleMove,
  'UID SEARCH': handleSearch,
  'UID STORE': handleStore,
};

export function executeCommand(session: Session, command: Command): CommandResult {
  const handler = HANDLERS[command.name];
  if (!handler) throw new CommandError('BAD', 'Unknown command.');
  if (command.text.length > MAX_COMMAND_LENGTH) throw new CommandError('BAD', 'Too long argument.');
  if (/\{\d+\+\}/.test(command.text)) session.requireCapability('LITERAL+');
  session.server.profile.checkCommand?.(session, command);

  const result = handler(session, command);
  // RFC 3501 forbids EXPUNGE responses during a FETCH by sequence number.
  if (command.name !== 'FETCH') {
    for (const line of session.selection?.collectUpdates() ?? []) session.sendLine(line);
  }
  return result;
}
