import { screen } from '@testing-library/react-native';

import { countMessages } from '../../src/core/storage/messages';
import { queryColumn } from '../../src/core/storage/sql';
import { buildMessage } from '../build-message';
import { buildMbox, writeImportFile } from '../mail-files';
import { renderApp } from '../screens/render-app';
import { pickFiles, pressButton } from '../screens/user-actions';
import { addMessages } from '../test-archive';

/** Copies the row of one message, which is much faster than ingesting `messageCount` of them. */
async function fillArchive(archive, messageCount) {
  await addMessages(archive, [buildMessage({})]);
  const columns = await queryColumn(
    archive.database,
    "SELECT name FROM pragma_table_info('messages') WHERE name != 'id'",
  );
  await archive.database.executeBatch([
    {
      sql: `WITH RECURSIVE copies(n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM copies WHERE n < ?)
        INSERT INTO messages (${columns}) SELECT ${columns} FROM messages, copies`,
      parameters: [messageCount],
    },
  ]);
}

it('acceptance check 8, limit: importing 10 messages at 9,995 adds 5 and reports the limit', async () => {
  const app = await renderApp({ url: '/import', seed: (archive) => fillArchive(archive, 9995) });
  const messages = Array.from({ length: 10 }, () => buildMessage({}));
  await pickFiles(app, [writeImportFile('new.mbox', buildMbox(messages))]);
  await screen.findByText('Duplicates are skipped. Room for 5 more messages.');

  await pressButton('Import');

  expect(await screen.findByText('Archive limit of 10,000 messages reached')).toBeOnTheScreen();
  expect(
    screen.getByText('5 were added. The rest of the file was not imported.'),
  ).toBeOnTheScreen();
  const archive = await app.getArchive();
  expect(await archive.runs.listRuns({ limit: 1 })).toMatchObject([{ state: 'limitReached' }]);
  expect(await countMessages(archive.database)).toBe(10_000);
});
