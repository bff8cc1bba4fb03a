import AtSign from 'lucide-react-native/icons/at-sign';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/navigation';

export function AccountNotFound() {
  return (
    <EmptyState
      icon={AtSign}
      tone="neutral"
      title="Account not found"
      explanation="It was deleted. Its archived mail is kept."
    >
      <Button label="Go back" variant="tonal" onPress={goBack} />
    </EmptyState>
  );
}
