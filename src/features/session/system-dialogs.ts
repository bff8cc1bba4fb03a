import type { Device } from '../../services/device';

export interface SystemDialogTracker {
  /** The same device, with the calls that present a system dialog counted. */
  device: Device;
  isDialogOpen: () => boolean;
}

/** On Android, a picker, the share sheet and the sign-in page put the app in the background. */
export function trackSystemDialogs(device: Device): SystemDialogTracker {
  let openCount = 0;
  async function trackDialog<Result>(presentDialog: () => Promise<Result>): Promise<Result> {
    openCount += 1;
    try {
      return await presentDialog();
    } finally {
      openCount -= 1;
    }
  }

  const { filePicker, sharing } = device;
  return {
    isDialogOpen: () => openCount > 0,
    device: {
      ...device,
      filePicker: {
        ...filePicker,
        pickFiles: (options) => trackDialog(() => filePicker.pickFiles(options)),
      },
      sharing: {
        ...sharing,
        shareFile: (file) => trackDialog(() => sharing.shareFile(file)),
        saveFile: (file) => trackDialog(() => sharing.saveFile(file)),
      },
      requestAuthorization: (request) => trackDialog(() => device.requestAuthorization(request)),
    },
  };
}
