import { attachOrStartMetro, type Metro } from '../../../dev/preview/host/start-metro';
import { findChromium } from './find-chromium';

export const suiteState = globalThis as { metro?: Metro };

/** Builds the web bundle once. Every test file then attaches to the same Metro. */
export default async function setUpSuite(): Promise<void> {
  findChromium();
  suiteState.metro = await attachOrStartMetro();
  process.env.PREVIEW_METRO_URL = suiteState.metro.url;
}
