import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { getCertificate } from '../imap-server/certificates';
import { listenOnLoopback, LOOPBACK_HOST } from '../imap-server/loopback-server';
import { formatConfiguration, type DovecotOptions } from './configuration';

interface DovecotProcess {
  port: number;
  stop(): Promise<void>;
}

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;

function findExecutable(): string {
  const directories = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'];
  const executable = directories.map((directory) => join(directory, 'dovecot')).find(existsSync);
  if (!executable) {
    throw new Error('dovecot is not in PATH or /usr/sbin. Install Dovecot 2.3 (dovecot-imapd).');
  }
  return executable;
}

function getSystemUsers() {
  const { uid, username } = userInfo();
  // Dovecot refuses to run mail and login processes with UID 0.
  const [internalUser, loginUser] = uid === 0 ? ['dovecot', 'dovenull'] : [username, username];
  const internalGroup = execFileSync('id', ['-gn', internalUser], { encoding: 'utf8' }).trim();
  return { internalUser, internalGroup, loginUser };
}

async function findFreePort(): Promise<number> {
  const server = await listenOnLoopback(createServer());
  await server.close();
  return server.port;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

async function createDataDirectory(port: number, password: string, options: DovecotOptions) {
  // Not os.tmpdir(): the path must fit a Unix socket name and be searchable by Dovecot's users.
  const dataDirectory = mkdtempSync('/tmp/dovecot-');
  const systemUsers = getSystemUsers();
  const { key, cert } = await getCertificate('trusted');
  const environment = { dataDirectory, port, password, ...systemUsers };
  chmodSync(dataDirectory, 0o755);
  mkdirSync(join(dataDirectory, 'mail'));
  execFileSync('chown', [systemUsers.internalUser, join(dataDirectory, 'mail')]);
  writeFileSync(join(dataDirectory, 'server.key'), key, { mode: 0o600 });
  writeFileSync(join(dataDirectory, 'server.pem'), cert);
  writeFileSync(join(dataDirectory, 'dovecot.conf'), formatConfiguration(environment, options));
  return dataDirectory;
}

export async function startDovecotProcess(
  password: string,
  options: DovecotOptions,
): Promise<DovecotProcess> {
  const executable = findExecutable();
  const port = await findFreePort();
  const dataDirectory = await createDataDirectory(port, password, options);
  const child = spawn(executable, ['-F', '-c', join(dataDirectory, 'dovecot.conf')], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => {
    errorOutput += String(chunk);
  });

  async function stop(): Promise<void> {
    // SIGTERM takes up to 6 s. The other processes exit by themselves once the master is gone.
    child.kill('SIGKILL');
    await exit;
    child.stderr.destroy();
    rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 5 });
  }

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && child.exitCode === null; pollCount++) {
    if (await isListening(port)) return { port, stop };
    await sleep(POLL_INTERVAL_MS);
  }
  await stop();
  throw new Error(`Dovecot did not listen on port ${port}: ${errorOutput}`);
}
