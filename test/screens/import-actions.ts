import { pressButton } from './user-actions';

/** Answers the next file picker with `files`, and opens it with the button `buttonName`. */
export async function pickFiles({ device }, files, buttonName = 'Choose files') {
  device.filePicker.pickFiles.mockResolvedValueOnce(files);
  await pressButton(buttonName);
}
