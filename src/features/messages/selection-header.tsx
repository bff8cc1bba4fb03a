import X from 'lucide-react-native/icons/x';

import { useAnnouncement } from '../../ui/announce';
import { formatBytes, formatCount } from '../../ui/format';
import type { HeaderAction } from '../../ui/screen/header-button';
import { StackHeader } from '../../ui/screen/stack-header';
import { IS_ANDROID } from '../../ui/tokens';
import { useSelectionSize } from './queries';
import type { Selection } from './use-selection';

interface SelectionHeaderProps {
  selectedIds: readonly number[];
  listedIds: readonly number[];
  onChange: Selection['selectMessages'];
}

export function SelectionHeader({ selectedIds, listedIds, onChange }: SelectionHeaderProps) {
  const sizeBytes = useSelectionSize(selectedIds).data;
  const isEmpty = selectedIds.length === 0;
  const title = isEmpty ? 'Select messages' : `${formatCount(selectedIds.length)} selected`;
  useAnnouncement(title);

  const allAction: HeaderAction =
    !isEmpty && selectedIds.length === listedIds.length
      ? { label: 'Deselect all', onPress: () => onChange([]) }
      : {
          label: 'Select all',
          isDisabled: listedIds.length === 0,
          onPress: () => onChange(listedIds),
        };
  const doneAction: HeaderAction = {
    label: 'Done',
    androidIcon: X,
    isEmphasized: true,
    onPress: () => onChange(null),
  };
  return (
    <StackHeader
      title={title}
      subtitle={isEmpty || !sizeBytes ? undefined : formatBytes(sizeBytes)}
      leadingAction={IS_ANDROID ? doneAction : allAction}
      actions={[IS_ANDROID ? allAction : doneAction]}
    />
  );
}
