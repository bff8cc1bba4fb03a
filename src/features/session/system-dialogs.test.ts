import { trackSystemDialogs } from './system-dialogs';

const FILE = { path: '/cache/Inbox.mbox', mimeType: 'application/mbox' };

/** `shareFile` never settles, and `saveFile` settles at once. */
function createTracker() {
  return trackSystemDialogs({
    sharing: { shareFile: () => new Promise(() => {}), saveFile: async () => true },
    dismissModals() {},
  });
}

it('reports a dialog whose call is pending', () => {
  const { device, isDialogOpen } = createTracker();

  device.sharing.shareFile(FILE);

  expect(isDialogOpen()).toBe(true);
});

it('stops tracking a dialog that a later one replaced', async () => {
  const { device, isDialogOpen } = createTracker();
  device.sharing.shareFile(FILE);

  await device.sharing.saveFile(FILE);

  expect(isDialogOpen()).toBe(false);
});

it('stops tracking a dialog that the app dismissed', () => {
  const { device, isDialogOpen } = createTracker();
  device.sharing.shareFile(FILE);

  device.dismissModals();

  expect(isDialogOpen()).toBe(false);
});
