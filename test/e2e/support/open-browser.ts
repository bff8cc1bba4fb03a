import { chromium, type Page } from 'playwright-core';

import { findChromium } from './find-chromium';

const ACTION_TIMEOUT_MS = 30_000;

export interface BrowserOptions {
  /** In points. The default is 390 by 844. */
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  /** Screenshot pixels per point. The default is 2. */
  deviceScaleFactor?: number;
}

export interface BrowserSession {
  page: Page;
  /** Console errors, console warnings and uncaught exceptions. */
  consoleProblems: string[];
  /** URLs of other origins that a page tried to load or open. Each request was aborted. */
  externalUrls: string[];
  close(): Promise<void>;
}

/** Opens a blank page that can load from `origin` only. */
export async function openBrowser(
  origin: string,
  options: BrowserOptions,
): Promise<BrowserSession> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      // Hinting rounds glyph widths, which a phone does not.
      '--font-render-hinting=none',
    ],
  });
  const context = await browser.newContext({
    baseURL: origin,
    viewport: options.viewport ?? { width: 390, height: 844 },
    colorScheme: options.colorScheme ?? 'light',
    deviceScaleFactor: options.deviceScaleFactor ?? 2,
    locale: 'en-US',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const externalUrls: string[] = [];
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort('aborted');
    },
  );

  const page = await context.newPage();
  const consoleProblems: string[] = [];
  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
  });

  return { page, consoleProblems, externalUrls, close: () => browser.close() };
}
