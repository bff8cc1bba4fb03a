import { connectToHost } from '../browser/connect-to-host';
import { downloadBytes } from '../browser/download-bytes';
import { PANEL_SOCKET_PATH, type PanelFunctions, type SeedName } from '../protocol';
import { fillAccountForm } from './fill-account-form';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) throw new Error(`panel.html has no element with id ${id}`);
  return element;
}

const phone = getElement('phone') as HTMLIFrameElement;
const controls = getElement('controls') as HTMLFieldSetElement;
const status = getElement('status');

function restartApp(): void {
  phone.src = '/';
}

/** Disables the panel while `action` runs, then reports the outcome. */
function bindAction(button: HTMLElement, successText: string, action: () => unknown): void {
  button.onclick = async () => {
    controls.disabled = true;
    status.textContent = 'Working…';
    try {
      await action();
      status.textContent = successText;
    } catch (error) {
      status.textContent = (error as Error).message;
    }
    controls.disabled = false;
  };
}

const host = await connectToHost<PanelFunctions>(PANEL_SOCKET_PATH, {});
const account = await host.getSampleAccount();
const conditions = await host.getConditions();

for (const [name, value] of Object.entries(account)) {
  getElement(name).textContent = String(value);
}

for (const name of ['isOffline', 'isStorageLow'] as const) {
  const checkbox = getElement(name) as HTMLInputElement;
  checkbox.checked = conditions[name];
  checkbox.onchange = () => host.setConditions({ [name]: checkbox.checked });
}

for (const button of document.querySelectorAll<HTMLElement>('[data-seed]')) {
  bindAction(button, 'The archive is ready.', async () => {
    await host.seedArchive(button.dataset.seed as SeedName).finally(restartApp);
  });
}

bindAction(getElement('fill-account'), 'The account form is filled in.', () => {
  if (phone.contentDocument) fillAccountForm(phone.contentDocument, account);
});
bindAction(getElement('download-mbox'), 'Import sample.mbox in the app.', async () => {
  downloadBytes(await host.createSampleMbox(), 'sample.mbox', 'application/mbox');
});
bindAction(getElement('restart'), 'The app was restarted.', restartApp);
bindAction(getElement('reset'), 'The app was reset.', () => host.resetDevice().finally(restartApp));

controls.disabled = false;
