import { buildMessage } from '../build-message';
import { addMessages, listMessages } from '../test-archive';
import { createEncryptedArchive, createVaultPorts, PASSWORD } from '../test-session';
import { renderApp } from './render-app';
import { pressButton, typeText, waitUntilTextIsGone } from './user-actions';

export const UNLOCK_PROMPT = 'Enter your password to open your archive.';
export const SUBJECT = 'Quarterly figures';

/** Adds one message to the mailbox "Inbox" and returns it. */
export async function addOneMessage(archive) {
  await addMessages(archive, [buildMessage({ subject: SUBJECT })]);
  return (await listMessages(archive))[0];
}

export async function submitPassword(password) {
  await typeText('Password', password);
  await pressButton('Unlock');
}

export async function unlockArchive(password = PASSWORD) {
  await submitPassword(password);
  await waitUntilTextIsGone(UNLOCK_PROMPT);
}

/** Starts the app at Unlock, on a manual clock and an archive with one message, whose id is 1. */
export async function renderLockedApp(options = {}) {
  const ports = createVaultPorts();
  await createEncryptedArchive(ports, addOneMessage);
  return renderApp({ ports, ...options });
}

export async function renderUnlockedApp(options = {}) {
  const app = await renderLockedApp(options);
  await unlockArchive();
  return app;
}
