import { type ImportInspection, inspectImportFiles } from '../../core/archive/import/import-file';
import type { PickedFile } from '../../services/device';
import { useServices } from '../../services/services';
import { useFilePicker } from '../file-picker/use-file-picker';

export type PickedFiles = ImportInspection<PickedFile>;

export function usePickedFiles(onPick: (pickedFiles: PickedFiles) => void) {
  const { ports } = useServices();
  return useFilePicker<PickedFiles>({
    allowsMultiple: true,
    inspectFiles: (files) => inspectImportFiles(ports, files),
    onPick,
  });
}
