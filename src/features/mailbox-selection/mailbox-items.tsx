import { View } from 'react-native';

import type { MailboxSelection } from '../../core/archive/accounts/edit-account';
import type { ServerMailbox } from '../../core/archive/server/server-mailbox';
import { CheckboxRow } from '../../ui/choice-rows';
import { formatCount } from '../../ui/format';
import { createGroupItems, createItem, type ListItem } from '../../ui/screen/item-list';
import { Footnote, SectionHeader } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/tokens';
import { isRowChecked, type MailboxRow } from './mailbox-rows';
import { hasGmailLabels, setPathsChecked, switchMode } from './selection-rules';

const MODE_OPTIONS = [
  { value: 'include', label: 'Archive selected' },
  { value: 'exclude', label: 'Archive all except selected' },
] as const;

const MODE_TEXTS = {
  include: {
    heading: 'Mailboxes to archive',
    note: 'Mailboxes that you create later aren’t included.',
    gmailNote: 'All Mail holds every message outside Spam and Trash, whatever its labels.',
  },
  exclude: {
    heading: 'Mailboxes to skip',
    note: 'All the others are archived, including new ones.',
    gmailNote: 'A message with a selected label is skipped, even if it’s in another mailbox too.',
  },
};

/** Returns the list items of the mode toggle and the checkboxes. */
export function createMailboxItems(
  rows: readonly MailboxRow[],
  selection: MailboxSelection,
  onChange: (changes: Partial<MailboxSelection>) => void,
): ListItem[] {
  const mailboxes = rows.map(({ mailbox }) => mailbox);
  const allPaths = mailboxes.filter(({ isSelectable }) => isSelectable).map(({ path }) => path);
  const selectedPaths = new Set(selection.selectedPaths);
  const isAnySelected = selectedPaths.size > 0;
  const { heading, note, gmailNote } = MODE_TEXTS[selection.selectionMode];

  const header = (
    <>
      <SegmentedControl
        label="Which mailboxes to archive"
        options={MODE_OPTIONS}
        value={selection.selectionMode}
        onChange={(mode) => onChange(switchMode(mailboxes, selection, mode))}
      />
      <SectionHeader
        title={heading}
        action={{
          label: isAnySelected ? 'Select none' : 'Select all',
          onPress: () => onChange(setPathsChecked(selection, allPaths, !isAnySelected)),
        }}
      />
    </>
  );
  const renderRow = (row: MailboxRow) => (
    <CheckboxRow
      title={row.title}
      subtitle={describeMailbox(row.mailbox)}
      value={row.mailbox.messageCount === null ? undefined : formatCount(row.mailbox.messageCount)}
      depth={row.depth}
      numberOfLines={2}
      isChecked={isRowChecked(row, selectedPaths)}
      onChange={(isChecked) => onChange(setPathsChecked(selection, row.subtreePaths, isChecked))}
    />
  );
  const footer = (
    <View style={{ paddingTop: SPACING.sm, paddingBottom: SPACING.lg }}>
      <Footnote>{hasGmailLabels(mailboxes) ? gmailNote : note}</Footnote>
    </View>
  );
  return [
    createItem('mode', header),
    ...createGroupItems('mailboxes', rows, renderRow),
    createItem('mode-note', footer),
  ];
}

function describeMailbox({ isShared, isNonMail }: ServerMailbox): string | undefined {
  if (isShared) return 'Shared with you';
  return isNonMail ? 'Doesn’t hold mail' : undefined;
}
