import type { Account } from '../../core/storage/accounts';
import { RadioRow } from '../../ui/choice-rows';

interface AccountRadioRowsProps {
  accounts: Account[];
  selectedId: string | undefined;
  isDisabled?: boolean;
  onSelect: (accountId: string) => void;
}

/** Belongs in a view with `role="radiogroup"`. */
export function AccountRadioRows({
  accounts,
  selectedId,
  isDisabled,
  onSelect,
}: AccountRadioRowsProps) {
  return accounts.map(({ id, label, username }) => (
    <RadioRow
      key={id}
      title={label}
      subtitle={username}
      numberOfLines={1}
      isDisabled={isDisabled}
      isChecked={id === selectedId}
      onSelect={() => onSelect(id)}
    />
  ));
}
