import { getFileMailboxPath, suggestMailboxName } from './mailbox-name';

it.each([
  ['letters-2014.mbox', 'Letters 2014'],
  ['work_mail 2014-03-01.MBOX.gz', 'Work mail 2014-03-01'],
  ['Inbox', 'Inbox'],
  ['mbox', 'Imported mail'],
  ['.mbox', 'Imported mail'],
  ['takeout-20230315T000000Z-001.zip', 'Google Takeout'],
  ['All mail Including Spam and Trash.mbox', 'Google Takeout'],
])('suggests for %s the name %s', (filePath, expectedName) => {
  expect(suggestMailboxName(filePath)).toBe(expectedName);
});

it.each([
  ['Takeout/Mail/Sent.mbox', 'mbox', ['Sent']],
  ['Local Folders/Archives.sbd/2014', 'mbox', ['Archives', '2014']],
  ['Export/Work.mbox/Clients.mbox/mbox', 'mbox', ['Work', 'Clients']],
  ['Export\\Receipts\\march.eml', 'eml', ['Receipts']],
  ['march.eml', 'eml', []],
])('derives the mailboxes of %s', (filePath, format, expectedPath) => {
  expect(getFileMailboxPath(filePath, format)).toEqual(expectedPath);
});
