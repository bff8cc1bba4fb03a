import { FlatList } from 'react-native';

import type { Attachment } from '../../core/archive/viewer/attachments';
import { Group } from '../../ui/group';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { useDeferredSelection } from '../../ui/sheet/use-deferred-selection';
import { type AttachmentCommand, AttachmentRow } from './attachment-row';

/** Up to this many rows, the sheet takes the height of its content. */
const MAX_UNVIRTUALIZED_ROW_COUNT = 8;

interface AttachmentsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  attachments: Attachment[];
  onCommand: (command: AttachmentCommand) => void;
}

export function AttachmentsSheet({ attachments, onCommand, ...sheet }: AttachmentsSheetProps) {
  const { selectValue: selectCommand, onClosed } = useDeferredSelection(sheet.onClose, onCommand);

  const hasList = attachments.length > MAX_UNVIRTUALIZED_ROW_COUNT;
  const renderRow = (attachment: Attachment) => (
    <AttachmentRow key={attachment.partIndex} attachment={attachment} onCommand={selectCommand} />
  );

  return (
    <BottomSheet
      {...sheet}
      hasList={hasList}
      action={{ label: 'Done', onPress: sheet.onClose }}
      onClosed={onClosed}
    >
      {hasList ? (
        <FlatList
          data={attachments}
          keyExtractor={(attachment) => String(attachment.partIndex)}
          renderItem={({ item }) => renderRow(item)}
        />
      ) : (
        <Group variant="plain">{attachments.map(renderRow)}</Group>
      )}
    </BottomSheet>
  );
}
