import type { Device } from '../../services/device';

interface SystemDialogTracker {
  /** The same device, with the calls that present a system dialog tracked. */
  device: Device;
  isDialogOpen: () => boolean;
}

/** On Android, a picker, the share sheet and the sign-in page put the app in the background. */
export function trackSystemDialogs(device: Device): SystemDialogTracker {
  // A dialog's promise never settles if another dialog replaces it or the app dismisses it. A count
  // of pending calls would then stay above zero, and delay every later lock.
  let openDialog: symbol | null = null;
  async function trackDialog<Result>(presentDialog: () => Promise<Result>): Promise<Result> {
    const dialog = Symbol('dialog');
    openDialog = dialog;
    try {
      return await presentDialog();
    } finally {
      if (openDialog === dialog) openDialog = null;
    }
  }

  const { filePicker, sharing } = device;
  return {
    isDialogOpen: () => openDialog !== null,
    device: {
      ...device,
      filePicker: {
        ...filePicker,
        pickFiles: (options) => trackDialog(() => filePicker.pickFiles(options)),
      },
      sharing: {
        ...sharing,
        openFile: (file) => trackDialog(() => sharing.openFile(file)),
        shareFile: (file) => trackDialog(() => sharing.shareFile(file)),
        saveFile: (file) => trackDialog(() => sharing.saveFile(file)),
      },
      requestAuthorization: (request) => trackDialog(() => device.requestAuthorization(request)),
      dismissModals() {
        openDialog = null;
        device.dismissModals();
      },
    },
  };
}
