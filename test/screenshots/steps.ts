import { fitQuotaToUsage } from '../../dev/preview/host/sample-users';
import { generateSampleMail } from '../../dev/sample-mail/generate-sample-mail';
import type { Driver } from './driver';

export const PASSWORD = 'correct horse battery';

export function getMessageRows({ page }: Driver) {
  return page.getByTestId('message-row').filter({ visible: true });
}

export function getLoadingIndicator(driver: Driver) {
  return driver.getControl('Loading', 'progressbar');
}

export async function openInbox(driver: Driver): Promise<void> {
  await driver.pressControl(/^Inbox, /);
  await driver.waitFor(getMessageRows(driver));
}

/** Opens the newest message whose subject has `subjectText`. Search must be showing. */
export async function openSearchResult(driver: Driver, subjectText: string): Promise<void> {
  await driver.fillField('Search all mail', `subject:"${subjectText}"`);
  await getMessageRows(driver).filter({ hasText: subjectText }).first().click();
}

export async function selectMessages(driver: Driver, count: number): Promise<void> {
  await driver.pressControl('Select');
  for (let index = 0; index < count; index += 1) await getMessageRows(driver).nth(index).click();
}

export async function chooseAccountAction(driver: Driver, actionName: string): Promise<void> {
  await driver.pressControl(/^Personal/);
  await driver.closeSheet(actionName);
}

export function getSampleUser({ host }: Driver) {
  return host.sampleServer.findUser(host.getSampleAccount().username)!;
}

export function addServerMail(driver: Driver, count: number): void {
  for (const { mailboxName, rawMessage, internalDate } of generateSampleMail({ count, seed: 4 })) {
    getSampleUser(driver).addMessage(mailboxName, rawMessage, { internalDate });
  }
  fitQuotaToUsage(getSampleUser(driver));
}

export async function fillNewPassword(driver: Driver, label: string): Promise<void> {
  await driver.fillField(label, PASSWORD);
  await driver.fillField(`Confirm ${label.toLowerCase()}`, PASSWORD);
}
