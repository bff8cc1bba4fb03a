import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import { StyleSheet, View } from 'react-native';

import type { MessageContent } from '../../core/archive/viewer/message-content';
import { CHARSET_CHOICES } from '../../core/mime/charset-choices';
import type { Message } from '../../core/storage/messages';
import { useAnnouncement } from '../../ui/announce';
import { ErrorBanner } from '../../ui/banner';
import { type Action, InlineButton } from '../../ui/button';
import { formatPlural } from '../../ui/format';
import { InlineIcon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useImageRetry } from './queries';

interface NoticeProps {
  icon: IconComponent;
  text: string;
  action?: Action;
}

function Notice({ icon, text, action }: NoticeProps) {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.notice, action && styles.withAction, isLargeText && styles.stacked]}>
      <View style={[styles.content, !isLargeText && styles.flexible]}>
        <InlineIcon icon={icon} size={16} color="textSecondary" />
        <Text variant="footnote" color="textSecondary" style={styles.flexible}>
          {text}
        </Text>
      </View>
      {action && <InlineButton {...action} />}
    </View>
  );
}

export function ErrorNotice({ error }: { error: unknown }) {
  return (
    <View style={styles.error}>
      <ErrorBanner error={error} />
    </View>
  );
}

interface MissingImagesNoticeProps {
  message: Message;
  missingCount: number;
  canRetry: boolean;
}

export function MissingImagesNotice({ message, missingCount, canRetry }: MissingImagesNoticeProps) {
  const retry = useImageRetry(message);
  const images = formatPlural(missingCount, 'image');
  const failureText = `${images} couldn’t be downloaded.`;
  useAnnouncement(retry.isSuccess ? failureText : null);

  if (retry.isPending) return <Notice icon={ImageOff} text="Downloading images…" />;
  const missingText = `${images} ${missingCount === 1 ? 'wasn’t' : 'weren’t'} archived.`;
  if (!canRetry) {
    return <Notice icon={ImageOff} text={`${missingText} Nothing loads from the web.`} />;
  }
  return (
    <>
      <Notice
        icon={ImageOff}
        text={retry.isSuccess ? failureText : missingText}
        action={{ label: 'Retry', onPress: () => retry.mutate() }}
      />
      {retry.isError && <ErrorNotice error={retry.error} />}
    </>
  );
}

interface EncodingNoticeProps {
  charset: string | null;
  hasDecodingErrors: boolean;
  onChooseEncoding: () => void;
}

export function EncodingNotice({
  charset,
  hasDecodingErrors,
  onChooseEncoding,
}: EncodingNoticeProps) {
  const action = { label: 'Choose encoding', onPress: onChooseEncoding };
  if (hasDecodingErrors) {
    return <Notice icon={Languages} text="Some text couldn’t be read." action={action} />;
  }
  const choice = CHARSET_CHOICES.find((candidate) => candidate.charset === charset);
  return (
    choice && (
      <Notice
        icon={Languages}
        text={`Shown as ${choice.label}.`}
        action={{ ...action, label: 'Change' }}
      />
    )
  );
}

/** Explains each way in which the body shows less than the message holds. */
export function BodyNotices({ content }: { content: MessageContent }) {
  if (!content.isBodyParsed) {
    const text = 'This message is too complex to show. It is saved whole, and you can export it.';
    return <Notice icon={FileWarning} text={text} />;
  }
  const { omittedImageCount } = content.body;
  return (
    <>
      {!content.hasText && <Notice icon={Info} text="This message has no text." />}
      {content.isTruncated && (
        <Notice icon={Info} text="Only the start is shown. The whole text is in the attachments." />
      )}
      {omittedImageCount > 0 && (
        <Notice
          icon={ImageOff}
          text={`${formatPlural(omittedImageCount, 'image')} can’t be shown here.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  withAction: { paddingVertical: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  flexible: { flex: 1 },
  error: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, pointerEvents: 'none' },
});
