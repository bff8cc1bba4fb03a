import { toText } from '../../test/byte-text';
import { generateEdgeCaseMail } from './generate-edge-case-mail';
import { generateSampleMail } from './generate-sample-mail';

it('generates count messages with distinct Message-IDs', () => {
  const messageIds = [...generateSampleMail({ count: 600 })].map(
    ({ rawMessage }) => /^Message-ID: (.*)/m.exec(toText(rawMessage))[1],
  );
  expect(new Set(messageIds).size).toBe(600);
});

it('generates 300 mailboxes nested up to six deep', () => {
  const depths = [...generateEdgeCaseMail()]
    .filter(({ mailboxName }) => mailboxName.startsWith('Projects'))
    .map(({ mailboxName }) => mailboxName.split('/').length);
  expect([depths.length, Math.max(...depths)]).toEqual([300, 6]);
});
