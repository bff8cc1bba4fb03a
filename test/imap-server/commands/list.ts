import { requireString, type Command } from '../command';
import type { Session } from '../session';
import { encodeMailboxName, formatString } from '../wire-format';

function compilePattern(pattern: string, delimiter: string): RegExp {
  const source = pattern.replace(/\W/g, (character) => {
    if (character === '*') return '.*';
    return character === '%' ? `[^\\${delimiter}]*` : `\\${character}`;
  });
  return new RegExp(`^${source}$`);
}

function getAncestorNames(name: string, delimiter: string): string[] {
  const segments = name.split(delimiter);
  return segments.slice(1).map((_, index) => segments.slice(0, index + 1).join(delimiter));
}

export function handleList(session: Session, { args }: Command): string {
  const user = session.requireUser();
  const { delimiter } = session.server.profile;
  const pattern = requireString(args[0]) + requireString(args[1]);
  if (args[1] === '') {
    session.sendLine(`* LIST (\\Noselect) "${delimiter}" ""`);
    return 'List completed.';
  }

  const names = user.mailboxes.map((mailbox) => mailbox.name);
  const parentNames = new Set(names.flatMap((name) => getAncestorNames(name, delimiter)));
  const expression = compilePattern(pattern, delimiter);
  for (const name of new Set([...names, ...parentNames])) {
    const wireName = encodeMailboxName(name);
    if (!expression.test(wireName)) continue;
    const attributes = [
      parentNames.has(name) ? '\\HasChildren' : '\\HasNoChildren',
      ...(user.findMailbox(name)?.attributes ?? ['\\Noselect']),
    ];
    session.sendLine(`* LIST (${attributes.join(' ')}) "${delimiter}" ${formatString(wireName)}`);
  }
  return 'List completed.';
}
