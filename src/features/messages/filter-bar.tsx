import Mails from 'lucide-react-native/icons/mails';
import { Keyboard } from 'react-native';

import type { SearchRequest } from '../../core/search/search-messages';
import { ChipRow, FilterChip } from '../../ui/filter-chip';
import { useAccounts } from '../accounts/queries';
import { MailboxPickerSheet } from '../mailboxes/mailbox-picker-sheet';
import { useMailboxesById } from '../mailboxes/queries';
import { AccountFilterSheet } from './account-filter-sheet';
import { DateFilterSheet } from './date-filter-sheet';
import { formatDateRange, type Filters } from './filters';

export type FilterSheetName = 'dateRange' | 'accountId' | 'mailboxId';

export interface FilterControls {
  filters: Filters;
  onChange: (filters: Filters) => void;
  /** In the list of one mailbox, the Mailbox chip switches to another instead of filtering. */
  mailboxSwitch?: { mailboxId: string; onSwitch: (mailboxId: string) => void };
}

interface FilterBarProps extends FilterControls {
  request: SearchRequest;
  openSheet: FilterSheetName | null;
  onOpenSheet: (name: FilterSheetName | null) => void;
}

export function FilterBar(props: FilterBarProps) {
  const { filters, onChange, mailboxSwitch, request, openSheet, onOpenSheet } = props;
  const accounts = useAccounts().data ?? [];
  const mailboxesById = useMailboxesById();
  const { dateRange, accountId, mailboxId } = filters;

  const closeSheet = () => onOpenSheet(null);
  function applyFilter(changes: Filters) {
    closeSheet();
    onChange({ ...filters, ...changes });
  }
  function pressChip(name: keyof Filters) {
    if (name === 'hasAttachments') {
      applyFilter({ hasAttachments: filters.hasAttachments ? undefined : true });
    } else {
      Keyboard.dismiss();
      onOpenSheet(name);
    }
  }

  const labels: [keyof Filters, string][] = [
    ['dateRange', dateRange ? formatDateRange(dateRange) : 'Date'],
    ['hasAttachments', 'Has attachments'],
    ['accountId', accounts.find(({ id }) => id === accountId)?.label ?? 'Account'],
    ['mailboxId', mailboxesById.get(mailboxId ?? '')?.name ?? 'Mailbox'],
  ];
  const chips = labels
    .map(([name, label]) => ({ name, label, isActive: filters[name] !== undefined }))
    .filter(({ name, isActive }) => isActive || name !== 'accountId' || accounts.length > 0);
  const activeChips = chips.filter(({ isActive }) => isActive);

  return (
    <>
      {/* The key scrolls the row to its start, where a newly active chip has moved. */}
      <ChipRow key={activeChips.length}>
        {[...activeChips, ...chips.filter(({ isActive }) => !isActive)].map(({ name, ...chip }) => (
          <FilterChip
            key={name}
            {...chip}
            hasMenu={name !== 'hasAttachments'}
            onPress={() => pressChip(name)}
            onClear={() => applyFilter({ [name]: undefined })}
          />
        ))}
      </ChipRow>
      <DateFilterSheet
        isOpen={openSheet === 'dateRange'}
        request={request}
        onApply={(range) => applyFilter({ dateRange: range })}
        onClose={closeSheet}
      />
      <AccountFilterSheet
        isOpen={openSheet === 'accountId'}
        accounts={accounts}
        accountId={accountId}
        onApply={(id) => applyFilter({ accountId: id })}
        onClose={closeSheet}
      />
      <MailboxPickerSheet
        isOpen={openSheet === 'mailboxId'}
        title="Mailbox"
        onClose={closeSheet}
        {...(mailboxSwitch
          ? {
              currentId: mailboxSwitch.mailboxId,
              onSelect({ id }) {
                closeSheet();
                mailboxSwitch.onSwitch(id);
              },
            }
          : {
              currentId: mailboxId ?? null,
              firstRow: {
                title: 'All mailboxes',
                icon: Mails,
                onPress: () => applyFilter({ mailboxId: undefined }),
              },
              onSelect: ({ id }) => applyFilter({ mailboxId: id }),
            })}
      />
    </>
  );
}
