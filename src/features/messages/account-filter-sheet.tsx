import type { Account } from '../../core/storage/accounts';
import { RadioRow } from '../../ui/choice-rows';
import { Group } from '../../ui/group';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { AccountRadioRows } from '../accounts/account-radio-rows';

interface AccountFilterSheetProps {
  isOpen: boolean;
  accounts: Account[];
  accountId: string | undefined;
  /** Undefined clears the filter. */
  onApply: (accountId: string | undefined) => void;
  onClose: () => void;
}

export function AccountFilterSheet({
  accounts,
  accountId,
  onApply,
  ...sheet
}: AccountFilterSheetProps) {
  return (
    <BottomSheet {...sheet} title="Account">
      <Group variant="plain" role="radiogroup" aria-label="Account">
        <RadioRow
          title="All accounts"
          subtitle="Includes imported mail"
          isChecked={accountId === undefined}
          onSelect={() => onApply(undefined)}
        />
        <AccountRadioRows accounts={accounts} selectedId={accountId} onSelect={onApply} />
      </Group>
    </BottomSheet>
  );
}
