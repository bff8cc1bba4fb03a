import { createServer } from 'node:http';

import { chromium } from 'playwright-core';

import { buildMessage } from '../build-message';
import { toBytes } from '../byte-text';
import { renderDocument } from '../html/render';
import { buildResourceLoadingHtml } from '../html/resource-loading-html';
import { buildMbox } from '../mail-files';
import { findChromium } from './support/find-chromium';
import { launchApp } from './support/launch-app';

/** How long a page gets to start a request after it has loaded. */
const OBSERVATION_MS = 250;
const POLICY_ELEMENT = /<meta http-equiv="Content-Security-Policy"[^>]*>/;

let server;
let browser;
let htmlByName;
let connectionCount;
let requestedPaths;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
});

afterAll(() => browser.close());

beforeEach(async () => {
  connectionCount = 0;
  requestedPaths = new Set();
  server = createServer((request, response) => {
    requestedPaths.add(request.url);
    response.end();
  });
  server.on('connection', () => (connectionCount += 1));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  htmlByName = buildResourceLoadingHtml(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Loads `html` with JavaScript on and nothing that restricts it. */
async function openUnrestricted(html, observe = (page) => page.waitForTimeout(OBSERVATION_MS)) {
  const page = await browser.newPage();
  await page.setContent(html, { waitUntil: 'commit' });
  await observe(page);
  await page.close();
}

it('control: each unsanitized message requests its resource', async () => {
  const silentNames = [];
  for (const [name, html] of Object.entries(htmlByName)) {
    const hasRequested = () =>
      [...requestedPaths].some((path) => path.split('?')[0] === `/${name}`);
    await openUnrestricted(html, async (page) => {
      for (let attempt = 0; attempt < 100 && !hasRequested(); attempt++) {
        await page.waitForTimeout(50);
      }
    });
    if (!hasRequested()) silentNames.push(name);
  }

  expect(silentNames).toEqual([]);
});

it('a sanitized document connects nowhere, even with JavaScript on and no policy', async () => {
  for (const html of Object.values(htmlByName)) {
    const sanitizedDocument = renderDocument(html);
    expect(sanitizedDocument).toMatch(POLICY_ELEMENT);
    await openUnrestricted(sanitizedDocument.replace(POLICY_ELEMENT, ''));
  }

  expect({ connectionCount, paths: [...requestedPaths] }).toEqual({
    connectionCount: 0,
    paths: [],
  });
});

it('the app connects nowhere while it imports and shows each message', async () => {
  const names = Object.keys(htmlByName);
  const mbox = buildMbox(
    names.map((name) => buildMessage({ subject: name, html: htmlByName[name] })),
  );
  const app = await launchApp({ path: '/import', loopbackServers: [server.address()] });
  const { page } = app;
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  try {
    const file = {
      name: 'mail.mbox',
      mimeType: 'application/mbox',
      buffer: Buffer.from(toBytes(mbox)),
    };
    await app.pickFiles(file, () => getButton('Choose files').click());
    await getButton('Import').click();
    await getButton('Done').waitFor();

    const list = JSON.stringify({ query: '', filter: {}, order: 'newest' });
    await app.restart(`/message/1?list=${encodeURIComponent(list)}`);
    for (const name of names) {
      await page.getByRole('heading', { name, exact: true }).waitFor();
      await page.frameLocator('iframe').locator('body').waitFor({ state: 'attached' });
      await page.waitForTimeout(OBSERVATION_MS);
      if (name !== names.at(-1)) await getButton('Previous message').click();
    }

    // The browser reports on its console whatever the sandbox or the policy had to block.
    const { externalUrls, consoleProblems } = app;
    expect({ connectionCount, externalUrls, consoleProblems }).toEqual({
      connectionCount: 0,
      externalUrls: [],
      consoleProblems: [],
    });
  } finally {
    await app.close();
  }
});
