import type { ErrorText } from './error-text';

const CHOOSE_MAIL_FILE = 'Choose an mbox or .eml file, or a zip that holds them.';

export const FILE_ERROR_TEXTS = {
  noMessagesFound: {
    title: 'No messages found',
    explanation: 'This file holds no mail. Choose another file.',
  },
  malformedPart: {
    title: 'This part of the file isn’t a message',
    explanation: 'It has no sender, date or subject lines. The messages around it were read.',
  },
  importFileUnreadable: {
    title: 'The file couldn’t be read',
    explanation: 'If it is in cloud storage, download it to this phone, then choose it again.',
  },
  containerDamaged: {
    title: 'This compressed file is damaged or incomplete',
    explanation:
      'Its mail can’t be trusted, so it wasn’t imported. Download or copy the file again. If it is your only copy, extract what you can and import that.',
  },
  zipEntryTooLarge: {
    title: 'This zip holds a file larger than 4 GB',
    explanation: 'Extract the zip in your Files app, then import the mbox file inside it.',
  },
  zipEncrypted: {
    title: 'This zip is protected by a password',
    explanation: 'Extract it with its password, then import the mail files inside it.',
  },
  unsupportedContainer: {
    title: 'This kind of compressed file can’t be opened',
    explanation:
      'It is a 7z, RAR or similar file, a tar file with mail other than mbox files, or one compressed file inside another. Extract it, then import the mail files inside it.',
  },
  outlookDataFile: {
    title: 'This is an Outlook data file (PST or OST)',
    explanation:
      'Add the account to archive its mail directly, or convert the file to mbox on a computer, with a tool such as readpst.',
  },
  outlookMessageFile: {
    title: 'This is an Outlook message (MSG)',
    explanation: 'Open it in Outlook on the web, download it as an .eml file, and import that.',
  },
  outlookMacFile: {
    title: 'This is an Outlook for Mac archive (OLM)',
    explanation:
      'Import it into Apple Mail, choose Mailbox, then Export Mailbox, and import the mbox file here.',
  },
  outlookExpressFile: {
    title: 'This is an Outlook Express file (DBX)',
    explanation: 'Convert it to mbox or .eml files on a computer, then import those.',
  },
  appleMailMessageFile: {
    title: 'This is one of Apple Mail’s own files (EMLX)',
    explanation:
      'It may lack its attachments. In Apple Mail, choose Mailbox, then Export Mailbox, and import the mbox file here.',
  },
  otherMailboxFormat: {
    title: 'This is a Babyl or MMDF mailbox',
    explanation: 'Convert it to mbox on a computer, then import that.',
  },
  mailIndexFile: {
    title: 'This is a mail app’s index, not the mail',
    explanation:
      'Choose the larger file beside it. Thunderbird gives it the same name without .msf, and Apple Mail calls it “mbox”.',
  },
  backupFile: {
    title: 'This is an Email Archive backup',
    explanation: 'To bring its mail back, restore it from Settings instead.',
  },
  pdfFile: {
    title: 'This is a PDF, not a mail file',
    explanation: CHOOSE_MAIL_FILE,
  },
  officeFile: {
    title: 'This is an Office document, not a mail file',
    explanation: CHOOSE_MAIL_FILE,
  },
  mediaFile: {
    title: 'This is a picture, video or recording, not a mail file',
    explanation: CHOOSE_MAIL_FILE,
  },
  webPageFile: {
    title: 'This is a web page, not a mail file',
    explanation: CHOOSE_MAIL_FILE,
  },
  contactsOrCalendarFile: {
    title: 'This is a contacts or calendar file, not a mail file',
    explanation: CHOOSE_MAIL_FILE,
  },
  utf16File: {
    title: 'This text was saved as UTF-16',
    explanation:
      'Mail files don’t use that encoding. Import the original file, or save this one as UTF-8 in a text editor.',
  },
  unknownFile: {
    title: 'No messages found',
    explanation: `This isn’t a mail file. ${CHOOSE_MAIL_FILE}`,
  },
  exportStorageLow: {
    title: 'Not enough room for this export',
    explanation:
      'The file is written to this phone before it is shared. Free up some space, or export fewer messages at a time.',
  },
  sharingFailed: {
    title: 'The file couldn’t be shared or saved',
    explanation: 'It is still ready. Try again, or choose another place for it.',
  },
} satisfies Record<string, ErrorText>;
