import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { FileSystem } from '../../core/ports/file-system';
import type { FilePicker, PickedFile } from '../../services/device';
import { toFileUri } from '../file-uri';
import { withFileHandle } from '../ports/file-system';

const LOCAL_STORAGE_URI = 'content://com.android.externalstorage';

/** Some Android providers supply a pipe, in which a ranged read fails or finds no bytes. */
function isSeekable(uri: string, size: number): boolean {
  try {
    const handleSize = withFileHandle(new File(uri), FileMode.ReadOnly, (handle) => handle.size);
    // A pipe has a size of zero. Local storage supplies none, so there zero means an empty file.
    return handleSize === size && (size !== 0 || uri.startsWith(LOCAL_STORAGE_URI));
  } catch {
    return false;
  }
}

/** Keeps every copy in one directory, so that copies left by a killed process can be removed. */
export function createFilePicker(fileSystem: FileSystem): FilePicker {
  const copyDirectory = `${fileSystem.cacheDirectory}/picked-files`;
  // A failed removal is attempted again at the next start.
  const staleCopyRemoval = fileSystem.remove(copyDirectory).catch(() => undefined);
  let copyCount = 0;

  async function createCopyPath(): Promise<string> {
    await staleCopyRemoval;
    await fileSystem.createDirectory(copyDirectory);
    copyCount += 1;
    return `${copyDirectory}/${copyCount}`;
  }

  async function acquireFile({ uri, name, size }: DocumentPickerAsset): Promise<PickedFile> {
    if (Platform.OS === 'android' && typeof size === 'number' && isSeekable(uri, size)) {
      return { path: uri, name, sizeBytes: size };
    }
    const path = await createCopyPath();
    const copy = new File(toFileUri(path));
    if (Platform.OS === 'ios') {
      // The iOS picker always returns its own copy.
      await new File(uri).move(copy);
    } else {
      // `File.copy` copies no bytes from a pipe and reports success.
      await copyAsync({ from: uri, to: copy.uri });
    }
    return { path, name, sizeBytes: copy.size };
  }

  return {
    async pickFiles({ allowsMultiple }) {
      // iOS has no type for mbox files. Android would copy the file on the main thread.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        multiple: allowsMultiple,
        copyToCacheDirectory: false,
      });
      return Promise.all((assets ?? []).map(acquireFile));
    },
    async releaseFile({ path }) {
      if (path.startsWith(`${copyDirectory}/`)) {
        await fileSystem.remove(path);
      }
    },
  };
}
