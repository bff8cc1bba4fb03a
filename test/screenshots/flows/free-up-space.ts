import type { Flow } from '../flow';
import { getLoadingIndicator } from '../steps';

export const freeUpSpaceFlow: Flow = {
  name: 'free-up-space',
  seed: 'typical',
  path: '/accounts',
  async execute(driver) {
    driver.host.setConditions({ isOffline: true });
    await driver.pressControl(/^Free up /);
    await driver.captureScene('offline', 'No connection');
    driver.host.setConditions({ isOffline: false });
    const connectionStall = driver.stallCalls('connectSocket');
    await driver.pressControl('Try again');
    await driver.captureScene('loading', getLoadingIndicator(driver));
    connectionStall.resumeCalls();

    for (const index of [0, 1, 2]) await driver.page.getByRole('checkbox').nth(index).click();
    await driver.captureScene('selected', 'Remove 3 from server…');
    await driver.pressControl('Size');
    await driver.captureScene('size-filter', 'Any size');
    await driver.page.getByRole('radio').last().click();
    await driver.captureScene('no-matches', 'No matching messages');
    await driver.pressControl('Clear filters');
    await driver.pressControl('Remove 3 from server…');
    await driver.captureScene('confirmation', 'Export a copy first');

    const readStall = driver.stallCalls('readFile', 1);
    await driver.pressControl('Remove');
    await readStall.stalled;
    await driver.captureScene('progress', 'Keep Email Archive open');
    await driver.pressControl('Back');
    await driver.captureScene('run-active', 'A run is in progress');
    await driver.pressControl('Show progress');
    readStall.resumeCalls();
    await driver.captureScene('summary', 'messages removed');
    await driver.pressControl('Done');
    await driver.captureScene('freed', 'Down from');
  },
};
