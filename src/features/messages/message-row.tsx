import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import type { TextSegment } from '../../core/search/highlight';
import { Avatar, AVATAR_SIZE } from '../../ui/avatar';
import { NO_SUBJECT_TEXT } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import type { RowContent } from './row-content';

export const ROW_TEXT_INSET = SPACING.lg + AVATAR_SIZE + SPACING.md;
const LARGE_TEXT_LINE_COUNT = 3;

interface MessageRowProps {
  content: RowContent;
  /** Defined only while the list is selecting. */
  isSelected: boolean | undefined;
}

export function MessageRow({ content, isSelected }: MessageRowProps) {
  const { isLargeText, textScale } = useTheme();
  const { correspondent, avatar, subject, snippet, mailboxPath, isDamaged } = content;
  const iconSize = 14 * textScale;
  return (
    <View style={styles.row}>
      {!isLargeText && <Avatar {...avatar} isSelected={isSelected} />}
      {isLargeText && isSelected !== undefined && (
        <View style={styles.selectionMark}>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={28}
            color={isSelected ? 'accent' : 'outline'}
          />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <HighlightedText variant="headline" segments={correspondent} style={styles.flexible} />
          {!isLargeText && <DateAndMarks content={content} />}
        </View>
        <HighlightedText
          variant="subhead"
          color={subject.length > 0 ? 'textPrimary' : 'textSecondary'}
          segments={subject}
          fallbackText={NO_SUBJECT_TEXT}
          numberOfLines={isLargeText ? LARGE_TEXT_LINE_COUNT : 1}
        />
        {isDamaged ? (
          <View style={styles.line}>
            <Icon icon={TriangleAlert} size={iconSize} color="danger" strokeWidth={2} />
            <Text variant="subhead" color="danger" numberOfLines={1} style={styles.flexible}>
              This message is damaged
            </Text>
          </View>
        ) : (
          <HighlightedText
            variant="subhead"
            color="textSecondary"
            segments={snippet}
            fallbackText="No text"
            numberOfLines={
              isLargeText && snippet.some(({ isMatch }) => isMatch) ? LARGE_TEXT_LINE_COUNT : 1
            }
          />
        )}
        {isLargeText && <DateAndMarks content={content} />}
        {mailboxPath !== null && (
          <View style={[styles.line, styles.path]}>
            <Icon icon={Folder} size={iconSize} color="textSecondary" />
            <Text
              variant="footnote"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={[styles.flexible, styles.mailText]}
            >
              {mailboxPath}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

function DateAndMarks({ content }: { content: RowContent }) {
  const { colors, isLargeText, textScale } = useTheme();
  const size = 14 * textScale;
  return (
    <View style={[styles.line, isLargeText && styles.dateFirst]}>
      {content.isStarred && (
        <View aria-hidden>
          <Star size={size} color={colors.warningFill} fill={colors.warningFill} />
        </View>
      )}
      {content.attachmentCount > 0 && <Icon icon={Paperclip} size={size} color="textSecondary" />}
      <Text variant="footnote" color="textSecondary">
        {content.dateText}
      </Text>
    </View>
  );
}

interface HighlightedTextProps extends ComponentProps<typeof Text> {
  segments: TextSegment[];
  /** Shown if there is no segment. */
  fallbackText?: string;
}

function HighlightedText({ segments, fallbackText, style, ...props }: HighlightedTextProps) {
  const { colors } = useTheme();
  const matchStyle = [
    styles.match,
    { color: colors.textPrimary, backgroundColor: colors.highlight },
  ];
  return (
    <Text numberOfLines={1} style={[styles.mailText, style]} {...props}>
      {segments.length === 0 && fallbackText}
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} style={matchStyle}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  selectionMark: { paddingTop: SPACING.xs },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dateFirst: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  flexible: { flex: 1 },
  path: { marginTop: 3 },
  // Right-to-left text keeps its own reading order, and stays in the column of the other rows.
  mailText: { textAlign: 'left' },
  match: { fontWeight: '600' },
});
