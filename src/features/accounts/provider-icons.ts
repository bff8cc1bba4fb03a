import Building from 'lucide-react-native/icons/building-2';
import Cloud from 'lucide-react-native/icons/cloud';
import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';

import type { Provider } from '../../core/storage/accounts';
import type { IconComponent } from '../../ui/icon';

export const PROVIDER_ICONS: Record<Provider, IconComponent> = {
  icloud: Cloud,
  gmail: Mail,
  exchange: Building,
  imap: Server,
};
