import { screen, waitFor } from '@testing-library/react-native';

import { findMailboxId } from '../../src/core/storage/mailboxes';
import { buildMessage } from '../build-message';
import { addMessages } from '../test-archive';
import { renderApp } from './render-app';

export const PDF_ATTACHMENT = {
  filename: 'scan.pdf',
  contentType: 'application/pdf',
  content: '%PDF',
};

/** `mail` maps mailbox names to the options of `buildMessage`. */
export async function addMail(archive, mail) {
  for (const [mailboxName, messages] of Object.entries(mail)) {
    await addMessages(
      archive,
      messages.map((options) => buildMessage(options)),
      { mailboxName },
    );
  }
}

/** Starts the app on the list of Inbox, which `seed` must create. */
export function renderInbox(seed, options = {}) {
  return renderApp({
    async seed(archive) {
      await seed(archive);
      return findMailboxId(archive.database, null, 'Inbox');
    },
    url: (mailboxId) => `/mailbox/${mailboxId}`,
    ...options,
  });
}

/** Waits until the rows of the message list have exactly these subjects, in any order. */
export function waitForListedSubjects(expectedSubjects) {
  const listSubjects = () =>
    screen
      .queryAllByTestId('message-row')
      .map((row) => row.props.accessibilityLabel.split(', ')[1]);
  return waitFor(() => expect(listSubjects().sort()).toEqual([...expectedSubjects].sort()), {
    interval: 15,
  });
}
