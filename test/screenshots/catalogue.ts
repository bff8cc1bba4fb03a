import type { Flow } from './flow';
import { accountFormFlow, accountsFlow } from './flows/accounts';
import { backupFlow } from './flows/backup';
import { edgeCaseMailboxesFlow, edgeCaseMailFlow } from './flows/edge-cases';
import { crashFlow, emptyFlow, notFoundFlow } from './flows/empty';
import { decryptionFlow, encryptionFlow, openingFlow } from './flows/encryption';
import { freeUpSpaceFlow } from './flows/free-up-space';
import { homeFlow } from './flows/home';
import { importFlow } from './flows/import';
import { limitFlow } from './flows/limit';
import { mailboxesFlow } from './flows/mailboxes';
import { messageListFlow, selectionFlow } from './flows/messages';
import { searchFlow } from './flows/search';
import { settingsFlow } from './flows/settings';
import { viewerFlow } from './flows/viewer';

/** Drives both `npm run screenshots` and the accessibility test. */
export const FLOWS: Flow[] = [
  emptyFlow,
  homeFlow,
  accountFormFlow,
  accountsFlow,
  messageListFlow,
  selectionFlow,
  searchFlow,
  viewerFlow,
  mailboxesFlow,
  importFlow,
  freeUpSpaceFlow,
  settingsFlow,
  backupFlow,
  encryptionFlow,
  decryptionFlow,
  limitFlow,
  edgeCaseMailFlow,
  edgeCaseMailboxesFlow,
  openingFlow,
  notFoundFlow,
  crashFlow,
];
