import { createHash } from 'node:crypto';

import { toBytes } from '../../../../test/byte-text';
import { createTestPorts } from '../../../../test/test-archive';
import { parseMessage } from '../../mime/parse-message';
import { completeSteps } from '../../steps';
import { computeContentHash, computeDedupKey } from './message-identity';

// Archives store both values. If one changes, a re-import stores a second copy of archived mail,
// so a failure here needs a migration, never a new expected value.

const MESSAGE = 'From: a@example.com\r\nSubject: Lease\r\n\trenewal\r\n\r\nOne\r\nTwo\r\n\r\n';

const hashText = (text) => createHash('sha256').update(text).digest('hex');

function computeIdentity(computeValue, text) {
  const ports = createTestPorts();
  return completeSteps(computeValue(ports, parseMessage(toBytes(text), ports.encoding)));
}

it('derives the key from the Message-ID without its brackets', () => {
  const dedupKey = computeIdentity(computeDedupKey, `Message-ID: <1@example.com>\r\n${MESSAGE}`);

  expect(dedupKey).toBe(hashText('1@example.com'));
});

it('derives the key from From, Date, Subject and the size if there is no Message-ID', () => {
  const dedupKey = computeIdentity(computeDedupKey, MESSAGE);

  expect(dedupKey).toBe(hashText('["a@example.com","","Lease renewal",52]'));
});

it('derives the content hash from six header fields and the hash of each part', () => {
  const contentHash = computeIdentity(computeContentHash, MESSAGE);

  const headerJson = '[["a@example.com"],[],[],[],[],["Lease renewal"]]';
  expect(contentHash).toBe(hashText(`[${headerJson},["${hashText('One\nTwo')}"]]`));
});
