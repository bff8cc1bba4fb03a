import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { launchApp, type RunningApp } from '../e2e/support/launch-app';
import { FLOWS } from './catalogue';
import { waitForStableLayout } from './driver';
import { executeFlow, type Flow } from './flow';
import { PHONE_VIEWPORT, VARIANTS, type Variant } from './variants';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const README_IMAGES_BY_SCENE: Record<string, string> = {
  'accounts-home': 'home',
  'search-results': 'search',
  'viewer-message': 'viewer',
  'free-up-space-selected': 'free-up-space',
};

/** Keeps each image under 150 KB. */
const README_SCALE_FACTOR = 1.3;

/** Removes the status bar and the home indicator that the preview draws, and most of their insets. */
const WITHOUT_DEVICE_CHROME = `
  html:root { --top-inset: 12px; --bottom-inset: 8px }
  html::before, html::after { display: none }
`;

type SceneSaver = (page: Page, sceneName: string, variant: Variant) => Promise<unknown>;

const saveScreenshot: SceneSaver = (page, sceneName, variant) =>
  page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', variant.name, `${sceneName}.png`),
  });

const saveReadmeImage: SceneSaver = async (page, sceneName) => {
  const imageName = README_IMAGES_BY_SCENE[sceneName];
  if (imageName === undefined) return;
  await page.addStyleTag({ content: WITHOUT_DEVICE_CHROME });
  await waitForStableLayout(page);
  await page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'docs/images', `${imageName}.png`) });
};

async function applyVariant(page: Page, variant: Pick<Variant, 'colorScheme' | 'viewport'>) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await waitForStableLayout(page);
}

/** Executes `flow` once per text scale, which applies only when the app starts. */
async function captureFlow(app: RunningApp, flow: Flow, variants: Variant[], save: SceneSaver) {
  for (const textScale of new Set(variants.map((variant) => variant.textScale))) {
    // A virtualized list mounts only the rows near the viewport, and larger text needs more height.
    const viewport = { ...PHONE_VIEWPORT, height: PHONE_VIEWPORT.height * textScale ** 2 };
    await app.page.setViewportSize(viewport);
    await executeFlow(app, flow, {
      textScale,
      async onScene(sceneName) {
        for (const variant of variants.filter((candidate) => candidate.textScale === textScale)) {
          await applyVariant(app.page, variant);
          await save(app.page, sceneName, variant);
        }
        await applyVariant(app.page, { colorScheme: 'light', viewport });
      },
    });
  }
}

function selectByName<Item extends { name: string }>(items: Item[], names: string[]): Item[] {
  const knownNames = items.map(({ name }) => name);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown name "${unknownName}". Expected one of: ${knownNames.join(', ')}`);
  }
  return items.filter(({ name }) => names.length === 0 || names.includes(name));
}

function hasReadmeScene({ name }: Flow): boolean {
  return Object.keys(README_IMAGES_BY_SCENE).some((scene) => scene.startsWith(`${name}-`));
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: [] },
      readme: { type: 'boolean', default: false },
    },
  });
  const flows = values.readme ? FLOWS.filter(hasReadmeScene) : selectByName(FLOWS, positionals);
  const variants = selectByName(VARIANTS, values.readme ? ['light'] : values.variant);

  const app = await launchApp({ deviceScaleFactor: values.readme ? README_SCALE_FACTOR : 1 });
  try {
    for (const flow of flows) {
      try {
        await captureFlow(app, flow, variants, values.readme ? saveReadmeImage : saveScreenshot);
        console.log(`Captured ${flow.name}`);
      } catch (error) {
        process.exitCode = 1;
        const failurePath = path.join(PROJECT_DIRECTORY, 'screenshots/failed', `${flow.name}.png`);
        await app.page.screenshot({ path: failurePath });
        console.error(`Flow ${flow.name} failed on the screen in ${failurePath}`, error);
      }
    }
  } finally {
    await app.close();
  }
}

void captureScreenshots();
