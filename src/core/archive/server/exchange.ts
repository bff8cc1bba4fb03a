import type { ImapConnection } from '../../imap/connection';
import { extractBodyText } from '../../mime/body-text';
import { parseMessage } from '../../mime/parse-message';
import type { Encoding } from '../../ports/encoding';
import { completeSteps } from '../../steps';
import type { AccountConnection } from '../../storage/accounts';
import { getPreset } from './providers';

const PLACEHOLDER_SUBJECT = /^Retrieval using the IMAP4 protocol failed for the following message/;
const QUOTED_SUBJECT = /Subject: "(.*)"/;
const MAX_PLACEHOLDER_BYTES = 32 * 1024;

/** Exchange localizes these names and marks them with no attribute, so the list is incomplete. */
const NON_MAIL_NAMES = [
  ['calendar', 'contacts', 'journal', 'notes', 'tasks', 'sync issues'],
  ['kalender', 'kontakte', 'notizen', 'aufgaben', 'synchronisierungsprobleme'],
  ['calendrier', 'tâches', 'problèmes de synchronisation'],
  ['calendario', 'contactos', 'diario', 'notas', 'tareas'],
  ['contatti', 'note', 'attività'],
  ['calendário', 'contatos', 'diário', 'anotações', 'tarefas'],
  ['agenda', 'contactpersonen', 'logboek', 'notities', 'taken'],
].flat();

export function isExchange(
  connection: ImapConnection,
  login: Pick<AccountConnection, 'provider' | 'host'>,
): boolean {
  return (
    getPreset(login).provider === 'exchange' ||
    connection.greetingText.includes('Microsoft Exchange')
  );
}

export function isNonMailName(topLevelName: string): boolean {
  return NON_MAIL_NAMES.includes(topLevelName.toLowerCase());
}

/** Recognizes the notice that Exchange serves in place of an item that it cannot convert. */
export function isPlaceholderMessage(rawMessage: Uint8Array, encoding: Encoding): boolean {
  if (rawMessage.length > MAX_PLACEHOLDER_BYTES) return false;
  const { subject, messageId, headers } = parseMessage(rawMessage, encoding);
  // The subject is localized. The sender and the missing headers are not.
  const isFromServer = headers.getValue('from').includes('Microsoft Exchange');
  return (
    PLACEHOLDER_SUBJECT.test(subject) ||
    (isFromServer && messageId === null && !headers.hasField('date'))
  );
}

/** Returns the subject of the unconverted item, which an English placeholder quotes in its body. */
export function readQuotedSubject(placeholder: Uint8Array, encoding: Encoding): string | null {
  const bodyText = completeSteps(extractBodyText(parseMessage(placeholder, encoding), encoding));
  return QUOTED_SUBJECT.exec(bodyText)?.[1] ?? null;
}
