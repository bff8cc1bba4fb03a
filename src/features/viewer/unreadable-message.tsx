import { router } from 'expo-router';
import MailQuestion from 'lucide-react-native/icons/mail-question-mark';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MessageStatus } from '../../core/archive/viewer/message-status';
import { getErrorCode, getErrorText } from '../../core/errors/archive-error';
import { ErrorBanner } from '../../ui/banner';
import { ErrorState } from '../../ui/error-screen';
import { NotFoundState } from '../../ui/not-found-state';
import { SPACING } from '../../ui/tokens';
import { MessageHeader } from './message-header';

const VERIFY_ACTION = {
  label: 'Verify archive',
  onPress: () => router.dismissTo('/settings/verify', { withAnchor: true }),
};

interface UnreadableMessageProps {
  error: unknown;
  /** Undefined if the row is unavailable too, or describes another message. */
  status: MessageStatus | undefined;
  onRetry: () => void;
}

/** A message whose file cannot be read still shows what the database knows about it. */
export function UnreadableMessage({ error, status, onRetry }: UnreadableMessageProps) {
  if (getErrorCode(error) === 'messageMissing') {
    return <NotFoundState icon={MailQuestion} {...getErrorText('messageMissing')} />;
  }
  if (!status) return <ErrorState error={error} onRetry={onRetry} />;

  const { subject, fromName, fromAddress, date } = status.message;
  const isDamaged = getErrorCode(error) === 'messageDamaged';
  const from = { name: fromName, address: fromAddress };
  return (
    <ScrollView>
      <MessageHeader fields={{ subject, from, date, to: [], cc: [], bcc: [] }} status={status} />
      <View style={styles.banner}>
        <ErrorBanner
          error={error}
          action={isDamaged ? VERIFY_ACTION : { label: 'Retry', onPress: onRetry }}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ banner: { padding: SPACING.lg, paddingTop: SPACING.xs } });
