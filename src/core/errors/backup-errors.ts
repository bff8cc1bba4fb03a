import type { ErrorText } from './error-text';

export const BACKUP_ERROR_TEXTS = {
  notABackup: {
    title: 'This isn’t an Email Archive backup',
    explanation:
      'A backup’s name ends in .emailarchive. To bring in an mbox or .eml file, use Import instead.',
  },
  newerBackupVersion: {
    title: 'Update Email Archive',
    explanation: 'A newer version of the app made this backup. Update the app to restore it.',
  },
  backupDamaged: {
    title: 'This backup is incomplete or damaged',
    explanation:
      'It was cut short or changed after it was made. If it is in the cloud, download it again, or choose another backup.',
  },
  backupCheckFailed: {
    title: 'The backup didn’t pass its check',
    explanation: 'It wasn’t kept, and your archive hasn’t changed. Try again.',
  },
  backupStorageLow: {
    title: 'Not enough room for a backup',
    explanation:
      'The backup is written to this phone before you save it elsewhere. Free up some space and try again.',
  },
  damagedWhenBackedUp: {
    title: 'It was already damaged when the backup was made',
    explanation: 'An older backup or its server may still have it.',
  },
  imagesLeftOut: {
    title: 'Some saved images are damaged and were left out',
    explanation: 'Their messages are complete, and can download the images again.',
  },
  imageDamaged: {
    title: 'A saved image is damaged. Open the message to download it again',
    explanation: 'The message itself is not affected.',
  },
  serverCopyGone: {
    title: 'Some damaged mail is no longer on the server',
    explanation: 'A backup or an mbox file that has it can still repair it.',
  },
  databaseDamaged: {
    title: 'The archive’s database is damaged',
    explanation:
      'Make a backup or export your mail now. Once it is saved, erase the archive and bring the mail back.',
  },
  indexRepaired: {
    title: 'Repaired',
    explanation: 'The index had faults and was rebuilt. No mail was changed.',
  },
} satisfies Record<string, ErrorText>;
