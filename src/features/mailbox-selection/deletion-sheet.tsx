import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';

import { formatMailboxName, type ServerMailbox } from '../../core/archive/server/server-mailbox';
import { Button } from '../../ui/button';
import { formatCount, formatPlural } from '../../ui/format';
import { IconTile } from '../../ui/icon-tile';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { useDeferredSelection } from '../../ui/sheet/use-deferred-selection';
import { Strong, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

/** A longer list is truncated, so that the consequences stay in view. */
const MAX_FULL_LIST_LENGTH = 8;
const TRUNCATED_LIST_LENGTH = 3;

const FACTS = [
  {
    icon: ShieldCheck,
    tone: 'accent',
    title: 'Checked first',
    text: 'A message is deleted only after its copy here is saved and verified.',
  },
  {
    icon: Smartphone,
    tone: 'warning',
    title: 'This phone holds the only copy',
    text: 'Back up the archive now and then, in case the phone is lost.',
  },
  {
    icon: ArchiveRestore,
    tone: 'accent',
    title: 'You can put mail back',
    text: 'Restore any message to an inbox later.',
  },
] as const;

export type DeletionAnswer = 'delete' | 'keep';

interface DeletionSheetProps {
  isOpen: boolean;
  accountLabel: string;
  /** The mailboxes that the answer covers. */
  mailboxes: readonly ServerMailbox[];
  /** Their messages that no run has archived, or null while that is unknown. */
  newMessageCount: number | null;
  /** Deletion is already confirmed for other mailboxes. */
  isExtension: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen, unless it was dismissed without an answer. */
  onAnswer: (answer: DeletionAnswer) => void;
}

export function DeletionSheet(props: DeletionSheetProps) {
  const { isOpen, accountLabel, mailboxes, newMessageCount, isExtension, onClose, onAnswer } =
    props;
  const { isLargeText } = useTheme();
  const { selectValue: selectAnswer, onClosed } = useDeferredSelection(onClose, onAnswer);

  const more = isExtension ? 'more ' : '';
  const mailboxCountText = formatPlural(mailboxes.length, `${more}mailbox`, `${more}mailboxes`);
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      title={
        isExtension ? `Delete from ${mailboxCountText}?` : 'Delete from the server after archiving?'
      }
      explanation={
        <>
          This applies to every run for {accountLabel}, in <Strong>{mailboxCountText}</Strong>:{' '}
          {formatNames(mailboxes)}.
          {newMessageCount !== null && newMessageCount > 0 && (
            <>
              {' '}
              The next run deletes up to <Strong>{formatPlural(newMessageCount, 'message')}</Strong>
              .
            </>
          )}{' '}
          Mail that was archived earlier stays on the server.
        </>
      }
      footer={
        <>
          <Button
            label="Delete after archiving"
            variant="destructive"
            onPress={() => selectAnswer('delete')}
          />
          <Button
            label="Keep mail on the server"
            variant="neutral"
            onPress={() => selectAnswer('keep')}
          />
        </>
      }
    >
      {FACTS.map(({ icon, tone, title, text }) => (
        <View key={title} accessible style={styles.fact}>
          {!isLargeText && <IconTile icon={icon} tone={tone} />}
          <View style={styles.factTexts}>
            <Text variant="subhead" weight="semibold">
              {title}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

function formatNames(mailboxes: readonly ServerMailbox[]): string {
  const names = mailboxes.map(formatMailboxName);
  if (names.length <= MAX_FULL_LIST_LENGTH) return names.join(', ');
  const firstNames = names.slice(0, TRUNCATED_LIST_LENGTH).join(', ');
  return `${firstNames} and ${formatCount(names.length - TRUNCATED_LIST_LENGTH)} more`;
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACING.md },
  factTexts: { flex: 1 },
});
