import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startPreviewHost, type ListeningPorts } from './host/preview-host';
import { attachOrStartMetro } from './host/start-metro';
import { PANEL_PATH } from './protocol';

const { values: options } = parseArgs({
  options: {
    'data-directory': { type: 'string', default: path.resolve(__dirname, '../.data') },
    isolated: { type: 'boolean', default: false },
  },
});
const dataDirectory = path.resolve(options['data-directory']);
// A saved account holds the sample server's port, so each start reuses the last one's ports.
const portsPath = path.join(dataDirectory, 'ports.json');

function readSavedPorts(): ListeningPorts | undefined {
  if (!fs.existsSync(portsPath)) return undefined;
  return JSON.parse(fs.readFileSync(portsPath, 'utf8')) as ListeningPorts;
}

async function startPreview(): Promise<void> {
  console.log('Bundling the app. The first start takes about a minute.');
  const metro = await attachOrStartMetro();
  const host = await startPreviewHost({
    dataDirectory,
    metroUrl: metro.url,
    hasFastRefresh: !options.isolated,
    hasInternetAccess: !options.isolated,
    listeningPorts: readSavedPorts(),
  });
  fs.mkdirSync(dataDirectory, { recursive: true });
  fs.writeFileSync(portsPath, JSON.stringify(host.listeningPorts));
  console.log(`Email Archive is running at ${host.origin}${PANEL_PATH}`);
}

// A signal's default action skips the exit listener that stops Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit());
}

// npm forwards SIGTERM to its shell only, and the shell ends without passing it on.
const shellPid = process.ppid;
setInterval(() => {
  if (process.ppid !== shellPid) process.exit();
}, 500);

startPreview().catch((error: unknown) => {
  console.error(String(error));
  if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
    console.error(`Stop the other preview, or delete ${portsPath} to choose new ports.`);
  }
  process.exit(1);
});
