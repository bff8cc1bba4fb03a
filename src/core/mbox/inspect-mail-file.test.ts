import { zipSync } from 'fflate';

import { nodeEncoding } from '../../../dev/node/encoding';
import { toBytes } from '../../../test/byte-text';
import { createMemoryFile, readDialectFixture } from '../../../test/mail-files';
import { inspectMailFile } from './inspect-mail-file';

const MESSAGE = 'Subject: First\n\nHello.\n';
const COMPOUND_FILE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';

const inspectFile = (name, content) =>
  inspectMailFile(createMemoryFile(name, content), nodeEncoding, async () => {});

const createZip = (paths, content) =>
  zipSync(Object.fromEntries(paths.map((path) => [path, toBytes(content)])));

it.each([
  ['noMessagesFound', 'empty.mbox', ''],
  ['noMessagesFound', 'blank.mbox', '\xef\xbb\xbf \r\n\n'],
  ['noMessagesFound', 'photos.zip', createZip(['photo.png'], '\x89PNG')],
  ['unknownFile', 'notes.mbox', 'From here on we meet on Mondays.\n'],
  ['unknownFile', 'settings.yml', 'name: archive\nversion: 1\n'],
  ['outlookDataFile', 'renamed.mbox', '!BDN\x00\x00'],
  ['outlookMessageFile', 'note.msg', COMPOUND_FILE],
  ['outlookMacFile', 'mail.olm', createZip(['Local/com.microsoft.__Messages/1.xml'], '<a/>')],
  ['outlookExpressFile', 'Inbox.dbx', '\xcf\xad\x12\xfe'],
  ['appleMailMessageFile', '1.emlx', `23        \n${MESSAGE}`],
  ['otherMailboxFormat', 'RMAIL', `BABYL OPTIONS:\nVersion: 5\n\x1f\f\n1,,\n${MESSAGE}\x1f`],
  ['otherMailboxFormat', 'inbox', `\x01\x01\x01\x01\n${MESSAGE}\x01\x01\x01\x01\n`],
  ['mailIndexFile', 'Inbox.msf', '// <!-- <mdb:mork:z v="1.4"/> -->'],
  ['backupFile', 'phone.backup', 'EMAILARCHIVEBACKUP\x01'],
  ['pdfFile', 'invoice.pdf', '%PDF-1.7\n'],
  ['officeFile', 'letter.doc', COMPOUND_FILE],
  ['officeFile', 'letter.docx', createZip(['[Content_Types].xml'], '<a/>')],
  ['mediaFile', 'photo.jpg', '\xff\xd8\xff\xe0'],
  ['mediaFile', 'photo.heic', '\x00\x00\x00\x18ftypheic'],
  ['unsupportedContainer', 'mail.7z', '7z\xbc\xaf\x27\x1c'],
  ['unsupportedContainer', 'mail.rar', 'Rar!\x1a\x07'],
  ['utf16File', 'mail.mbox', new Uint8Array(Buffer.from(`\ufeff${MESSAGE}`, 'utf16le'))],
  ['utf16File', 'mail.eml', new Uint8Array(Buffer.from(MESSAGE, 'utf16le'))],
  ['webPageFile', 'archive_browser.html', '<!DOCTYPE html><html>'],
  ['contactsOrCalendarFile', 'people.vcf', 'BEGIN:VCARD\r\n'],
])('rejects with %s the file %s', async (code, name, content) => {
  await expect(inspectFile(name, content)).rejects.toMatchObject({ code });
});

it.each([
  ['takeout.zip', true],
  ['takeout.mbox', true],
  ['mboxrd.mbox', false],
])('tells whether %s has labels', async (name, hasLabels) => {
  expect(await inspectFile(name, readDialectFixture(name))).toMatchObject({ hasLabels });
});

it('lists the directories of .eml entries that it does not open', async () => {
  const paths = [...Array.from({ length: 30 }, (_, index) => `Inbox/${index}.eml`), 'Sent/1.eml'];

  const { mailboxPaths } = await inspectFile('mail.zip', createZip(paths, MESSAGE));

  expect(mailboxPaths).toEqual(['Inbox', 'Sent']);
});
