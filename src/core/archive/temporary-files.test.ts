import fc from 'fast-check';

import { openTestArchive, reopenTestArchive } from '../../../test/test-archive';
import { createTemporaryPath, toSafeFilename } from './temporary-files';

it.each([
  ['Rechnung März.pdf', 'Rechnung März.pdf'],
  ['../../archive.db', '_.._archive.db'],
  ['..', 'Untitled'],
  ['.mbox', 'Untitled.mbox'],
  ['photo\u202egpj.exe', 'photo_gpj.exe'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(56)}.pdf`],
])('makes the file name %j safe', (filename, expected) => {
  expect(toSafeFilename(filename)).toBe(expected);
});

it('always returns one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (filename) => {
      const safeFilename = toSafeFilename(filename);
      expect(safeFilename).toMatch(/^[^./\\\0][^/\\\0]*$/);
      expect(Buffer.byteLength(safeFilename)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

it('removes temporary files at the next start', async () => {
  const archive = await openTestArchive();
  const path = await createTemporaryPath(archive.ports, 'Old.mbox');
  await archive.ports.fileSystem.writeFile(path, new Uint8Array(1));

  await reopenTestArchive(archive);

  expect(await archive.ports.fileSystem.getFileSize(path)).toBeNull();
});
