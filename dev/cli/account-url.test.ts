import { openTestArchive } from '../../test/test-archive';
import { findOrCreateAccount, parseAccountUrl } from './account-url';

it('percent-decodes the credentials', () => {
  const login = parseAccountUrl('imaps://nora%40example.com:p%3Aa%2Fs%25s%C3%A9@localhost:1993');

  expect(login).toMatchObject({
    connection: { username: 'nora@example.com', host: 'localhost', port: 1993 },
    password: 'p:a/s%sé',
  });
});

it('uses port 993 when the URL has none', () => {
  expect(parseAccountUrl('imaps://nora:secret@imap.example.com').connection.port).toBe(993);
});

it.each([
  'imap://nora:secret@localhost',
  'imaps://nora:secret@localhost:port',
  'imaps://localhost',
])('rejects %s without repeating it', (url) => {
  expect(() => parseAccountUrl(url)).toThrow(/^URL must have the form \S+$/);
});

it('explains a percent sign that is not encoded', () => {
  expect(() => parseAccountUrl('imaps://nora:100%@localhost')).toThrow('must be percent-encoded');
});

it('reuses the account of the same user, host and port', async () => {
  const archive = await openTestArchive();

  const firstId = await findOrCreateAccount(archive, 'imaps://nora:old@imap.example.com:993');
  const secondId = await findOrCreateAccount(archive, 'imaps://nora:new@IMAP.example.com');

  expect(secondId).toBe(firstId);
});
