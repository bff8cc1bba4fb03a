import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Attachment } from '../../core/archive/viewer/attachments';
import type { MessageReference } from '../../core/archive/viewer/read-message';
import { ErrorBanner } from '../../ui/banner';
import { formatBytes, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { InlineIcon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { DURATION_MS, HAIRLINE_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { type AttachmentCommand, AttachmentRow } from './attachment-row';
import { AttachmentsSheet } from './attachments-sheet';
import { openAttachedMessage, openImage, toAttachmentReference } from './navigation';
import { useAttachmentTransfer } from './queries';

const MAX_ROW_COUNT = 2;
/** On a shorter screen the rows would leave too little of the body. */
const MIN_WINDOW_HEIGHT_FOR_ROWS = 700;

interface AttachmentPanelProps {
  reference: MessageReference;
  attachments: Attachment[];
  isCollapsed: boolean;
}

/** Its rows slide away when it is collapsed. Its heading stays, and opens the whole list. */
export function AttachmentPanel({ reference, attachments, isCollapsed }: AttachmentPanelProps) {
  const { colors, isLargeText } = useTheme();
  const hasRows = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ROWS && !isLargeText;
  const [rowsHeight, setRowsHeight] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const transfer = useAttachmentTransfer();

  function executeCommand({ type, attachment }: AttachmentCommand) {
    const attachmentReference = toAttachmentReference(reference, attachment);
    if (type === 'open' && attachment.kind === 'message') {
      openAttachedMessage(attachmentReference);
    } else if (type === 'open' && attachment.kind === 'image') {
      openImage(attachmentReference, attachment);
    } else {
      const method = type === 'open' ? 'openFile' : type;
      transfer.mutate({ ...attachment, method, reference: attachmentReference });
    }
  }

  const title = formatPlural(attachments.length, 'attachment');
  const totalSize = formatBytes(attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  const slideStyle = useAnimatedStyle(() => {
    const offset = isCollapsed ? rowsHeight : 0;
    return { transform: [{ translateY: withTiming(offset, { duration: DURATION_MS.bar }) }] };
  });
  const surface = { backgroundColor: colors.surface, borderColor: colors.separator };
  return (
    <Animated.View style={[styles.panel, surface, slideStyle]}>
      {transfer.isError && (
        <View style={styles.error}>
          <ErrorBanner
            error={transfer.error}
            action={{ label: 'Dismiss', onPress: transfer.reset }}
          />
        </View>
      )}
      <Touchable
        aria-label={`Show ${title}, ${totalSize}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.heading}
      >
        <Text variant="footnote" weight="semibold" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {transfer.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
        {!isLargeText && (
          <Text variant="footnote" color="textSecondary">
            {totalSize}
          </Text>
        )}
        <InlineIcon icon={ChevronUp} size={18} color="textSecondary" />
      </Touchable>
      <View onLayout={(event) => setRowsHeight(event.nativeEvent.layout.height)}>
        {hasRows && (
          <View style={[styles.rows, surface]}>
            <Group>
              {attachments.slice(0, MAX_ROW_COUNT).map((attachment) => (
                <AttachmentRow
                  key={attachment.partIndex}
                  attachment={attachment}
                  onCommand={executeCommand}
                />
              ))}
            </Group>
          </View>
        )}
      </View>
      <AttachmentsSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        attachments={attachments}
        onCommand={executeCommand}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: HAIRLINE_WIDTH },
  error: { padding: SPACING.lg, paddingBottom: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
  rows: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.group,
  },
});
