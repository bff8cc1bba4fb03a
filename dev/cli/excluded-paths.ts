import { imapDecode, imapEncode } from 'emailjs-utf7';

import type { ServerMailbox } from '../../src/core/archive/server/server-mailbox';
import { normalizePath } from '../../src/core/imap/commands/list';

type NamedMailbox = Pick<ServerMailbox, 'path' | 'nameSegments' | 'isSelectable'>;

const getDisplayPath = ({ nameSegments }: NamedMailbox) => nameSegments.join('/');

function hasName(mailbox: NamedMailbox, name: string): boolean {
  return [mailbox.path, imapDecode(mailbox.path), getDisplayPath(mailbox)].some(
    (spelling) => spelling.normalize() === name.normalize(),
  );
}

/**
 * Returns the wire names that `--exclude name` stands for. A parent that cannot hold mail stands
 * for its descendants. A name that matches none of `mailboxes` is only encoded.
 */
export function findExcludedPaths(mailboxes: readonly NamedMailbox[], name: string): string[] {
  const matches = mailboxes.filter((mailbox) => hasName(mailbox, name));
  if (matches.length === 0) return [normalizePath(imapEncode(name))];

  const parentPrefixes = matches
    .filter(({ isSelectable }) => !isSelectable)
    .map((parent) => `${getDisplayPath(parent)}/`);
  const descendants = mailboxes.filter((mailbox) =>
    parentPrefixes.some((prefix) => getDisplayPath(mailbox).startsWith(prefix)),
  );
  return [...matches, ...descendants].map(({ path }) => path);
}
