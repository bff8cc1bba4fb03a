import { memo } from 'react';
import { View } from 'react-native';

import type { ServerMailbox } from '../../core/archive/server/server-mailbox';
import { CheckboxRow } from '../../ui/choice-rows';
import { formatCount } from '../../ui/format';
import { createGroupItems, createItem, type ListItem } from '../../ui/screen/item-list';
import { Footnote, SectionHeader } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/tokens';
import { isRowChecked, type MailboxRow } from './mailbox-rows';
import { hasGmailLabels, switchMode } from './selection-rules';
import type { SelectionDraft } from './use-selection-draft';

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
  { selection, changeSelection, checkPaths }: SelectionDraft,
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
        onChange={(mode) => changeSelection(switchMode(mailboxes, selection, mode))}
      />
      <SectionHeader
        title={heading}
        action={{
          label: isAnySelected ? 'Deselect all' : 'Select all',
          onPress: () => checkPaths(allPaths, !isAnySelected),
        }}
      />
    </>
  );
  const renderRow = (row: MailboxRow) => (
    <MailboxCheckbox row={row} isChecked={isRowChecked(row, selectedPaths)} onChange={checkPaths} />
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

interface MailboxCheckboxProps {
  row: MailboxRow;
  isChecked: boolean;
  onChange: SelectionDraft['checkPaths'];
}

const MailboxCheckbox = memo(function MailboxCheckbox({
  row,
  isChecked,
  onChange,
}: MailboxCheckboxProps) {
  const { messageCount } = row.mailbox;
  return (
    <CheckboxRow
      title={row.title}
      subtitle={describeMailbox(row.mailbox)}
      value={messageCount === null ? undefined : formatCount(messageCount)}
      depth={row.depth}
      numberOfLines={2}
      isChecked={isChecked}
      onChange={(isNowChecked) => onChange(row.subtreePaths, isNowChecked)}
    />
  );
});

function describeMailbox({ isShared, isNonMail }: ServerMailbox): string | undefined {
  if (isShared) return 'Shared with you';
  return isNonMail ? 'Doesn’t hold mail' : undefined;
}
