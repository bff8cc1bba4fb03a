import type { Locator, Page } from 'playwright-core';

import type { AppFunctions } from '../../dev/preview/protocol';
import { typeText } from '../e2e/support/app-steps';
import type { RunningApp } from '../e2e/support/launch-app';

const STABLE_FRAME_COUNT = 5;
/** A scene can follow a whole run, which hashes its mail in the page. */
const SCENE_TIMEOUT_MS = 90_000;

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Resolves once no transition runs and the document has not changed for several frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.waitForFunction(
    (state) => {
      const isAnimating = document
        .getAnimations()
        .some(
          (animation) =>
            animation.playState === 'running' &&
            animation.effect?.getTiming().iterations !== Infinity,
        );
      const html = document.body.innerHTML;
      state.frameCount = html === state.html && !isAnimating ? state.frameCount + 1 : 0;
      state.html = html;
      return state.frameCount >= state.requiredFrameCount;
    },
    { html: '', frameCount: 0, requiredFrameCount: STABLE_FRAME_COUNT },
  );
}

/** The actions that flows are written in. */
export class Driver {
  readonly page: Page;
  readonly host: RunningApp['host'];

  constructor(
    readonly app: RunningApp,
    private readonly onScene: (sceneName: string) => Promise<void>,
  ) {
    this.page = app.page;
    this.host = app.host;
  }

  /** Reports the current screen as a scene, once `expected` is visible. */
  async captureScene(sceneName: string, expected: Name | Locator): Promise<void> {
    await this.waitFor(expected);
    await waitForStableLayout(this.page);
    await this.onScene(sceneName);
  }

  async waitFor(expected: Name | Locator): Promise<void> {
    const isText = typeof expected === 'string' || expected instanceof RegExp;
    const locator = isText ? this.page.getByText(expected) : expected;
    await locator.filter({ visible: true }).first().waitFor({ timeout: SCENE_TIMEOUT_MS });
  }

  /** Takes the last match, because an open sheet is the last element of the document. */
  getControl(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressControl(name: Name, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).click();
  }

  async fillField(label: Name, text: string): Promise<void> {
    await typeText(this.page, label, text);
  }

  /** Presses a button that closes the open sheet without opening another. */
  async closeSheet(buttonName: Name = 'Close'): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', { name: buttonName, exact: true }).click();
    await sheet.waitFor({ state: 'detached' });
  }

  async pickFile(buttonName: Name, name: string, content: Uint8Array | string): Promise<void> {
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    await this.app.pickFiles(file, () => this.pressControl(buttonName));
  }

  /**
   * Lets `skipCount` calls of `functionName` pass, and holds the rest until `resumeCalls`.
   * `stalled` resolves when the first one is held.
   */
  stallCalls(functionName: keyof AppFunctions, skipCount = 0) {
    let callCount = 0;
    let reportStall = () => {};
    let resolveCalls = () => {};
    const stalled = new Promise<void>((resolve) => (reportStall = resolve));
    const resumed = new Promise<void>((resolve) => (resolveCalls = resolve));
    this.host.setCallHook((name) => {
      if (name !== functionName || ++callCount <= skipCount) return undefined;
      reportStall();
      return resumed;
    });
    return { stalled, resumeCalls: resolveCalls };
  }

  /** Fails the calls of `functionName` whose JSON arguments match `pattern`, until `clearCallHook`. */
  failCalls(functionName: keyof AppFunctions, pattern = /./): void {
    this.host.setCallHook((name, callArguments) => {
      if (name === functionName && pattern.test(JSON.stringify(callArguments))) {
        throw new Error(`Simulated failure of ${functionName}`);
      }
      return undefined;
    });
  }

  clearCallHook(): void {
    this.host.setCallHook(null);
  }
}
