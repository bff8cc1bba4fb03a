import AtSign from 'lucide-react-native/icons/at-sign';

import { EmptyState } from '../../ui/empty-state';

export function AccountNotFound() {
  return (
    <EmptyState
      icon={AtSign}
      tone="neutral"
      title="This account was deleted"
      explanation="Its archived mail is kept."
    />
  );
}
