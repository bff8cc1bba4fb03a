import Trash from 'lucide-react-native/icons/trash';

import type { BottomSheetProps } from '../../ui/sheet/bottom-sheet';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { useSession } from './session-context';

type EraseSheetProps = Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'onClosed' | 'title' | 'explanation' | 'children'
>;

export function EraseSheet(sheet: EraseSheetProps) {
  const { eraseArchive } = useSession();
  return (
    <ConfirmationSheet
      {...sheet}
      isDestructive
      icon={Trash}
      requiredText="erase"
      confirmLabel="Erase archive"
      onConfirm={eraseArchive}
    />
  );
}
