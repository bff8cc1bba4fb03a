import type { SeedName } from '../../dev/preview/protocol';
import { NORMAL_CONDITIONS } from '../../dev/preview/host/simulated-phone';
import type { RunningApp } from '../e2e/support/launch-app';
import { Driver } from './driver';

/** A sequence of scenes, each of which starts from the state that the previous one left. */
export interface Flow {
  name: string;
  /** The default is a fresh install. */
  seed?: SeedName;
  /** The route to start on. */
  path?: string;
  execute(driver: Driver): Promise<void>;
}

interface FlowOptions {
  textScale?: number;
  /** Called while each scene is on screen. */
  onScene(sceneName: string): Promise<void>;
}

/** Resets `app` first, so that flows can share it in any order. */
export async function executeFlow(
  app: RunningApp,
  flow: Flow,
  { textScale = 1, onScene }: FlowOptions,
): Promise<void> {
  const { host } = app;
  await app.page.goto('about:blank');
  app.consoleProblems.length = 0;
  host.setCallHook(null);
  host.setConditions({ ...NORMAL_CONDITIONS, textScale });
  host.sampleServer.clearFaults();
  await (flow.seed ? host.seedArchive(flow.seed) : host.resetDevice());
  await app.restart(flow.path);
  await flow.execute(new Driver(app, (sceneName) => onScene(`${flow.name}-${sceneName}`)));
}
