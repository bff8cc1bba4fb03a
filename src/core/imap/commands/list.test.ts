import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import { getNamespaces, isSharedPath, listMailboxes } from './list';

async function listFrom(...lines) {
  const { connection } = await openScriptedConnection([
    'C: A1 LIST "" "*"',
    ...lines.map((line) => `S: * LIST ${line}`),
    'S: A1 OK',
  ]);
  return listMailboxes(connection);
}

describe('listMailboxes', () => {
  it.each([
    ['"/" Entw&APw-rfe', 'Entw&APw-rfe', ['Entwürfe']],
    ['"/" "R&-D/&2D3cjA-"', 'R&-D/&2D3cjA-', ['R&D', '💌']],
    ['"/" "R&D-team"', 'R&D-team', ['R&D-team']],
    ['"/" {5}\r\nCaf\xc3\xa9', 'Caf\xc3\xa9', ['Café']],
    ['"." 2023', '2023', ['2023']],
    ['"/" NIL', 'NIL', ['NIL']],
    ['"/" [Gmail]/Spam', '[Gmail]/Spam', ['[Gmail]', 'Spam']],
    ['NIL "a/\\"b\\""', 'a/"b"', ['a/"b"']],
    ['"/" Inbox', 'INBOX', ['INBOX']],
  ])('reads the name in %j', async (line, path, nameSegments) => {
    expect(await listFrom(`() ${line}`)).toMatchObject([{ path, nameSegments }]);
  });

  it('reads special use and selectability from the attributes', async () => {
    expect(await listFrom('(\\HasChildren \\NoSelect) "/" A', '(\\Trash) "/" A/B')).toMatchObject([
      { specialUse: null, isSelectable: false },
      { specialUse: 'trash', isSelectable: true },
    ]);
  });

  it('lists a repeated mailbox once', async () => {
    expect(await listFrom('() "/" INBOX', '() "/" inbox')).toHaveLength(1);
  });
});

describe('namespaces', () => {
  it('reads personal and shared prefixes', async () => {
    const { connection } = await openScriptedConnection(
      ['C: A1 NAMESPACE', 'S: * NAMESPACE (("" "/")) NIL (("Public/" "/"))', 'S: A1 OK'],
      { capabilities: 'NAMESPACE' },
    );
    expect(await getNamespaces(connection)).toEqual({
      personalPrefixes: [''],
      sharedPrefixes: ['Public/'],
    });
  });

  it.each([
    ['Public/Team', [''], ['Public/'], true],
    ['Publications', [''], ['Public/'], false],
    ['INBOX.Sent', ['INBOX.'], [''], false],
    ['INBOX', ['INBOX.'], [''], false],
    ['news', ['INBOX.'], [''], true],
  ])('classifies %s by the longest prefix', (path, personalPrefixes, sharedPrefixes, expected) => {
    expect(isSharedPath({ personalPrefixes, sharedPrefixes }, path)).toBe(expected);
  });
});
