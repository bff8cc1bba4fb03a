import type { Flow } from '../flow';
import { getMessageRows } from '../steps';

export const searchFlow: Flow = {
  name: 'search',
  seed: 'typical',
  path: '/search',
  async execute(driver) {
    await driver.captureScene('suggestions', 'Narrow a search');
    await driver.fillField('Search all mail', 'invoice');
    await driver.page.keyboard.press('Enter');
    await driver.captureScene('results', getMessageRows(driver));
    await driver.pressControl('Sort: Newest first');
    await driver.captureScene('sort', 'Best match');
    await driver.closeSheet();
    await driver.fillField('Search all mail', 'invoice 2024');
    await driver.captureScene('year-suggestion', '“invoice” from 2024');
    await driver.pressControl('Clear search');
    await driver.captureScene('recent', 'Recent searches');
    await driver.pressControl('Has attachments');
    await driver.fillField('Search all mail', 'lentil');
    await driver.captureScene('no-matches', 'without them');
  },
};
