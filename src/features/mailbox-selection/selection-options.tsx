import { View } from 'react-native';

import type { MailboxSelection } from '../../core/archive/accounts/edit-account';
import type { ServerMailbox } from '../../core/archive/server/server-mailbox';
import { SwitchRow } from '../../ui/choice-rows';
import { DateRangeFields } from '../../ui/date-range-fields';
import { formatCount, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { SPACING } from '../../ui/tokens';
import { groupByConfirmation } from './selection-rules';

export const DELETION_SWITCH_TITLE = 'Delete from server after archiving';

interface SelectionOptionsProps {
  mailboxes: readonly ServerMailbox[];
  selection: MailboxSelection;
  rangeErrorText: string | undefined;
  onChange: (changes: Partial<MailboxSelection>) => void;
  onRequestDeletion: () => void;
}

export function SelectionOptions({
  mailboxes,
  selection,
  rangeErrorText,
  onChange,
  onRequestDeletion,
}: SelectionOptionsProps) {
  const { fromDay, toDay, fetchExternal, deleteAfterArchive } = selection;
  const { confirmed, unconfirmed } = groupByConfirmation(mailboxes, selection);
  const deletableCount = confirmed.length + unconfirmed.length;
  const isPartlyConfirmed = deleteAfterArchive && unconfirmed.length > 0;
  return (
    <View style={{ gap: SPACING.md, paddingBottom: SPACING.lg }}>
      <DateRangeFields
        variant="card"
        range={{ fromDay, toDay }}
        onChange={onChange}
        errorText={rangeErrorText}
      />
      <Group>
        <SwitchRow
          title="Download external content"
          subtitle="Saves remote images. Senders may see the download."
          isChecked={fetchExternal}
          onChange={(isChecked) => onChange({ fetchExternal: isChecked })}
        />
        <SwitchRow
          title={DELETION_SWITCH_TITLE}
          subtitle={
            isPartlyConfirmed
              ? `Confirmed for ${formatCount(confirmed.length)} of ${formatPlural(deletableCount, 'mailbox', 'mailboxes')}`
              : 'Only once the copy here is verified'
          }
          isDisabled={!deleteAfterArchive && deletableCount === 0}
          isChecked={deleteAfterArchive}
          onChange={(isChecked) =>
            isChecked
              ? onRequestDeletion()
              : onChange({ deleteAfterArchive: false, deletionConfirmedPaths: [] })
          }
        />
      </Group>
    </View>
  );
}
