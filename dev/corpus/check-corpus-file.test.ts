import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildMessage } from '../../test/build-message';
import { createTemporaryDirectory } from '../../test/test-archive';
import { checkCorpusFile } from './check-corpus-file';

function writeMessageFile() {
  const filePath = path.join(createTemporaryDirectory(), 'message.eml');
  const attachments = [{ filename: 'a.pdf', content: 'x' }];
  writeFileSync(filePath, buildMessage({ subject: 'Lease', text: 'Signed', attachments }));
  return filePath;
}

describe('checkCorpusFile', () => {
  it('reports nothing for a file that matches', async () => {
    const expected = {
      subject: 'Lease',
      attachments: [{ filename: 'a.pdf' }],
      searchTerms: ['signed'],
    };

    expect(await checkCorpusFile(writeMessageFile(), expected)).toEqual([]);
  });

  it.each([
    { messageCount: 2 },
    { subject: 'Other' },
    { fromAddress: 'other@example.com' },
    { date: '1999-01-01T00:00:00.000Z' },
    { attachments: [{ filename: 'a.pdf', sha256: '00' }] },
    { searchTerms: ['absent'] },
  ])('reports a mismatch for %j', async (expected) => {
    expect(await checkCorpusFile(writeMessageFile(), expected)).toHaveLength(1);
  });
});
