import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageContent } from '../../core/archive/viewer/message-content';
import type { MessageStatus } from '../../core/archive/viewer/message-status';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { NO_SUBJECT_TEXT } from '../../ui/format';
import { formatFullDate } from '../../ui/format-date';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { allowBreakAtDomain, summarizeRecipients } from './format-address';

const LABEL_WIDTH = 52;
const SERVER_STATE_TEXTS = {
  onServer: 'Still on the server',
  removed: 'Removed from the server',
  unknown: null,
};

export type HeaderFields = Pick<MessageContent, 'subject' | 'from' | 'to' | 'cc' | 'bcc' | 'date'>;

interface MessageHeaderProps {
  fields: HeaderFields;
  /** Null for an attached message, which is in no mailbox. */
  status: MessageStatus | null;
  onShowDetails?: () => void;
}

export function listRecipientFields({ to, cc, bcc }: HeaderFields) {
  return Object.entries({ To: to, Cc: cc, Bcc: bcc }).filter(([, list]) => list.length > 0);
}

/** Only its button takes touches, so a drag on the header scrolls the body beneath it. */
export function MessageHeader({ fields, status, onShowDetails }: MessageHeaderProps) {
  const { isLargeText } = useTheme();
  const { name = '', address = '' } = fields.from ?? {};
  const date = fields.date ?? status?.message.date ?? null;
  return (
    <View style={styles.header}>
      <View style={styles.inert}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {fields.subject || NO_SUBJECT_TEXT}
        </Text>
      </View>
      <View style={styles.senderRow}>
        <View accessible style={[styles.sender, styles.inert]}>
          {!isLargeText && <Avatar name={name} address={address} />}
          <View style={styles.flexible}>
            <Text variant="headline" numberOfLines={2} style={styles.senderName}>
              {name || address || 'Unknown sender'}
            </Text>
            {name !== '' && address !== '' && (
              <Text variant="footnote" color="textSecondary" numberOfLines={3}>
                {allowBreakAtDomain(address)}
              </Text>
            )}
          </View>
        </View>
        {onShowDetails && (
          <View style={styles.detailsButton}>
            <IconButton
              label="Show details"
              icon={Info}
              size={20}
              color="textSecondary"
              onPress={onShowDetails}
            />
          </View>
        )}
      </View>
      <View style={[styles.rows, styles.inert]}>
        {listRecipientFields(fields).map(([label, recipients]) => (
          <HeaderRow key={label} label={label} numberOfLines={2}>
            {summarizeRecipients(recipients)}
          </HeaderRow>
        ))}
        {date !== null && <HeaderRow label="Date">{formatFullDate(date)}</HeaderRow>}
        {status && <SavedRow status={status} />}
      </View>
    </View>
  );
}

function SavedRow({ status }: { status: MessageStatus }) {
  const serverStateText = SERVER_STATE_TEXTS[status.serverState];
  return (
    <HeaderRow label="Saved">
      {status.mailboxPathNames.join(' / ')}
      {serverStateText && (
        <Text variant="footnote" color="textSecondary">{` · ${serverStateText}`}</Text>
      )}
    </HeaderRow>
  );
}

interface HeaderRowProps extends PropsWithChildren {
  label: string;
  numberOfLines?: number;
}

function HeaderRow({ label, numberOfLines, children }: HeaderRowProps) {
  const { textScale, isLargeText } = useTheme();
  // A label column would leave too little width, and a line per label too little room for the body.
  if (isLargeText) {
    return (
      <Text variant="footnote" numberOfLines={numberOfLines}>
        <Text variant="footnote" color="textSecondary">{`${label} `}</Text>
        {children}
      </Text>
    );
  }
  return (
    <View accessible style={styles.row}>
      <Text variant="footnote" color="textSecondary" style={{ width: LABEL_WIDTH * textScale }}>
        {label}
      </Text>
      <Text variant="footnote" numberOfLines={numberOfLines} style={styles.flexible}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  flexible: { flex: 1 },
  senderRow: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  sender: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // A right-to-left name stays beside its avatar and above its address.
  senderName: { textAlign: 'left' },
  detailsButton: { marginRight: -SPACING.md },
  rows: { gap: 2 },
  row: { flexDirection: 'row' },
});
