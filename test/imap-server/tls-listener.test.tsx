import { createNodeTls } from '../../dev/node/tls';
import { toText } from '../byte-text';
import { FakeImapServer } from './fake-imap-server';

it('greets over TLS under the React Native presets', async () => {
  const server = new FakeImapServer();
  const { host, port, caCertificate } = await server.listen();

  const greeting = await new Promise((resolve, reject) => {
    createNodeTls([caCertificate])
      .connect({ host, port, timeoutMs: 10_000 }, { onData: resolve, onClose: reject })
      .catch(reject);
  }).finally(() => server.close());

  expect(toText(greeting)).toMatch(/^\* OK \[CAPABILITY IMAP4rev1/);
});
