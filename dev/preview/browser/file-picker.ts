import type { FilePicker, PickedFile } from '../../../src/services/device';

/** Keyed by `PickedFile.path`. A File is a handle, so none of its bytes are loaded until read. */
export const pickedFiles = new Map<string, File>();

function registerFile(file: File): PickedFile {
  const path = `picked:${crypto.randomUUID()}`;
  pickedFiles.set(path, file);
  return { path, name: file.name, sizeBytes: file.size };
}

export const browserFilePicker: FilePicker = {
  pickFiles: ({ allowsMultiple }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = allowsMultiple;
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], registerFile));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),

  releaseFile({ path }) {
    pickedFiles.delete(path);
    return Promise.resolve();
  },
};
