import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorCode, getErrorText } from '../../core/errors/archive-error';
import type { Account } from '../../core/storage/accounts';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { EmptyStateContent } from '../../ui/empty-state';
import { getCredentialFixLabel } from './account-errors';

interface ServerErrorStateProps {
  account: Account;
  error: unknown;
  /** Says what the screen needs the connection for. */
  offlineExplanation: string;
  onEditAccount: () => void;
  onRetry: () => void;
}

/** Takes the position of content that the account's server did not deliver, in a ScreenScroll. */
export function ServerErrorState(props: ServerErrorStateProps) {
  const code = getErrorCode(props.error);
  const { title, explanation } = getErrorText(code);
  const isOffline = code === 'offline';
  const fixLabel = getCredentialFixLabel(props.account, code);
  useAnnouncement(title);
  return (
    <EmptyStateContent
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={title}
      explanation={isOffline ? props.offlineExplanation : explanation}
    >
      {fixLabel !== null && <Button label={fixLabel} onPress={props.onEditAccount} />}
      <Button label="Try again" variant="tonal" onPress={props.onRetry} />
    </EmptyStateContent>
  );
}
