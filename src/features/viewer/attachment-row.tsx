import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../core/archive/viewer/attachments';
import { IconButton } from '../../ui/button';
import { formatBytes } from '../../ui/format';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { SHARE_ICON } from '../../ui/platform-icons';
import { useTheme } from '../../ui/theme';
import { IS_ANDROID, SPACING } from '../../ui/tokens';

const KIND_ICONS = { image: ImageIcon, message: Mail, file: FileText };

export interface AttachmentCommand {
  type: 'open' | 'shareFile' | 'saveFile';
  attachment: Attachment;
}

interface AttachmentRowProps {
  attachment: Attachment;
  onCommand: (command: AttachmentCommand) => void;
}

function getTypeLabel({ kind, filename }: Attachment): string {
  if (kind === 'image') return 'Image';
  if (kind === 'message') return 'Message';
  return /\.(\w+)$/.exec(filename)?.[1]?.toUpperCase() ?? 'File';
}

export function AttachmentRow({ attachment, onCommand }: AttachmentRowProps) {
  const { isLargeText } = useTheme();
  const { filename, kind, sizeBytes } = attachment;
  return (
    <ListRow
      title={filename}
      subtitle={`${getTypeLabel(attachment)} · ${formatBytes(sizeBytes)}`}
      numberOfLines={1}
      leading={isLargeText ? undefined : <IconTile icon={KIND_ICONS[kind]} />}
      onPress={() => onCommand({ type: 'open', attachment })}
      accessory={
        <View style={styles.buttons}>
          {/* The share sheet of iOS includes Save to Files, and Android's has no equivalent. */}
          {IS_ANDROID && (
            <IconButton
              label={`Save ${filename}`}
              icon={Download}
              size={20}
              color="textSecondary"
              onPress={() => onCommand({ type: 'saveFile', attachment })}
            />
          )}
          <IconButton
            label={`Share ${filename}`}
            icon={SHARE_ICON}
            size={20}
            color="textSecondary"
            onPress={() => onCommand({ type: 'shareFile', attachment })}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: SPACING.xs } });
