import AtSign from 'lucide-react-native/icons/at-sign';

import { NotFoundState } from '../../ui/not-found-state';

export function AccountNotFound() {
  return (
    <NotFoundState
      icon={AtSign}
      title="Account not found"
      explanation="It was deleted. Its archived mail is kept."
    />
  );
}
