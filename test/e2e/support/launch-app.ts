import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { FileChooser } from 'playwright-core';

import {
  startPreviewHost,
  type PreviewHost,
  type PreviewHostOptions,
} from '../../../dev/preview/host/preview-host';
import { attachOrStartMetro, startMetro } from '../../../dev/preview/host/start-metro';
import type { SeedName } from '../../../dev/preview/protocol';
import { openBrowser, type BrowserOptions, type BrowserSession } from './open-browser';

const START_TIMEOUT_MS = 120_000;

interface LaunchOptions
  extends BrowserOptions, Pick<PreviewHostOptions, 'loopbackServers' | 'settings'> {
  /** The system's text size, where 2 is 200%. */
  textScale?: number;
  /** The sample archive to start with. The default is a fresh install. */
  seed?: SeedName;
  /** The route to start on. */
  path?: string;
  /** Builds a minified bundle without development checks, on a Metro of its own. */
  isProduction?: boolean;
}

export interface RunningApp extends BrowserSession {
  host: PreviewHost;
  /** Ends the app as the operating system would, then starts it on the route `path`. */
  restart(path?: string): Promise<void>;
  /** Answers the file picker that `openPicker` opens, with paths or `{name, mimeType, buffer}`. */
  pickFiles(
    files: Parameters<FileChooser['setFiles']>[0],
    openPicker: () => Promise<unknown>,
  ): Promise<void>;
  /** Returns the file that `share` hands to the share sheet or saves. */
  captureSharedFile(share: () => Promise<unknown>): Promise<{ name: string; bytes: Buffer }>;
}

/** Starts the app without the frame, on its own host, data directory and sample server. */
export async function launchApp(options: LaunchOptions = {}): Promise<RunningApp> {
  const cleanups: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  }

  try {
    const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'email-archive-e2e-'));
    cleanups.push(() => fs.rmSync(dataDirectory, { recursive: true, force: true }));
    const metro = await (options.isProduction ? startMetro('production') : attachOrStartMetro());
    cleanups.push(() => metro.stop());
    const host = await startPreviewHost({
      dataDirectory,
      metroUrl: metro.url,
      hasFastRefresh: false,
      hasInternetAccess: false,
      loopbackServers: options.loopbackServers,
      settings: options.settings,
    });
    cleanups.push(() => host.stop());
    const session = await openBrowser(host.origin, options);
    cleanups.push(() => session.close());

    host.setConditions({ textScale: options.textScale ?? 1 });
    if (options.seed) await host.seedArchive(options.seed);
    const app = { ...session, ...createActions(session), host, close };
    await app.restart(options.path);
    return app;
  } catch (error) {
    await close();
    throw error;
  }
}

function createActions({
  page,
  consoleProblems,
}: BrowserSession): Pick<RunningApp, 'restart' | 'pickFiles' | 'captureSharedFile'> {
  return {
    async restart(routePath = '/') {
      const [bundle] = await Promise.all([
        page.waitForResponse(/\.bundle\?/, { timeout: START_TIMEOUT_MS }),
        page.goto(routePath, { timeout: START_TIMEOUT_MS }),
      ]);
      if (!bundle.ok()) {
        // Chromium discards the body of a failed script.
        const response = await page.request.get(bundle.url());
        throw new Error(
          `Metro failed to build the bundle: ${(await response.text()).slice(0, 1000)}`,
        );
      }
      await page
        .getByText(/\S/)
        .filter({ visible: true })
        .first()
        .waitFor()
        .catch((cause: unknown) => {
          throw new Error(`The app showed no text. ${consoleProblems.join('\n')}`, { cause });
        });
    },

    async pickFiles(files, openPicker) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(files);
    },

    async captureSharedFile(share) {
      const [download] = await Promise.all([page.waitForEvent('download'), share()]);
      return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
    },
  };
}
