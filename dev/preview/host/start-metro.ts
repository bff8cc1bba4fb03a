import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const POLL_INTERVAL_MS = 200;
const IGNORED_LINE_PATTERNS = [
  // Confirms the environment variables that `startMetro` sets.
  /Skipping \w+ setup/,
  // Metro applies this package's "browser" field first, then misses the result in its "exports".
  /@exodus.bytes.*not listed in the "exports"/,
];

export interface Metro {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Requests the bundle as the page will, so that the first page load finds it built. */
async function buildBundle(metroUrl: string): Promise<void> {
  const html = await (await fetch(metroUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`The page at ${metroUrl} has no script: ${html}`);
  const response = await fetch(new URL(bundlePath, metroUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro failed to build the web bundle: ${body}`);
}

export async function startMetro(mode: 'development' | 'production'): Promise<Metro> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expoArguments = ['start', '--web', '--localhost', '--port', String(port)];
  if (mode === 'production') expoArguments.push('--no-dev', '--minify');
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    // Expo's standard output advertises Metro's own URL, where the app has no host.
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      ...process.env,
      NODE_ENV: mode,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Prevents a download of React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  createInterface(child.stderr).on('line', (line) => {
    if (!IGNORED_LINE_PATTERNS.some((pattern) => pattern.test(line))) console.error(line);
  });
  const stop = () => void child.kill();
  process.once('exit', stop);

  while (!(await fetch(`${url}/status`).then(Boolean, () => false))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`Metro exited with ${String(child.exitCode ?? child.signalCode)}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  await buildBundle(url).catch((error: unknown) => {
    stop();
    throw error;
  });
  return { url, stop };
}

/** Returns the Metro at PREVIEW_METRO_URL, which `stop` leaves running, or else starts one. */
export async function attachOrStartMetro(): Promise<Metro> {
  const url = process.env.PREVIEW_METRO_URL;
  return url ? { url, stop: () => undefined } : await startMetro('development');
}
